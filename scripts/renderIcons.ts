// Renders assets/logo.svg to the committed PNG icons. Run `npx tsx scripts/renderIcons.ts` after editing the logo.
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { lightPalette } from '../constants/palette';
import { chromiumLaunchOptions } from '../test/support/chromium';

/** `markScale` is the diameter of the mark as a fraction of `size`. */
type IconSpec = { path: string; size: number; markScale: number; isOpaque: boolean };

const LOGO_PATH = 'assets/logo.svg';
const FULL_SCALE = 1;
const APP_ICON_SCALE = 0.78;
const FAVICON_SCALE = 0.9;
/** Android's safe zone is a circle of 66/108 (0.61) of the adaptive icon. */
const ADAPTIVE_SCALE = 0.54;
/** The safe zone of a maskable web icon is a circle of 0.8. */
const MASKABLE_SCALE = 0.72;

const ICON_SPECS: IconSpec[] = [
  { path: 'assets/icon.png', size: 1024, markScale: APP_ICON_SCALE, isOpaque: true },
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: ADAPTIVE_SCALE, isOpaque: false },
  { path: 'assets/splash-icon.png', size: 512, markScale: FULL_SCALE, isOpaque: false },
  { path: 'assets/favicon.png', size: 48, markScale: FAVICON_SCALE, isOpaque: true },
  { path: 'assets/logo.png', size: 192, markScale: FULL_SCALE, isOpaque: false },
  { path: 'public/icons/icon-192.png', size: 192, markScale: MASKABLE_SCALE, isOpaque: true },
  { path: 'public/icons/icon-512.png', size: 512, markScale: MASKABLE_SCALE, isOpaque: true },
];

function buildIconHtml(logoSvg: string, { size, markScale, isOpaque }: IconSpec): string {
  const background = isOpaque ? lightPalette.band : 'transparent';
  return `<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
    svg { width: ${size * markScale}px; }
    #background { display: none; }
  </style>${logoSvg}`;
}

async function renderIcons(): Promise<void> {
  const logoSvg = await readFile(LOGO_PATH, 'utf8');
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    for (const spec of ICON_SPECS) {
      const page = await browser.newPage({ viewport: { width: spec.size, height: spec.size } });
      await page.setContent(buildIconHtml(logoSvg, spec));
      await page.screenshot({ path: spec.path, omitBackground: !spec.isOpaque });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
