import { readBrowserEntries } from '../support/browserStorage';
import { AppDriver, bank } from './support/AppDriver';
import { expect } from './support/fixtures';
import { openOrderedSet } from './support/orderedSet';
import { killBrowser, test } from './support/persistentBrowser';
import { installStorageFaults, setStorageFaults } from './support/storageFaults';

const [firstQuestion, secondQuestion] = bank.questions;

function expectStoredXp(app, xp) {
  return expect.poll(async () => (await app.readStoredLearner()).profile.xpTotal).toBe(xp);
}

test('30 answers survive a SIGKILL of the browser one second after the last', async ({ launchPersistentBrowser }) => {
  const app = await launchPersistentBrowser();
  await openOrderedSet(app, bank.questions.slice(0, 30));
  await app.answerQuestions({ correctCount: 29 });
  await app.chooseAnswer({ isCorrect: true });
  await app.page.waitForTimeout(1000);
  await killBrowser(app.page.context());

  const { page } = await launchPersistentBrowser();
  await page.goto('/');
  await expect(page.getByTestId('home-answered')).toHaveText('30');
  await expect(page.getByTestId('home-xp')).toHaveText('325');
  await expect(page.getByTestId('continue-practice')).toContainText('Question 30 of 30');
});

test.describe('a second tab', () => {
  async function openSecondTab(app) {
    const page = await app.page.context().newPage();
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Gladhand is open elsewhere' })).toBeVisible();
    return new AppDriver(page, app.baseUrl);
  }

  test('says that the app is open elsewhere and offers no study', async ({ app }) => {
    await app.openApp();
    const secondTab = await openSecondTab(app);

    await expect(secondTab.page.getByRole('button')).toHaveCount(0);
  });

  test('takes over with the answers given while it waited', async ({ app, page }) => {
    await openOrderedSet(app, [firstQuestion, secondQuestion]);
    const secondTab = await openSecondTab(app);
    await app.chooseAnswer({ isCorrect: true });
    await expectStoredXp(app, 10);
    await page.close();

    await expect(secondTab.page.getByTestId('home-xp')).toHaveText('10');
    await secondTab.page.getByTestId('continue-practice').click();
    await secondTab.goToNext();
    await secondTab.chooseAnswer({ isCorrect: true });
    await expectStoredXp(secondTab, 20);
  });
});

test('an only tab whose lock is granted late never says that the app is open elsewhere', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { request } = LockManager.prototype;
    LockManager.prototype.request = function (name, onGranted) {
      return request.call(this, name, () => new Promise((resolve) => setTimeout(resolve, 3000)).then(onGranted));
    };
  });
  await app.openApp();

  // `textContent` does not retry, so this is the first title shown.
  expect(await app.getTitle().textContent()).toBe('Home');
});

test.describe('while writes fail', () => {
  const getBanner = (page) => page.getByRole('alert').filter({ hasText: 'Progress is not being saved' });

  test.beforeEach(async ({ app, page }) => {
    await installStorageFaults(page);
    await openOrderedSet(app, [firstQuestion, secondQuestion]);
    await expect(getBanner(page)).toBeHidden();
    await setStorageFaults(page, { failsWrites: true });
    await app.chooseAnswer({ isCorrect: true });
    await expect(getBanner(page)).toBeVisible();
  });

  test('the answer stays in memory under a banner that follows to other screens', async ({ app, page }) => {
    await app.getButton('Back').click();

    await expect(page.getByTestId('home-xp')).toHaveText('10');
    await expect(getBanner(page)).toBeVisible();
    await expectStoredXp(app, 0);
  });

  test('the next successful save clears the banner and stores the earlier answer', async ({ app, page }) => {
    await setStorageFaults(page, { failsWrites: false });
    await app.goToNext();

    await expect(getBanner(page)).toBeHidden();
    await page.goto('/');
    await expect(page.getByTestId('home-xp')).toHaveText('10');
  });

  test('the save is retried within a minute without a tap', async ({ app, page }) => {
    await setStorageFaults(page, { failsWrites: false });
    await page.clock.fastForward('01:00');

    await expect(getBanner(page)).toBeHidden();
    await expectStoredXp(app, 10);
  });
});

test.describe('a screen that crashes on an answer', () => {
  /** Runs in the page: rendering an element whose text is `window.crashingText` throws. */
  function crashOnText(text) {
    window.crashingText = text;
    const { get, set } = Object.getOwnPropertyDescriptor(Node.prototype, 'textContent');
    Object.defineProperty(Node.prototype, 'textContent', {
      get,
      set(value) {
        if (value === window.crashingText) throw new RangeError(`Injected failure to render "${value}"`);
        set.call(this, value);
      },
    });
  }

  const getCrashHeading = (page) => page.getByRole('heading', { name: 'Something went wrong' });

  test.beforeEach(async ({ app, page }) => {
    await openOrderedSet(app, [firstQuestion, secondQuestion]);
    await page.evaluate(crashOnText, 'Your answer: correct');
    await app.chooseAnswer({ isCorrect: true });
    await expect(getCrashHeading(page)).toBeVisible();
  });

  test('leads back to Home with the answer counted and stored', async ({ app, page }) => {
    await app.getButton('Go to Home').click();

    await expect(app.getTitle()).toHaveText('Home');
    await expect(page.getByTestId('home-xp')).toHaveText('10');
    await expectStoredXp(app, 10);
  });

  test('returns to the locked answer on Try again', async ({ app, page }) => {
    await page.evaluate(() => delete window.crashingText);
    await app.getButton('Try again').click();

    await expect(page.getByTestId('stem')).toHaveText(firstQuestion.stem);
    await expect(page.getByText('Your answer: correct')).toBeVisible();
  });

  test('queues a diagnostic with only the names of the screen and the error', async ({ page }) => {
    await expect
      .poll(async () => JSON.parse((await readBrowserEntries(page))['gladhand:diagnostics'] ?? '[]'))
      .toEqual([{ type: 'crash', detail: 'PracticeSet: RangeError' }]);
  });
});
