import { createAcknowledgedLearner } from './support/AppDriver';
import { auditTour } from './support/auditTour';
import { SHORT_SET_QUESTIONS } from './support/catalogLearners';
import { expect, test } from './support/fixtures';
import { listControlSizes, listLayoutDefects } from './support/layoutAudit';
import { openOrderedSet } from './support/orderedSet';
import { SCREEN_TOURS } from './support/screenCatalog';
import { seedOpenExam } from './support/studySeeds';
import { installTextScale } from './support/textScale';

const MIN_TARGET_SIZE = 44;
const SMALL_PHONE = { width: 320, height: 568 };

async function listSmallTargets(page) {
  return (await page.evaluate(listControlSizes))
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `"${name}" is ${width} by ${height}`);
}

test.describe(`every target is at least ${MIN_TARGET_SIZE} points on a phone 360 wide`, () => {
  for (const tour of SCREEN_TOURS) {
    test(tour.name, async ({ app }) => {
      expect(await auditTour(app, tour, listSmallTargets)).toEqual([]);
    });
  }
});

// Seven days of 44 points need 308 of the 320, which leaves no room for the gutters.
test('a calendar day is 44 points high but only 38 wide on a phone 320 wide', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await app.openApp({ path: '/settings/plan' });
  const { width, height } = await app.getRadio('Friday, January 8').boundingBox();
  expect(width).toBeGreaterThanOrEqual(38);
  expect(height).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
});

test('a new retaker with a test date sees the three study shortcuts at 360 by 640', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.openApp({ learner: createAcknowledgedLearner({ testDate: '2027-01-19', testIds: ['AB'] }) });
  for (const title of ['Continue practice', 'Review cards', 'Take exam']) {
    await expect(page.getByText(title)).toBeInViewport({ ratio: 1 });
  }
});

test.describe('at 320 by 568 with text at 200%', () => {
  test.use({ viewport: SMALL_PHONE });
  test.beforeEach(({ page }) => installTextScale(page, 2));

  test.describe('nothing is clipped, overlaps or scrolls sideways', () => {
    for (const tour of SCREEN_TOURS) {
      test(tour.name, async ({ app }) => {
        expect(await auditTour(app, tour, (page) => page.evaluate(listLayoutDefects))).toEqual([]);
      });
    }
  });

  test('the stem is twice its usual size', async ({ app, page }) => {
    await openOrderedSet(app, SHORT_SET_QUESTIONS);
    await expect(page.getByTestId('stem')).toHaveCSS('font-size', '32px');
    await expect(page.getByTestId('stem')).toHaveCSS('line-height', '48px');
  });

  for (const [style, expectedDefect] of [
    ['height: 60px; overflow: hidden', /overflows its container/],
    ['margin-top: -50px', /overlaps/],
    ['width: 400px', /overflows a view 320 wide/],
    ['width: 60px', /breaks across lines/],
  ]) {
    test(`the audit reports a stem styled "${style}"`, async ({ app, page }) => {
      await openOrderedSet(app, SHORT_SET_QUESTIONS);
      await page.addStyleTag({ content: `div[data-testid=stem] { ${style} }` });
      expect(await page.evaluate(listLayoutDefects)).toContainEqual(expect.stringMatching(expectedDefect));
    });
  }
});

test('in a window too short for a card, the next card starts at its top', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 320 });
  await app.openApp({ path: '/flashcards/review/driving-combinations' });
  await page.getByTestId('card').click();
  await page.getByText('Source:').scrollIntoViewIfNeeded();
  await app.passTapGuard();
  await page.getByTestId('rate-good').click();
  await expect(page.getByRole('progressbar', { name: 'Card 2 of' })).toBeInViewport();
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: { width: 740, height: 360 } });

  for (const [kind, openQuestion] of [
    ['practice', (app) => openOrderedSet(app, SHORT_SET_QUESTIONS)],
    ['exam', (app) => app.openApp(seedOpenExam('CV', { correctCount: 2 }))],
  ]) {
    test(`the ${kind} stem, its options and Next are in view together`, async ({ app, page }) => {
      await openQuestion(app);
      await page.getByTestId('stem').evaluate((stem) => stem.scrollIntoView());
      for (const part of await page.getByTestId(/^(stem|option|next)$/).all()) {
        await expect(part).toBeInViewport({ ratio: 1 });
      }
    });
  }

  test('a card and its four ratings are in view together', async ({ app, page }) => {
    await app.openApp({ path: '/flashcards/review/cargo' });
    await page.getByTestId('card').click();
    for (const testId of ['card', 'rate-again', 'rate-hard', 'rate-good', 'rate-easy']) {
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
    }
  });

  test('rotating keeps an open dialog', async ({ app, page }) => {
    await openOrderedSet(app, SHORT_SET_QUESTIONS);
    await app.getButton('fifth wheel').click();
    await page.setViewportSize({ width: 360, height: 740 });
    await expect(page.getByTestId('next')).toHaveCSS('width', '320px');
    await expect(app.getDialog()).toBeVisible();
  });
});

for (const viewport of [
  { width: 820, height: 1180 },
  { width: 1280, height: 800 },
]) {
  test.describe(`at ${viewport.width} by ${viewport.height}`, () => {
    test.use({ viewport });
    test.beforeEach(({ app }) => app.openApp({ path: '/flashcards/review/cargo' }));

    test('a flashcard is centred and wider than it is tall', async ({ page }) => {
      const { x, width, height } = await page.getByTestId('card').boundingBox();
      expect(x + width / 2).toBe(viewport.width / 2);
      expect(width).toBeGreaterThan(height);
    });

    test('a button takes less than half the width', async ({ app }) => {
      expect((await app.getButton('Show answer').boundingBox()).width).toBeLessThan(viewport.width / 2);
    });
  });
}
