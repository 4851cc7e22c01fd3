import { mapValues, replaceItem } from '../utils/collections';
import { shuffleItems } from '../utils/random';
import type { Bank } from './bank';
import { listExamPool } from './examFormat';
import type {
  Attempt,
  AttemptsByQuestion,
  ExamSession,
  Learner,
  PracticeSet,
  QuestionSession,
  RuleContext,
} from './learner';
import { findOpenExam } from './exam';
import { findActiveSet } from './practice';
import { createOptionOrder, getSessionItem } from './session';

function hasRemovedQuestions(session: QuestionSession, bank: Bank): boolean {
  return session.questionIds.some((id) => !bank.questionsById.has(id));
}

/** Returns undefined when no question of `set` remains. */
function dropRemovedQuestions(set: PracticeSet, bank: Bank): PracticeSet | undefined {
  const isRetained = set.questionIds.map((id) => bank.questionsById.has(id));
  const keepRetained = <Item>(items: Item[]) => items.filter((_, index) => isRetained[index]);
  const questionIds = keepRetained(set.questionIds);
  if (questionIds.length === 0) return undefined;
  const precedingCount = keepRetained(set.questionIds.slice(0, set.currentIndex)).length;
  return {
    ...set,
    questionIds,
    optionOrders: keepRetained(set.optionOrders),
    answers: keepRetained(set.answers),
    currentIndex: Math.min(precedingCount, questionIds.length - 1),
  };
}

/** Substitutes an unanswered question for each removed one, so that the exam keeps its length and pass mark. */
function replaceRemovedQuestions(exam: ExamSession, { bank, random }: RuleContext): ExamSession {
  const unusedQuestions = listExamPool(bank, exam.testId).filter(({ id }) => !exam.questionIds.includes(id));
  let updated = exam;
  for (const substitute of shuffleItems(unusedQuestions, random)) {
    const index = updated.questionIds.findIndex((id) => !bank.questionsById.has(id));
    if (index === -1) break;
    updated = {
      ...updated,
      questionIds: replaceItem(updated.questionIds, index, substitute.id),
      optionOrders: replaceItem(updated.optionOrders, index, createOptionOrder(substitute, random)),
      answers: replaceItem(updated.answers, index, null),
      flagged: replaceItem(updated.flagged, index, false),
    };
  }
  return updated;
}

function updateActiveSet(learner: Learner, { bank }: RuleContext): Learner {
  const set = findActiveSet(learner);
  if (!set || !hasRemovedQuestions(set, bank)) return learner;
  const { [set.id]: _outdated, ...otherSets } = learner.practiceSets;
  const updated = dropRemovedQuestions(set, bank);
  return { ...learner, practiceSets: updated ? { ...otherSets, [set.id]: updated } : otherSets };
}

function isChosenOptionRemoved(exam: ExamSession, bank: Bank, index: number): boolean {
  const item = getSessionItem(exam, bank, index);
  return item !== undefined && item.chosenIndex !== null && item.chosenIndex >= item.question.options.length;
}

/** An answer whose option was removed is cleared: it would count as answered while no option shows as chosen. */
function updateOpenExam(learner: Learner, context: RuleContext): Learner {
  const exam = findOpenExam(learner);
  if (!exam) return learner;
  const isCleared = exam.answers.map((_, index) => isChosenOptionRemoved(exam, context.bank, index));
  if (!isCleared.includes(true) && !hasRemovedQuestions(exam, context.bank)) return learner;
  const answers = exam.answers.map((answer, index) => (isCleared[index] ? null : answer));
  const updated = replaceRemovedQuestions({ ...exam, answers }, context);
  return { ...learner, examSessions: { ...learner.examSessions, [exam.id]: updated } };
}

/**
 * After a corrected answer key, a learner who chose the old key finds the question under Missed. A wrong attempt
 * stays wrong even if it matches the new key: that learner was then taught the old answer, and needs to see the new.
 */
function regradeAttempts(attempts: AttemptsByQuestion, bank: Bank): AttemptsByQuestion {
  return mapValues(attempts, (history, questionId) => {
    const question = bank.questionsById.get(questionId);
    if (!question) return history;
    const isOutdated = (attempt: Attempt) => attempt.correct && attempt.chosenIndex !== question.correctIndex;
    if (!history.some(isOutdated)) return history;
    return history.map((attempt) => (isOutdated(attempt) ? { ...attempt, correct: false } : attempt));
  });
}

function updateContentVersion(learner: Learner, { bank }: RuleContext): Learner {
  if (learner.settings.contentVersion === bank.version) return learner;
  return {
    ...learner,
    attempts: regradeAttempts(learner.attempts, bank),
    settings: { ...learner.settings, contentVersion: bank.version },
  };
}

/** Adapts a learner saved under other content to the bundled bank. Returns `learner` itself if nothing differs. */
export function applyContentUpdate(learner: Learner, context: RuleContext): Learner {
  return updateContentVersion(updateOpenExam(updateActiveSet(learner, context), context), context);
}
