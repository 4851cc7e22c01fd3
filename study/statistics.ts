import { countMatches } from '../utils/collections';
import { getLatestAttempt } from './attempts';
import { type Bank, listScopeQuestions, type Question, type ScopeId, type Topic } from './bank';
import type { AttemptsByQuestion, Learner, QuestionFilter } from './learner';

/** Accuracy from which a scope counts as mastered rather than weak. */
const MASTERY_PERCENT = 90;
const WEAK_TOPIC_LIMIT = 3;

export type ScopeStatistics = {
  totalCount: number;
  /** Questions with a practice attempt: the complement of the Unanswered filter. */
  practicedCount: number;
  /** Questions with an attempt in either context. */
  attemptedCount: number;
  /** Questions whose latest attempt is correct. */
  correctCount: number;
  /** True when the accuracy rests on exam answers alone. */
  isExamOnly: boolean;
  /** Null before any attempt. */
  accuracyPercent: number | null;
};

/** Rounds to the nearest percent, except that only a complete result shows 100. */
export function toPercent(count: number, totalCount: number): number {
  return count === totalCount ? 100 : Math.min(99, Math.round((count * 100) / totalCount));
}

function hasPracticeAttempt(attempts: AttemptsByQuestion, questionId: string): boolean {
  return attempts[questionId]?.some((attempt) => attempt.context === 'practice') ?? false;
}

export function filterQuestions(
  learner: Learner,
  questions: readonly Question[],
  filter: QuestionFilter,
): readonly Question[] {
  switch (filter) {
    case 'all':
      return questions;
    case 'unanswered':
      return questions.filter(({ id }) => !hasPracticeAttempt(learner.attempts, id));
    case 'missed':
      return questions.filter(({ id }) => getLatestAttempt(learner.attempts, id)?.correct === false);
    case 'bookmarked':
      return questions.filter(({ id }) => id in learner.bookmarks);
  }
}

export function getScopeStatistics(attempts: AttemptsByQuestion, bank: Bank, scopeId: ScopeId): ScopeStatistics {
  const questions = listScopeQuestions(bank, scopeId);
  const attemptedQuestions = questions.filter(({ id }) => id in attempts);
  const attemptedCount = attemptedQuestions.length;
  const practicedCount = countMatches(attemptedQuestions, ({ id }) => hasPracticeAttempt(attempts, id));
  const correctCount = countMatches(attemptedQuestions, ({ id }) => getLatestAttempt(attempts, id)?.correct === true);
  return {
    totalCount: questions.length,
    practicedCount,
    attemptedCount,
    correctCount,
    isExamOnly: practicedCount === 0 && attemptedCount > 0,
    accuracyPercent: attemptedCount === 0 ? null : toPercent(correctCount, attemptedCount),
  };
}

export type TopicStatistics = { topic: Topic; statistics: ScopeStatistics };

/** Returns the attempted topics below mastery, lowest accuracy first. */
export function listWeakestTopics(attempts: AttemptsByQuestion, bank: Bank): TopicStatistics[] {
  const getAccuracy = ({ statistics }: TopicStatistics) => statistics.accuracyPercent ?? 100;
  return bank.topics
    .map((topic) => ({ topic, statistics: getScopeStatistics(attempts, bank, topic.id) }))
    .filter((entry) => getAccuracy(entry) < MASTERY_PERCENT)
    .sort((first, second) => getAccuracy(first) - getAccuracy(second))
    .slice(0, WEAK_TOPIC_LIMIT);
}
