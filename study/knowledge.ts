import { countMatches, sumValues } from '../utils/collections';
import { EVIDENCE_GAP_MS, RETAINED_EVIDENCE_COUNT } from './attempts';
import { type Bank, listScopeQuestions, listTestTopics, type Question, type TestId } from './bank';
import { listExamPool } from './examFormat';
import type { Attempt, AttemptsByQuestion } from './learner';

const DAY_MS = 24 * 60 * 60 * 1000;
const SLIP_PROBABILITY = 0.02;
const DEFAULT_KNOWN_PROBABILITY = 0.5;
const DEFAULT_PRIOR_WEIGHT = 4;
const LEARNING_RATE = 0.2;
const EVIDENCE_HALF_LIFE_MS = 30 * DAY_MS;

export type QuestionStatus = 'unseen' | 'missed' | 'correct';

export type QuestionEstimate = {
  question: Question;
  status: QuestionStatus;
  isInExamPool: boolean;
  isRecent: boolean;
  knownProbability: number;
  evidenceWeight: number;
};

export type TopicEstimate = { topicId: string; questions: QuestionEstimate[] };

export function getExpectedScore(estimates: QuestionEstimate[]): number {
  const scores = estimates.map(
    ({ question, knownProbability }) =>
      knownProbability * (1 - SLIP_PROBABILITY) + (1 - knownProbability) / question.options.length,
  );
  return sumValues(scores) / scores.length;
}

function traceKnowledge(question: Question, evidence: Attempt[], prior: number): number {
  const guess = 1 / question.options.length;
  return evidence.reduce((previous, { correct }, index) => {
    const known = index === 0 ? previous : previous + (1 - previous) * LEARNING_RATE;
    const ifKnown = known * (correct ? 1 - SLIP_PROBABILITY : SLIP_PROBABILITY);
    return ifKnown / (ifKnown + (1 - known) * (correct ? guess : 1 - guess));
  }, prior);
}

export function estimateKnowledge(
  attempts: AttemptsByQuestion,
  bank: Bank,
  testId: TestId,
  now: Date,
): TopicEstimate[] {
  const examPool = new Set(listExamPool(bank, testId));
  const getAge = (attempt: Attempt) => Math.abs(now.getTime() - Date.parse(attempt.answeredAt));
  return listTestTopics(bank, testId).map(({ id: topicId }) => {
    const questions = listScopeQuestions(bank, topicId);
    const firstTries = questions.flatMap(({ id }) => attempts[id]?.[0] ?? []).filter((attempt) => attempt.isEvidence);
    const knownCount = Math.max(0, firstTries.length - 1.5 * countMatches(firstTries, ({ correct }) => !correct));
    const prior =
      (knownCount + DEFAULT_KNOWN_PROBABILITY * DEFAULT_PRIOR_WEIGHT) / (firstTries.length + DEFAULT_PRIOR_WEIGHT);
    return {
      topicId,
      questions: questions.map((question) => {
        const history = attempts[question.id] ?? [];
        const evidence = history.filter((attempt) => attempt.isEvidence).slice(-RETAINED_EVIDENCE_COUNT);
        const latest = history.at(-1);
        const latestEvidence = evidence.at(-1);
        return {
          question,
          status: !latest ? 'unseen' : latest.correct ? 'correct' : 'missed',
          isInExamPool: examPool.has(question),
          isRecent: latest !== undefined && getAge(latest) < EVIDENCE_GAP_MS,
          knownProbability: traceKnowledge(question, evidence, prior),
          evidenceWeight: latestEvidence ? 0.5 ** (getAge(latestEvidence) / EVIDENCE_HALF_LIFE_MS) : 0,
        };
      }),
    };
  });
}
