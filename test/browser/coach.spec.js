import { subDays } from 'date-fns/subDays';

import { getQuestion, listScopeQuestions } from '../../study/bank';
import { findActiveSet } from '../../study/practice';
import { bank, createAcknowledgedLearner, START_TIME } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createStudyDriver } from './support/studySeeds';

const getPlanButton = (page) => page.getByRole('button', { name: 'My tests and date' });

/** Taps Study next and resolves to the questions of the set that it stores. */
async function startStudyNext(app) {
  await app.page.getByTestId('study-next').click();
  await app.expectPosition('Question 1 of 10');
  const { questionIds } = findActiveSet(await app.waitForStoredLearner(findActiveSet));
  return questionIds.map((questionId) => getQuestion(bank, questionId));
}

test.describe('a first-timer', () => {
  test('goes from the disclaimer to Home, taps a date and gets a daily pace', async ({ app, page }) => {
    await page.goto('/');
    await app.getButton('I understand').click();
    await expect(app.getTitle()).toHaveText('Home');
    await getPlanButton(page).click();
    await page.getByRole('radio', { name: 'Tuesday, January 19' }).click();
    await app.getButton('Done').click();

    await expect(page.getByText('12 days left. Do 45 new questions a day to keep 2 days for exams.')).toBeVisible();
  });

  test('sees the warning about a close date without scrolling back up', async ({ app, page }) => {
    await app.openApp();
    await page.getByTestId('readiness-GK').scrollIntoViewIfNeeded();
    await getPlanButton(page).click();
    await page.getByRole('radio', { name: 'Friday, January 8' }).click();
    await app.getButton('Done').click();

    await expect(page.getByText('That is too short')).toBeInViewport({ ratio: 1 });
  });

  test("keeps today's pace while answering", async ({ app, page }) => {
    await app.openApp({ learner: createAcknowledgedLearner({ testDate: '2027-01-19' }) });
    await page.getByTestId('study-next').click();
    await app.chooseAnswer({ isCorrect: true });
    await app.getButton('Back').click();

    await expect(page.getByText('45 new questions a day')).toContainText('New today: 1.');
  });

  test('gets a faster pace after a day without study', async ({ app, page }) => {
    await app.openApp({ learner: createAcknowledgedLearner({ testDate: '2027-01-19' }) });
    await page.clock.fastForward('24:00:00');

    await expect(page.getByText('11 days left. Do 50 new questions a day')).toBeVisible();
  });

  test('finds the date in Settings and can remove it', async ({ app, page }) => {
    await app.openApp({ path: '/settings', learner: createAcknowledgedLearner({ testDate: '2027-01-19' }) });
    await expect(getPlanButton(page)).toContainText('Jan 19, 2027');
    await getPlanButton(page).click();
    await app.getButton('Remove the date').click();
    await app.getButton('Done').click();

    await expect(getPlanButton(page)).toContainText('No date set');
  });
});

test.describe('the test date', () => {
  for (const [testDate, daysLeft] of [
    ['2027-01-08', '1 day'],
    ['2027-01-09', '2 days'],
    ['2027-01-11', '4 days'],
  ]) {
    test(`${daysLeft} away is too short for 450 questions`, async ({ app, page }) => {
      await app.openApp({ learner: createAcknowledgedLearner({ testDate }) });

      await expect(page.getByText(`${daysLeft} left. That is too short for 450 new questions`)).toBeVisible();
    });
  }

  test('asks for a new one once it has passed', async ({ app, page }) => {
    await app.openApp({ learner: createAcknowledgedLearner({ testDate: '2027-01-06' }) });
    await expect(page.getByText('Your test date has passed.')).toBeVisible();
    await app.getButton('Choose a new date').click();
    await app.getButton('Next month').click();
    await page.getByRole('radio', { name: 'Monday, February 8' }).click();
    await app.getButton('Done').click();

    await expect(page.getByText('32 days left. Do 15 new questions a day')).toBeVisible();
  });

  test('cannot be set before today', async ({ app, page }) => {
    await app.openApp({ path: '/settings/plan' });

    await expect(page.getByRole('radio', { name: 'Wednesday, January 6' })).toBeDisabled();
    await expect(page.getByRole('radio', { name: 'Thursday, January 7' })).toBeEnabled();
    await expect(app.getButton('Previous month')).toBeDisabled();
  });

  test('leads to the key numbers on the day', async ({ app }) => {
    await app.openApp({ learner: createAcknowledgedLearner({ testDate: '2027-01-07' }) });
    await app.getButton('Open key numbers').click();

    await expect(app.getTitle()).toHaveText('Key numbers');
  });
});

test.describe('a retaker who picks Air Brakes', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openApp({ learner: createAcknowledgedLearner({ testDate: '2027-01-11' }) });
    await getPlanButton(page).click();
    await page.getByRole('checkbox', { name: 'General Knowledge' }).uncheck();
    await page.getByRole('checkbox', { name: 'Combination Vehicles' }).uncheck();
    await app.getButton('Done').click();
  });

  test('gets unseen Air Brakes questions from the button beside the plan', async ({ app }) => {
    await app.getButton('Answer new questions').click();
    await app.expectPosition('Question 1 of 10');

    expect((await app.getCurrentQuestion()).testId).toBe('AB');
  });

  test('finds the Air Brakes topics first in Practice', async ({ app, page }) => {
    await app.openDrawerEntry('Practice');

    await expect(page.getByTestId(/^topic-/).first()).toContainText('Air Brake Parts');
  });

  test('goes from the summary of a Study next set straight to another', async ({ app }) => {
    await startStudyNext(app);
    await app.answerQuestions({ correctCount: 10 });
    await app.passTapGuard();
    await app.getButton('Study next').click();

    await app.expectPosition('Question 1 of 10');
  });

  test('gets only Air Brakes in Study next', async ({ app }) => {
    const questions = await startStudyNext(app);

    expect(questions.map(({ testId }) => testId)).toEqual(Array(10).fill('AB'));
  });

  test('reviews only Air Brakes cards', async ({ page }) => {
    const cards = bank.cards.filter(({ topicId }) => topicId.startsWith('air-brake'));
    const reviewButton = page.getByRole('button', { name: 'Review cards' });
    await expect(reviewButton).toContainText(`${cards.length} new cards`);
    await reviewButton.click();

    await expect(page.getByTestId('card')).toContainText(cards[0].front);
  });

  test('takes the Air Brakes exam', async ({ app, page }) => {
    await page.getByRole('button', { name: 'Take exam' }).click();
    await page.getByTestId('start').click();

    await app.expectPosition('Question 1 of 25');
    expect(await app.getCurrentQuestion()).toMatchObject({ testId: 'AB' });
  });

  test('gets a pace and a readiness row for that test alone', async ({ page }) => {
    const questionsPerDay = Math.ceil(listScopeQuestions(bank, 'AB').length / 2);

    await expect(page.getByText(`4 days left. Do ${questionsPerDay} new questions a day`)).toBeVisible();
    await expect(page.getByTestId(/^readiness-/)).toHaveText([/Air Brakes/]);
  });

  test('cannot remove the last test', async ({ page }) => {
    await getPlanButton(page).click();
    await page.getByRole('checkbox', { name: 'Air Brakes' }).click();

    await expect(page.getByRole('checkbox', { name: 'Air Brakes' })).toBeChecked();
  });
});

test.describe('Study next', () => {
  const missedQuestions = listScopeQuestions(bank, 'CV').slice(0, 6);

  /** Every question was answered yesterday, and only `missedQuestions` wrongly. */
  function createLearnerWithMisses() {
    const study = createStudyDriver();
    study.setClock(subDays(START_TIME, 1));
    study.completeSet(bank.questions.filter((question) => !missedQuestions.includes(question)));
    study.completeSet(missedQuestions, { correctCount: 0 });
    return study.learner;
  }

  test('opens an ordinary set of ten in one tap', async ({ app, page }) => {
    await app.openApp();
    await page.getByTestId('study-next').click();
    await app.chooseAnswer({ isCorrect: true });
    await app.goToNext();
    await app.getButton('Back').click();

    await expect(page.getByTestId('home-xp')).toHaveText('10');
    await expect(page.getByTestId('continue-practice')).toContainText('Question 2 of 10');
  });

  test("includes yesterday's misses", async ({ app }) => {
    await app.openApp({ learner: createLearnerWithMisses() });

    expect(await startStudyNext(app)).toEqual(expect.arrayContaining(missedQuestions));
  });

  test('gives its reason on Home and above the first question', async ({ app, page }) => {
    const reason = '6 you missed, 4 to check again. Focus: Combination Vehicles.';
    await app.openApp({ learner: createLearnerWithMisses() });
    await expect(page.getByTestId('study-next')).toContainText(reason);
    await startStudyNext(app);

    await expect(page.getByRole('main').getByText(reason)).toBeVisible();
  });

  test('asks before it replaces an unfinished set', async ({ app, page }) => {
    const study = createStudyDriver();
    study.startOrderedSet(missedQuestions);
    await app.openApp({ learner: study.learner });
    await page.getByTestId('study-next').click();
    await app.getButton('Continue my set').click();

    await expect(page.getByTestId('stem')).toHaveText(missedQuestions[0].stem);
  });
});
