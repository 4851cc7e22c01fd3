import { listScopeQuestions, listTestTopics } from '../../study/bank';
import { findActiveSet, toggleBookmark } from '../../study/practice';
import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { cargoQuestions, seedExamResult, seedLearner, seedOpenSet } from './support/studySeeds';

const CARGO_SETUP_PATH = '/practice/new/cargo';
const crossTestQuestions = [cargoQuestions[0], listScopeQuestions(bank, 'coupling')[0]];

function seedFourCargoAnswers() {
  return seedLearner((study) => study.completeSet(cargoQuestions.slice(0, 4), { correctCount: 3 }));
}

test.describe('topic list', () => {
  test('lists the 11 topics under their tests', async ({ app }) => {
    await app.openApp({ path: '/practice' });

    const scopes = bank.tests.flatMap((knowledgeTest) => [knowledgeTest, ...listTestTopics(bank, knowledgeTest.id)]);
    await expect(app.getRow(/answered/)).toHaveCount(11);
    await expect(app.getRow(/Whole test|answered/)).toContainText(scopes.map(({ name }) => name));
  });

  test('shows answered/total and accuracy, or a dash before any answer', async ({ app, page }) => {
    await app.openApp({ path: '/practice', learner: seedFourCargoAnswers() });

    await expect(page.getByTestId('topic-cargo')).toHaveAccessibleName('Cargo 4/32 answered Accuracy 75%');
    await expect(page.getByTestId('topic-coupling')).toHaveAccessibleName(/ 0\/35 answered Accuracy –$/);
  });

  test('says when accuracy rests on exam answers alone', async ({ app, page }) => {
    await app.openApp({ ...seedExamResult('CV', { correctCount: 20 }), path: '/practice' });

    await expect(page.getByTestId('topic-coupling')).toHaveAccessibleName(
      'Coupling and Inspection 0/35 answered Accuracy 100% (exams only)',
    );
  });

  test("the Unanswered filter agrees with a row's answered/total", async ({ app, page }) => {
    await app.openApp({ path: '/practice', learner: seedFourCargoAnswers() });

    await page.getByTestId('filter-unanswered').click();
    await expect(page.getByTestId('topic-cargo')).toHaveAccessibleName(/4\/32 answered .* 28 unanswered/);
    await page.getByTestId('topic-cargo').click();

    await expect(app.getText('28 questions match')).toBeVisible();
  });

  test("a test's heading starts a set over the whole test", async ({ app, page }) => {
    await app.openApp({ path: '/practice' });

    await app.getRow('Air Brakes Whole test').click();
    await app.getRadio('All remaining').click();
    await page.getByTestId('start').click();

    await app.expectPosition('Question 1 of 85');
  });

  for (const filter of ['missed', 'bookmarked']) {
    test(`one ${filter} set spans every topic`, async ({ app, page }) => {
      const learner = seedLearner((study) => {
        if (filter === 'missed') study.completeSet(crossTestQuestions, { correctCount: 0 });
        else for (const { id } of crossTestQuestions) study.dispatch(toggleBookmark, id);
      });
      await app.openApp({ path: '/practice', learner });

      await page.getByTestId(`filter-${filter}`).click();
      await app.getRow('All topics').click();
      await expect(page.getByTestId('matching-question')).toHaveText(crossTestQuestions.map(({ stem }) => stem));
      await page.getByTestId('start').click();

      await app.expectPosition('Question 1 of 2');
    });
  }
});

test.describe('set setup', () => {
  const firstTenIds = cargoQuestions.slice(0, 10).map(({ id }) => id);

  test('defaults to 10 shuffled questions', async ({ app, page }) => {
    await app.openApp({ path: CARGO_SETUP_PATH });
    await expect(app.getRadio('10')).toBeChecked();
    await expect(app.getRadio('Shuffled')).toBeChecked();

    await page.getByTestId('start').click();

    await expect(app.getText('1/10')).toBeVisible();
    expect(findActiveSet(await app.waitForStoredLearner(findActiveSet)).questionIds).not.toEqual(firstTenIds);
  });

  test('In order keeps the order of the bank and still shuffles the options', async ({ app, page }) => {
    await app.openApp({ path: CARGO_SETUP_PATH });

    await app.getRadio('In order').click();
    await page.getByTestId('start').click();

    const { questionIds, optionOrders } = findActiveSet(await app.waitForStoredLearner(findActiveSet));
    expect(questionIds).toEqual(firstTenIds);
    expect(optionOrders).toContainEqual(expect.not.stringMatching(/^0123?$/));
  });

  for (const [size, expectedCount] of Object.entries({ 20: 20, 'All remaining': 28 })) {
    test(`size ${size} takes ${expectedCount} of 28 matching questions`, async ({ app, page }) => {
      await app.openApp({ path: `${CARGO_SETUP_PATH}?filter=unanswered`, learner: seedFourCargoAnswers() });

      await app.getRadio(size).click();
      await page.getByTestId('start').click();

      await app.expectPosition(`Question 1 of ${expectedCount}`);
    });
  }

  test('never pads a set', async ({ app, page }) => {
    await app.openApp({ path: `${CARGO_SETUP_PATH}?filter=missed`, learner: seedFourCargoAnswers() });

    await page.getByTestId('start').click();

    await app.expectPosition('Question 1 of 1');
  });

  test('lists every matching question', async ({ app, page }) => {
    await app.openApp({ path: CARGO_SETUP_PATH });

    await app.getButton('Show more (22 left)').click();
    await app.getButton('Show more (2 left)').click();

    await expect(page.getByTestId('matching-question')).toHaveText(cargoQuestions.map(({ stem }) => stem));
  });

  test('offers All when the filter matches nothing', async ({ app, page }) => {
    await app.openApp({ path: `${CARGO_SETUP_PATH}?filter=bookmarked` });
    await expect(app.getText('No questions match; try All.')).toBeVisible();
    await expect(page.getByTestId('start')).toBeHidden();

    await app.getButton('Show all questions').click();

    await expect(app.getText('32 questions match')).toBeVisible();
  });
});

test.describe('starting a set while another is active', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp(seedOpenSet(3));
    await app.answerQuestions({ correctCount: 1 });
    await app.getButton('Back').click();
    await app.startTopicSet('coupling');
    await expect(app.getDialog()).toContainText('You are on question 2 of 3.');
  });

  test('replaces the set on confirmation and keeps its answers', async ({ app, page }) => {
    await page.getByTestId('confirm').click();

    await app.expectPosition('Question 1 of 10');
    await app.leaveToHome();
    await expect(page.getByTestId('continue-practice')).toContainText('Question 1 of 10');
    await app.expectHomeFigures({ xp: 10, answered: 1 });
  });

  test('can continue the active set instead', async ({ app }) => {
    await app.getButton('Continue my set').click();

    await app.expectPosition('Question 2 of 3');
  });
});
