import { expect, test } from './support/fixtures';

test('2. Answer feedback', async ({ app, page }) => {
  await app.openApp();
  await app.startTopicSet('cargo');
  const { question } = await app.chooseAnswer({ isCorrect: false });

  for (const option of question.options) await expect(app.getOption(option)).toBeDisabled();
  await expect(app.getOption(question.options[question.correctIndex])).toContainText('Correct answer');
  await expect(page.getByTestId('explanation')).toContainText(question.explanation);
  await app.getButton('Back').click();
  await app.openDrawerEntry('Home');
  await expect(page.getByTestId('home-xp')).toHaveText('2');
});
