import { createRange } from '../utils/collections';
import { type Day, shiftDay } from './day';
import type { DayActivity, Learner } from './learner';
import { advanceStreak } from './streak';

export const XP_REWARDS = {
  correctAnswer: 10,
  wrongAnswer: 2,
  cardReview: 3,
  examSubmitted: 50,
  examPassed: 100,
  dailyGoal: 25,
} as const;

type DayCounts = Partial<Pick<DayActivity, 'questionsAnswered' | 'practiceAnswered' | 'cardsReviewed' | 'xp'>>;

export function getDayActivity(learner: Learner, date: Day): DayActivity {
  return (
    learner.dayActivity[date] ?? {
      date,
      questionsAnswered: 0,
      practiceAnswered: 0,
      cardsReviewed: 0,
      xp: 0,
      isActive: false,
      goalBonusPaid: false,
    }
  );
}

/** Returns `dayCount` consecutive days, oldest first, ending on `today`. */
export function listRecentActivity(learner: Learner, today: Day, dayCount: number): DayActivity[] {
  return createRange(dayCount).map((index) => getDayActivity(learner, shiftDay(today, index + 1 - dayCount)));
}

function updateDayActivity(learner: Learner, date: Day, changes: Partial<DayActivity>): Learner {
  const activity = { ...getDayActivity(learner, date), ...changes };
  return { ...learner, dayActivity: { ...learner.dayActivity, [date]: activity } };
}

export function markDayActive(learner: Learner, today: Day): Learner {
  return updateDayActivity({ ...learner, profile: advanceStreak(learner, today) }, today, { isActive: true });
}

/** The only writer of XP, which keeps `profile.xpTotal` equal to the sum of the days. */
export function addDayCounts(learner: Learner, today: Day, counts: DayCounts): Learner {
  const { questionsAnswered = 0, practiceAnswered = 0, cardsReviewed = 0, xp = 0 } = counts;
  const activity = getDayActivity(learner, today);
  const profile = { ...learner.profile, xpTotal: learner.profile.xpTotal + xp };
  return updateDayActivity({ ...learner, profile }, today, {
    questionsAnswered: activity.questionsAnswered + questionsAnswered,
    practiceAnswered: activity.practiceAnswered + practiceAnswered,
    cardsReviewed: activity.cardsReviewed + cardsReviewed,
    xp: activity.xp + xp,
  });
}

/** Pays the daily-goal bonus when today's practice answers meet the goal, at most once per date. */
export function payGoalBonus(learner: Learner, today: Day): Learner {
  const { goalBonusPaid, practiceAnswered } = getDayActivity(learner, today);
  if (goalBonusPaid || practiceAnswered < learner.settings.dailyGoal) return learner;
  return updateDayActivity(addDayCounts(learner, today, { xp: XP_REWARDS.dailyGoal }), today, { goalBonusPaid: true });
}
