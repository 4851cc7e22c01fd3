import { payGoalBonus } from './activity';
import type { Bank, KnowledgeTest, TestId } from './bank';
import { toDay } from './day';
import { createEmptyLearner, type Learner, type RuleContext, type Settings } from './learner';

export const RESET_WORD = 'RESET';

/** Applies `changes`. Lowering the daily goal to today's count or below meets it, so the bonus is paid. */
export function updateSettings(learner: Learner, { now }: RuleContext, changes: Partial<Settings>): Learner {
  return payGoalBonus({ ...learner, settings: { ...learner.settings, ...changes } }, toDay(now));
}

export function resetProgress(learner: Learner): Learner {
  return { ...createEmptyLearner(), settings: learner.settings };
}

export function isResetWord(input: string): boolean {
  return input.trim().toUpperCase() === RESET_WORD;
}

/** The test that exams and key numbers open on: the first of the learner's tests. */
export function getDefaultTestId(settings: Settings): TestId {
  return settings.testIds[0] ?? 'GK';
}

/** Returns all tests, with the learner's own first. */
export function listTestsChosenFirst(bank: Bank, settings: Settings): KnowledgeTest[] {
  const isChosen = (test: KnowledgeTest) => settings.testIds.includes(test.id);
  return [...bank.tests.filter(isChosen), ...bank.tests.filter((test) => !isChosen(test))];
}
