import { subDays } from 'date-fns/subDays';

import { FORMAT_VERSION, getStorageKey } from '../../stores/storageFormat';
import { readBrowserEntries, writeBrowserEntries } from '../support/browserStorage';
import { createStoredEntries } from '../support/storedEntries';
import { START_TIME } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getWriteCount, installStorageFaults, setStorageFaults } from './support/storageFaults';
import { createStudyDriver } from './support/studySeeds';

const FAILURE_MESSAGE = 'Study content could not be loaded; reinstall the app';
const ATTEMPTS_KEY = getStorageKey('attempts');
const BANK_CHUNK_PATTERN = '**/bankContent-*.js';

const truncateText = (text) => text.slice(0, text.length / 2);
const overrideFields = (fields) => (text) => JSON.stringify({ ...JSON.parse(text), ...fields });
const getFailureHeading = (page) => page.getByRole('heading', { name: FAILURE_MESSAGE });

/** Ten correct answers on each of five days. */
function createLearnerWith500Xp() {
  const study = createStudyDriver({ dailyGoal: 50 });
  for (const daysAgo of [5, 4, 3, 2, 1]) {
    study.setClock(subDays(START_TIME, daysAgo));
    study.answerQuestions(10);
  }
  return study.learner;
}

/** Opens the app on 500 XP, with `editAttempts` applied to one stored value. Resolves to the stored entries. */
async function openSavedProgress(app, { faults, editAttempts, path = '/' } = {}) {
  const entries = await createStoredEntries(createLearnerWith500Xp());
  if (editAttempts) entries[ATTEMPTS_KEY] = editAttempts(entries[ATTEMPTS_KEY]);
  await writeBrowserEntries(app.page, app.baseUrl, entries);
  await installStorageFaults(app.page, faults);
  await app.page.goto(path);
  return entries;
}

test('Home shows the saved 500 XP when the read takes 3 seconds', async ({ app, page }) => {
  await openSavedProgress(app, { faults: { readDelayMs: 3000 } });

  // `textContent` does not retry, so it would report a default shown before the read ends.
  expect(await page.getByTestId('home-xp').textContent()).toBe('500');
  expect((await app.readStoredLearner()).profile.xpTotal).toBe(500);
});

const BAD_READS = [
  { name: 'failed', faults: { failsReads: true }, cause: 'could not be read' },
  { name: 'truncated', editAttempts: truncateText, cause: 'is damaged' },
  { name: 'wrongly shaped', editAttempts: overrideFields({ data: { 'VI-001': 7 } }), cause: 'is damaged' },
  { name: 'newer-version', editAttempts: overrideFields({ version: FORMAT_VERSION + 1 }), cause: 'newer version' },
];

for (const { name, cause, ...storageOptions } of BAD_READS) {
  test(`a ${name} read blocks study, names its cause and writes nothing`, async ({ app, page }) => {
    const entries = await openSavedProgress(app, { ...storageOptions, path: '/practice' });

    await expect(getFailureHeading(page)).toBeVisible();
    await expect(page.getByText('Your saved progress is untouched. Reinstalling would erase it')).toBeVisible();
    await expect(page.getByText(cause)).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['Try again', 'Start over']);
    await page.clock.fastForward('05:00');
    expect(await readBrowserEntries(page)).toEqual(entries);
    expect(await getWriteCount(page)).toBe(0);
  });
}

test.describe('Try again', () => {
  test('opens the saved progress once reads succeed', async ({ app, page }) => {
    await openSavedProgress(app, { faults: { failsReads: true } });
    await expect(getFailureHeading(page)).toBeVisible();
    await setStorageFaults(page, { failsReads: false });
    await app.getButton('Try again').click();

    await expect(page.getByTestId('home-xp')).toHaveText('500');
  });

  test('writes nothing while reads still fail', async ({ app, page }) => {
    await openSavedProgress(app, { faults: { failsReads: true } });
    await app.getButton('Try again').click();

    await expect(getFailureHeading(page)).toBeVisible();
    expect(await getWriteCount(page)).toBe(0);
  });
});

test.describe('Start over', () => {
  test.beforeEach(async ({ app }) => {
    await openSavedProgress(app, { editAttempts: truncateText });
    await app.getButton('Start over').click();
  });

  test('writes nothing without the typed word', async ({ app, page }) => {
    await page.getByTestId('reset-word').fill('RESTE');
    await page.getByTestId('reset-word').press('Enter');
    await expect(page.getByTestId('confirm')).toBeDisabled();
    await app.getButton('Cancel').click();

    await expect(getFailureHeading(page)).toBeVisible();
    expect(await getWriteCount(page)).toBe(0);
  });

  test('stores empty progress and keeps the settings', async ({ app, page }) => {
    await page.getByTestId('reset-word').fill('RESET');
    await page.getByTestId('confirm').click();

    await expect(page.getByTestId('home-xp')).toHaveText('0');
    await expect(async () => {
      expect(await app.readStoredLearner()).toMatchObject({ profile: { xpTotal: 0 }, settings: { dailyGoal: 50 } });
    }).toPass();
  });
});

test.describe('content', () => {
  test('a correctIndex outside the options blocks study and keeps the progress', async ({ app, page }) => {
    await page.route(BANK_CHUNK_PATTERN, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replace(/correctIndex:\d/, 'correctIndex:9') });
    });
    const entries = await openSavedProgress(app, { path: '/practice' });

    await expect(getFailureHeading(page)).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['Try again']);
    expect(await readBrowserEntries(page)).toMatchObject(entries);
  });

  for (const chunkPattern of [BANK_CHUNK_PATTERN, '**/lessonContent-*.js', '**/deferredScreens-*.js']) {
    test(`Try again recovers from a failed download of ${chunkPattern}`, async ({ app, page }) => {
      await page.route(chunkPattern, (route) => route.abort());
      await openSavedProgress(app, { path: '/practice' });
      await expect(getFailureHeading(page)).toBeVisible();
      // Lets the preload after start-up fail too, so that only Try again can recover.
      await page.clock.fastForward('00:05');
      await page.waitForLoadState('networkidle');
      await expect(getFailureHeading(page)).toBeVisible();
      await page.unroute(chunkPattern);
      await app.getButton('Try again').click();

      await expect(app.getTitle()).toHaveText('Practice');
    });
  }
});
