import { ListCard } from '../components/Card';
import { Deferred } from '../components/Deferred';
import { Grid } from '../components/Grid';
import { ListRow } from '../components/ListRow';
import { SectionTitle } from '../components/SectionTitle';
import { Shortcut } from '../components/Shortcut';
import { getScopeIcon } from '../constants/scopeIcons';
import { useBank } from '../hooks/useAppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLessons } from '../hooks/useLessons';
import { learnStrings } from '../i18n/learn';
import { getScopeName } from '../study/bank';
import { Page } from './parts/Page';

export function StudyGuideScreen() {
  const { navigate } = useAppNavigation();
  const bank = useBank();
  const { primers, terms } = useLessons();
  return (
    <Page title={learnStrings.title}>
      <Grid>
        <Shortcut
          icon="calculator-outline"
          title={learnStrings.keyNumbers}
          captions={[learnStrings.keyNumbersCaption]}
          onPress={() => navigate('KeyNumbers')}
        />
        <Shortcut
          icon="text-outline"
          title={learnStrings.terms}
          captions={[learnStrings.termsCaption(terms.length)]}
          onPress={() => navigate('TermList')}
        />
        <Shortcut
          icon="list-outline"
          title={learnStrings.drills}
          captions={[learnStrings.drillsCaption]}
          onPress={() => navigate('DrillList')}
        />
        <Shortcut
          icon="calendar-outline"
          title={learnStrings.testDay}
          captions={[learnStrings.testDayCaption]}
          onPress={() => navigate('TestDay')}
        />
      </Grid>
      <SectionTitle title={learnStrings.primers} caption={learnStrings.primersCaption} />
      <Deferred>
        <ListCard>
          {primers.map(({ topicId, summary }) => (
            <ListRow
              key={topicId}
              icon={getScopeIcon(topicId)}
              title={getScopeName(bank, topicId)}
              caption={summary}
              onPress={() => navigate('Primer', { topicId })}
            />
          ))}
        </ListCard>
      </Deferred>
    </Page>
  );
}
