/** @jest-environment ./test/unit/study/support/timeZoneEnvironment.js */
import * as v from 'valibot';

import {
  countDaysBetween,
  daySchema,
  getMonthStart,
  listMonthWeeks,
  shiftDay,
  toDay,
  toLocalDate,
} from '../../../study/day';
import { describeInEachZone, describeInZone } from './support/timeZones';

describe.each([
  ['America/New_York', '2027-07-08T04:00Z'],
  ['America/Chicago', '2027-07-08T05:00Z'],
  ['America/Denver', '2027-07-08T06:00Z'],
  ['America/Phoenix', '2027-07-08T07:00Z'],
  ['America/Los_Angeles', '2027-07-08T07:00Z'],
  ['America/Anchorage', '2027-07-08T08:00Z'],
  ['Pacific/Honolulu', '2027-07-08T10:00Z'],
  ['UTC', '2027-07-08T00:00Z'],
])('local midnight', (timeZone, timestamp) => {
  describeInZone(timeZone, () => {
    test(`July 8 starts at ${timestamp}`, () => {
      expect(toDay(new Date(Date.parse(timestamp) - 1))).toBe('2027-07-07');
      expect(toDay(new Date(timestamp))).toBe('2027-07-08');
    });
  });
});

describeInEachZone(() => {
  describe('day arithmetic', () => {
    test('a day is parsed as local midnight', () => {
      expect(toLocalDate('2027-01-07')).toEqual(new Date(2027, 0, 7));
    });

    describe.each([
      ['2027-01-07', '2027-01-07', 0],
      ['2027-03-14', '2027-03-15', 1],
      ['2027-03-15', '2027-03-14', -1],
      ['2027-11-07', '2027-11-08', 1],
      ['2027-11-08', '2027-11-07', -1],
      ['2027-12-31', '2028-01-01', 1],
      ['2027-02-28', '2027-03-01', 1],
      ['2028-02-28', '2028-03-01', 2],
      ['2027-01-07', '2027-07-07', 181],
    ])('from %s to %s', (from, to, dayCount) => {
      test(`the day count is ${dayCount}`, () => expect(countDaysBetween(from, to)).toBe(dayCount));
      test(`the shift is ${dayCount}`, () => expect(shiftDay(from, dayCount)).toBe(to));
    });

    test.each([
      ['2028-02-29', true],
      ['2027-02-29', false],
      ['2027-1-7', false],
      ['2027-01-07T00:00', false],
    ])('the validity of %p as a day is %p', (text, expected) => {
      expect(v.is(daySchema, text)).toBe(expected);
    });
  });

  describe('the month grid', () => {
    function listDayNumbers(day) {
      return listMonthWeeks(day).map((week) => week.map((cell) => cell && Number(cell.slice(-2))));
    }

    test('January 2027 starts on a Friday and takes six Sunday-first weeks', () => {
      expect(listDayNumbers('2027-01-19')).toEqual([
        [null, null, null, null, null, 1, 2],
        [3, 4, 5, 6, 7, 8, 9],
        [10, 11, 12, 13, 14, 15, 16],
        [17, 18, 19, 20, 21, 22, 23],
        [24, 25, 26, 27, 28, 29, 30],
        [31, null, null, null, null, null, null],
      ]);
    });

    test('February 2026 takes four weeks without an empty cell', () => {
      expect(listDayNumbers('2026-02-01')).toEqual([
        [1, 2, 3, 4, 5, 6, 7],
        [8, 9, 10, 11, 12, 13, 14],
        [15, 16, 17, 18, 19, 20, 21],
        [22, 23, 24, 25, 26, 27, 28],
      ]);
    });

    test('February 2028 ends on the leap day', () => {
      const lastWeek = listMonthWeeks('2028-02-29').at(-1);
      expect(lastWeek).toEqual(['2028-02-27', '2028-02-28', '2028-02-29', null, null, null, null]);
    });

    test('the week in which daylight saving time starts has seven consecutive dates', () => {
      expect(listDayNumbers('2027-03-01')[2]).toEqual([14, 15, 16, 17, 18, 19, 20]);
    });

    test('the week in which daylight saving time ends has seven consecutive dates', () => {
      expect(listDayNumbers('2027-11-30')[1]).toEqual([7, 8, 9, 10, 11, 12, 13]);
    });

    test.each([
      ['2027-01-01', 0, '2027-01-01'],
      ['2027-01-31', 1, '2027-02-01'],
      ['2027-12-31', 1, '2028-01-01'],
      ['2027-01-15', -1, '2026-12-01'],
    ])('%s with monthOffset %i gives month start %s', (day, monthOffset, expected) => {
      expect(getMonthStart(day, monthOffset)).toBe(expected);
    });
  });
});
