import { OptionList } from '../components/OptionList';
import { useBank } from '../hooks/useAppContext';
import { useLearner } from '../hooks/useLearner';
import { useReadAloud } from '../hooks/useReadAloud';
import { questionStrings } from '../i18n/practice';
import type { RouteProps } from '../navigation/routes';
import { getScopeName } from '../study/bank';
import { getSessionItem, type SessionItem } from '../study/session';
import { createRange, findOwnValue } from '../utils/collections';
import { NotFoundScreen } from './NotFoundScreen';
import { BookmarkButton } from './parts/BookmarkButton';
import { ExplanationCard } from './parts/ExplanationCard';
import { LinkedText } from './parts/LinkedText';
import { Page } from './parts/Page';
import { StemCard } from './parts/StemCard';

/** A question with its answer revealed: as answered in `sessionId`, or on its own from search. */
export function ExplanationScreen({ route }: RouteProps<'Explanation'>) {
  const { questionId, sessionId = '' } = route.params;
  const bank = useBank();
  const { practiceSets, examSessions } = useLearner().learner;
  const readAloud = useReadAloud(questionId);

  const question = bank.questionsById.get(questionId);
  if (!question) return <NotFoundScreen />;

  const session = findOwnValue(practiceSets, sessionId) ?? findOwnValue(examSessions, sessionId);
  const sessionItem = session && getSessionItem(session, bank, session.questionIds.indexOf(questionId));
  const item: SessionItem = sessionItem ?? {
    index: 0,
    question,
    optionOrder: createRange(question.options.length),
    chosenIndex: null,
    isCorrect: false,
  };

  return (
    <Page title={questionStrings.title} trailing={<BookmarkButton questionId={questionId} />}>
      <StemCard item={item} caption={getScopeName(bank, question.topicId)} readAloud={readAloud}>
        <LinkedText variant="stem" text={question.stem} testID="stem" />
      </StemCard>
      <OptionList item={item} mode="revealed" />
      <ExplanationCard item={item} readAloud={readAloud} />
    </Page>
  );
}
