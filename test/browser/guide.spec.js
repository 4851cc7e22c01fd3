import { lessonContent } from '../../content/lessonContent';
import { getQuestion, getScopeName } from '../../study/bank';
import { bank, createAcknowledgedLearner } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openOrderedSet } from './support/orderedSet';

const { primers, diagrams, keyNumbers } = lessonContent;

async function openGuideEntry(app, name, learner) {
  await app.openApp({ path: '/practice', learner });
  await app.page.getByRole('button', { name: 'Study guide' }).click();
  await expect(app.getTitle()).toHaveText('Study guide');
  await app.page.getByRole('button', { name }).click();
}

async function expectDiagram(page, { title, description }) {
  await expect(page.getByRole('img', { name: title }).locator('svg text').first()).toBeVisible();
  await expect(page.getByText(description)).toBeVisible();
}

test('the lessons are not requested before Home is on screen', async ({ app, page }) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (!document.querySelector('script[src*="lessonContent"]')) return;
      window.wasHomeShownAtRequest ??= document.querySelector('[data-testid="home-xp"]') !== null;
    }).observe(document, { childList: true, subtree: true });
  });
  await app.openApp();

  await expect.poll(() => page.evaluate(() => window.wasHomeShownAtRequest)).toBe(true);
});

test.describe('primers', () => {
  test('every topic has one with all of its sections and diagrams', async ({ app, page }) => {
    await app.openApp({ path: '/guide' });

    for (const topic of bank.topics) {
      const { summary, sections } = primers.find(({ topicId }) => topicId === topic.id);
      const diagramIds = sections.flatMap((section) => section.diagramIds);
      await page.getByRole('button', { name: summary }).click();
      await expect(page.getByRole('heading', { level: 2 })).toHaveText([
        topic.name,
        ...sections.map(({ heading }) => heading),
      ]);
      for (const diagram of diagrams.filter(({ id }) => diagramIds.includes(id))) await expectDiagram(page, diagram);
      await app.getButton('Back').click();
    }
  });

  test('one opens from Set Setup and ends in a set of its topic', async ({ app, page }) => {
    await app.openApp({ path: '/practice' });
    await page.getByTestId('topic-cargo').click();
    await page.getByRole('button', { name: 'Read the primer first' }).click();
    await app.getButton('Practice this topic').click();

    await app.expectPosition('Question 1 of 10');
    expect(await app.getCurrentQuestion()).toMatchObject({ topicId: 'cargo' });
  });

  test.describe('opened from an explanation', () => {
    const question = getQuestion(bank, 'CI-014');

    test.beforeEach(async ({ app, page }) => {
      await openOrderedSet(app, [question]);
      await app.chooseAnswer({ isCorrect: false });
      await app.getButton('Read the primer').click();
      await expect(page.getByRole('heading', { name: 'Coupling and Inspection' })).toBeVisible();
    });

    test('Back returns to the explanation', async ({ app, page }) => {
      await app.getButton('Back').click();

      await expect(page.getByTestId('explanation')).toContainText(question.explanation);
      await expect(page.getByTestId('explanation')).toBeInViewport();
    });

    test('its set replaces the unfinished one after a confirmation', async ({ app }) => {
      await app.getButton('Practice this topic').click();
      await app.getButton('Start the new set').click();

      await app.expectPosition('Question 1 of 10');
      expect(await app.getCurrentQuestion()).toMatchObject({ topicId: 'coupling' });
    });
  });
});

test('every diagram shows with its text alternative after the answer, and not before', async ({ app, page }) => {
  const questions = diagrams.map(({ questionIds }) => getQuestion(bank, questionIds[0]));
  await openOrderedSet(app, questions);

  for (const [index, diagram] of diagrams.entries()) {
    await expect(page.getByTestId('stem')).toHaveText(questions[index].stem);
    await expect(page.locator('svg text')).toHaveCount(0);
    await expect(page.getByText(diagram.description)).toHaveCount(0);
    await app.chooseAnswer({ isCorrect: true });
    await expectDiagram(page, diagram);
    await app.goToNext();
  }
});

test.describe('key numbers', () => {
  test('each test has its own sheet', async ({ app, page }) => {
    await openGuideEntry(app, 'Key numbers');

    for (const { testId, groups } of keyNumbers) {
      await page.getByRole('radio', { name: getScopeName(bank, testId) }).click();
      await expect(page.getByRole('heading', { level: 2 })).toHaveText(groups.map(({ heading }) => heading));
      const sheetText = await page.getByRole('main').textContent();
      for (const { label, value } of groups.flatMap(({ rows }) => rows)) expect(sheetText).toContain(label + value);
    }
  });

  test("a retaker's own test is selected", async ({ app, page }) => {
    await openGuideEntry(app, 'Key numbers', createAcknowledgedLearner({ testIds: ['AB'] }));

    await expect(page.getByRole('radio', { name: 'Air Brakes' })).toBeChecked();
  });
});

test("the test day page gives the formats, the manual's sections and how to get the manual", async ({ app, page }) => {
  await openGuideEntry(app, 'Test day');

  for (const text of [
    'General Knowledge: usually 50 questions',
    'Air Brakes: usually 25 questions',
    'Combination Vehicles: usually 20 questions',
    'Air Brakes: section 5',
    "Get your state's manual",
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});
