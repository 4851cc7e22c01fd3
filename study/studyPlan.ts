import { countMatches } from '../utils/collections';
import type { Bank } from './bank';
import { countDaysBetween, type Day, toDay } from './day';
import type { Learner, Settings } from './learner';

/** Days before the test that the plan reserves for practice exams. */
export const EXAM_DAY_COUNT = 2;

/** About an hour and a half of study. A faster pace is reported as too short a time. */
const MAX_QUESTIONS_PER_DAY = 100;

/** This many unseen questions still fit beside the exams of the last days. */
const MAX_FINAL_QUESTIONS = 30;

export type StudyPlan =
  | { kind: 'noDate' }
  | { kind: 'datePassed' }
  | { kind: 'testDay' }
  | { kind: 'allAnswered'; daysLeft: number }
  | { kind: 'onPace'; daysLeft: number; questionsPerDay: number; answeredToday: number }
  | { kind: 'finalDays' | 'tooShort'; daysLeft: number; unseenCount: number };

function listChosenQuestionIds({ testIds }: Settings, bank: Bank): string[] {
  return bank.questions.filter(({ testId }) => testIds.includes(testId)).map(({ id }) => id);
}

/** Returns the questions of the learner's tests that have no attempt: the ones that the plan counts. */
export function listUnseenQuestionIds({ settings, attempts }: Learner, bank: Bank): string[] {
  return listChosenQuestionIds(settings, bank).filter((id) => !(id in attempts));
}

export function getStudyPlan(learner: Learner, bank: Bank, today: Day): StudyPlan {
  const { settings, attempts } = learner;
  if (settings.testDate === null) return { kind: 'noDate' };
  const daysLeft = countDaysBetween(today, settings.testDate);
  if (daysLeft < 0) return { kind: 'datePassed' };
  if (daysLeft === 0) return { kind: 'testDay' };

  const unseenCount = listUnseenQuestionIds(learner, bank).length;
  if (unseenCount === 0) return { kind: 'allAnswered', daysLeft };

  const firstAttempts = listChosenQuestionIds(settings, bank).map((id) => attempts[id]?.[0]);
  // The pace counts from the start of today, so that the target stays fixed while the learner answers.
  const answeredToday = countMatches(
    firstAttempts,
    (attempt) => attempt !== undefined && toDay(new Date(attempt.answeredAt)) === today,
  );
  const studyDayCount = daysLeft - EXAM_DAY_COUNT;
  if (studyDayCount < 1 && unseenCount <= MAX_FINAL_QUESTIONS) return { kind: 'finalDays', daysLeft, unseenCount };
  const questionsPerDay = Math.ceil((unseenCount + answeredToday) / studyDayCount);
  if (studyDayCount < 1 || questionsPerDay > MAX_QUESTIONS_PER_DAY) return { kind: 'tooShort', daysLeft, unseenCount };
  return { kind: 'onPace', daysLeft, questionsPerDay, answeredToday };
}
