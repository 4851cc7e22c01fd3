import { subDays } from 'date-fns/subDays';

import { getQuestion, listScopeQuestions } from '../../study/bank';
import { MIN_EVIDENCE_COUNT } from '../../study/readiness';
import { bank, START_TIME } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { createStudyDriver } from './support/studySeeds';

const INSUFFICIENT = 'Not enough answers yet';
const SCORE_RANGE_PATTERN = /Expect \d+–(\d+)%/;
const airBrakeQuestions = listScopeQuestions(bank, 'AB');

const getReadinessRow = (page, testId = 'AB') => page.getByTestId(`readiness-${testId}`);
const getScoreRange = (page) => getReadinessRow(page).getByText(SCORE_RANGE_PATTERN);
const listEveryNthQuestion = (interval) => airBrakeQuestions.filter((_, index) => index % interval === 0);

/** Returns a StudyDriver after one pass through Air Brakes at `time`, in which only `missedQuestions` were wrong. */
function answerAirBrakesOnce(missedQuestions, time = START_TIME) {
  const study = createStudyDriver();
  study.setClock(time);
  study.completeSet(
    [...airBrakeQuestions.filter((question) => !missedQuestions.includes(question)), ...missedQuestions],
    { correctCount: airBrakeQuestions.length - missedQuestions.length },
  );
  return study;
}

/** Answers every missed Air Brakes question correctly and returns to Home. */
async function retryMisses(app, missCount) {
  await app.page.goto('/practice/new/AB?filter=missed');
  await app.getRadio('All remaining').click();
  await app.page.getByTestId('start').click();
  await app.answerQuestions({ correctCount: missCount });
  await app.tapGuardedButton('Go to Home');
}

test('a new learner gets no score for any test', async ({ app, page }) => {
  await app.openApp();

  for (const { id } of bank.tests) await expect(getReadinessRow(page, id)).toContainText(INSUFFICIENT);
  await expect(page.getByText(SCORE_RANGE_PATTERN)).toHaveCount(0);
});

for (const { level, missInterval } of [
  { level: 'Not yet', missInterval: 2 },
  { level: 'Close', missInterval: 7 },
  { level: 'Ready', missInterval: 50 },
]) {
  test(`one miss in ${missInterval} first tries shows "${level}" on Home and Progress`, async ({ app, page }) => {
    await app.openApp({ learner: answerAirBrakesOnce(listEveryNthQuestion(missInterval)).learner });

    for (const screenName of ['Home', 'Progress']) {
      await app.openDrawerEntry(screenName);
      await expect(getReadinessRow(page).getByText(level, { exact: true })).toBeVisible();
      await expect(getScoreRange(page)).toBeVisible();
      await expect(page.getByText('This is an estimate, not a promise.')).toBeVisible();
    }
  });
}

test('an untouched topic prevents Ready, and the row leads to that topic', async ({ app, page }) => {
  const study = createStudyDriver();
  study.completeSet(listScopeQuestions(bank, 'air-brake-parts'));
  await app.openApp({ learner: study.learner });

  await expect(getReadinessRow(page)).toContainText('Answer new questions in Air Brake Checks and Use');
  await expect(getReadinessRow(page)).not.toContainText('Ready');
  await getReadinessRow(page).click();
  await page.getByTestId('start').click();
  expect(await app.getCurrentQuestion()).toMatchObject({ topicId: 'air-brake-use' });
});

test.describe('after ten misses were retried at once yesterday', () => {
  const missedQuestions = listScopeQuestions(bank, 'air-brake-use').slice(0, 10);

  function retryMissesYesterday() {
    const study = answerAirBrakesOnce(missedQuestions, subDays(START_TIME, 1));
    study.completeSet(missedQuestions);
    return study;
  }

  test('the row starts a set of those questions', async ({ app, page }) => {
    await app.openApp({ learner: retryMissesYesterday().learner });
    await expect(getReadinessRow(page)).toContainText('Check what you remember in Air Brake Checks and Use');
    await getReadinessRow(page).click();

    await app.expectPosition('Question 1 of 10');
    expect(new Set(await app.answerQuestions({ correctCount: 10 }))).toEqual(new Set(missedQuestions));
  });

  test('the row on Progress asks before it replaces an active set', async ({ app, page }) => {
    const study = retryMissesYesterday();
    study.startOrderedSet(listScopeQuestions(bank, 'cargo'));
    await app.openApp({ learner: study.learner });
    await app.openDrawerEntry('Progress');
    await getReadinessRow(page).click();
    await page.getByTestId('confirm').click();

    expect(missedQuestions).toContain(await app.getCurrentQuestion());
  });
});

test("a Ready row leads to that test's exam", async ({ app, page }) => {
  await app.openApp({ learner: answerAirBrakesOnce([]).learner });
  await getReadinessRow(page).click();

  await expect(page.getByTestId('exam-AB')).toBeChecked();
});

test('"Take exam" opens the test that it names after a Ready row opened another', async ({ app, page }) => {
  await app.openApp({ learner: answerAirBrakesOnce([]).learner });
  await getReadinessRow(page).click();
  await app.openDrawerEntry('Home');
  await page.getByRole('button', { name: 'Take exam General Knowledge' }).click();

  await expect(page.getByTestId('exam-GK')).toBeChecked();
});

test('retrying every miss at once raises accuracy to 100% and leaves readiness unchanged', async ({ app, page }) => {
  const missedQuestions = listEveryNthQuestion(7);
  await app.openApp({ learner: answerAirBrakesOnce(missedQuestions).learner });
  const scoreRange = await getScoreRange(page).textContent();
  await retryMisses(app, missedQuestions.length);

  await expect(getReadinessRow(page)).toContainText('Close');
  await expect(getScoreRange(page)).toHaveText(scoreRange);
  await app.openDrawerEntry('Practice');
  await expect(page.getByTestId('topic-air-brake-parts')).toContainText('100%');
});

test('the same retries two days later raise the expected score', async ({ app, page }) => {
  const missedQuestions = listEveryNthQuestion(7);
  const readHighScore = async () => Number(SCORE_RANGE_PATTERN.exec(await getScoreRange(page).textContent())[1]);
  await app.openApp({ learner: answerAirBrakesOnce(missedQuestions, subDays(START_TIME, 2)).learner });
  const initialHighScore = await readHighScore();
  await retryMisses(app, missedQuestions.length);

  await expect.poll(readHighScore).toBeGreaterThan(initialHighScore);
});

test.describe('with one answer missing for a score', () => {
  const lastQuestion = getQuestion(bank, 'AP-017');

  async function lookUpTerm(app) {
    await app.page.getByTestId('stem').getByRole('button').first().click();
    await app.getButton('Close').click();
  }

  async function returnHome(app) {
    await app.getButton('Back').click();
    await expect(app.page.getByTestId('home-answered')).toHaveText(String(MIN_EVIDENCE_COUNT));
  }

  test.beforeEach(async ({ app, page }) => {
    const study = createStudyDriver();
    const otherQuestions = airBrakeQuestions.filter((question) => question !== lastQuestion);
    study.completeSet(otherQuestions.slice(0, MIN_EVIDENCE_COUNT - 1));
    study.startOrderedSet([lastQuestion]);
    await app.openApp({ learner: study.learner });
    await expect(getReadinessRow(page)).toContainText(INSUFFICIENT);
    await page.getByTestId('continue-practice').click();
  });

  test('an answer before a term lookup is evidence', async ({ app, page }) => {
    await app.chooseAnswer({ isCorrect: true });
    await lookUpTerm(app);
    await returnHome(app);

    await expect(getScoreRange(page)).toBeVisible();
  });

  test('an answer after a term lookup is not evidence', async ({ app, page }) => {
    await lookUpTerm(app);
    await app.chooseAnswer({ isCorrect: true });
    await returnHome(app);

    await expect(getReadinessRow(page)).toContainText(INSUFFICIENT);
  });

  test('a term lookup still counts after the set is left and resumed', async ({ app, page }) => {
    await lookUpTerm(app);
    await app.getButton('Back').click();
    await page.getByTestId('continue-practice').click();
    await app.chooseAnswer({ isCorrect: true });
    await returnHome(app);

    await expect(getReadinessRow(page)).toContainText(INSUFFICIENT);
  });

  test('an answer that was opened in search first is not evidence', async ({ app, page }) => {
    await app.getButton('Back').click();
    await app.openDrawerEntry('Practice');
    await page.getByTestId('search').fill(lastQuestion.stem);
    await page.getByTestId('search-result').filter({ hasText: lastQuestion.stem }).click();
    await app.getButton('Back').click();
    await app.getButton('Practice 1 question').click();
    await page.getByTestId('confirm').click();
    await app.chooseAnswer({ isCorrect: true });
    await app.getButton('Back').click();
    await app.openDrawerEntry('Home');

    await expect(getReadinessRow(page)).toContainText(INSUFFICIENT);
  });
});
