import { NEW_CARDS_PER_DAY } from '../../study/deck';
import { EXAM_LENGTHS } from '../../study/examFormat';
import { bank } from './support/AppDriver';
import { createCardReviewer, SHORT_SET_QUESTIONS } from './support/catalogLearners';
import { expect, test } from './support/fixtures';
import { listTabStops, pressControl } from './support/keyboard';
import { openOrderedSet } from './support/orderedSet';
import { seedOpenExam } from './support/studySeeds';

const DRAWER_ENTRIES = ['Home', 'Practice', 'Flashcards', 'Exam', 'Progress', 'Badges', 'Settings'];

/** More presses of Tab than a full cycle of any page or dialog that these tests list. */
const FULL_CYCLE_TAB_COUNT = 14;

const getDrawerEntry = (page, name) => page.getByRole('navigation').getByRole('button', { name });

async function openDrawer(app, currentEntry = 'Home') {
  await pressControl(app, app.getButton('Open menu'));
  await expect(getDrawerEntry(app.page, currentEntry)).toBeFocused();
}

async function openDrawerEntry(app, name) {
  await openDrawer(app);
  await pressControl(app, getDrawerEntry(app.page, name));
  await expectFocusedTitle(app, name);
}

async function expectFocusedTitle(app, title) {
  await expect(app.getTitle()).toHaveText(title);
  await expect(app.getTitle()).toBeFocused();
}

async function answerEveryQuestion(app, questionCount, key) {
  for (let position = 1; position <= questionCount; position += 1) {
    await app.expectPosition(`Question ${position} of ${questionCount}`);
    await expect(app.page.getByTestId('stem')).toBeFocused();
    const { options, correctIndex } = await app.getCurrentQuestion();
    await pressControl(app, app.getOption(options[correctIndex]), key);
    await pressControl(app, app.page.getByTestId('next'), key);
  }
}

test.describe('by keyboard alone', () => {
  test('a set runs from Home to its summary', async ({ app, page }) => {
    await app.openApp();
    await openDrawerEntry(app, 'Practice');
    await pressControl(app, page.getByTestId('topic-cargo'));
    await expectFocusedTitle(app, 'New set');
    await pressControl(app, page.getByTestId('start'));
    await answerEveryQuestion(app, 10, 'Enter');
    await expectFocusedTitle(app, 'Set summary');
    await expect(page.getByTestId('score')).toHaveText('100%');
  });

  test('a card review runs from Home to its end', async ({ app, page }) => {
    const ratings = ['again', 'hard', 'good', 'easy'];
    await app.openApp({ learner: createCardReviewer(NEW_CARDS_PER_DAY - ratings.length) });
    await openDrawerEntry(app, 'Flashcards');
    await pressControl(app, page.getByTestId('start'));
    for (const rating of ratings) {
      await expect(page.getByTestId('card')).toBeFocused();
      const frontText = await page.getByTestId('card').textContent();
      await page.keyboard.press('Space');
      await expect(app.getText(bank.cards.find(({ front }) => frontText.startsWith(front)).back)).toBeFocused();
      await pressControl(app, page.getByTestId(`rate-${rating}`));
    }
    await expect(app.getTitle()).toBeFocused();
    await app.expectFigures({ 'Cards reviewed': ratings.length });
  });

  test('an exam runs from Home to its result', async ({ app, page }) => {
    await app.openApp();
    await openDrawerEntry(app, 'Exam');
    await pressControl(app, page.getByTestId('exam-CV'), 'Space');
    await pressControl(app, page.getByTestId('start'));
    await answerEveryQuestion(app, EXAM_LENGTHS.CV, 'Space');
    await pressControl(app, page.getByTestId('confirm'));
    await expectFocusedTitle(app, 'Result');
    await expect(page.getByTestId('score')).toHaveText('100%');
  });

  test('a page without controls scrolls', async ({ app, page }) => {
    await app.openApp({ path: '/settings/sources' });
    await expect(app.getTitle()).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('End');
    await expect(page.getByText('follow your manual')).toBeInViewport();
  });
});

test.describe('focus', () => {
  test('moves to Next when an answer disables the options', async ({ app, page }) => {
    await openOrderedSet(app, SHORT_SET_QUESTIONS);
    await pressControl(app, page.getByTestId('option').first());
    await expect(page.getByTestId('next')).toBeFocused();
  });

  test('skips Next while it is disabled', async ({ app, page }) => {
    await openOrderedSet(app, SHORT_SET_QUESTIONS);
    const tabStops = await listTabStops(page, FULL_CYCLE_TAB_COUNT);
    expect(tabStops).toContain('Back');
    expect(tabStops).not.toContain('Next');
  });

  test('moves to the title on returning to a question', async ({ app }) => {
    await openOrderedSet(app, SHORT_SET_QUESTIONS);
    await app.chooseAnswer({ isCorrect: true });
    await pressControl(app, app.getButton('Read the primer'));
    await expectFocusedTitle(app, 'Primer');
    await app.page.keyboard.press('Shift+Tab');
    await pressControl(app, app.getButton('Back'));
    await expectFocusedTitle(app, 'Practice');
  });

  test('moves to the stem of the question chosen in the navigator', async ({ app, page }) => {
    await app.openApp(seedOpenExam('CV'));
    await pressControl(app, app.getButton('Questions'));
    await pressControl(app, app.getButton('Question 3, unanswered'));
    await app.expectPosition('Question 3 of 20');
    await expect(page.getByTestId('stem')).toBeFocused();
  });
});

for (const { name, openScreen, getOpener, controlNames } of [
  {
    name: 'submit',
    openScreen: (app) => app.openApp(seedOpenExam('CV')),
    getOpener: (app) => app.getButton('Submit'),
    controlNames: ['Close', 'Submit exam', 'Keep working'],
  },
  {
    name: 'reset',
    openScreen: (app) => app.openApp({ path: '/settings' }),
    getOpener: (app) => app.page.getByTestId('reset'),
    controlNames: ['Close', 'Type RESET to confirm', 'Cancel'],
  },
  {
    name: 'trade word',
    openScreen: (app) => openOrderedSet(app, SHORT_SET_QUESTIONS),
    getOpener: (app) => app.getButton('fifth wheel'),
    controlNames: ['Close', expect.stringContaining('Source:')],
  },
]) {
  test.describe(`the ${name} dialog`, () => {
    test.beforeEach(async ({ app }) => {
      await openScreen(app);
      await pressControl(app, getOpener(app));
      await expect(app.getButton('Close')).toBeFocused();
    });

    test('traps focus in both directions', async ({ page }) => {
      for (const key of ['Tab', 'Shift+Tab']) {
        expect(new Set(await listTabStops(page, controlNames.length + 1, key)), key).toEqual(new Set(controlNames));
      }
    });

    test('closes on Escape and returns focus to its opener', async ({ app, page }) => {
      await page.keyboard.press('Escape');
      await expect(app.getDialog()).toBeHidden();
      await expect(getOpener(app)).toBeFocused();
    });
  });
}

test.describe('the drawer', () => {
  test.beforeEach(({ app }) => app.openApp({ path: '/progress' }));

  test('is out of the tab order while closed', async ({ page }) => {
    const expectedNames = ['Open menu', expect.stringContaining('No activity yet'), 'Choose a topic'];
    expect(new Set(await listTabStops(page, FULL_CYCLE_TAB_COUNT))).toEqual(new Set(expectedNames));
  });

  test('takes the page under it out of the tab order', async ({ app, page }) => {
    await openDrawer(app, 'Progress');
    expect(new Set(await listTabStops(page, FULL_CYCLE_TAB_COUNT))).toEqual(new Set([...DRAWER_ENTRIES, 'Close menu']));
  });

  test('closes on Escape and returns focus to the menu button', async ({ app, page }) => {
    await openDrawer(app, 'Progress');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('navigation')).toBeHidden();
    await expect(app.getButton('Open menu')).toBeFocused();
  });
});
