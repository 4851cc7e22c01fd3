import { Column } from '../components/Layout';
import { PillButton } from '../components/PillButton';
import { Typography } from '../components/Typography';
import { useBank } from '../hooks/useAppContext';
import { useLearner } from '../hooks/useLearner';
import { useLessons } from '../hooks/useLessons';
import { learnStrings } from '../i18n/learn';
import type { RouteProps } from '../navigation/routes';
import { getScopeName, listScopeQuestions } from '../study/bank';
import { DEFAULT_SET_SIZE } from '../study/practice';
import { filterQuestions } from '../study/statistics';
import { NotFoundScreen } from './NotFoundScreen';
import { Page } from './parts/Page';
import { ReadingSections } from './parts/ReadingSections';
import { useSetLauncher } from './parts/useSetLauncher';

export function PrimerScreen({ route }: RouteProps<'Primer'>) {
  const { topicId } = route.params;
  const bank = useBank();
  const { learner } = useLearner();
  const { launchSet, replaceDialog } = useSetLauncher();
  const primer = useLessons().primers.find((candidate) => candidate.topicId === topicId);
  if (!primer) return <NotFoundScreen />;

  function practiceTopic(): void {
    const topicQuestions = listScopeQuestions(bank, topicId);
    const filter = filterQuestions(learner, topicQuestions, 'unanswered').length > 0 ? 'unanswered' : 'all';
    const questionIds = filterQuestions(learner, topicQuestions, filter).map(({ id }) => id);
    launchSet({ questionIds, size: DEFAULT_SET_SIZE, isShuffled: true, topicId, filter });
  }

  return (
    <Page title={learnStrings.primerTitle}>
      <Column gap="xs">
        <Typography variant="tag" tone="accent">
          {learnStrings.readingTime}
        </Typography>
        <Typography variant="heading" headingLevel={2}>
          {getScopeName(bank, topicId)}
        </Typography>
        <Typography tone="secondary">{primer.summary}</Typography>
      </Column>
      <ReadingSections sections={primer.sections} />
      <PillButton label={learnStrings.practiceTopic} trailingIcon="arrow-forward" onPress={practiceTopic} />
      {replaceDialog}
    </Page>
  );
}
