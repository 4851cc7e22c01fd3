import { type Day, shiftDay } from './day';
import type { Learner, Profile } from './learner';

/** Counts `today` plus the consecutive active dates that precede it. */
function countActiveRun(dayActivity: Learner['dayActivity'], today: Day): number {
  let runLength = 1;
  while (dayActivity[shiftDay(today, -runLength)]?.isActive) runLength += 1;
  return runLength;
}

function setStreak(profile: Profile, currentStreak: number, today: Day): Profile {
  return { ...profile, currentStreak, bestStreak: Math.max(profile.bestStreak, currentStreak), lastActiveDate: today };
}

/** Returns the profile after an activity on `today`. Call it before `today` is marked active. */
export function advanceStreak({ profile, dayActivity }: Learner, today: Day): Profile {
  const { lastActiveDate, currentStreak } = profile;
  if (lastActiveDate === today) return profile;
  if (lastActiveDate === shiftDay(today, -1)) return setStreak(profile, currentStreak + 1, today);
  if (lastActiveDate === null || lastActiveDate < today) return setStreak(profile, 1, today);

  // The clock moved backwards. The streak stays, unless the recorded dates prove a longer one:
  // without that exception, one activity under a wrong future date would freeze it.
  if (dayActivity[today]?.isActive) return profile;
  const runLength = countActiveRun(dayActivity, today);
  return runLength > currentStreak ? setStreak(profile, runLength, today) : profile;
}

/** Returns the streak to display: 0 once a whole day has been skipped. */
export function getCurrentStreak({ lastActiveDate, currentStreak }: Profile, today: Day): number {
  return lastActiveDate !== null && lastActiveDate >= shiftDay(today, -1) ? currentStreak : 0;
}
