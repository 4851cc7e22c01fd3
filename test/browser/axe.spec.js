import { AxeBuilder } from '@axe-core/playwright';

import { darkPalette, lightPalette } from '../../constants/palette';
import { parseHexColor } from '../support/contrast';
import { auditTour } from './support/auditTour';
import { expect, test } from './support/fixtures';
import { SCREEN_TOURS } from './support/screenCatalog';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const PALETTES = { light: lightPalette, dark: darkPalette };

async function switchColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(
    (color) =>
      [...document.querySelectorAll('main, main > *')].some((view) => getComputedStyle(view).backgroundColor === color),
    `rgb(${parseHexColor(PALETTES[colorScheme].sheet).join(', ')})`,
  );
}

async function listViolations(page) {
  const descriptions = [];
  for (const colorScheme of Object.keys(PALETTES)) {
    await switchColorScheme(page, colorScheme);
    // The app has no frames, and legacy mode saves opening a second page for each scan.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.withTags(WCAG_22_AA_TAGS).analyze();
    for (const { id, nodes } of violations)
      descriptions.push(...nodes.map(({ html }) => `${colorScheme}, ${id}, ${html}`));
  }
  return descriptions;
}

test.describe('axe finds no WCAG 2.2 AA violation, light or dark', () => {
  for (const tour of SCREEN_TOURS) {
    test(tour.name, async ({ app }) => {
      expect(await auditTour(app, tour, listViolations)).toEqual([]);
    });
  }
});
