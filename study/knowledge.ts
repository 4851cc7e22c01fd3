/** Bayesian knowledge tracing per question, shared by readiness and Study next. See docs/coach.md. */
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { sumValues } from '../utils/collections';
import { RETAINED_EVIDENCE_COUNT } from './attempts';
import { type Bank, listScopeQuestions, listTestTopics, type Question, type TestId } from './bank';
import { listExamPool } from './examFormat';
import type { Attempt, AttemptsByQuestion } from './learner';

/** Probability that the explanation after an answer teaches an unknown fact. */
export const LEARNING_PROBABILITY = 0.4;
/** Probability of a wrong answer on a known fact. */
const SLIP_PROBABILITY = 0.02;
/** Probability that a repeated question is answered from its wording, with the fact unknown. */
const WORDING_RECALL_PROBABILITY = 0.35;

/** A topic's prior before any answer, and the number of first tries that this default is worth. */
const DEFAULT_KNOWN_SHARE = 0.5;
const DEFAULT_KNOWN_SHARE_WEIGHT = 4;

/** Assumed retention of a fact that was never missed. */
const PRIOR_FACT_HALF_LIFE_DAYS = 200;
/** Assumed retention of a fact after a miss. Each correct answer since multiplies it by HALF_LIFE_GROWTH. */
const NEW_FACT_HALF_LIFE_DAYS = 12;
const HALF_LIFE_GROWTH = 1.7;
const EVIDENCE_HALF_LIFE_DAYS = 30;

/** The first correct answer after a miss is often a guess, so it is rechecked without a cooldown. */
const MIN_COOLDOWN_STREAK = 2;
/** Under a day, so that a question is due again in the same break of the next day. */
const COOLDOWN_MS = 20 * millisecondsInHour;

/** The result of a question's latest attempt. 'missed' matches the Missed filter. */
export type QuestionStatus = 'unseen' | 'missed' | 'correct';

export type QuestionEstimate = {
  question: Question;
  isInExamPool: boolean;
  status: QuestionStatus;
  /** Time since the latest attempt of any kind. Infinity when unseen. */
  idleMs: number;
  /** Gives no credit for the explanation after the latest evidence, which no answer has tested yet. */
  knownProbability: number;
  /** 1 for new evidence, decaying with age. 0 without evidence. */
  evidenceWeight: number;
  /** Time from the latest miss to the latest evidence: 0 while uncorrected, null when there is no miss. */
  correctionSpanMs: number | null;
  /** Correct evidence attempts since the latest miss, at most RETAINED_EVIDENCE_COUNT. 0 when there is no miss. */
  correctionStreak: number;
  /** True while the coach withholds a corrected miss, because every repeat renews the recall of its wording. */
  isInCooldown: boolean;
};

export type TopicEstimate = { topicId: string; questions: QuestionEstimate[] };

export function getDecayFactor(elapsedMs: number, halfLifeDays: number): number {
  return Math.exp((-Math.LN2 * elapsedMs) / (halfLifeDays * millisecondsInDay));
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** An absolute difference, so that an attempt dated in the future by a wrong clock counts as old, not as new. */
function getElapsedMs(attempt: Attempt | undefined, time: number): number {
  return attempt ? Math.abs(time - Date.parse(attempt.answeredAt)) : Infinity;
}

function getGuessProbability(question: Question): number {
  return 1 / question.options.length;
}

/** Returns the expected share of correct answers. `correctionCredit` scales what was learned after a miss. */
export function getExpectedScore(estimates: QuestionEstimate[], correctionCredit = 1): number {
  const scores = estimates.map(({ question, knownProbability, correctionSpanMs }) => {
    const known = correctionSpanMs === null ? knownProbability : knownProbability * correctionCredit;
    return known * (1 - SLIP_PROBABILITY) + (1 - known) * getGuessProbability(question);
  });
  return sumValues(scores) / scores.length;
}

/** Returns the share of `questions` known before study, from first tries corrected for guessing. */
function estimatePrior(attempts: AttemptsByQuestion, questions: readonly Question[]): number {
  let knownCount = 0;
  let firstTryCount = 0;
  for (const question of questions) {
    const firstAttempt = attempts[question.id]?.[0];
    if (!firstAttempt) continue;
    firstTryCount += 1;
    // Learners look up what they do not know, so an assisted first try counts as unknown rather than as missing.
    if (!firstAttempt.isEvidence) continue;
    const guessProbability = getGuessProbability(question);
    knownCount += (Number(firstAttempt.correct) - guessProbability) / (1 - SLIP_PROBABILITY - guessProbability);
  }
  const defaultKnownCount = DEFAULT_KNOWN_SHARE * DEFAULT_KNOWN_SHARE_WEIGHT;
  return (clampValue(knownCount, 0, firstTryCount) + defaultKnownCount) / (firstTryCount + DEFAULT_KNOWN_SHARE_WEIGHT);
}

/**
 * Selects only attempts that `pruneAttemptHistory` retains. A wrong first attempt counts even when `isEvidence` is
 * false, because help cannot explain a miss.
 */
function listTracedAttempts(history: Attempt[]): Attempt[] {
  const traced = history.filter((attempt) => attempt.isEvidence).slice(-RETAINED_EVIDENCE_COUNT);
  const first = history[0];
  return first && first !== traced[0] && (first.isEvidence || !first.correct) ? [first, ...traced] : traced;
}

/** Returns the probability that the fact was known at the last of the `traced` attempts. */
function traceKnowledge(question: Question, traced: Attempt[], prior: number): number {
  const guessProbability = getGuessProbability(question);
  const repeatGuessProbability = guessProbability + (1 - guessProbability) * WORDING_RECALL_PROBABILITY;
  return traced.reduce((previous, { correct }, index) => {
    const known = index === 0 ? previous : previous + (1 - previous) * LEARNING_PROBABILITY;
    const correctIfUnknown = index === 0 ? guessProbability : repeatGuessProbability;
    const knownLikelihood = known * (correct ? 1 - SLIP_PROBABILITY : SLIP_PROBABILITY);
    const unknownLikelihood = (1 - known) * (correct ? correctIfUnknown : 1 - correctIfUnknown);
    return knownLikelihood / (knownLikelihood + unknownLikelihood);
  }, prior);
}

function getStatus(latestAttempt: Attempt | undefined): QuestionStatus {
  if (!latestAttempt) return 'unseen';
  return latestAttempt.correct ? 'correct' : 'missed';
}

function estimateQuestion(
  question: Question,
  history: Attempt[],
  { prior, isInExamPool, time }: { prior: number; isInExamPool: boolean; time: number },
): QuestionEstimate {
  const traced = listTracedAttempts(history);
  const latestTraced = traced.at(-1);
  const evidenceAgeMs = latestTraced ? getElapsedMs(latestTraced, time) : 0;
  const missIndex = traced.map(({ correct }) => correct).lastIndexOf(false);
  const latestMiss = missIndex === -1 ? undefined : traced[missIndex];
  const correctionStreak = latestMiss ? traced.length - 1 - missIndex : 0;
  const halfLifeDays = latestMiss
    ? NEW_FACT_HALF_LIFE_DAYS * HALF_LIFE_GROWTH ** correctionStreak
    : PRIOR_FACT_HALF_LIFE_DAYS;
  const latestAttempt = history.at(-1);
  const status = getStatus(latestAttempt);
  // Parsing timestamps dominates the cost, and these two are usually one attempt.
  const idleMs = latestAttempt && latestAttempt === latestTraced ? evidenceAgeMs : getElapsedMs(latestAttempt, time);
  return {
    question,
    isInExamPool,
    status,
    idleMs,
    knownProbability: traceKnowledge(question, traced, prior) * getDecayFactor(evidenceAgeMs, halfLifeDays),
    evidenceWeight: latestTraced?.isEvidence ? getDecayFactor(evidenceAgeMs, EVIDENCE_HALF_LIFE_DAYS) : 0,
    correctionSpanMs: latestMiss ? getElapsedMs(latestTraced, Date.parse(latestMiss.answeredAt)) : null,
    correctionStreak,
    isInCooldown: status === 'correct' && correctionStreak >= MIN_COOLDOWN_STREAK && idleMs < COOLDOWN_MS,
  };
}

/** Returns the topics of `testId` and their questions, both in bank order. */
export function estimateKnowledge(
  attempts: AttemptsByQuestion,
  bank: Bank,
  testId: TestId,
  now: Date,
): TopicEstimate[] {
  const examPool = new Set(listExamPool(bank, testId));
  const time = now.getTime();
  return listTestTopics(bank, testId).map(({ id: topicId }) => {
    const questions = listScopeQuestions(bank, topicId);
    const prior = estimatePrior(attempts, questions);
    return {
      topicId,
      questions: questions.map((question) =>
        estimateQuestion(question, attempts[question.id] ?? [], { prior, isInExamPool: examPool.has(question), time }),
      ),
    };
  });
}
