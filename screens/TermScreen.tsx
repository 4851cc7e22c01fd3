import { Card, ListCard } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Typography } from '../components/Typography';
import { useBank } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLessons } from '../hooks/useLessons';
import { learnStrings } from '../i18n/learn';
import { questionStrings } from '../i18n/practice';
import type { RouteProps } from '../navigation/routes';
import { getScopeName } from '../study/bank';
import { NotFoundScreen } from './NotFoundScreen';
import { Page } from './parts/Page';
import { TermDetails } from './parts/TermDetails';

export function TermScreen({ route }: RouteProps<'Term'>) {
  const navigation = useAppNavigation();
  const bank = useBank();
  const term = useLessons().terms.find(({ id }) => id === route.params.termId);
  if (!term) return <NotFoundScreen />;

  return (
    <Page title={learnStrings.termTitle}>
      <Card>
        <Typography variant="heading" headingLevel={2}>
          {term.name}
        </Typography>
        <TermDetails term={term} />
      </Card>
      <ListCard>
        <ListRow
          icon="book-outline"
          title={questionStrings.readPrimer}
          caption={getScopeName(bank, term.topicId)}
          onPress={() => navigation.navigate('Primer', { topicId: term.topicId })}
        />
      </ListCard>
    </Page>
  );
}
