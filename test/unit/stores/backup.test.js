import { encodeBackup, readBackupFile } from '../../../stores/backup';
import { FORMAT_VERSION } from '../../../stores/storageFormat';
import { findOpenExam, listSubmittedExams } from '../../../study/exam';
import { findActiveSet } from '../../../study/practice';
import { restoreLearner } from '../../../study/restore';
import { createRange } from '../../../utils/collections';
import { createPickedFile } from '../../standIns/services';
import { createStorageStandIn, PLATFORMS } from '../../standIns/storage';
import { answerCurrentQuestion, launchApp, launchSampleApp, restartApp, sampleLearner } from './support/appProcess';

const SAVED_ON = '2027-01-07';
const { fileName, text } = encodeBackup(sampleLearner, SAVED_ON);
const expectedResult = {
  backup: { app: 'gladhand', version: FORMAT_VERSION, savedOn: SAVED_ON, learner: sampleLearner },
};

const readText = (fileText) => readBackupFile(createPickedFile(fileText));
const formatBackup = (indent) => JSON.stringify(JSON.parse(text), null, indent);

function sortKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject
    ? Object.fromEntries(Object.entries(value).sort(([first], [second]) => first.localeCompare(second)))
    : value;
}

function editBackup(mutate) {
  const backup = JSON.parse(text);
  mutate(backup.learner, backup);
  return JSON.stringify(backup);
}

function addSessionCopy(sessions, session, id = 'copy') {
  sessions[id] = { ...session, id };
}

test('the file is named after its date', () => {
  expect(fileName).toBe('gladhand-progress-2027-01-07.json');
});

test.each([
  ['as saved', text],
  ['indented with spaces', formatBackup(4)],
  ['indented with tabs', formatBackup('\t')],
  ['with CRLF line ends', formatBackup(2).replaceAll('\n', '\r\n')],
  ['with CR line ends', formatBackup(2).replaceAll('\n', '\r')],
  ['with a byte order mark', `\uFEFF${text}`],
  ['with blank lines around it', `\n\n${text}\n\n`],
  ['with sorted keys', JSON.stringify(JSON.parse(text), sortKeys)],
  ['padded to exactly 10 MB', text.padEnd(10_000_000)],
])('a file %s reads as the saved learner', async (_name, fileText) => {
  expect(await readText(fileText)).toEqual(expectedResult);
});

describe('a refused file', () => {
  test.each([
    ['empty', 'notBackup', ''],
    ['a PDF', 'notBackup', '%PDF-1.7\n\u0000\uFFFD'],
    ["another app's JSON", 'notBackup', '{"app":"notes","version":7}'],
    ['cut in half', 'damaged', text.slice(0, text.length / 2)],
    ['missing its last character', 'damaged', text.slice(0, -1)],
    ['pasted twice', 'damaged', text + text],
    ['from a newer version', 'newerVersion', JSON.stringify({ app: 'gladhand', version: FORMAT_VERSION + 1 })],
  ])('that is %s gives the cause %s', async (_name, failure, fileText) => {
    expect(await readText(fileText)).toEqual({ failure });
  });

  test.each([
    ['no version', (_learner, backup) => delete backup.version],
    ['a missing collection', (learner) => delete learner.attempts],
    ['a number in quotes', (learner) => (learner.profile.xpTotal = '500')],
    ['a negative count', (learner) => (learner.profile.currentStreak = -1)],
    ['a date that does not exist', (learner) => (learner.settings.testDate = '2027-02-30')],
    ['a timestamp in a local format', (learner) => (findActiveSet(learner).startedAt = '1/7/2027 7:00 PM')],
    ['an index past the end of its set', (learner) => (findActiveSet(learner).currentIndex = 20)],
    ['an exam with an answer deleted', (learner) => findOpenExam(learner).answers.pop()],
    ['a card under the wrong key', (learner) => (Object.values(learner.cardStates)[0].cardId = 'other')],
    ['two open sets', (learner) => addSessionCopy(learner.practiceSets, findActiveSet(learner))],
    ['two open exams', (learner) => addSessionCopy(learner.examSessions, findOpenExam(learner))],
  ])('with %s is damaged', async (_name, mutate) => {
    expect(await readText(editBackup(mutate))).toEqual({ failure: 'damaged' });
  });

  test('over 10 MB is not read at all', async () => {
    const file = { sizeBytes: 10_000_001, readText: jest.fn() };

    expect(await readBackupFile(file)).toEqual({ failure: 'fileTooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('that the system cannot open is unreadable', async () => {
    const file = { sizeBytes: text.length, readText: () => Promise.reject(new Error('permission denied')) };

    expect(await readBackupFile(file)).toEqual({ failure: 'unreadable' });
  });

  test('that holds more than Android can store says so', async () => {
    const fileText = editBackup((learner) => {
      const [exam] = listSubmittedExams(learner);
      for (const index of createRange(1500)) addSessionCopy(learner.examSessions, exam, `copy-${index}`);
    });

    expect(await readText(fileText)).toEqual({ failure: 'learnerTooLarge' });
  });
});

describe('a restore', () => {
  async function restoreText(app, fileText) {
    app.dispatch(restoreLearner, (await readText(fileText)).backup.learner);
    await app.waitForSave();
    return (await restartApp(app)).getLearner();
  }

  test.each(PLATFORMS)('on a new %s install survives a restart', async (platform) => {
    const app = await launchApp({ storage: createStorageStandIn({ platform }) });

    expect(await restoreText(app, text)).toEqual(sampleLearner);
  });

  test('replaces later progress instead of merging it', async () => {
    const app = await launchSampleApp();
    answerCurrentQuestion(app);

    expect(await restoreText(app, text)).toEqual(sampleLearner);
  });

  test('does not dismiss the install hint on the new device', async () => {
    const fileText = editBackup((learner) => (learner.settings.installHintDismissed = true));

    expect((await restoreText(await launchApp(), fileText)).settings.installHintDismissed).toBe(false);
  });
});
