import { bank } from './support/AppDriver';
import { SHORT_SET_QUESTIONS } from './support/catalogLearners';
import { expect, test } from './support/fixtures';
import { openOrderedSet } from './support/orderedSet';
import { seedOpenExam } from './support/studySeeds';

/** Icon fonts use these code points, which a screen reader skips or reads as noise. */
const PRIVATE_USE_CHARACTER = /\p{Private_Use}/u;

test.describe('in a set', () => {
  const [{ options, correctIndex, explanation, optionNotes }] = SHORT_SET_QUESTIONS;
  const explainedAnswer = `The correct answer is: ${options[correctIndex]}. ${explanation}`;

  test.beforeEach(({ app }) => openOrderedSet(app, SHORT_SET_QUESTIONS));

  // A screen reader announces only changes to a live region that it already knows.
  test('the live region is present and empty before an answer', async ({ page }) => {
    await expect(page.getByRole('status')).toBeEmpty();
  });

  test('a correct answer is announced with its explanation', async ({ app, page }) => {
    await app.chooseAnswer({ isCorrect: true });
    await expect(page.getByRole('status')).toHaveText(`Correct. ${explainedAnswer}`);
  });

  test('a wrong answer is announced with its explanation and why it is wrong', async ({ app, page }) => {
    const { chosenIndex } = await app.chooseAnswer({ isCorrect: false });
    await expect(page.getByRole('status')).toHaveText(
      `Wrong. ${explainedAnswer} Why your answer is wrong: ${optionNotes[chosenIndex]}`,
    );
  });

  test('the marked options say right or wrong in their names', async ({ app }) => {
    const { chosenIndex } = await app.chooseAnswer({ isCorrect: false });
    await expect(app.getButton(`${options[chosenIndex]} Your answer: wrong`)).toBeVisible();
    await expect(app.getButton(`${options[correctIndex]} Correct answer`)).toBeVisible();
  });

  test('no icon reaches the accessibility tree', async ({ app, page }) => {
    await app.chooseAnswer({ isCorrect: false });
    await expect(page.getByTestId('explanation')).toContainText(PRIVATE_USE_CHARACTER);
    expect(await app.getScreen().ariaSnapshot()).not.toMatch(PRIVATE_USE_CHARACTER);
  });
});

test('an exam answer changes nothing in the accessibility tree but its checked state', async ({ app, page }) => {
  await app.openApp(seedOpenExam('CV'));
  const readTree = async () => (await app.getScreen().ariaSnapshot()).replace(/.*timer.*/, '');
  const treeBefore = await readTree();
  await app.chooseAnswer({ isCorrect: false });
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  expect((await readTree()).replace(' [checked]', '')).toBe(treeBefore);
});

for (const mode of ['review', 'browse']) {
  test.describe(`a card in ${mode} mode`, () => {
    const card = bank.cards.find(({ topicId }) => topicId === 'cargo');

    test.beforeEach(({ app }) => app.openApp({ path: `/flashcards/${mode}/cargo` }));

    test('has no back in the document before the flip', async ({ page }) => {
      await expect(page.getByRole('button', { name: card.front })).toBeFocused();
      await expect(page.locator('body')).not.toContainText(card.back);
    });

    test('moves focus to its back on the flip', async ({ app, page }) => {
      await page.getByTestId('card').click();
      await expect(app.getText(card.back)).toBeFocused();
    });
  });
}
