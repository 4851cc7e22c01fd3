import { readFile } from 'node:fs/promises';

import { encodeBackup } from '../../stores/backup';
import { FORMAT_VERSION } from '../../stores/storageFormat';
import { generateStudyHistory } from '../support/studyHistory';
import { AppDriver, bank, START_TIME } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createStudyDriver } from './support/studySeeds';

const fileLearner = generateStudyHistory({
  bank,
  seed: 1,
  endDate: START_TIME,
  dayCount: 3,
  answerCount: 80,
  examCount: 2,
  openExamAnswerCount: 12,
  settings: { dailyGoal: 50 },
});
const backupText = encodeBackup(fileLearner, '2027-01-07').text;

const deviceStudy = createStudyDriver();
deviceStudy.answerQuestions(3);
const deviceLearner = deviceStudy.learner;

function editBackup(fields) {
  return JSON.stringify({ ...JSON.parse(backupText), ...fields });
}

async function pickFile(page, contents) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a copy' }).click();
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({ name: 'copy.json', mimeType: 'application/json', buffer: Buffer.from(contents) });
}

async function restoreFile(app, contents) {
  await pickFile(app.page, contents);
  await app.getButton('Replace my progress').click();
  await expect(app.page.getByRole('status')).toHaveText('Your progress was restored.');
}

async function saveCopy(page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a copy' }).click();
  return downloadEvent;
}

async function expectDeviceUnchanged(app) {
  await app.openDrawerEntry('Home');
  await expect(app.page.getByTestId('home-xp')).toHaveText('30');
  expect(await app.readStoredLearner()).toEqual(deviceLearner);
}

test('Save a copy downloads one dated file and names it', async ({ app, page }) => {
  await app.openApp({ path: '/settings', learner: fileLearner });
  const download = await saveCopy(page);

  expect(download.suggestedFilename()).toBe('gladhand-progress-2027-01-07.json');
  await expect(page.getByRole('status')).toContainText('gladhand-progress-2027-01-07.json');
});

test('a saved copy restores all progress in another browser context', async ({ app, page, browser, baseURL }) => {
  await app.openApp({ path: '/settings', learner: fileLearner });
  const download = await saveCopy(page);

  const otherPage = await browser.newPage();
  await otherPage.clock.install({ time: START_TIME });
  const otherApp = new AppDriver(otherPage, baseURL);
  await otherPage.goto('/');
  await otherApp.getButton('I understand').click();
  await otherApp.openDrawerEntry('Settings');
  await restoreFile(otherApp, await readFile(await download.path()));

  await otherApp.openDrawerEntry('Home');
  await expect(otherPage.getByTestId('home-xp')).toHaveText(String(fileLearner.profile.xpTotal));
  await expect(otherPage.getByTestId('resume-exam')).toContainText('question 12 of 50');
  await expect.poll(() => otherApp.readStoredLearner()).toEqual(fileLearner);
  await otherPage.close();
});

test.describe('on a device with progress', () => {
  test.beforeEach(({ app }) => app.openApp({ path: '/settings', learner: deviceLearner }));

  test('the preview compares the file with the device', async ({ page }) => {
    await pickFile(page, backupText);

    const dialog = page.getByRole('dialog', { name: 'Restore this copy?' });
    const getCells = (name) => dialog.getByRole('row', { name }).getByRole('cell');
    await expect(dialog).toContainText('It was saved on Jan 7, 2027');
    await expect(getCells('Questions')).toHaveText([String(Object.keys(fileLearner.attempts).length), '3']);
    await expect(getCells('Exams')).toHaveText(['2', '0']);
    await expect(getCells('XP')).toHaveText([String(fileLearner.profile.xpTotal), '30']);
  });

  test('cancelling the preview changes nothing', async ({ app, page }) => {
    await pickFile(page, backupText);
    await app.getButton('Cancel').click();

    await expectDeviceUnchanged(app);
  });

  test('a re-indented file with CRLF line ends and a byte order mark replaces the progress', async ({ app, page }) => {
    const indentedText = JSON.stringify(JSON.parse(backupText), null, 4);
    await restoreFile(app, `\uFEFF${indentedText.replaceAll('\n', '\r\n')}\r\n`);

    await expect.poll(() => app.readStoredLearner()).toEqual(fileLearner);
  });

  const REFUSALS = [
    { name: 'an empty file', getContents: () => '', cause: 'not a Gladhand copy' },
    { name: 'an image', getContents: () => readFile('assets/icon.png'), cause: 'not a Gladhand copy' },
    { name: "another app's JSON", getContents: () => editBackup({ app: 'other' }), cause: 'not a Gladhand copy' },
    { name: 'a truncated file', getContents: () => backupText.slice(0, -100), cause: 'damaged' },
    { name: 'a wrongly shaped learner', getContents: () => editBackup({ learner: {} }), cause: 'damaged' },
    { name: 'a newer format', getContents: () => editBackup({ version: FORMAT_VERSION + 1 }), cause: 'newer version' },
    { name: 'a file over 10 MB', getContents: () => backupText.padEnd(10_000_001), cause: 'over 10 MB' },
    {
      name: 'a learner too large to store',
      getContents: () => backupText.replace(`"${bank.version}"`, `"${'1'.repeat(2_000_000)}"`),
      cause: 'more progress than Gladhand can store',
    },
  ];

  async function expectRefusal(app, cause) {
    await expect(app.page.getByRole('dialog', { name: 'That file cannot be restored' })).toContainText(cause);
    await app.getButton('OK').click();
    await expectDeviceUnchanged(app);
  }

  for (const { name, getContents, cause } of REFUSALS) {
    test(`${name} is refused with its cause and changes nothing`, async ({ app, page }) => {
      await pickFile(page, await getContents());

      await expectRefusal(app, cause);
    });
  }

  test('a file that the browser cannot read is refused with its cause and changes nothing', async ({ app, page }) => {
    await page.evaluate(() => {
      Blob.prototype.text = () => Promise.reject(new DOMException('Injected read failure', 'NotReadableError'));
    });
    await pickFile(page, backupText);

    await expectRefusal(app, 'could not be read');
  });
});
