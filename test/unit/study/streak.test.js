/** @jest-environment ./test/unit/study/support/timeZoneEnvironment.js */
import { discardExam, startExam } from '../../../study/exam';
import { toggleBookmark } from '../../../study/practice';
import { bank, StudyDriver } from './support/studyDriver';
import { describeInEachZone, describeInZone, switchTimeZone } from './support/timeZones';

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

/** Answers one question at each of `dateTimes`. Returns the displayed streak after each answer. */
function answerAtTimes(dateTimes) {
  return dateTimes.map((dateTime) => {
    driver.setClock(dateTime);
    driver.answerQuestions(1);
    return driver.displayedStreak;
  });
}

function answerOnDays(days) {
  return answerAtTimes(days.map((day) => `${day}T12:00`));
}

describeInEachZone(() => {
  describe('the first active day', () => {
    test('a fresh install has streak 0', () => {
      expect(driver.displayedStreak).toBe(0);
    });

    test.each([
      ['a correct practice answer', 1, () => driver.answerQuestions(1)],
      ['a wrong practice answer', 1, () => driver.completeSet([bank.questions[0]], { correctCount: 0 })],
      ['a card review', 1, () => driver.reviewCards(1)],
      ['starting a set', 0, () => driver.startOrderedSet([bank.questions[0]])],
      ['a bookmark', 0, () => driver.dispatch(toggleBookmark, bank.questions[0].id)],
      ['submitting a blank exam', 0, () => driver.completeExam('CV')],
    ])('%s gives streak %i', (_description, expected, performAction) => {
      performAction();
      expect(driver.displayedStreak).toBe(expected);
    });

    test('an exam answer gives streak 1, even when the exam is discarded', () => {
      driver.dispatch(startExam, 'CV');
      driver.answerExam({ wrongCount: 1 });
      driver.dispatch(discardExam);
      expect(driver.displayedStreak).toBe(1);
    });
  });

  describe('local calendar days', () => {
    test.each([
      ['the first and last minute of a date', ['2027-01-07T00:00', '2027-01-07T23:59'], [1, 1]],
      ['the first and last minute of November 7', ['2027-11-07T00:00', '2027-11-07T23:59'], [1, 1]],
      ['one minute apart across midnight', ['2027-01-07T23:59', '2027-01-08T00:00'], [1, 2]],
      ['the outer ends of consecutive dates', ['2027-11-06T00:00', '2027-11-07T23:59'], [1, 2]],
      ['just before and just after March 14', ['2027-03-13T23:59', '2027-03-15T00:00'], [1, 1]],
      ['either side of a new year', ['2027-12-31T20:00', '2028-01-01T08:00'], [1, 2]],
      ['either side of a leap day', ['2028-02-28T20:00', '2028-03-01T08:00'], [1, 1]],
    ])('%s: answers at %j give streaks %j', (_description, dateTimes, expected) => {
      expect(answerAtTimes(dateTimes)).toEqual(expected);
    });

    test('streak 3 on March 14 becomes 4 on March 15 at 00:10', () => {
      answerOnDays(['2027-03-12', '2027-03-13', '2027-03-14']);
      expect(answerAtTimes(['2027-03-15T00:10'])).toEqual([4]);
    });
  });

  describe('after activity on March 1 to 3', () => {
    beforeEach(() => {
      answerOnDays(['2027-03-01', '2027-03-02', '2027-03-03']);
    });

    test('only the first answer of March 4 increments the streak', () => {
      expect(answerOnDays(['2027-03-04', '2027-03-04'])).toEqual([4, 4]);
    });

    test('an answer on March 5 restarts the streak at 1', () => {
      expect(answerOnDays(['2027-03-05'])).toEqual([1]);
    });

    test.each([
      ['2027-03-04T23:59', 3],
      ['2027-03-05T00:00', 0],
    ])('the streak displayed at %s without further activity is %i', (dateTime, expected) => {
      driver.setClock(dateTime);
      expect(driver.displayedStreak).toBe(expected);
    });

    test('a shorter streak keeps the best', () => {
      answerOnDays(['2027-03-05', '2027-03-06']);
      expect(driver.learner.profile).toMatchObject({ currentStreak: 2, bestStreak: 3 });
    });

    test('a longer streak replaces the best', () => {
      answerOnDays(['2027-03-05', '2027-03-06', '2027-03-07', '2027-03-08']);
      expect(driver.learner.profile.bestStreak).toBe(4);
    });

    test.each(['2027-03-02', '2027-02-28', '2026-03-04'])('an answer with the clock back on %s keeps it', (day) => {
      expect(answerOnDays([day, '2027-03-04'])).toEqual([3, 4]);
    });

    test('the streak recovers from one answer with the clock a year ahead', () => {
      expect(answerOnDays(['2028-03-03', '2027-03-04', '2027-03-05', '2027-03-06'])).toEqual([1, 4, 5, 6]);
    });

    test('recovery sets lastActiveDate to today', () => {
      answerOnDays(['2028-03-03', '2027-03-04']);
      expect(driver.learner.profile.lastActiveDate).toBe('2027-03-04');
    });

    test('recovery happens only on the first activity of a day', () => {
      expect(answerOnDays(['2028-03-03', '2027-03-03', '2027-03-04'])).toEqual([1, 1, 4]);
    });

    test('recovery does not count across a skipped day', () => {
      expect(answerOnDays(['2028-03-03', '2027-03-05', '2027-03-06'])).toEqual([1, 1, 2]);
    });

    test('recovery does not count a day with only a blank exam', () => {
      answerOnDays(['2028-03-03']);
      driver.setDay('2027-03-04');
      driver.completeExam('CV');
      expect(answerOnDays(['2027-03-05'])).toEqual([1]);
    });

    test('a date first used under a wrong clock counts when it arrives', () => {
      expect(answerOnDays(['2027-03-05', '2027-03-04', '2027-03-05', '2027-03-06'])).toEqual([1, 4, 5, 6]);
    });
  });
});

describeInZone('America/New_York', () => {
  test('travel west into the previous date neither breaks nor increments the streak', () => {
    answerAtTimes(['2027-01-07T12:00-05:00', '2027-01-08T00:10-05:00']);
    switchTimeZone('America/Chicago');
    const streaks = answerAtTimes(['2027-01-07T23:40-06:00', '2027-01-08T00:10-06:00', '2027-01-09T12:00-06:00']);
    expect(streaks).toEqual([2, 2, 3]);
  });
});
