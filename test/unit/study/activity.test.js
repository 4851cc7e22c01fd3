/** @jest-environment ./test/unit/study/support/timeZoneEnvironment.js */
import { listRecentActivity } from '../../../study/activity';
import { updateSettings } from '../../../study/settings';
import { bank, StudyDriver } from './support/studyDriver';
import { describeInEachZone } from './support/timeZones';

const HOUR_MS = 3_600_000;

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

describe('XP', () => {
  test('a correct practice answer earns 10', () => {
    driver.answerQuestions(1);
    expect(driver.xpTotal).toBe(10);
  });

  test('a wrong practice answer earns 2', () => {
    driver.completeSet([bank.questions[0]], { correctCount: 0 });
    expect(driver.xpTotal).toBe(2);
  });

  test('a retry earns as much as a first answer', () => {
    driver.answerQuestions(1);
    driver.answerQuestions(1);
    expect(driver.xpTotal).toBe(20);
  });

  test.each(['again', 'hard', 'good', 'easy'])('a card rated %s earns 3', (rating) => {
    driver.reviewCards(1, { rating });
    expect(driver.xpTotal).toBe(3);
  });

  test.each([
    ['GK', 40, 150],
    ['GK', 39, 50],
    ['GK', 0, 50],
    ['AB', 20, 150],
    ['AB', 19, 50],
    ['CV', 16, 150],
    ['CV', 15, 50],
  ])('the %s exam with %i correct earns %i', (testId, correctCount, expected) => {
    driver.completeExam(testId, { correctCount });
    expect(driver.xpTotal).toBe(expected);
  });

  test('a set reports only its own XP', () => {
    driver.reviewCards(1);
    expect(driver.completeSet(bank.questions.slice(0, 10), { correctCount: 7 }).xpEarned).toBe(76);
  });

  test('a set that meets the daily goal reports the bonus too', () => {
    expect(driver.completeSet(bank.questions.slice(0, 20)).xpEarned).toBe(225);
  });
});

describe('the daily goal', () => {
  test.each([
    { dailyGoal: 10, answerCount: 9, expected: 90 },
    { dailyGoal: 10, answerCount: 10, expected: 125 },
    { dailyGoal: 10, answerCount: 20, expected: 225 },
    { dailyGoal: 20, answerCount: 19, expected: 190 },
    { dailyGoal: 20, answerCount: 20, expected: 225 },
    { dailyGoal: 50, answerCount: 49, expected: 490 },
    { dailyGoal: 50, answerCount: 50, expected: 525 },
  ])('of $dailyGoal gives $expected XP for $answerCount correct answers', ({ dailyGoal, answerCount, expected }) => {
    driver.dispatch(updateSettings, { dailyGoal });
    driver.answerQuestions(answerCount);
    expect(driver.xpTotal).toBe(expected);
  });

  test('counts wrong answers', () => {
    driver.completeSet(bank.questions.slice(0, 20), { correctCount: 0 });
    expect(driver.xpTotal).toBe(65);
  });

  test('does not count exam answers', () => {
    driver.completeExam('GK', { correctCount: 40 });
    driver.answerQuestions(1);
    expect(driver.xpTotal).toBe(160);
  });

  test('does not count card reviews', () => {
    driver.reviewCards(20);
    driver.answerQuestions(1);
    expect(driver.xpTotal).toBe(70);
  });

  test('pays no second bonus when it is raised and met again', () => {
    driver.dispatch(updateSettings, { dailyGoal: 10 });
    driver.answerQuestions(10);
    driver.dispatch(updateSettings, { dailyGoal: 20 });
    driver.answerQuestions(10);
    expect(driver.xpTotal).toBe(225);
  });

  test('pays one bonus however often it is lowered below the answered count', () => {
    driver.answerQuestions(15);
    for (const dailyGoal of [10, 50, 10]) driver.dispatch(updateSettings, { dailyGoal });
    expect(driver.xpTotal).toBe(175);
  });
});

describeInEachZone(() => {
  describe('the daily goal bonus', () => {
    test('is paid again after local midnight', () => {
      driver.setClock('2027-01-07T23:59');
      driver.answerQuestions(20);
      driver.setClock('2027-01-08T00:00');
      driver.answerQuestions(20);
      expect(driver.xpTotal).toBe(450);
    });

    test('is not paid for answers split across local midnight', () => {
      driver.setClock('2027-01-07T23:59');
      driver.answerQuestions(19);
      driver.setClock('2027-01-08T00:00');
      driver.answerQuestions(1);
      expect(driver.xpTotal).toBe(200);
    });

    test('is paid once on the date on which daylight saving time ends', () => {
      driver.setClock('2027-11-07T00:30');
      driver.answerQuestions(20);
      // In a zone with daylight saving time, both of the next two instants are 01:30.
      driver.setClock(driver.now.getTime() + HOUR_MS);
      driver.answerQuestions(1);
      driver.setClock(driver.now.getTime() + HOUR_MS);
      driver.answerQuestions(1);
      expect(Object.values(driver.learner.dayActivity)).toMatchObject([
        { date: '2027-11-07', questionsAnswered: 22, xp: 245 },
      ]);
    });

    test('is not paid again when the clock returns to a paid date', () => {
      driver.setDay('2027-01-07');
      driver.answerQuestions(20);
      driver.setDay('2027-01-08');
      driver.answerQuestions(1);
      driver.setDay('2027-01-07');
      driver.answerQuestions(20);
      expect(driver.xpTotal).toBe(435);
    });
  });

  describe('day activity', () => {
    test('a review on January 7 at 19:00 is counted on January 7', () => {
      driver.setClock('2027-01-07T19:00');
      driver.reviewCards(1);
      expect(Object.values(driver.learner.dayActivity)).toMatchObject([
        { date: '2027-01-07', cardsReviewed: 1, xp: 3 },
      ]);
    });

    test('one date sums its practice, reviews and exams', () => {
      driver.setClock('2027-01-07T00:00');
      driver.answerQuestions(2);
      driver.reviewCards(3);
      driver.setClock('2027-01-07T23:59');
      driver.completeExam('CV', { correctCount: 4 });
      expect(driver.todayActivity).toMatchObject({ questionsAnswered: 6, cardsReviewed: 3, xp: 79 });
    });

    test('the answered count is 0 after midnight without any action', () => {
      driver.setClock('2027-01-07T23:59');
      driver.answerQuestions(3);
      driver.setClock('2027-01-08T00:00');
      expect(driver.todayActivity.questionsAnswered).toBe(0);
    });

    test.each([
      ['2027-02-19', '2027-03-20'],
      ['2027-10-17', '2027-11-15'],
    ])('the 30-day history has each date from %s to %s once', (firstDate, today) => {
      const dates = listRecentActivity(driver.learner, today, 30).map((activity) => activity.date);
      expect([dates[0], dates.at(-1), dates.length, new Set(dates).size]).toEqual([firstDate, today, 30, 30]);
    });

    test('the history has zeros for dates without activity', () => {
      driver.setDay('2027-03-13');
      driver.answerQuestions(2);
      driver.setDay('2027-03-15');
      driver.answerQuestions(1);
      const history = listRecentActivity(driver.learner, '2027-03-15', 4);
      expect(history.map((activity) => activity.questionsAnswered)).toEqual([0, 2, 0, 1]);
    });
  });
});
