import { countMatches, sumValues } from '../utils/collections';
import { EVIDENCE_GAP_MS } from './attempts';
import type { Bank, TestId } from './bank';
import { listSubmittedExams } from './exam';
import { PASS_MARK_PERCENT } from './examFormat';
import {
  clampValue,
  estimateKnowledge,
  getDecayFactor,
  getExpectedScore,
  type QuestionEstimate,
  type TopicEstimate,
} from './knowledge';
import type { AttemptsByQuestion, Learner } from './learner';
import { DEFAULT_SET_SIZE, type SetRequest } from './practice';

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
const READY_SCORE = 0.89;
const READY_LOW_PERCENT = 83;

/** One correct answer this long after a miss half confirms it. A streak of n answers needs 1/n of the time. */
const CONFIRMATION_HALF_LIFE_DAYS = 1.2;
/** Unconfirmed misses added to the count, because a few corrections can all last by luck. */
const CONFIRMATION_PRIOR_WEIGHT = 3;
/** Confirmed shares between which corrections go from no credit to full credit. Recall of wording reaches the first. */
const NO_CREDIT_SHARE = 0.71;
const FULL_CREDIT_SHARE = 0.91;

/** Half-width of a 90% normal interval, in standard errors. */
const RANGE_Z_SCORE = 1.645;
/** Added to each topic's sample size, so that an untouched topic has a finite variance. */
const RANGE_PRIOR_WEIGHT = 4;
/** A range that reached 100 would read as a promise. */
const MAX_RANGE_PERCENT = 99;

/** Above this `knownProbability`, another correct answer would not move the score. */
const MAX_RECHECK_KNOWN_PROBABILITY = 0.97;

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

/**
 * Returns the credit, from 0 to 1, for correct answers that follow a miss. Any one miss that is asked often enough
 * ends on a lucky guess or on recall of its wording, but only learning keeps nearly all of them correct for days.
 * The span is weighted by the streak, because time alone would confirm one lucky answer.
 */
function getCorrectionCredit(examPool: QuestionEstimate[]): number {
  const confirmations = examPool
    .map(({ correctionSpanMs, correctionStreak }) =>
      correctionSpanMs === null ? null : correctionSpanMs * correctionStreak,
    )
    .filter((weightedSpanMs) => weightedSpanMs !== null)
    .map((weightedSpanMs) => 1 - getDecayFactor(weightedSpanMs, CONFIRMATION_HALF_LIFE_DAYS));
  const confirmedShare = sumValues(confirmations) / (confirmations.length + CONFIRMATION_PRIOR_WEIGHT);
  return clampValue((confirmedShare - NO_CREDIT_SHARE) / (FULL_CREDIT_SHARE - NO_CREDIT_SHARE), 0, 1);
}

/** Treats the evidence as a sample stratified by topic, so that thin or old evidence widens the margin. */
function getMarginOfError(topics: TopicEstimate[]): number {
  const poolSize = sumValues(topics.map(({ questions }) => questions.length));
  const variances = topics.map((topic) => {
    const share = topic.questions.length / poolSize;
    const score = getExpectedScore(topic.questions);
    return (share ** 2 * score * (1 - score)) / (sumEvidenceWeight(topic) + RANGE_PRIOR_WEIGHT);
  });
  return RANGE_Z_SCORE * Math.sqrt(sumValues(variances));
}

function getLevel(topics: TopicEstimate[], confirmedScore: number, { low, high }: ScoreRange): ReadinessLevel {
  if (confirmedScore >= READY_SCORE && low >= READY_LOW_PERCENT && !topics.some(lacksEvidence)) return 'ready';
  return (low + high) / 2 >= PASS_MARK_PERCENT ? 'close' : 'notYet';
}

/** Returns the expected number of unknown facts in one shuffled set of `candidates`. */
function estimateSetGain(candidates: QuestionEstimate[]): number {
  const unknownCount = sumValues(candidates.map(({ knownProbability }) => 1 - knownProbability));
  return (unknownCount * DEFAULT_SET_SIZE) / Math.max(DEFAULT_SET_SIZE, candidates.length);
}

/** True when an answer now would be evidence that can raise readiness. */
function isDue({ status, idleMs, isInCooldown, knownProbability }: QuestionEstimate): boolean {
  if (idleMs < EVIDENCE_GAP_MS || isInCooldown) return false;
  return status !== 'correct' || knownProbability <= MAX_RECHECK_KNOWN_PROBABILITY;
}

/** Returns undefined when no question of `topics` is due. */
function findBestAction(topics: TopicEstimate[]): ReadinessAdvice | undefined {
  let bestAction: ReadinessAdvice | undefined;
  let bestGain = 0;
  for (const { topicId, questions } of topics) {
    const dueQuestions = questions.filter(isDue);
    for (const { kind, status } of TOPIC_ACTIONS) {
      const gain = estimateSetGain(dueQuestions.filter((estimate) => estimate.status === status));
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

function estimateExamPool(attempts: AttemptsByQuestion, bank: Bank, testId: TestId, now: Date): TopicEstimate[] {
  return estimateKnowledge(attempts, bank, testId, now)
    .map(({ topicId, questions }) => ({ topicId, questions: questions.filter(({ isInExamPool }) => isInExamPool) }))
    .filter(({ questions }) => questions.length > 0);
}

export function estimateReadiness(attempts: AttemptsByQuestion, bank: Bank, testId: TestId, now: Date): Readiness {
  const topics = estimateExamPool(attempts, bank, testId, now);
  const examPool = topics.flatMap(({ questions }) => questions);
  if (countMatches(examPool, ({ evidenceWeight }) => evidenceWeight > 0) < MIN_EVIDENCE_COUNT) {
    return { testId, level: 'insufficient', scoreRange: null, advice: chooseAdvice(topics) };
  }

  const score = getExpectedScore(examPool);
  const confirmedScore = getExpectedScore(examPool, getCorrectionCredit(examPool));
  const margin = getMarginOfError(topics);
  const scoreRange = {
    low: Math.round(100 * (confirmedScore - margin)),
    high: Math.min(MAX_RANGE_PERCENT, Math.round(100 * (score + margin))),
  };
  const level = getLevel(topics, confirmedScore, scoreRange);
  return { testId, level, scoreRange, advice: level === 'ready' ? { kind: 'takeExam' } : chooseAdvice(topics) };
}

/** The readiness to display. A failed latest exam withholds 'ready' even when its answers were not evidence. */
export function getReadiness(learner: Learner, bank: Bank, testId: TestId, now: Date): Readiness {
  const readiness = estimateReadiness(learner.attempts, bank, testId, now);
  if (readiness.level !== 'ready') return readiness;
  const latestExam = listSubmittedExams(learner).find((exam) => exam.testId === testId);
  return latestExam?.passed === false ? { ...readiness, level: 'close' } : readiness;
}

/** The set for 'recheck' advice: the topic's due, correctly answered questions that are least likely to be known. */
export function createRecheckRequest(
  attempts: AttemptsByQuestion,
  bank: Bank,
  { testId, topicId }: { testId: TestId; topicId: string },
  now: Date,
): SetRequest {
  const questionIds = estimateExamPool(attempts, bank, testId, now)
    .filter((topic) => topic.topicId === topicId)
    .flatMap(({ questions }) => questions)
    .filter((estimate) => estimate.status === 'correct' && isDue(estimate))
    .sort((first, second) => first.knownProbability - second.knownProbability)
    .slice(0, DEFAULT_SET_SIZE)
    .map(({ question }) => question.id);
  return { questionIds, isShuffled: true, topicId };
}
