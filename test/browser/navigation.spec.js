import { startExam } from '../../study/exam';
import { findActiveSet } from '../../study/practice';
import { expect, test } from './support/fixtures';
import { cargoQuestions, seedLearner, seedOpenExam, seedOpenSet } from './support/studySeeds';

const DRAWER_PATHS = {
  Home: '/',
  Practice: '/practice',
  Flashcards: '/flashcards',
  Exam: '/exam',
  Progress: '/progress',
  Badges: '/badges',
  Settings: '/settings',
};

/** Together these reach every stack screen. Each step is the row to tap and the title of the screen that opens. */
const STACK_ROUTES = [
  { entry: 'Home', steps: { 'Continue practice': 'Practice' } },
  { entry: 'Home', steps: { 'Resume exam': 'Exam' } },
  { entry: 'Practice', steps: { Cargo: 'New set', 'Read the primer': 'Primer' } },
  { entry: 'Practice', steps: { 'Study guide': 'Study guide', 'Key numbers': 'Key numbers' } },
  { entry: 'Practice', steps: { 'Study guide': 'Study guide', 'Test day': 'Test day' } },
  { entry: 'Practice', steps: { 'Study guide': 'Study guide', 'Trade words': 'Trade words', Kingpin: 'Trade word' } },
  {
    entry: 'Practice',
    steps: { 'Study guide': 'Study guide', 'Steps in order': 'Steps in order', Uncoupling: 'Steps in order' },
  },
  { entry: 'Flashcards', steps: { 'Start review': 'Review' } },
  { entry: 'Flashcards', steps: { 'Flip through all cards': 'Flip through' } },
  { entry: 'Progress', steps: { 'Jan 7, 2027': 'Result', 'Not answered': 'Explanation' } },
  { entry: 'Settings', steps: { 'My tests and date': 'My tests and date' } },
  { entry: 'Settings', steps: { Disclaimer: 'Disclaimer' } },
  { entry: 'Settings', steps: { 'Content sources': 'Content sources' } },
];

const learner = seedLearner((study) => {
  study.completeExam('CV', { correctCount: 19 });
  study.startOrderedSet(cargoQuestions);
  study.dispatch(startExam, 'AB');
});

async function expectLocation(app, { title, url }) {
  await expect(app.page).toHaveURL(url);
  await expect(app.getTitle()).toHaveText(title);
}

async function expectDrawerEntry(app, title) {
  await expectLocation(app, { title, url: DRAWER_PATHS[title] });
  await expect(app.page.getByRole('navigation')).toBeHidden();
}

/** Goes back from the last of `locations` to the first, then forward to the last. */
async function expectHistoryRoundTrip(app, locations) {
  for (const location of locations.slice(0, -1).reverse()) {
    await app.page.goBack();
    await expectLocation(app, location);
  }
  for (const location of locations.slice(1)) {
    await app.page.goForward();
    await expectLocation(app, location);
  }
}

/** A reload empties the navigator's in-memory history, so Back and Forward take another code path after it. */
async function expectHistoryAcrossReload(app, locations) {
  await expectHistoryRoundTrip(app, locations);
  await app.page.reload();
  await expectLocation(app, locations.at(-1));
  await expectHistoryRoundTrip(app, locations);
}

test.describe('drawer', () => {
  test('lists the seven entries in order', async ({ app, page }) => {
    await app.openApp();

    await app.getButton('Open menu').click();

    const entries = page.getByRole('navigation').getByRole('button');
    await expect(entries).toContainText(Object.keys(DRAWER_PATHS));
  });

  test('browser Back closes it', async ({ app, page }) => {
    await app.openApp({ path: '/badges' });
    await app.getButton('Open menu').click();
    await expect(page.getByRole('navigation')).toBeVisible();

    await page.goBack();

    await expectDrawerEntry(app, 'Badges');
  });

  test('each entry survives a reload at its own path', async ({ app, page }) => {
    await app.openApp();

    for (const title of Object.keys(DRAWER_PATHS)) {
      await app.openDrawerEntry(title);
      await expectDrawerEntry(app, title);
      await page.reload();
      await expectDrawerEntry(app, title);
    }
  });
});

test.describe('Back, Forward and Reload', () => {
  test('through every drawer entry', async ({ app }) => {
    const locations = Object.entries(DRAWER_PATHS).map(([title, url]) => ({ title, url }));
    await app.openApp();

    for (const { title } of locations.slice(1)) await app.openDrawerEntry(title);

    await expectHistoryAcrossReload(app, locations);
  });

  for (const { entry, steps } of STACK_ROUTES) {
    test(`through ${[entry, ...Object.keys(steps)].join(' > ')}`, async ({ app, page }) => {
      await app.openApp({ path: DRAWER_PATHS[entry], learner });
      const locations = [{ title: entry, url: page.url() }];

      for (const [rowName, title] of Object.entries(steps)) {
        await app.getRow(rowName).click();
        await expect(page).not.toHaveURL(locations.at(-1).url);
        locations.push({ title, url: page.url() });
      }

      await expectHistoryAcrossReload(app, locations);
    });
  }

  test('through a finished set, skipping its setup and questions', async ({ app, page }) => {
    const missedLearner = seedLearner((study) => study.completeSet([cargoQuestions[0]], { correctCount: 0 }));
    await app.openApp({ path: '/progress', learner: missedLearner });
    await page.getByTestId('weak-topic').click();
    await page.getByTestId('start').click();
    await app.answerQuestions({ correctCount: 1 });
    await app.waitForStoredLearner((stored) => stored.profile.xpTotal === 12 && !findActiveSet(stored));

    await expectHistoryAcrossReload(app, [
      { title: 'Progress', url: '/progress' },
      { title: 'Set summary', url: page.url() },
    ]);
  });

  test("through Home's exam shortcut", async ({ app }) => {
    await app.openApp();

    await app.getRow('Take exam').click();
    await expectDrawerEntry(app, 'Exam');

    await expectHistoryAcrossReload(app, [
      { title: 'Home', url: '/' },
      { title: 'Exam', url: '/exam' },
    ]);
  });

  test('Go to Home rewinds the history, so Forward returns to the result', async ({ app, page }) => {
    await app.openApp();
    await app.startExam();
    await app.submitExam();
    const resultUrl = page.url();

    await app.tapGuardedButton('Go to Home');
    await expectDrawerEntry(app, 'Home');

    await page.goForward();
    await expectDrawerEntry(app, 'Exam');
    await page.goForward();
    await expectLocation(app, { title: 'Result', url: resultUrl });
  });

  test('Back with a dialog open leaves no dialog behind', async ({ app, page }) => {
    await app.openApp({ learner });
    await page.getByTestId('resume-exam').click();
    await page.getByTestId('submit').click();

    await page.goBack();

    await expectDrawerEntry(app, 'Home');
    await expect(app.getDialog()).toBeHidden();
  });

  test('Forward with a dialog open leaves no dialog behind', async ({ app, page }) => {
    await app.openApp({ learner });
    await page.getByTestId('continue-practice').click();
    await app.getButton('Back').click();
    await page.getByTestId('study-next').click();
    await expect(app.getDialog()).toBeVisible();

    await page.goForward();

    await app.expectPosition('Question 1 of 32');
    await expect(app.getDialog()).toBeHidden();
  });
});

test.describe('deep links', () => {
  test("the app's Back button leads Home when there is no history", async ({ app }) => {
    await app.openApp({ path: `/questions/${cargoQuestions[0].id}` });
    await expect(app.getText(cargoQuestions[0].explanation)).toBeVisible();

    await app.getButton('Back').click();

    await expectDrawerEntry(app, 'Home');
  });

  test('an unknown or malformed path opens Home', async ({ app, page }) => {
    await app.openApp();

    for (const path of ['/missing', '/practice/sets', '/exam/1/2', '/questions/%E0%A4%A']) {
      await page.goto(path);
      await expectDrawerEntry(app, 'Home');
    }
  });

  const ID_ROUTES = [
    '/practice/new',
    '/practice/sets',
    '/questions',
    '/flashcards/review',
    '/flashcards/browse',
    '/exam',
    '/guide/primers',
    '/guide/words',
    '/guide/steps',
  ];

  // A lookup by plain property access would find "constructor" on every object.
  for (const id of ['missing', 'constructor']) {
    test(`the unknown id "${id}" shows a way Home on every route that takes one`, async ({ app, page }) => {
      await app.openApp({ learner });

      for (const route of ID_ROUTES) {
        await page.goto(`${route}/${id}`);
        await expect(app.getText('This page is not here'), route).toBeVisible();
      }

      await app.getButton('Go to Home').click();
      await expectDrawerEntry(app, 'Home');
    });
  }

  test('an unknown query value falls back to the default', async ({ app, page }) => {
    await app.openApp({ path: '/practice/new/cargo?filter=missing' });
    await expect(app.getText('32 questions match')).toBeVisible();

    await page.goto('/practice?filter=missing');
    await expect(page.getByTestId('filter-all')).toBeChecked();

    await page.goto('/exam?testId=missing');
    await expect(page.getByTestId('exam-GK')).toBeChecked();

    await page.goto(`/questions/${cargoQuestions[0].id}?sessionId=missing`);
    await expect(page.getByTestId('stem')).toHaveText(cargoQuestions[0].stem);
  });

  for (const [sessionName, session] of Object.entries({ set: seedOpenSet(3), exam: seedOpenExam('CV') })) {
    test(`the link to an erased ${sessionName} shows that it is gone`, async ({ app, page }) => {
      await app.openApp({ learner: session.learner });
      await app.resetProgress();
      await app.waitForStoredLearner(
        (stored) => Object.keys({ ...stored.practiceSets, ...stored.examSessions }).length === 0,
      );

      await page.goto(session.path);

      await expect(app.getText('This page is not here')).toBeVisible();
    });
  }
});
