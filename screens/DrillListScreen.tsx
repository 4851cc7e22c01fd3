import { ListCard } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Typography } from '../components/Typography';
import { getScopeIcon } from '../constants/scopeIcons';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLessons } from '../hooks/useLessons';
import { drillStrings, learnStrings } from '../i18n/learn';
import { Page } from './parts/Page';

export function DrillListScreen() {
  const navigation = useAppNavigation();
  const { drills } = useLessons();
  return (
    <Page title={learnStrings.drills}>
      <Typography tone="secondary">{drillStrings.intro}</Typography>
      <ListCard>
        {drills.map(({ id, topicId, title, summary }) => (
          <ListRow
            key={id}
            icon={getScopeIcon(topicId)}
            title={title}
            caption={summary}
            onPress={() => navigation.navigate('Drill', { drillId: id })}
          />
        ))}
      </ListCard>
    </Page>
  );
}
