import { readBrowserEntries, writeBrowserEntries } from '../support/browserStorage';
import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createStudyDriver, seedExamResult, seedLearner, seedOpenExam, seedOpenSet } from './support/studySeeds';

const DISCLAIMER_STATEMENTS = [
  /no link to any government agency/,
  /issues no permit and gives no entry-level driver training credit/,
  /State rules and test formats may differ. Check your state CDL manual/,
  /does not guarantee any test result/,
];

test.describe('disclaimer', () => {
  test('blocks every path until it is acknowledged', async ({ app, page }) => {
    await page.goto('/badges');
    for (const statement of DISCLAIMER_STATEMENTS) await expect(app.getText(statement)).toBeVisible();

    await page.reload();
    await app.getButton('I understand').click();

    await expect(app.getTitle()).toHaveText('Badges');
  });

  test('is shown once', async ({ app, page }) => {
    await page.goto('/');
    await app.getButton('I understand').click();
    await app.waitForStoredLearner((learner) => learner.settings.disclaimerAck);

    await app.forceQuitAndReopen();

    await expect(app.getTitle()).toHaveText('Home');
  });

  test('can be reopened from Settings', async ({ app }) => {
    await app.openApp({ path: '/settings' });

    await app.getRow('Disclaimer').click();

    for (const statement of DISCLAIMER_STATEMENTS) await expect(app.getText(statement)).toBeVisible();
  });
});

test.describe('about', () => {
  test('shows the version of the bundled content', async ({ app }) => {
    await app.openApp({ path: '/settings', learner: createStudyDriver({ contentVersion: '2026.01.1' }).learner });

    await expect(app.getText(bank.version)).toBeVisible();
  });

  test('names every regulation part that the bank cites', async ({ app }) => {
    const citations = [...bank.questions, ...bank.cards].map(({ sourceRef }) => sourceRef).join();
    const partNumbers = new Set(citations.match(/(?<=49 CFR )\d+/g));
    expect(partNumbers).toContain('383');
    await app.openApp({ path: '/settings' });

    await app.getRow('Content sources').click();

    for (const partNumber of partNumbers) await expect(app.getScreen()).toContainText(`Part ${partNumber}: `);
  });
});

test.describe('daily goal', () => {
  test('defaults to 20 and keeps a new choice across a restart', async ({ app, page }) => {
    await app.openApp({ path: '/settings' });
    await expect(page.getByRole('radio')).toHaveText(['10', '20', '50']);
    await expect(app.getRadio('20')).toBeChecked();

    await app.getRadio('50').click();
    await app.waitForStoredLearner((learner) => learner.settings.dailyGoal === 50);
    await app.forceQuitAndReopen();

    await expect(app.getText('Daily goal: 0 of 50 practice answers')).toBeVisible();
  });

  test('pays 25 XP with the answer that meets it', async ({ app }) => {
    const study = createStudyDriver({ dailyGoal: 10 });
    study.answerQuestions(9);
    await app.openApp(seedOpenSet(1, study));

    await app.answerQuestions({ correctCount: 1 });

    await app.expectFigures({ 'XP earned': '+35' });
    await app.tapGuardedButton('Go to Home');
    await expect(app.getText('Daily goal met: 10 practice answers')).toBeVisible();
  });

  test('pays no second bonus when a raised goal is met on the same date', async ({ app, page }) => {
    const learner = seedLearner((study) => study.answerQuestions(19), { dailyGoal: 10 });
    await app.openApp({ path: '/settings', learner });

    await app.getRadio('20').click();
    await app.openDrawerEntry('Home');
    await page.getByTestId('continue-practice').click();
    await app.chooseAnswer({ isCorrect: true });
    await app.getButton('Back').click();

    await app.expectHomeFigures({ answered: 20, xp: 225 });
  });

  test('does not count exam answers', async ({ app }) => {
    await app.openApp({ ...seedExamResult('CV', { correctCount: 20 }), path: '/' });

    await app.expectHomeFigures({ answered: 20, xp: 150 });
    await expect(app.getText('Daily goal: 0 of 20 practice answers')).toBeVisible();
  });
});

test.describe('sound toggle', () => {
  const getVibrationPatterns = (page) => page.evaluate(() => window.vibrationPatterns);

  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      window.vibrationPatterns = [];
      navigator.vibrate = (pattern) => window.vibrationPatterns.push(pattern);
    }),
  );

  test('by default, correct and wrong answers vibrate differently', async ({ app, page }) => {
    await app.openApp(seedOpenSet(3));

    await app.answerQuestions({ correctCount: 1, wrongCount: 1 });

    const patterns = await getVibrationPatterns(page);
    expect(patterns).toHaveLength(2);
    expect(patterns[0]).not.toEqual(patterns[1]);
  });

  test('when switched off, an answer does not vibrate', async ({ app, page }) => {
    await app.openApp({ path: '/settings' });
    await page.getByRole('switch', { name: 'Vibrates when you answer' }).uncheck();

    await app.startTopicSet('cargo');
    await app.answerQuestions({ wrongCount: 1 });

    expect(await getVibrationPatterns(page)).toEqual([]);
  });

  test('an exam answer never vibrates', async ({ app, page }) => {
    await app.openApp(seedOpenExam('CV'));

    await app.answerQuestions({ wrongCount: 1 });

    expect(await getVibrationPatterns(page)).toEqual([]);
  });
});

test.describe('reset', () => {
  const learner = seedLearner((study) => study.answerQuestions(3), { dailyGoal: 50, sound: false });

  test('lists what is erased', async ({ app, page }) => {
    await app.openApp({ path: '/settings', learner });

    await page.getByTestId('reset').click();

    for (const item of ['Answers', 'sets', 'bookmarks', 'Flashcard', 'Exams', 'XP', 'streaks', 'activity', 'badges']) {
      await expect(app.getDialog()).toContainText(item);
    }
  });

  test('refuses anything but the word RESET', async ({ app, page }) => {
    await app.openApp({ path: '/settings', learner });
    await page.getByTestId('reset').click();

    for (const input of ['', 'RESE', 'RE SET', 'RESETS']) {
      await page.getByTestId('reset-word').fill(input);
      await page.getByTestId('reset-word').press('Enter');
      await expect(page.getByTestId('confirm')).toBeDisabled();
    }

    await expect(app.getDialog().getByRole('alert')).toHaveText('That is not the word RESET.');
    expect(await app.readStoredLearner()).toEqual(learner);
  });

  test('accepts the word in any letter case with spaces around it, and keeps the settings', async ({ app, page }) => {
    await app.openApp({ learner });

    await app.resetProgress(' reSet ');

    await expect(app.getRadio('50')).toBeChecked();
    await expect(page.getByRole('switch')).not.toBeChecked();
    await app.openDrawerEntry('Home');
    await app.expectHomeFigures({ xp: 0, streak: 0 });
  });

  test('Cancel erases nothing and forgets the typed word', async ({ app, page }) => {
    await app.openApp({ path: '/settings', learner });
    await page.getByTestId('reset').click();
    await page.getByTestId('reset-word').fill('RESET');

    await app.getButton('Cancel').click();

    await page.getByTestId('reset').click();
    await expect(page.getByTestId('confirm')).toBeDisabled();
    expect(await app.readStoredLearner()).toEqual(learner);
  });

  test("leaves other apps' keys alone", async ({ app, page, baseURL }) => {
    await writeBrowserEntries(page, baseURL, { 'other-app:notes': 'kept' });
    await app.openApp({ learner });

    await app.resetProgress();

    await app.waitForStoredLearner(({ profile }) => profile.xpTotal === 0);
    expect(await readBrowserEntries(page)).toMatchObject({ 'other-app:notes': 'kept' });
  });
});
