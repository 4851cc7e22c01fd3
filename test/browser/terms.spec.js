import { lessonContent } from '../../content/lessonContent';
import { getQuestion } from '../../study/bank';
import { goToExamQuestion, startExam } from '../../study/exam';
import { createTermLinker } from '../../study/termLinks';
import { bank } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openOrderedSet } from './support/orderedSet';
import { createStudyDriver } from './support/studySeeds';

const { terms, diagrams } = lessonContent;
const kingpin = terms.find(({ id }) => id === 'kingpin');
const kingpinDiagram = diagrams.find(({ id }) => id === kingpin.diagramId);

/** Its stem and explanation contain "kingpin", and its correct option contains the term "shank". */
const question = getQuestion(bank, 'CI-014');

const linkTerms = createTermLinker(terms);
const containsTerm = (text) => linkTerms(text).some((segment) => segment.term);

/** Taps the first "kingpin" in `container` and resolves to the dialog with its definition. */
async function openKingpinDefinition(container) {
  await container.getByRole('button', { name: 'kingpin', exact: true }).first().click();
  const dialog = container.page().getByRole('dialog', { name: kingpin.name });
  await expect(dialog).toContainText(kingpin.definition);
  return dialog;
}

test('a term in an unanswered stem is defined without its diagram', async ({ app, page }) => {
  await openOrderedSet(app, [question]);
  const dialog = await openKingpinDefinition(page.getByTestId('stem'));

  await expect(dialog.getByRole('img')).toHaveCount(0);
  await expect(dialog).not.toContainText(kingpinDiagram.description);
});

test('a tap outside a definition closes it without answering the option beneath', async ({ app, page }) => {
  await openOrderedSet(app, [question]);
  const optionBox = await page.getByTestId('option').last().boundingBox();
  const dialog = await openKingpinDefinition(page.getByTestId('stem'));
  await app.passTapGuard();
  await page.mouse.click(optionBox.x + optionBox.width / 2, optionBox.y + optionBox.height - 2);

  await expect(dialog).toBeHidden();
  await expect(page.getByTestId('option').last()).toBeEnabled();
});

test('a term in an explanation is defined with its diagram', async ({ app, page }) => {
  await openOrderedSet(app, [question]);
  await app.chooseAnswer({ isCorrect: true });
  const dialog = await openKingpinDefinition(page.getByTestId('explanation'));

  await expect(dialog.getByRole('img', { name: kingpinDiagram.title })).toBeVisible();
});

test('a term in a primer is defined over the primer', async ({ app, page }) => {
  await app.openApp({ path: '/guide/primers/coupling' });
  await openKingpinDefinition(page.getByRole('main'));
  await app.getButton('Close').click();

  await expect(app.getButton('kingpin').first()).toBeInViewport();
});

test("the browser's Forward button closes a definition", async ({ app, page }) => {
  await app.openApp({ path: `/questions/${question.id}` });
  await app.getButton('Read the primer').click();
  await expect(page).toHaveURL(/primers/);
  await page.goBack();
  await expect(app.getTitle()).toHaveText('Explanation');
  const dialog = await openKingpinDefinition(page.getByTestId('stem'));
  await page.goForward();

  await expect(app.getTitle()).toHaveText('Primer');
  await expect(dialog).toBeHidden();
});

test('a tap on a term inside an option answers the question', async ({ app, page }) => {
  const optionText = question.options[question.correctIndex];
  expect(containsTerm(optionText)).toBe(true);
  await openOrderedSet(app, [question]);
  await expect(app.getOption(optionText).getByRole('button')).toHaveCount(0);
  await app.chooseAnswer({ isCorrect: true });

  await expect(page.getByTestId('explanation')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a term in an exam is plain text', async ({ app, page }) => {
  const study = createStudyDriver();
  study.dispatch(startExam, 'CV');
  const index = study.openExam.questionIds.findIndex((id) => containsTerm(getQuestion(bank, id).stem));
  study.dispatch(goToExamQuestion, index);
  await app.openApp({ path: `/exam/${study.openExam.id}`, learner: study.learner });

  await expect(page.getByTestId('stem')).toHaveText(study.getExamQuestion(index).stem);
  await expect(page.getByTestId('stem').getByRole('button')).toHaveCount(0);
});

test('the word list has every term and leads to its definition and primer', async ({ app, page }) => {
  await app.openApp({ path: '/guide' });
  await page.getByRole('button', { name: 'Trade words' }).click();
  await expect
    .poll(() => page.getByRole('button').allTextContents())
    .toEqual(expect.arrayContaining(terms.map(({ name }) => name)));

  await app.getButton(kingpin.name).click();
  await expect(page.getByText(kingpin.definition)).toBeVisible();
  await page.getByRole('button', { name: 'Read the primer' }).click();
  await expect(page.getByRole('heading', { name: 'Coupling and Inspection' })).toBeVisible();
});

test("the next stem replaces one that the browser's translator has rewritten", async ({ app, page }) => {
  const nextQuestion = getQuestion(bank, 'CI-004');
  await openOrderedSet(app, [question, nextQuestion]);
  await app.chooseAnswer({ isCorrect: true });
  // Chrome's translator replaces every text node with a <font> element, which detaches the nodes that React updates.
  await page.locator('#root *').evaluateAll((elements) => {
    const textNodes = elements.flatMap((element) => [...element.childNodes]).filter((node) => node instanceof Text);
    for (const node of textNodes) {
      node.replaceWith(Object.assign(document.createElement('font'), { textContent: node.data }));
    }
  });
  await app.goToNext();

  await expect(page.getByTestId('stem')).toHaveText(nextQuestion.stem);
});
