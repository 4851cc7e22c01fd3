import type { Question } from './bank';
import { toDay } from './day';
import type { Attempt, AttemptsByQuestion, Learner, RuleContext } from './learner';

/** An answer is evidence of knowledge only when the question was last answered at least this long before. */
export const EVIDENCE_GAP_MS = 4 * 60 * 60 * 1000;

const RETAINED_DAY_COUNT = 3;

/** Readers of `isEvidence` may rely on this many latest evidence attempts per question. */
export const RETAINED_EVIDENCE_COUNT = 3;

export function getLatestAttempt(attempts: AttemptsByQuestion, questionId: string): Attempt | undefined {
  return attempts[questionId]?.at(-1);
}

function listFirstAttemptOfEachDay(history: Attempt[]): Attempt[] {
  const days = history.map((attempt) => toDay(new Date(attempt.answeredAt)));
  return history.filter((_, index) => days[index] !== days[index - 1]);
}

/** Drops the attempts of one question that no figure depends on, which bounds the collection's size. */
export function pruneAttemptHistory(history: Attempt[]): Attempt[] {
  const retained = new Set([
    history[0],
    history.filter((attempt) => attempt.context === 'practice').at(-1),
    history.filter((attempt) => attempt.context === 'exam').at(-1),
    ...listFirstAttemptOfEachDay(history).slice(-RETAINED_DAY_COUNT),
    ...history.filter((attempt) => attempt.isEvidence).slice(-RETAINED_EVIDENCE_COUNT),
  ]);
  return history.filter((attempt) => retained.has(attempt));
}

/** True when `questionId` was last answered after `timestamp`, or less than EVIDENCE_GAP_MS before it. */
export function wasAnsweredNearOrAfter(attempts: AttemptsByQuestion, questionId: string, timestamp: string): boolean {
  const latestAttempt = getLatestAttempt(attempts, questionId);
  return latestAttempt !== undefined && Date.parse(latestAttempt.answeredAt) > Date.parse(timestamp) - EVIDENCE_GAP_MS;
}

function isWithinEvidenceGap(timestamp: string, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(timestamp)) < EVIDENCE_GAP_MS;
}

/** A blank exam question writes no attempt, but the result screen shows its answer. */
function listRecentExamQuestionIds(learner: Learner, now: Date): string[] {
  return Object.values(learner.examSessions)
    .filter((exam) => exam.submittedAt !== null && isWithinEvidenceGap(exam.submittedAt, now))
    .flatMap((exam) => exam.questionIds);
}

function wasAnsweredRecently(attempts: AttemptsByQuestion, questionId: string, now: Date): boolean {
  const latestAttempt = getLatestAttempt(attempts, questionId);
  return latestAttempt !== undefined && isWithinEvidenceGap(latestAttempt.answeredAt, now);
}

export type ChosenAnswer = {
  question: Question;
  chosenIndex: number;
  /** True when the learner may have seen the answer first. */
  wasAssisted?: boolean;
};

/** Appends one attempt per element of `answers`, whose questions must be distinct. */
export function recordAttempts(
  learner: Learner,
  { now, random }: RuleContext,
  origin: Pick<Attempt, 'context' | 'sessionId'>,
  answers: ChosenAnswer[],
): Learner {
  const attempts = { ...learner.attempts };
  const recentExamQuestionIds = new Set(listRecentExamQuestionIds(learner, now));
  for (const { question, chosenIndex, wasAssisted } of answers) {
    const wasShownRecently =
      recentExamQuestionIds.has(question.id) || wasAnsweredRecently(learner.attempts, question.id, now);
    const attempt: Attempt = {
      id: random.createId(),
      questionId: question.id,
      chosenIndex,
      correct: chosenIndex === question.correctIndex,
      ...origin,
      answeredAt: now.toISOString(),
      isEvidence: !wasAssisted && !wasShownRecently,
    };
    attempts[question.id] = pruneAttemptHistory([...(attempts[question.id] ?? []), attempt]);
  }
  return { ...learner, attempts };
}
