import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import * as v from 'valibot';

import { createRange } from '../utils/collections';

export const daySchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => isValid(parseISO(text))),
  v.brand('Day'),
);

/** A local calendar date as YYYY-MM-DD. String order is chronological order. */
export type Day = v.InferOutput<typeof daySchema>;

export function toDay(instant: Date): Day {
  return formatISO(instant, { representation: 'date' }) as Day;
}

/** Returns local midnight of `day`. `new Date(day)` would parse it as UTC. */
export function toLocalDate(day: Day): Date {
  return parseISO(day);
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toDay(addDays(toLocalDate(day), dayCount));
}

/** Returns a negative count when `to` precedes `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** Returns the first day of the month that lies `monthOffset` months after `day`. */
export function getMonthStart(day: Day, monthOffset = 0): Day {
  return toDay(addMonths(startOfMonth(toLocalDate(day)), monthOffset));
}

/** Returns the month of `day` as Sunday-first weeks, with null in the cells of other months. */
export function listMonthWeeks(day: Day): (Day | null)[][] {
  const monthStart = getMonthStart(day);
  const leadingCellCount = toLocalDate(monthStart).getDay();
  const dayCount = getDaysInMonth(toLocalDate(monthStart));
  const weekCount = Math.ceil((leadingCellCount + dayCount) / 7);
  return createRange(weekCount).map((weekIndex) =>
    createRange(7).map((weekday) => {
      const dayIndex = weekIndex * 7 + weekday - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? shiftDay(monthStart, dayIndex) : null;
    }),
  );
}
