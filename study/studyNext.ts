import { countMatches } from '../utils/collections';
import { EVIDENCE_GAP_MS } from './attempts';
import { type Bank, TEST_IDS, type TestId } from './bank';
import {
  estimateKnowledge,
  getExpectedScore,
  LEARNING_PROBABILITY,
  type QuestionEstimate,
  type TopicEstimate,
} from './knowledge';
import type { AttemptsByQuestion, Learner, StudyNextReason } from './learner';
import { DEFAULT_SET_SIZE, type SetRequest } from './practice';

/** Keeps rechecks from displacing the last unseen questions of a strong topic indefinitely. */
const MIN_UNSEEN_UNKNOWN_PROBABILITY = 0.4;
const REGULATION_ONLY_WEIGHT = 0.25;
/** Upper bound on the weight of a question missed within EVIDENCE_GAP_MS, whose answer would not be evidence. */
const MAX_RECENT_MISS_WEIGHT = 0.1;
/**
 * Priorities, per EVIDENCE_GAP_MS of idle time, of the questions that only pad a set. They ignore the estimate,
 * because repeating the doubtful questions first would teach their wording.
 */
const RECENT_CORRECT_PRIORITY = 1e-5;
const COOLDOWN_PRIORITY = 1e-10;
/** Applied once for each higher-ranked question of the same topic, which spreads a set across topics. */
const TOPIC_REPEAT_WEIGHT = 0.95;
/** A test's weight grows with its shortfall from this expected score. */
const TARGET_SCORE = 0.92;
/** Keeps a test that is past TARGET_SCORE in rotation. */
const MIN_SHORTFALL = 0.02;

type RankedQuestion = { estimate: QuestionEstimate; priority: number };

/** Returns the probability that the fact is unknown now, after the explanation that followed its latest answer. */
function getUnknownProbability({ status, knownProbability }: QuestionEstimate): number {
  if (status === 'unseen') return Math.max(MIN_UNSEEN_UNKNOWN_PROBABILITY, 1 - knownProbability);
  // `knownProbability` omits a miss that was not evidence.
  return (status === 'missed' ? 1 : 1 - knownProbability) * (1 - LEARNING_PROBABILITY);
}

/** A recent question's priority grows with `idleMs`, so that a long session rotates instead of repeating one set. */
function getQuestionPriority(estimate: QuestionEstimate): number {
  const idleRatio = estimate.idleMs / EVIDENCE_GAP_MS;
  const isRecent = idleRatio < 1;
  if (estimate.isInCooldown) return COOLDOWN_PRIORITY * idleRatio;
  if (isRecent && estimate.status === 'correct') return RECENT_CORRECT_PRIORITY * idleRatio;
  const recencyWeight = isRecent ? MAX_RECENT_MISS_WEIGHT * idleRatio : 1;
  const poolWeight = estimate.isInExamPool ? 1 : REGULATION_ONLY_WEIGHT;
  return getUnknownProbability(estimate) * recencyWeight * poolWeight;
}

/** The square root favors the weakest test without excluding the misses of the others. */
function getTestWeight(topics: TopicEstimate[]): number {
  const examPool = topics.flatMap(({ questions }) => questions.filter(({ isInExamPool }) => isInExamPool));
  return Math.sqrt(Math.max(MIN_SHORTFALL, TARGET_SCORE - getExpectedScore(examPool)));
}

/** The sort is stable, so equal priorities keep bank order. */
function takeHighestRanked(candidates: RankedQuestion[]): RankedQuestion[] {
  return [...candidates].sort((first, second) => second.priority - first.priority).slice(0, DEFAULT_SET_SIZE);
}

function rankTestQuestions(topics: TopicEstimate[]): RankedQuestion[] {
  const testWeight = getTestWeight(topics);
  return topics.flatMap(({ questions }) => {
    const candidates = questions.map((estimate) => ({ estimate, priority: getQuestionPriority(estimate) }));
    return takeHighestRanked(candidates).map(({ estimate, priority }, rank) => ({
      estimate,
      priority: priority * testWeight * TOPIC_REPEAT_WEIGHT ** rank,
    }));
  });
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

/** Returns the DEFAULT_SET_SIZE questions of `testIds` that are most worth answering at `now`. Deterministic. */
export function selectStudyNext(
  attempts: AttemptsByQuestion,
  bank: Bank,
  testIds: TestId[],
  now: Date,
): { questionIds: string[]; reason: StudyNextReason } {
  const candidates = TEST_IDS.filter((testId) => testIds.includes(testId)).flatMap((testId) =>
    rankTestQuestions(estimateKnowledge(attempts, bank, testId, now)),
  );
  const selection = takeHighestRanked(candidates).map(({ estimate }) => estimate);
  return { questionIds: selection.map(({ question }) => question.id), reason: describeSelection(selection) };
}

export function createStudyNextRequest(
  learner: Learner,
  bank: Bank,
  now: Date,
): SetRequest & { studyNextReason: StudyNextReason } {
  const { questionIds, reason } = selectStudyNext(learner.attempts, bank, learner.settings.testIds, now);
  return { questionIds, isShuffled: true, studyNextReason: reason };
}
