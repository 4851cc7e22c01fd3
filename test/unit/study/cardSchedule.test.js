/** @jest-environment ./test/unit/study/support/timeZoneEnvironment.js */
import * as v from 'valibot';

import { getNextIntervalDays } from '../../../study/cardSchedule';
import { getCardState, rateCard, repairDueDates } from '../../../study/deck';
import { learnerSchema } from '../../../study/learner';
import { bank, StudyDriver } from './support/studyDriver';
import { describeInEachZone } from './support/timeZones';

const cardId = bank.cards[0].id;

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

function getState() {
  return getCardState(driver.learner, cardId, driver.today);
}

/** Applies each rating on the card's due date. Returns the state after each rating. */
function replayRatings(ratings) {
  return ratings.map((rating) => {
    driver.setDay(getState().dueDate);
    driver.dispatch(rateCard, cardId, rating);
    return getState();
  });
}

describe('SM-2 state', () => {
  test('an unrated card is new, with ease 2.5', () => {
    expect(getState()).toMatchObject({ isNew: true, ease: 2.5, repetitions: 0, lapses: 0, lastReviewedAt: null });
  });

  test.each([
    ['again', { ease: 1.96, repetitions: 0, lapses: 1 }],
    ['hard', { ease: 2.36, repetitions: 1, lapses: 0 }],
    ['good', { ease: 2.5, repetitions: 1, lapses: 0 }],
    ['easy', { ease: 2.6, repetitions: 1, lapses: 0 }],
  ])('a new card rated %s has interval 1 and %j', (rating, expected) => {
    driver.dispatch(rateCard, cardId, rating);
    expect(getState()).toMatchObject({ ...expected, intervalDays: 1, isNew: false });
  });

  test('Again resets the repetitions and interval of a learned card', () => {
    replayRatings(['good', 'good', 'good', 'again']);
    expect(getState()).toMatchObject({ repetitions: 0, intervalDays: 1 });
  });

  test('lapses accumulate across passes', () => {
    expect(replayRatings(['again', 'good', 'again']).map((state) => state.lapses)).toEqual([1, 1, 2]);
  });

  test('ease has a lower bound of 1.3', () => {
    const states = replayRatings(['again', 'again', 'again', 'hard', 'easy']);
    expect(states.map((state) => state.ease)).toEqual([1.96, 1.42, 1.3, 1.3, 1.4]);
  });

  test('an interval of exactly 57.5 days rounds up despite floating-point error', () => {
    expect(getNextIntervalDays({ ...getState(), repetitions: 3, intervalDays: 25, ease: 2.3 }, 'good')).toBe(58);
  });

  test.each([
    ['again', 1],
    ['hard', 15],
    ['good', 15],
    ['easy', 20],
  ])('after Good twice, the %s button shows the interval that it applies, %i', (rating, expected) => {
    replayRatings(['good', 'good']);
    expect(getNextIntervalDays(getState(), rating)).toBe(expected);
    expect(replayRatings([rating])[0].intervalDays).toBe(expected);
  });

  test('the learner still satisfies the stored schema after 20 Easy ratings', () => {
    replayRatings(Array(20).fill('easy'));
    expect(v.safeParse(learnerSchema, driver.learner).issues).toBeUndefined();
  });
});

describeInEachZone(() => {
  test.each([
    {
      ratings: ['good', 'good', 'good', 'good'],
      intervals: [1, 6, 15, 38],
      dueDates: ['2027-03-02', '2027-03-08', '2027-03-23', '2027-04-30'],
    },
    {
      ratings: ['hard', 'hard', 'hard', 'hard'],
      intervals: [1, 6, 13, 27],
      dueDates: ['2027-03-02', '2027-03-08', '2027-03-21', '2027-04-17'],
    },
    {
      ratings: ['easy', 'easy', 'easy'],
      intervals: [1, 8, 29],
      dueDates: ['2027-03-02', '2027-03-10', '2027-04-08'],
    },
    {
      ratings: ['good', 'good', 'again', 'good', 'good'],
      intervals: [1, 6, 1, 1, 6],
      dueDates: ['2027-03-02', '2027-03-08', '2027-03-09', '2027-03-10', '2027-03-16'],
    },
  ])('$ratings from March 1 gives intervals $intervals', ({ ratings, intervals, dueDates }) => {
    driver.setDay('2027-03-01');
    const states = replayRatings(ratings);
    expect(states.map((state) => state.intervalDays)).toEqual(intervals);
    expect(states.map((state) => state.dueDate)).toEqual(dueDates);
  });

  test.each([
    ['2027-01-07T00:00', '2027-01-08'],
    ['2027-01-07T19:00', '2027-01-08'],
    ['2027-03-13T23:30', '2027-03-14'],
    ['2027-11-07T00:30', '2027-11-08'],
    ['2027-12-31T23:59', '2028-01-01'],
  ])('a new card rated Good at %s is due on %s', (dateTime, expected) => {
    driver.setClock(dateTime);
    driver.dispatch(rateCard, cardId, 'good');
    expect(getState().dueDate).toBe(expected);
  });

  test('the interval of an overdue card counts from the review date', () => {
    driver.dispatch(rateCard, cardId, 'good');
    driver.setDay('2027-01-20');
    driver.dispatch(rateCard, cardId, 'good');
    expect(getState()).toMatchObject({ intervalDays: 6, dueDate: '2027-01-26' });
  });

  describe('repair of a card due on 2028-01-14 with interval 6', () => {
    beforeEach(() => {
      driver.setDay('2028-01-07');
      replayRatings(['good', 'good']);
    });

    test.each([
      ['2027-01-08', '2027-01-14'],
      ['2028-01-06', '2028-01-12'],
    ])('on %s changes only its due date, to %s', (today, expected) => {
      const originalState = getState();
      driver.setDay(today);
      driver.dispatch(repairDueDates);
      expect(getState()).toEqual({ ...originalState, dueDate: expected });
    });

    test.each(['2028-01-07', '2028-01-08', '2028-02-01'])('is not needed on %s', (today) => {
      driver.setDay(today);
      driver.expectRefusal(repairDueDates);
    });

    test('does not postpone the card again on the next day', () => {
      driver.setDay('2027-01-08');
      driver.dispatch(repairDueDates);
      driver.advanceDay();
      driver.expectRefusal(repairDueDates);
    });
  });
});
