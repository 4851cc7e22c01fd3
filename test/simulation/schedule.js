import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { drawUniform } from './learnerTraits';

const START_TIME = Date.UTC(2027, 0, 4);
/** Before work, at lunch, after work and in the evening. */
const BREAK_HOUR_RANGES = [
  [6, 8],
  [11.5, 13.5],
  [16.5, 18.5],
  [20, 22],
];

function drawSessionTimes(dayIndex, traits, random) {
  if (random.nextFloat() < traits.skippedDayShare) return [];
  return BREAK_HOUR_RANGES.filter(() => random.nextFloat() < traits.sessionsPerDay / BREAK_HOUR_RANGES.length).map(
    (hourRange) => START_TIME + dayIndex * millisecondsInDay + drawUniform(hourRange, random) * millisecondsInHour,
  );
}

/** Runs `studyMethod` in short sessions. Yields the day number after each step, when the learner is back on Home. */
export function* runSchedule({ driver, traits, scheduleRandom }, studyMethod, dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    for (const sessionTime of drawSessionTimes(dayIndex, traits, scheduleRandom)) {
      driver.time = Math.max(driver.time, sessionTime);
      const answerLimit = driver.answerCount + traits.answersPerSession;
      while (driver.answerCount < answerLimit) {
        const previousCount = driver.answerCount;
        studyMethod(driver);
        if (driver.answerCount === previousCount) break;
        yield dayIndex + 1;
      }
    }
  }
}
