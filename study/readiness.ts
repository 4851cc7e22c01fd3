import { countMatches, sumValues } from '../utils/collections';
import type { Bank, TestId } from './bank';
import { PASS_MARK_PERCENT } from './examFormat';
import { estimateKnowledge, getExpectedScore, type TopicEstimate } from './knowledge';
import type { AttemptsByQuestion } from './learner';

export type ReadinessLevel = 'insufficient' | 'notYet' | 'close' | 'ready';

/** The one action that would raise readiness most. */
export type ReadinessAdvice =
  { kind: 'answerUnseen' | 'fixMisses' | 'recheck'; topicId: string } | { kind: 'returnLater' } | { kind: 'takeExam' };

type ScoreRange = { low: number; high: number };

export type Readiness = {
  testId: TestId;
  level: ReadinessLevel;
  /** The expected score in whole percents. Null when `level` is 'insufficient'. */
  scoreRange: ScoreRange | null;
  advice: ReadinessAdvice;
};

/** Exam-pool questions with evidence that a test needs before it shows a score. */
export const MIN_EVIDENCE_COUNT = 15;
/** Summed `evidenceWeight` that every topic needs for 'ready'. */
const MIN_TOPIC_EVIDENCE_WEIGHT = 6;
const READY_SCORE_PERCENT = 90;
const READY_LOW_PERCENT = 85;

/** Half-width of a 90% normal interval, in standard errors. */
const RANGE_Z_SCORE = 1.645;
/** Added to each topic's sample size, so that an untouched topic has a finite variance. */
const RANGE_PRIOR_WEIGHT = 4;
/** A range that reached 100 would read as a promise. */
const MAX_RANGE_PERCENT = 99;

const TOPIC_ACTIONS = [
  { kind: 'answerUnseen', status: 'unseen' },
  { kind: 'fixMisses', status: 'missed' },
  { kind: 'recheck', status: 'correct' },
] as const;

function sumEvidenceWeight({ questions }: TopicEstimate): number {
  return sumValues(questions.map(({ evidenceWeight }) => evidenceWeight));
}

function lacksEvidence(topic: TopicEstimate): boolean {
  return sumEvidenceWeight(topic) < MIN_TOPIC_EVIDENCE_WEIGHT;
}

/** Treats the evidence as a sample stratified by topic, so that thin or old evidence widens the range. */
function getScoreRange(topics: TopicEstimate[], scorePercent: number): ScoreRange {
  const poolSize = sumValues(topics.map(({ questions }) => questions.length));
  const variances = topics.map((topic) => {
    const share = topic.questions.length / poolSize;
    const score = getExpectedScore(topic.questions);
    return (share ** 2 * score * (1 - score)) / (sumEvidenceWeight(topic) + RANGE_PRIOR_WEIGHT);
  });
  const marginPercent = 100 * RANGE_Z_SCORE * Math.sqrt(sumValues(variances));
  return {
    low: Math.round(scorePercent - marginPercent),
    high: Math.min(MAX_RANGE_PERCENT, Math.round(scorePercent + marginPercent)),
  };
}

function getLevel(topics: TopicEstimate[], scorePercent: number, { low }: ScoreRange): ReadinessLevel {
  if (scorePercent >= READY_SCORE_PERCENT && low >= READY_LOW_PERCENT && !topics.some(lacksEvidence)) return 'ready';
  return scorePercent >= PASS_MARK_PERCENT ? 'close' : 'notYet';
}

/** Returns the action that covers the most unknown facts, or undefined when no question can yield evidence now. */
function findBestAction(topics: TopicEstimate[]): ReadinessAdvice | undefined {
  let bestAction: ReadinessAdvice | undefined;
  let bestGain = 0;
  for (const { topicId, questions } of topics) {
    for (const { kind, status } of TOPIC_ACTIONS) {
      const candidates = questions.filter((estimate) => estimate.status === status && !estimate.isRecent);
      const gain = sumValues(candidates.map(({ knownProbability }) => 1 - knownProbability));
      if (gain > bestGain) {
        bestAction = { kind, topicId };
        bestGain = gain;
      }
    }
  }
  return bestAction;
}

/** Topics that lack evidence come first, because no score is 'ready' without them. */
function chooseAdvice(topics: TopicEstimate[]): ReadinessAdvice {
  return findBestAction(topics.filter(lacksEvidence)) ?? findBestAction(topics) ?? { kind: 'returnLater' };
}

export function estimateReadiness(attempts: AttemptsByQuestion, bank: Bank, testId: TestId, now: Date): Readiness {
  const topics = estimateKnowledge(attempts, bank, testId, now)
    .map(({ topicId, questions }) => ({ topicId, questions: questions.filter(({ isInExamPool }) => isInExamPool) }))
    .filter(({ questions }) => questions.length > 0);
  const examPool = topics.flatMap(({ questions }) => questions);
  if (countMatches(examPool, ({ evidenceWeight }) => evidenceWeight > 0) < MIN_EVIDENCE_COUNT) {
    return { testId, level: 'insufficient', scoreRange: null, advice: chooseAdvice(topics) };
  }

  const scorePercent = 100 * getExpectedScore(examPool);
  const scoreRange = getScoreRange(topics, scorePercent);
  const level = getLevel(topics, scorePercent, scoreRange);
  return { testId, level, scoreRange, advice: level === 'ready' ? { kind: 'takeExam' } : chooseAdvice(topics) };
}
