import { findOpenExam } from '../../study/exam';
import { createEmptyLearner } from '../../study/learner';
import { generateStudyHistory } from '../support/studyHistory';
import { bank, START_TIME } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { waitForServiceWorker } from './support/serviceWorker';
import { cargoQuestions, seedActiveDays, seedLearner } from './support/studySeeds';

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('1. First launch', async ({ app, page, context, server }) => {
    // Installs the build from a page that does not run the app, so that the first launch itself is offline.
    await page.goto('/metadata.json');
    await page.evaluate(() => navigator.serviceWorker.register('/sw.js'));
    await waitForServiceWorker(page);
    await context.setOffline(true);
    server.stop();

    await page.goto('/');
    await expect(app.getText('An independent study aid')).toBeVisible();
    await app.getButton('I understand').click();

    await expect(app.getTitle()).toHaveText('Home');
    await app.expectHomeFigures({ streak: 0, xp: 0 });
    await expect(app.getText('140 new cards')).toBeVisible();
  });
});

test('2. Answer feedback', async ({ app, page }) => {
  await page.goto('/');
  await app.getButton('I understand').click();

  await app.startTopicSet('cargo');
  await app.expectPosition('Question 1 of 10');
  const { question } = await app.chooseAnswer({ isCorrect: false });

  for (const option of question.options) await expect(app.getOption(option)).toBeDisabled();
  await expect(app.getOption(question.options[question.correctIndex])).toContainText('Correct answer');
  await expect(page.getByTestId('explanation')).toContainText(question.explanation);
  await app.leaveToHome();
  await app.expectHomeFigures({ xp: 2 });
});

test('3. Missed filter', async ({ app, page }) => {
  const missedQuestion = cargoQuestions[4];
  await app.openApp({ learner: seedLearner((study) => study.completeSet([missedQuestion], { correctCount: 0 })) });

  await app.openDrawerEntry('Practice');
  await page.getByTestId('filter-missed').click();
  await page.getByTestId('topic-cargo').click();
  await expect(page.getByTestId('matching-question')).toHaveText([missedQuestion.stem]);

  await page.getByTestId('start').click();
  await app.answerQuestions({ correctCount: 1 });
  await app.getButton('Back').click();
  await page.getByTestId('topic-cargo').click();
  await expect(app.getText('No questions match; try All.')).toBeVisible();
  await expect(page.getByTestId('matching-question')).toHaveCount(0);
});

test('4. Exam pass threshold', async ({ app, page }) => {
  await app.openApp();

  await app.startExam();
  await app.answerQuestions({ correctCount: 40, wrongCount: 10 });
  await page.getByTestId('confirm').click();

  await expect(page.getByTestId('score')).toHaveText('80%');
  await expect(page.getByRole('heading', { name: 'Pass', exact: true })).toBeVisible();
  await app.tapGuardedButton('Go to Home');
  await app.expectHomeFigures({ xp: 150 });
});

test('5. Exam below threshold', async ({ app, page }) => {
  await app.openApp();

  await app.startExam();
  await app.answerQuestions({ correctCount: 39, wrongCount: 10 });
  await page.getByTestId('submit').click();
  await expect(app.getDialog()).toContainText('1 unanswered question');
  await page.getByTestId('confirm').click();

  await expect(page.getByTestId('score')).toHaveText('78%');
  await expect(page.getByRole('heading', { name: 'Not yet', exact: true })).toBeVisible();
});

test('6. Exam resume', async ({ app }) => {
  await app.openApp();
  await app.startExam();
  const questions = await app.answerQuestions({ correctCount: 11 });
  questions.push((await app.chooseAnswer({ isCorrect: true })).question);
  await app.waitForStoredLearner((learner) => findOpenExam(learner).answers[11] !== null);

  await app.forceQuitAndReopen();

  await app.page.getByTestId('resume-exam').click();
  await app.expectPosition('Question 12 of 50');
  for (const [index, question] of [...questions.entries()].reverse()) {
    await expect(app.getOption(question.options[question.correctIndex])).toBeChecked();
    if (index > 0) await app.goToPrevious();
  }
});

test('7. Flashcard scheduling', async ({ app, page }) => {
  await app.openApp();

  await app.getRow('Review cards').click();
  await app.reviewCard('good');
  const firstDayLearner = await app.waitForStoredLearner((learner) => learner.profile.xpTotal === 3);
  const [cardState] = Object.values(firstDayLearner.cardStates);
  expect(cardState).toMatchObject({ intervalDays: 1, dueDate: '2027-01-08' });

  await page.clock.setSystemTime('2027-01-08T12:00:00-06:00');
  await app.forceQuitAndReopen();
  await app.getRow('Review cards (1 due)').click();
  await app.reviewCard('good');
  const secondDayLearner = await app.waitForStoredLearner((learner) => learner.profile.xpTotal === 6);
  expect(secondDayLearner.cardStates[cardState.cardId]).toMatchObject({ intervalDays: 6, dueDate: '2027-01-14' });
});

test('8. New-card limit', async ({ app, page }) => {
  await app.openApp({ path: '/flashcards' });
  await page.getByTestId('start').click();
  await expect(page.getByTestId('card')).toBeVisible();

  let reviewCount = 0;
  while (reviewCount < 25 && (await page.getByTestId('card').isVisible())) {
    await app.reviewCard('good');
    reviewCount += 1;
  }

  expect(reviewCount).toBe(20);
  await expect(app.getText('All caught up — next card due Jan 8, 2027.')).toBeVisible();
});

test('9. Streaks', async ({ app, page }) => {
  await app.openApp({ learner: seedActiveDays(['2027-01-04', '2027-01-05', '2027-01-06']) });
  await app.expectHomeFigures({ streak: 3 });

  await page.getByTestId('continue-practice').click();
  await app.answerQuestions({ correctCount: 1 });
  await app.getButton('Back').click();
  await app.expectHomeFigures({ streak: 4 });

  await page.clock.fastForward('48:00:00');
  await page.getByTestId('continue-practice').click();
  await app.answerQuestions({ correctCount: 1 });
  await app.getButton('Back').click();
  await app.expectHomeFigures({ streak: 1 });
});

test('10. Badge award', async ({ app, page }) => {
  const answeredQuestions = [...cargoQuestions.slice(1), ...bank.questions].slice(0, 49);
  await app.openApp({ path: '/badges', learner: seedLearner((study) => study.completeSet(answeredQuestions)) });
  await expect(page.getByTestId('badge-questions-50')).toContainText('Locked · 49/50');

  await app.openDrawerEntry('Practice');
  await page.getByTestId('filter-unanswered').click();
  await page.getByTestId('topic-cargo').click();
  await page.getByTestId('start').click();
  await app.pauseClock();
  await app.answerQuestions({ correctCount: 1 });

  await expect(app.getTitle()).toHaveText('Set summary');
  const celebration = page.getByTestId('new-badges');
  await expect(celebration).toContainText('Answer 50 different questions.');
  const medal = celebration.locator('svg');
  await expect(medal).toBeInViewport();
  const initialWidth = (await medal.boundingBox()).width;
  await page.clock.resume();
  await expect.poll(async () => (await medal.boundingBox()).width).toBeGreaterThan(2 * initialWidth);

  await app.tapGuardedButton('Go to Home');
  await app.openDrawerEntry('Badges');
  await expect(page.getByTestId('badge-questions-50')).toContainText('Earned Jan 7, 2027');
});

test('11. Reset', async ({ app }) => {
  const history = { dayCount: 4, answerCount: 120, examCount: 2, openSetAnswerCount: 3, openExamAnswerCount: 3 };
  const learner = generateStudyHistory({ bank, seed: 1, endDate: START_TIME, ...history });
  await app.openApp({ path: '/badges', learner });
  await expect(app.page.getByTestId('badge-questions-50')).toContainText('Earned');

  await app.resetProgress('RESET');
  const storedLearner = await app.waitForStoredLearner(({ profile }) => profile.xpTotal === 0);
  expect(storedLearner).toEqual({ ...createEmptyLearner(), settings: learner.settings });

  await app.forceQuitAndReopen();
  await expect(app.getTitle()).toHaveText('Home');
  await app.expectHomeFigures({ streak: 0, xp: 0, due: 0, answered: 0 });
  await app.openDrawerEntry('Progress');
  await expect(app.getText('No activity yet.')).toBeVisible();
  await app.openDrawerEntry('Badges');
  await expect(app.getText('0 of 21 earned')).toBeVisible();
});
