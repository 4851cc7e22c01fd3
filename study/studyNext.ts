import { countMatches } from '../utils/collections';
import { type Bank, TEST_IDS, type TestId } from './bank';
import { estimateKnowledge, type QuestionEstimate } from './knowledge';
import type { AttemptsByQuestion, StudyNextReason } from './learner';
import { DEFAULT_SET_SIZE } from './practice';

const REGULATION_ONLY_WEIGHT = 0.3;
const RECENT_WEIGHT = 0.05;
const TOPIC_REPEAT_WEIGHT = 0.9;

function getPriority({ knownProbability, isInExamPool, isRecent }: QuestionEstimate): number {
  return (1 - knownProbability) * (isInExamPool ? 1 : REGULATION_ONLY_WEIGHT) * (isRecent ? RECENT_WEIGHT : 1);
}

function describeSelection(selection: QuestionEstimate[]): StudyNextReason {
  const countTestQuestions = (testId: TestId) => countMatches(selection, ({ question }) => question.testId === testId);
  return {
    testId: TEST_IDS.reduce((leader, testId) =>
      countTestQuestions(testId) > countTestQuestions(leader) ? testId : leader,
    ),
    unseenCount: countMatches(selection, ({ status }) => status === 'unseen'),
    missedCount: countMatches(selection, ({ status }) => status === 'missed'),
    recheckCount: countMatches(selection, ({ status }) => status === 'correct'),
  };
}

export function selectStudyNext(
  attempts: AttemptsByQuestion,
  bank: Bank,
  testIds: TestId[],
  now: Date,
): { questionIds: string[]; reason: StudyNextReason } {
  const selection = TEST_IDS.filter((testId) => testIds.includes(testId))
    .flatMap((testId) => estimateKnowledge(attempts, bank, testId, now))
    .flatMap(({ questions }) =>
      questions
        .map((estimate) => ({ estimate, priority: getPriority(estimate) }))
        .sort((first, second) => second.priority - first.priority)
        .map(({ estimate, priority }, index) => ({ estimate, priority: priority * TOPIC_REPEAT_WEIGHT ** index })),
    )
    .sort((first, second) => second.priority - first.priority)
    .slice(0, DEFAULT_SET_SIZE)
    .map(({ estimate }) => estimate);
  return { questionIds: selection.map(({ question }) => question.id), reason: describeSelection(selection) };
}
