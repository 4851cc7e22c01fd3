import { lessonContent } from '../../content/lessonContent';
import { expect, test } from './support/fixtures';

const findDrill = (drillId) => lessonContent.drills.find(({ id }) => id === drillId);
const listStepTexts = (part) => part.steps.map(({ text }) => text);
const getStep = (page, text) => page.getByTestId('drill-step').filter({ has: page.getByText(text, { exact: true }) });

const inspectionSteps = listStepTexts(findDrill('seven-step-inspection').parts[0]);

async function chooseSteps(app, stepTexts) {
  for (const text of stepTexts) {
    await expect(getStep(app.page, text)).toBeVisible();
    await app.passTapGuard();
    await getStep(app.page, text).click();
  }
}

for (const drillId of ['seven-step-inspection', 'coupling', 'uncoupling', 'crash-scene']) {
  test(`the ${drillId} drill is completed part by part`, async ({ app, page }) => {
    const { summary, parts } = findDrill(drillId);
    await app.openApp({ path: '/guide/steps' });
    await page.getByRole('button', { name: summary }).click();

    for (const part of parts) {
      await chooseSteps(app, listStepTexts(part));
      await expect(page.getByTestId('ordered-step')).toHaveText(listStepTexts(part));
      await expect(page.getByText('All in order, with no mistakes.')).toBeInViewport();
      await app.tapGuardedButton(part === parts.at(-1) ? 'Done' : 'Next part');
    }
    await expect(page.getByRole('button', { name: summary })).toBeVisible();
  });
}

test.describe('in a drill', () => {
  test.beforeEach(({ app }) => app.openApp({ path: '/guide/steps/seven-step-inspection' }));

  test('the steps start out of order', async ({ page }) => {
    const stepTexts = await page.getByTestId('drill-step').allTextContents();

    expect(stepTexts).not.toEqual(inspectionSteps);
    expect(stepTexts.toSorted()).toEqual(inspectionSteps.toSorted());
  });

  test('a step chosen too early is refused and counted', async ({ app, page }) => {
    await chooseSteps(app, [inspectionSteps[1]]);
    await expect(getStep(page, inspectionSteps[1])).toContainText('That step comes later.');
    await expect(page.getByTestId('ordered-step')).toHaveCount(0);

    await chooseSteps(app, inspectionSteps);
    await expect(page.getByText('All in order, with 1 mistake.')).toBeVisible();
  });

  test('a tap just after the last step does not dismiss the result', async ({ app, page }) => {
    await app.pauseClock();
    await chooseSteps(app, inspectionSteps);
    await app.getButton('Try again').click();

    await expect(page.getByTestId('ordered-step')).toHaveText(inspectionSteps);
  });

  test('Try again clears the order', async ({ app, page }) => {
    await chooseSteps(app, inspectionSteps);
    await app.tapGuardedButton('Try again');

    await expect(page.getByTestId('ordered-step')).toHaveCount(0);
    await expect(page.getByTestId('drill-step')).toHaveCount(inspectionSteps.length);
  });
});
