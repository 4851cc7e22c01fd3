import { findActiveSet } from '../../study/practice';
import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  cargoQuestions,
  createStudyDriver,
  seedActiveDays,
  seedExamResult,
  seedLearner,
  seedOpenExam,
  seedOpenSet,
} from './support/studySeeds';

test.describe('Home', () => {
  test('invites a new learner to a first set', async ({ app }) => {
    await app.openApp();
    await app.expectHomeFigures({ streak: 0, xp: 0, due: 0, answered: 0 });

    await app.getRow('Start your first practice set').click();

    await app.expectPosition('Question 1 of 10');
  });

  test('Continue practice starts a set when none is active, then resumes it', async ({ app, page }) => {
    await app.openApp();
    await page.getByTestId('continue-practice').click();
    await app.answerQuestions({ correctCount: 1 });
    await app.getButton('Back').click();

    await app.getRow('Continue practice Question 2 of 10').click();

    await app.expectPosition('Question 2 of 10');
  });

  test('the review shortcut offers the 20 new cards at 0 due', async ({ app }) => {
    await app.openApp();

    await app.getRow('Review cards (0 due) 140 new cards 20 available today').click();

    await app.expectPosition('Card 1 of 20');
  });

  test('Take exam opens the exam intro', async ({ app, page }) => {
    await app.openApp();

    await app.getRow('Take exam').click();

    await expect(page.getByTestId('exam-GK')).toBeChecked();
  });

  test('reopens the last exam result', async ({ app, page }) => {
    await app.openApp({ ...seedExamResult('CV', { correctCount: 18 }), path: '/' });

    await app.getRow('Pass 90% · 18/20').click();

    await expect(page.getByTestId('score')).toHaveText('90%');
  });
});

test.describe('date change', () => {
  const learner = seedLearner((study) => {
    study.answerQuestions(2);
    study.reviewCards(20);
  });

  test("Home left open past midnight resets today's count and refreshes the due count", async ({ app, page }) => {
    await app.openApp({ learner });
    await page.clock.pauseAt('2027-01-07T23:59:59-06:00');
    await app.expectHomeFigures({ answered: 2, due: 0, streak: 1 });

    await page.clock.runFor(1000);

    await app.expectHomeFigures({ answered: 0, due: 20, streak: 1 });
  });

  test('Home follows the date on return to the foreground', async ({ app, page }) => {
    await app.openApp({ learner });
    await app.pauseClock();
    await app.setVisibility('hidden');
    await page.clock.setSystemTime('2027-01-09T08:00:00-06:00');
    await app.expectHomeFigures({ answered: 2, due: 0, streak: 1 });

    await app.setVisibility('visible');

    await app.expectHomeFigures({ answered: 0, due: 20, streak: 0 });
  });

  test('Home is current after midnight passes on a screen above it', async ({ app, page }) => {
    await app.openApp({ path: '/settings/sources', learner });
    await page.clock.fastForward('12:00:00');

    await app.getButton('Back').click();

    await app.expectHomeFigures({ answered: 0, due: 20 });
  });

  test('a caught-up deck offers a review after midnight', async ({ app, page }) => {
    await app.openApp({ path: '/flashcards', learner });
    await expect(app.getText(/^All caught up/)).toBeVisible();

    await page.clock.fastForward('12:00:00');

    await page.getByTestId('start').click();
    await app.expectPosition('Card 1 of 40');
  });
});

test.describe('Progress', () => {
  const cargoLearner = seedLearner((study) => {
    study.completeSet(cargoQuestions.slice(0, 4), { correctCount: 0 });
    study.completeSet(cargoQuestions.slice(0, 3));
  });

  test('leads a learner with no activity to the topics', async ({ app }) => {
    await app.openApp({ path: '/progress' });
    await expect(app.getText('No activity yet.')).toBeVisible();

    await app.getButton('Choose a topic').click();

    await expect(app.getTitle()).toHaveText('Practice');
  });

  test('shows accuracy on the latest attempts, and completion by test and topic', async ({ app, page }) => {
    await app.openApp({ path: '/progress', learner: cargoLearner });

    await expect(page.getByTestId('overall-accuracy')).toHaveText('75%');
    await app.expectFigures({ Practiced: '4/450' });
    await expect(page.getByTestId(/^progress-/)).toContainText(['4/290 answered', '0/85 answered', '0/75 answered']);
    await expect(app.getButton('Cargo 4/32 answered Accuracy 75%')).toBeVisible();
  });

  test('shows a dash for accuracy after card reviews alone', async ({ app, page }) => {
    await app.openApp({ path: '/progress', learner: seedLearner((study) => study.reviewCards(2)) });

    await expect(page.getByTestId('overall-accuracy')).toHaveText('–');
  });

  test('says when the overall and weak-topic accuracy rest on exam answers alone', async ({ app, page }) => {
    await app.openApp({ ...seedExamResult('CV', { correctCount: 5, wrongCount: 15 }), path: '/progress' });

    await expect(app.getText('Your latest answer is right on 5 of 20 questions (exams only).')).toBeVisible();
    await expect(page.getByTestId('weak-topic')).toHaveText([/exams only/, /exams only/]);
  });

  test('a weak topic opens a set of its misses', async ({ app, page }) => {
    await app.openApp({ path: '/progress', learner: cargoLearner });

    await page.getByTestId('weak-topic').click();
    await page.getByTestId('start').click();

    expect(findActiveSet(await app.waitForStoredLearner(findActiveSet)).questionIds).toEqual([cargoQuestions[3].id]);
  });

  test('a broken streak shows 0 and keeps the best', async ({ app }) => {
    await app.openApp({ path: '/progress', learner: seedActiveDays(['2027-01-03', '2027-01-04', '2027-01-05']) });

    await app.expectFigures({ 'Current streak': 0, 'Best streak': 3 });
  });

  test('the activity chart covers today and the 29 days before', async ({ app }) => {
    await app.openApp({ path: '/progress', learner: seedActiveDays(['2026-12-08', '2026-12-09', '2027-01-07']) });

    await expect(app.getText('Dec 9, 2026')).toBeVisible();
    await expect(app.getText('2 answers and 0 cards on 2 days')).toBeVisible();
  });

  test('exam history lists the newest first and reopens each result without new XP', async ({ app, page }) => {
    const learner = seedLearner((study) => {
      for (const correctCount of [10, 12, 14, 16]) study.completeExam('CV', { correctCount });
    });
    await app.openApp({ path: '/progress', learner });
    await app.getButton('Show more (1 left)').click();

    for (const [index, score] of ['80%', '70%', '60%', '50%'].entries()) {
      await app.getRow('Jan 7, 2027').nth(index).click();
      await expect(page.getByTestId('score')).toHaveText(score);
      await app.getButton('Back').click();
    }

    expect(await app.readStoredLearner()).toEqual(learner);
  });
});

test.describe('Badges', () => {
  test('lists all 21 with their criteria', async ({ app, page }) => {
    await app.openApp({ path: '/badges' });

    await expect(app.getText(/^Locked ·/)).toHaveCount(21);
    await expect(page.getByTestId(/^badge-/)).toContainText(bank.badges.map(({ description }) => description));
  });

  test('shows the date of an earned badge and the progress toward a locked one', async ({ app, page }) => {
    await app.openApp({ path: '/badges', learner: seedActiveDays(['2027-01-04', '2027-01-05', '2027-01-06']) });

    await expect(app.getText('2 of 21 earned')).toBeVisible();
    await expect(page.getByTestId('badge-streak-3')).toContainText('Earned Jan 6, 2027');
    await expect(page.getByTestId('badge-streak-7')).toContainText('Locked · 3/7');
  });

  test('a badge is awarded at once, before the set ends', async ({ app, page }) => {
    const study = createStudyDriver();
    study.answerQuestions(49);
    await app.openApp(seedOpenSet(3, study));

    await app.chooseAnswer({ isCorrect: false });
    await app.getButton('Back').click();
    await app.openDrawerEntry('Badges');

    await expect(page.getByTestId('badge-questions-50')).toContainText('Earned Jan 7, 2027');
  });
});

test.describe('an uncelebrated badge', () => {
  let study;

  test.beforeEach(() => {
    study = createStudyDriver();
    study.answerQuestions(1);
  });

  test('is celebrated on the next exam result', async ({ app, page }) => {
    await app.openApp(seedOpenExam('CV', {}, study));

    await app.submitExam();

    await expect(page.getByTestId('new-badges').getByText('First Mile')).toBeInViewport();
  });

  test('is celebrated at the end of the next card review', async ({ app, page }) => {
    study.reviewCards(19);
    await app.openApp({ path: '/flashcards/review/all', learner: study.learner });

    await app.reviewCard('good');

    await expect(page.getByTestId('new-badges').getByText('First Mile')).toBeInViewport();
  });

  test('is celebrated on the next set summary, and not after a reload or on the one after', async ({ app, page }) => {
    await app.openApp(seedOpenSet(1, study));
    await app.answerQuestions({ wrongCount: 1 });
    await expect(page.getByTestId('new-badges').getByText('First Mile')).toBeInViewport();
    await app.waitForStoredLearner((learner) => learner.badgeAwards['first-set'].celebrated);

    await page.reload();
    await expect(app.getTitle()).toHaveText('Set summary');
    await expect(page.getByTestId('new-badges')).toBeHidden();

    await app.tapGuardedButton('Practice my misses');
    await app.answerQuestions({ correctCount: 1 });
    await expect(app.getTitle()).toHaveText('Set summary');
    await expect(page.getByTestId('new-badges')).toBeHidden();
  });
});
