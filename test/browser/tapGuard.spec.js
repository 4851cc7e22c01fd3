import { expect, test } from './support/fixtures';
import { seedLearner, seedOpenExam, seedOpenSet } from './support/studySeeds';

const REVIEW_PATH = '/flashcards/review/all';
const DOUBLE_TAP = { intervalMs: 100 };

async function openWithPausedClock(app, options) {
  await app.openApp(options);
  await app.pauseClock();
}

test('two taps 100 ms apart on a card flip it and do not rate it', async ({ app, page }) => {
  await openWithPausedClock(app, { path: REVIEW_PATH });

  await app.tapTwice(page.getByTestId('card'), DOUBLE_TAP);

  await expect(page.getByTestId('rate-good')).toBeVisible();
  await app.expectPosition('Card 1 of 20');
});

test('two taps 100 ms apart on Show answer do not rate the card', async ({ app, page }) => {
  await openWithPausedClock(app, { path: REVIEW_PATH });

  await app.tapTwice(app.getButton('Show answer'), { ...DOUBLE_TAP, widthFraction: 0.6 });

  await expect(page.getByTestId('rate-good')).toBeVisible();
  await app.expectPosition('Card 1 of 20');
});

test('two taps 100 ms apart on Good make one review and 3 XP', async ({ app, page }) => {
  await openWithPausedClock(app, { path: REVIEW_PATH });
  await page.getByTestId('card').click();
  await app.passTapGuard();

  await app.tapTwice(page.getByTestId('rate-good'), DOUBLE_TAP);

  await app.expectPosition('Card 2 of 20');
  await expect(app.getButton('Show answer')).toBeVisible();
  await app.getButton('Back').click();
  await app.expectHomeFigures({ xp: 3 });
});

test('a tap every 150 ms for a second does not extend the guard', async ({ app, page }) => {
  await openWithPausedClock(app, seedOpenExam('CV', { correctCount: 2 }));

  for (let elapsedMs = 0; elapsedMs <= 1000; elapsedMs += 150) {
    await page.getByTestId('next').click();
    await page.clock.runFor(150);
  }

  // The taps at 0, 300, 600 and 900 ms advance from question 2.
  await app.expectPosition('Question 6 of 20');
});

test('a new question ignores an answer at 299 ms and takes one at 300 ms', async ({ app, page }) => {
  await openWithPausedClock(app, seedOpenSet(3));
  await app.answerQuestions({ correctCount: 1 });
  const option = page.getByTestId('option').first();

  await page.clock.runFor(299);
  await option.click();
  await expect(option).toBeEnabled();

  await page.clock.runFor(1);
  await option.click();
  await expect(option).toContainText('Your answer');
});

test('a double tap on the last rating does not dismiss the caught-up screen', async ({ app, page }) => {
  await openWithPausedClock(app, { path: REVIEW_PATH, learner: seedLearner((study) => study.reviewCards(19)) });
  await page.getByTestId('card').click();
  await app.passTapGuard();

  await app.tapTwice(page.getByTestId('rate-good'), DOUBLE_TAP);

  await expect(app.getText(/^All caught up/)).toBeVisible();
});

test('a double tap on the last Next does not dismiss the set summary', async ({ app, page }) => {
  await openWithPausedClock(app, seedOpenSet(1));
  await app.chooseAnswer({ isCorrect: false });

  await app.tapTwice(page.getByTestId('next'), DOUBLE_TAP);

  await expect(app.getTitle()).toHaveText('Set summary');
});

test.describe('a double tap on the first Next does not press the Previous button that appears under it', () => {
  const LEFT_DOUBLE_TAP = { ...DOUBLE_TAP, widthFraction: 0.25 };

  test('in a set', async ({ app, page }) => {
    await openWithPausedClock(app, seedOpenSet(3));
    await app.chooseAnswer({ isCorrect: true });

    await app.tapTwice(page.getByTestId('next'), LEFT_DOUBLE_TAP);

    await app.expectPosition('Question 2 of 3');
  });

  test('in an exam', async ({ app, page }) => {
    await openWithPausedClock(app, seedOpenExam('CV'));

    await app.tapTwice(page.getByTestId('next'), LEFT_DOUBLE_TAP);

    await app.expectPosition('Question 2 of 20');
  });

  test('when flipping through cards', async ({ app, page }) => {
    await openWithPausedClock(app, { path: '/flashcards/browse/cargo' });

    await app.tapTwice(page.getByTestId('next'), LEFT_DOUBLE_TAP);

    await app.expectPosition('Card 2 of 10');
  });
});

test('two taps 100 ms apart on Study next leave the replace prompt unanswered', async ({ app, page }) => {
  await app.openApp();
  await page.getByTestId('study-next').click();
  await app.getButton('Back').click();
  await app.pauseClock();

  await app.tapTwice(page.getByTestId('study-next'), DOUBLE_TAP);

  await expect(page.getByRole('dialog', { name: 'You have an unfinished set' })).toBeVisible();
});
