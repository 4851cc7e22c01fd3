import { findActiveSet } from '../../study/practice';
import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openOrderedSet } from './support/orderedSet';
import { cargoQuestions, seedOpenSet } from './support/studySeeds';

const [firstQuestion, secondQuestion, thirdQuestion] = cargoQuestions;

test.describe('question', () => {
  test('shows no explanation and disables Next before an answer', async ({ app, page }) => {
    await app.openApp(seedOpenSet(3));

    await expect(page.getByTestId('stem')).toHaveText(firstQuestion.stem);
    await expect(page.getByTestId('next')).toBeDisabled();
    await expect(page.getByTestId('explanation')).toBeHidden();
  });

  test('a correct answer shows the explanation, its source and the question id', async ({ app, page }) => {
    await app.openApp(seedOpenSet(3));

    const { question, chosenIndex } = await app.chooseAnswer({ isCorrect: true });

    await expect(app.getOption(question.options[chosenIndex])).toContainText('Your answer: correct');
    const explanation = page.getByTestId('explanation');
    await expect(explanation).toContainText(question.explanation);
    await expect(explanation).toContainText(question.sourceRef);
    await expect(explanation).toContainText(question.id);
    await expect(explanation).not.toContainText('Why your answer is wrong');
  });

  test('a wrong answer shows why that choice is wrong', async ({ app, page }) => {
    await app.openApp(seedOpenSet(3));

    const { question, chosenIndex } = await app.chooseAnswer({ isCorrect: false });

    await expect(app.getOption(question.options[chosenIndex])).toContainText('Your answer: wrong');
    await expect(page.getByTestId('explanation')).toContainText(question.optionNotes[chosenIndex]);
  });

  test('the explanation scrolls into view and Next stays on screen', async ({ app, page }) => {
    await app.openApp(seedOpenSet(3));

    await app.chooseAnswer({ isCorrect: false });

    await expect(app.getText(firstQuestion.explanation)).toBeInViewport({ ratio: 0.8 });
    await expect(page.getByTestId('next')).toBeInViewport({ ratio: 1 });
  });

  test('even the longest options stay in view above the explanation', async ({ app, page }) => {
    const getOptionsLength = ({ options }) => options.join('').length;
    const [question] = bank.questions.toSorted((first, second) => getOptionsLength(second) - getOptionsLength(first));
    // Without the scroll animation, the first position that shows the explanation is the final one.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openOrderedSet(app, [question]);

    await app.chooseAnswer({ isCorrect: false });

    await expect(app.getText(question.explanation)).toBeInViewport({ ratio: 0.5 });
    for (const option of question.options) await expect(app.getOption(option)).toBeInViewport({ ratio: 1 });
  });

  test("the first tap stores one attempt with the bank's index, and a second changes nothing", async ({ app }) => {
    await app.openApp(seedOpenSet(3));

    const { question, chosenIndex } = await app.chooseAnswer({ isCorrect: false });
    await app.getOption(question.options[question.correctIndex]).click({ force: true });
    await app.goToNext();

    const { attempts } = await app.waitForStoredLearner((learner) => findActiveSet(learner).currentIndex === 1);
    expect(attempts[question.id]).toMatchObject([{ chosenIndex, correct: false, context: 'practice' }]);
  });

  test('an earlier question can be looked at again, locked', async ({ app, page }) => {
    await app.openApp(seedOpenSet(3));
    await app.answerQuestions({ wrongCount: 1 });

    await app.goToPrevious();
    await expect(page.getByTestId('explanation')).toContainText(firstQuestion.explanation);
    for (const option of firstQuestion.options) await expect(app.getOption(option)).toBeDisabled();

    await app.goToNext();
    await app.expectPosition('Question 2 of 3');
    await expect(app.getOption(secondQuestion.options[0])).toBeEnabled();
  });

  test('the bookmark toggle adds a question to the Bookmarked filter and removes it', async ({ app, page }) => {
    await app.openApp(seedOpenSet(3));
    await app.getButton('Bookmark this question').click();
    await app.answerQuestions({ correctCount: 1 });
    await app.getButton('Bookmark this question').click();
    await app.getButton('Remove bookmark').click();

    await app.getButton('Back').click();
    await app.openDrawerEntry('Practice');
    await page.getByTestId('filter-bookmarked').click();
    await page.getByTestId('topic-cargo').click();

    await expect(page.getByTestId('matching-question')).toHaveText([firstQuestion.stem]);
  });
});

test.describe('restart', () => {
  test('before Next, returns to the locked answer with no second attempt', async ({ app }) => {
    await app.openApp(seedOpenSet(3));
    const optionOrder = await app.getOptionOrder();
    const { question, chosenIndex } = await app.chooseAnswer({ isCorrect: false });
    const { attempts } = await app.waitForStoredLearner((learner) => learner.profile.xpTotal === 2);

    await app.forceQuitAndReopen();
    await app.page.getByTestId('continue-practice').click();

    await expect(app.getOption(question.options[chosenIndex])).toContainText('Your answer: wrong');
    await expect(app.getOption(question.options[question.correctIndex])).toBeDisabled();
    await expect(app.page.getByTestId('explanation')).toBeInViewport();
    expect(await app.getOptionOrder()).toEqual(optionOrder);
    expect((await app.readStoredLearner()).attempts).toEqual(attempts);
  });

  test('before Next, keeps every option in view above the explanation', async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.openApp(seedOpenSet(3));
    const { question } = await app.chooseAnswer({ isCorrect: false });
    await app.waitForStoredLearner((learner) => learner.profile.xpTotal === 2);

    await page.reload();

    await expect(app.getText(question.explanation)).toBeInViewport({ ratio: 0.8 });
    for (const option of question.options) await expect(app.getOption(option)).toBeInViewport({ ratio: 1 });
  });

  test('after Next, returns to the next question with the same option order', async ({ app }) => {
    await app.openApp(seedOpenSet(3));
    await app.answerQuestions({ correctCount: 1 });
    const optionOrder = await app.getOptionOrder();
    expect(optionOrder).toEqual(expect.arrayContaining(secondQuestion.options));
    await app.waitForStoredLearner((learner) => findActiveSet(learner).currentIndex === 1);

    await app.forceQuitAndReopen();
    await app.page.getByTestId('continue-practice').click();

    await app.expectPosition('Question 2 of 3');
    await expect(app.page.getByTestId('explanation')).toBeHidden();
    expect(await app.getOptionOrder()).toEqual(optionOrder);
  });
});

test.describe('set summary', () => {
  test.beforeEach(({ app }) => app.openApp(seedOpenSet(3)));

  test('shows the score, the XP earned and the missed questions', async ({ app, page }) => {
    await app.answerQuestions({ correctCount: 1, wrongCount: 2 });

    await expect(page.getByTestId('score')).toHaveText('33%');
    await app.expectFigures({ Correct: '1/3', Missed: 2, 'XP earned': '+14' });
    await expect(page.getByTestId('review-item')).toContainText([secondQuestion.stem, thirdQuestion.stem]);
  });

  test('links a missed question to its explanation', async ({ app, page }) => {
    await app.answerQuestions({ correctCount: 2, wrongCount: 1 });

    await page.getByTestId('review-item').click();

    await expect(page.getByTestId('explanation')).toContainText(thirdQuestion.explanation);
    await expect(app.getText('Your answer: wrong')).toBeVisible();
  });

  test('starts a set of the missed questions', async ({ app, page }) => {
    await app.answerQuestions({ correctCount: 2, wrongCount: 1 });

    await app.tapGuardedButton('Practice my misses');

    await app.expectPosition('Question 1 of 1');
    await expect(page.getByTestId('stem')).toHaveText(thirdQuestion.stem);
  });

  test('offers only Home after a perfect set', async ({ app }) => {
    await app.answerQuestions({ correctCount: 3 });
    await expect(app.getText('No misses. Well done.')).toBeVisible();
    await expect(app.getButton('Practice my misses')).toBeHidden();

    await app.tapGuardedButton('Go to Home');

    await app.expectHomeFigures({ xp: 30, answered: 3, streak: 1 });
  });
});
