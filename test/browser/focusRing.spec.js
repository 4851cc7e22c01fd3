import { countMatches, createRange } from '../../utils/collections';
import { getContrastRatio } from '../support/contrast';
import { SHORT_SET_QUESTIONS } from './support/catalogLearners';
import { expect, test } from './support/fixtures';
import { tabToControl } from './support/keyboard';
import { openOrderedSet } from './support/orderedSet';
import { seedExamResult, seedOpenExam } from './support/studySeeds';

/** WCAG's minimum between a pixel's focused and unfocused colours. */
const MIN_RING_CONTRAST = 3;
const RING_MARGIN = 6;
const CHANNEL_COUNT = 4;

/** Runs in the page, whose canvas decodes the PNG. Resolves to RGBA bytes. */
async function decodePng(pngBytes) {
  const bitmap = await createImageBitmap(new Blob([pngBytes]));
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return context.getImageData(0, 0, bitmap.width, bitmap.height).data;
}

async function capturePixels(page, clip) {
  const bytes = await page.evaluate(decodePng, new Uint8Array(await page.screenshot({ clip })));
  return createRange(bytes.length / CHANNEL_COUNT).map((index) => bytes.subarray(index * CHANNEL_COUNT));
}

/** Expects focus to change at least as many pixels as a one-pixel ellipse inside the control's box has. */
async function expectFocusRing(control) {
  await tabToControl(control);
  const { x, y, width, height } = await control.boundingBox();
  const clip = {
    x: x - RING_MARGIN,
    y: y - RING_MARGIN,
    width: width + 2 * RING_MARGIN,
    height: height + 2 * RING_MARGIN,
  };
  const focusedPixels = await capturePixels(control.page(), clip);
  await control.blur();
  const blurredPixels = await capturePixels(control.page(), clip);
  const contrasts = focusedPixels.map((pixel, index) => getContrastRatio(pixel, blurredPixels[index]));
  const ringPixelCount = countMatches(contrasts, (contrast) => contrast >= MIN_RING_CONTRAST);
  expect.soft(ringPixelCount, String(control)).toBeGreaterThanOrEqual((Math.PI * (width + height)) / 2);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme} mode a focus ring shows`, () => {
    test.use({ colorScheme });

    test('on the blue band, a chip, a chosen option and a filled button', async ({ app, page }) => {
      await app.openApp(seedOpenExam('CV', { correctCount: 1 }));
      await expectFocusRing(page.getByRole('radio', { checked: true }));
      for (const name of ['Next', 'Back', 'Flag']) await expectFocusRing(app.getButton(name));
    });

    test('on the green band of a pass', async ({ app }) => {
      await app.openApp(seedExamResult('CV', { correctCount: 19 }));
      await expectFocusRing(app.getButton('Back'));
    });

    test('on a trade word and an option', async ({ app, page }) => {
      await openOrderedSet(app, SHORT_SET_QUESTIONS);
      await expectFocusRing(app.getButton('fifth wheel'));
      await expectFocusRing(page.getByTestId('option').first());
    });

    test('on a card and a rating', async ({ app, page }) => {
      await app.openApp({ path: '/flashcards/review/cargo' });
      await expectFocusRing(page.getByTestId('card'));
      await page.getByTestId('card').press('Enter');
      await expectFocusRing(page.getByTestId('rate-good'));
    });

    test('on the search field, a list row and a drawer entry', async ({ app, page }) => {
      await app.openApp({ path: '/practice' });
      await expectFocusRing(page.getByTestId('search'));
      await expectFocusRing(app.getRow('Study guide'));
      await app.getButton('Open menu').press('Enter');
      await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
      await expectFocusRing(app.getButton('Flashcards'));
    });
  });
}
