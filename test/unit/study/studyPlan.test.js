/** @jest-environment ./test/unit/study/support/timeZoneEnvironment.js */
import { listScopeQuestions } from '../../../study/bank';
import { updateSettings } from '../../../study/settings';
import { getStudyPlan } from '../../../study/studyPlan';
import { bank, StudyDriver } from './support/studyDriver';
import { describeInEachZone } from './support/timeZones';

let driver;
beforeEach(() => {
  driver = new StudyDriver();
  driver.setDay('2027-01-07');
});

function getPlan(questions = bank.questions) {
  return getStudyPlan(driver.learner, { ...bank, questions }, driver.today);
}

describeInEachZone(() => {
  describe('on January 7 with 450 unseen questions', () => {
    test.each([
      [null, { kind: 'noDate' }],
      ['2027-01-06', { kind: 'datePassed' }],
      ['2027-01-07', { kind: 'testDay' }],
      ['2027-01-08', { kind: 'tooShort', daysLeft: 1, unseenCount: 450 }],
      ['2027-01-09', { kind: 'tooShort', daysLeft: 2, unseenCount: 450 }],
      ['2027-01-13', { kind: 'tooShort', daysLeft: 6, unseenCount: 450 }],
      ['2027-01-14', { kind: 'onPace', daysLeft: 7, questionsPerDay: 90, answeredToday: 0 }],
      ['2027-01-17', { kind: 'onPace', daysLeft: 10, questionsPerDay: 57, answeredToday: 0 }],
      ['2027-01-19', { kind: 'onPace', daysLeft: 12, questionsPerDay: 45, answeredToday: 0 }],
      ['2027-03-15', { kind: 'onPace', daysLeft: 67, questionsPerDay: 7, answeredToday: 0 }],
    ])('test date %p gives %j', (testDate, expected) => {
      driver.dispatch(updateSettings, { testDate });
      expect(getPlan()).toEqual(expected);
    });
  });

  describe('with a test on January 19', () => {
    beforeEach(() => driver.dispatch(updateSettings, { testDate: '2027-01-19' }));

    test.each([
      ['2027-01-07T23:59', { daysLeft: 12 }],
      ['2027-01-08T00:00', { daysLeft: 11 }],
      ['2027-01-19T23:59', { kind: 'testDay' }],
      ['2027-01-20T00:00', { kind: 'datePassed' }],
    ])('the plan at %s has %j', (dateTime, expected) => {
      driver.setClock(dateTime);
      expect(getPlan()).toMatchObject(expected);
    });

    test('the daily target stays fixed during an evening of answers', () => {
      driver.setClock('2027-01-07T23:30');
      driver.completeSet(bank.questions.slice(0, 12), { correctCount: 6 });
      expect(getPlan()).toMatchObject({ questionsPerDay: 45, answeredToday: 12 });
    });

    test('a skipped day raises the daily target', () => {
      driver.advanceDay();
      expect(getPlan().questionsPerDay).toBe(50);
    });

    test('retries of earlier questions do not count toward the daily target', () => {
      driver.answerQuestions(9);
      driver.advanceDay();
      driver.answerQuestions(10);
      expect(getPlan()).toMatchObject({ questionsPerDay: 49, answeredToday: 1 });
    });

    test('submitted exam answers count toward the daily target, and blanks do not', () => {
      driver.completeExam('CV', { correctCount: 3, wrongCount: 2 });
      expect(getPlan().answeredToday).toBe(5);
    });
  });

  describe('for a retaker of Air Brakes on January 12, in a bank with 12 Air Brakes questions', () => {
    const airBrakeQuestions = listScopeQuestions(bank, 'AB').slice(0, 12);
    const generalQuestions = listScopeQuestions(bank, 'GK');
    const questions = [...generalQuestions, ...airBrakeQuestions];

    beforeEach(() => driver.dispatch(updateSettings, { testIds: ['AB'], testDate: '2027-01-12' }));

    test('the questions and answers of other tests are ignored', () => {
      driver.completeSet(generalQuestions.slice(0, 3));
      expect(getPlan(questions)).toEqual({ kind: 'onPace', daysLeft: 5, questionsPerDay: 4, answeredToday: 0 });
    });

    test('meeting each daily target finishes with two days left', () => {
      const unseenQuestions = [...airBrakeQuestions];
      while (getPlan(questions).kind === 'onPace') {
        driver.completeSet(unseenQuestions.splice(0, getPlan(questions).questionsPerDay));
        driver.advanceDay();
      }
      expect(getPlan(questions)).toEqual({ kind: 'allAnswered', daysLeft: 2 });
    });
  });
});

test.each([
  [30, 'finalDays'],
  [31, 'tooShort'],
])('%i unseen questions two days before the test give %s', (unseenCount, kind) => {
  driver.dispatch(updateSettings, { testDate: '2027-01-09' });
  expect(getPlan(bank.questions.slice(0, unseenCount))).toEqual({ kind, daysLeft: 2, unseenCount });
});
