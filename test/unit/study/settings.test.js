import { chooseExamAnswer, startExam, submitExam } from '../../../study/exam';
import { answerQuestion, toggleBookmark } from '../../../study/practice';
import { isResetWord, resetProgress, updateSettings } from '../../../study/settings';
import { bank, StudyDriver } from './support/studyDriver';

let driver;
beforeEach(() => {
  driver = new StudyDriver();
});

describe('settings', () => {
  test('a fresh install has the defaults', () => {
    expect(driver.learner.settings).toMatchObject({
      disclaimerAck: false,
      dailyGoal: 20,
      sound: true,
      testIds: ['GK', 'AB', 'CV'],
      testDate: null,
    });
  });

  test('a change keeps the other settings', () => {
    driver.dispatch(updateSettings, { disclaimerAck: true });
    driver.dispatch(updateSettings, { sound: false });
    expect(driver.learner.settings).toMatchObject({ disclaimerAck: true, dailyGoal: 20, sound: false });
  });

  test('a change records no day activity', () => {
    driver.dispatch(updateSettings, { dailyGoal: 10 });
    expect(driver.learner.dayActivity).toEqual({});
  });
});

describe('the reset confirmation', () => {
  test.each(['RESET', 'reset', 'Reset', 'rEsEt', 'Reset ', ' RESET', '  reset  ', 'RESET\n', 'Reset\u00a0'])(
    'accepts %j',
    (input) => expect(isResetWord(input)).toBe(true),
  );

  test.each(['', ' ', 'RESE', 'REST', 'RESETT', 'RE SET', 'PRESET', 'reset all', 'do not reset', 'yes'])(
    'rejects %j',
    (input) => expect(isResetWord(input)).toBe(false),
  );
});

describe('a reset', () => {
  const [question] = bank.questions;
  const settings = {
    disclaimerAck: true,
    dailyGoal: 10,
    sound: false,
    contentVersion: '1',
    testIds: ['AB'],
    testDate: '2027-01-19',
  };
  let previousLearner;
  let examQuestion;

  beforeEach(() => {
    driver.dispatch(updateSettings, settings);
    driver.answerQuestions(10);
    driver.reviewCards(3);
    driver.completeExam('CV', { correctCount: 1 });
    driver.dispatch(toggleBookmark, question.id);
    driver.startOrderedSet([question]);
    driver.dispatch(startExam, 'AB');
    examQuestion = driver.getExamQuestion(0);
    previousLearner = driver.learner;
    driver.dispatch(resetProgress);
  });

  test.each(['attempts', 'practiceSets', 'bookmarks', 'cardStates', 'examSessions', 'dayActivity', 'badgeAwards'])(
    'empties %s',
    (collectionName) => {
      expect(previousLearner[collectionName]).not.toEqual({});
      expect(driver.learner[collectionName]).toEqual({});
    },
  );

  test('clears the profile', () => {
    expect(driver.learner.profile).toEqual({
      xpTotal: 0,
      currentStreak: 0,
      bestStreak: 0,
      lastActiveDate: null,
      newCardsToday: 0,
      newCardsDate: null,
    });
  });

  test('keeps the settings', () => {
    expect(driver.learner.settings).toMatchObject(settings);
  });

  test('allows a badge to be earned again', () => {
    driver.answerQuestions(1);
    expect(Object.values(driver.learner.badgeAwards)).toMatchObject([{ badgeId: 'first-set', celebrated: false }]);
  });

  test('refuses a stale practice answer', () => driver.expectRefusal(answerQuestion, question.id, 0));
  test('refuses a stale exam answer', () => driver.expectRefusal(chooseExamAnswer, examQuestion.id, 0));
  test('refuses a stale Submit', () => driver.expectRefusal(submitExam));
});
