import { readFileSync } from 'node:fs';

import { decodeBackup } from '../../../stores/backup';
import { createLearnerReader } from '../../../stores/learnerReader';
import { findOpenExam, listSubmittedExams } from '../../../study/exam';
import { findActiveSet, toggleBookmark } from '../../../study/practice';
import { restoreLearner } from '../../../study/restore';
import storedEntries from '../../fixtures/format1/storedEntries.json';
import { createStorageStandIn } from '../../standIns/storage';
import { bank, launchApp, restartApp } from './support/appProcess';

// Both fixtures hold the same learner and must never be regenerated. In the stored keys, the last answer is only in
// the journal, as after a kill.
const backupText = readFileSync(require.resolve('../../fixtures/format1/backup.json'), 'utf8');
const createFixtureStorage = () => createStorageStandIn({ entries: storedEntries });

const FIXTURES = [
  {
    name: 'stored keys',
    decodeLearner: async () => (await createLearnerReader(createFixtureStorage()).readLearner()).stored.learner,
    openApp: () => launchApp({ storage: createFixtureStorage() }),
  },
  {
    name: 'backup file',
    decodeLearner: async () => decodeBackup(backupText).backup.learner,
    async openApp() {
      const app = await launchApp();
      app.dispatch(restoreLearner, decodeBackup(backupText).backup.learner);
      return app;
    },
  },
];

// Decoding does not involve the bank, so no content update can change these values.
describe.each(FIXTURES)('format 1 $name, decoded', ({ decodeLearner }) => {
  let learner;

  beforeAll(async () => {
    learner = await decodeLearner();
  });

  test('the settings', () => {
    expect(learner.settings).toMatchObject({
      disclaimerAck: true,
      dailyGoal: 10,
      sound: false,
      contentVersion: '2027.01.1',
      testIds: ['GK', 'AB', 'CV'],
      testDate: '2027-01-19',
    });
  });

  test('the attempts', () => {
    expect(Object.keys(learner.attempts)).toHaveLength(29);
    expect(learner.attempts['WE-037']).toMatchObject([
      { chosenIndex: 2, correct: true, context: 'practice', answeredAt: '2027-01-08T00:42:00.000Z', isEvidence: true },
    ]);
  });

  test('the open set', () => {
    const set = findActiveSet(learner);

    expect(set).toMatchObject({ topicId: 'weather-emergencies', filter: 'unanswered', currentIndex: 2, xpEarned: 14 });
    expect(set.questionIds.slice(0, 4)).toEqual(['WE-009', 'WE-017', 'WE-037', 'WE-007']);
    expect(set.optionOrders.slice(0, 4)).toEqual(['012', '201', '210', '3021']);
    expect(set.answers.slice(0, 4)).toEqual([0, 2, 2, null]);
  });

  test('the open exam', () => {
    const exam = findOpenExam(learner);

    expect(exam.questionIds.slice(0, 5)).toEqual(['AU-002', 'AU-038', 'AP-002', 'AP-026', 'AU-033']);
    expect(exam.optionOrders.slice(0, 5)).toEqual(['201', '1203', '102', '0321', '3021']);
    expect(exam.answers.slice(0, 5)).toEqual([0, 2, 1, 3, null]);
    expect(exam.flagged.slice(0, 5)).toEqual([false, false, false, true, false]);
  });
});

// A content update may regrade attempts and replace open questions, but it changes none of these values.
describe.each(FIXTURES)('format 1 $name, opened with the current bank', ({ openApp }) => {
  let learner;

  beforeAll(async () => {
    learner = (await openApp()).getLearner();
  });

  test('the profile', () => {
    expect(learner.profile).toMatchObject({
      xpTotal: 234,
      currentStreak: 3,
      bestStreak: 3,
      lastActiveDate: '2027-01-07',
      newCardsToday: 2,
      newCardsDate: '2027-01-07',
    });
  });

  test('the days', () => {
    expect(learner.dayActivity).toMatchObject({
      '2027-01-05': { questionsAnswered: 2, cardsReviewed: 2, xp: 26 },
      '2027-01-06': { questionsAnswered: 2, cardsReviewed: 2, xp: 26 },
      '2027-01-07': { questionsAnswered: 25, practiceAnswered: 5, cardsReviewed: 2, xp: 182, goalBonusPaid: false },
    });
  });

  test('the position and clock of the open exam', () => {
    expect(findOpenExam(learner)).toMatchObject({ testId: 'AB', currentIndex: 3, elapsedMs: 120_000 });
  });

  test('the past result', () => {
    expect(listSubmittedExams(learner)).toMatchObject([
      { testId: 'CV', correctCount: 17, percent: 85, passed: true, submittedAt: '2027-01-08T00:40:00.000Z' },
    ]);
  });

  test('the cards', () => {
    expect(learner.cardStates).toMatchObject({
      'VI-C01': { ease: 2.7, intervalDays: 8, repetitions: 2, lapses: 0, dueDate: '2027-01-14' },
      'BC-C01': { ease: 2.5, intervalDays: 6, repetitions: 2, lapses: 0, dueDate: '2027-01-12' },
      'SM-C01': { ease: 1.96, intervalDays: 1, repetitions: 0, lapses: 1, dueDate: '2027-01-08' },
      'HA-C01': { ease: 2.5, intervalDays: 1, repetitions: 1, lapses: 0, dueDate: '2027-01-08' },
    });
  });

  test('the bookmarks', () => {
    expect(Object.keys(learner.bookmarks)).toEqual(['CG-001', 'CG-002']);
  });

  test('the badges', () => {
    expect(learner.badgeAwards).toMatchObject({
      'first-set': { earnedAt: '2027-01-06T00:27:40.000Z', celebrated: true },
      'streak-3': { earnedAt: '2027-01-08T00:27:05.000Z', celebrated: true },
      'exams-1': { earnedAt: '2027-01-08T00:40:00.000Z', celebrated: false },
    });
  });

  test('a further action survives a restart', async () => {
    const app = await openApp();
    const changedLearner = app.dispatch(toggleBookmark, bank.questions[0].id);
    await app.waitForSave();

    expect((await restartApp(app)).getLearner()).toEqual(changedLearner);
  });
});
