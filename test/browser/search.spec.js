import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const getResultCount = (page) => page.getByText(/^\d+ results?$/);
const getResultsOfKind = (page, kind) =>
  page.getByTestId('search-result').filter({ has: page.getByText(kind, { exact: true }) });

/** Searches from an empty field, shows every page of results and resolves to their texts. */
async function searchAll(page, query) {
  await page.getByTestId('search').clear();
  await expect(getResultCount(page)).toBeHidden();
  await page.getByTestId('search').fill(query);
  await expect(getResultCount(page)).toBeVisible();
  const showMoreButton = page.getByRole('button', { name: 'Show more' });
  while (await showMoreButton.isVisible()) await showMoreButton.click();
  return page.getByTestId('search-result').allTextContents();
}

test.beforeEach(({ app }) => app.openApp({ path: '/practice' }));

test('results appear while a word is being typed', async ({ page }) => {
  await page.getByTestId('search').pressSequentially('kingp');

  await expect(page.getByTestId('search-result').first()).toContainText(/kingpin/i);
});

for (const { queries, firstResult } of [
  { queries: ['Glad-hands', 'gladhand', ' GLAD HANDS '], firstResult: /glad hands/i },
  { queries: ['5th wheel', 'fifth wheel'], firstResult: /fifth wheel/i },
]) {
  test(`${JSON.stringify(queries)} find the same results`, async ({ page }) => {
    const [firstQuery, ...otherQueries] = queries;
    const expectedResults = await searchAll(page, firstQuery);
    expect(expectedResults[0]).toMatch(firstResult);

    for (const query of otherQueries) expect(await searchAll(page, query)).toEqual(expectedResults);
  });
}

test('"4/32" finds tread depth', async ({ page }) => {
  await searchAll(page, '4/32');
  await getResultsOfKind(page, 'Question').first().click();

  await expect(page.getByTestId('stem')).toContainText('tread');
  await expect(page.getByRole('main')).toContainText('4/32');
});

test('a missing, added or wrong letter is tolerated', async ({ page }) => {
  for (const query of ['kingpn', 'kinggpin', 'kingpen']) {
    const [firstResult] = await searchAll(page, query);
    expect(firstResult).toMatch(/kingpin/i);
  }
});

test('punctuation gives results or "Nothing found", and search still works', async ({ page }) => {
  for (const query of ['(', '[a-', '\\', '.*']) {
    await page.getByTestId('search').fill(query);
    await expect(getResultCount(page).or(page.getByText('Nothing found'))).toBeVisible();
  }

  expect(await searchAll(page, 'kingpin')).not.toHaveLength(0);
});

test('a pasted page is refused with advice', async ({ page }) => {
  await page.getByTestId('search').fill(bank.cards.map(({ back }) => back).join(' '));

  await expect(page.getByRole('heading', { name: 'That is too long to search' })).toBeVisible();
});

test('an unknown word finds nothing, and clearing it shows the topics', async ({ app, page }) => {
  await page.getByTestId('search').fill('zzzqqq');
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await app.getButton('Clear search').click();

  await expect(page.getByTestId('topic-cargo')).toBeVisible();
});

for (const { kind, screenTitle } of [
  { kind: 'Trade word', screenTitle: 'Trade word' },
  { kind: 'Primer', screenTitle: 'Primer' },
  { kind: 'Question', screenTitle: 'Explanation' },
  { kind: 'Flashcard', screenTitle: 'Flip through' },
]) {
  test(`a ${kind} result opens, and Back returns to the results`, async ({ app, page }) => {
    const results = await searchAll(page, 'fifth wheel');
    await getResultsOfKind(page, kind).first().click();
    await expect(app.getTitle()).toHaveText(screenTitle);
    await expect(page.getByRole('main')).toContainText(/fifth wheel/i);
    await app.getButton('Back').click();

    await expect(page.getByTestId('search-result')).toHaveText(results);
  });
}

test('the questions found can be practiced as a set', async ({ app, page }) => {
  await searchAll(page, '4/32');
  const questionResults = await getResultsOfKind(page, 'Question').allTextContents();
  await page.getByRole('button', { name: `Practice ${questionResults.length} question` }).click();

  for (const { stem } of await app.answerQuestions({ correctCount: questionResults.length })) {
    expect(questionResults).toContainEqual(expect.stringContaining(stem));
  }
  await expect(app.getTitle()).toHaveText('Set summary');
});
