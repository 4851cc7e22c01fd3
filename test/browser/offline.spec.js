import { devices } from '@playwright/test';

import { expect } from './support/fixtures';
import { test } from './support/persistentBrowser';
import { SCREEN_TOURS } from './support/screenCatalog';
import { waitForServiceWorker } from './support/serviceWorker';

const getInstallHint = (page) => page.getByText('Add to Home Screen');

/** Aborts each request to another origin, and resolves to a live list of their URLs. */
async function blockOtherOrigins(context, baseUrl) {
  const blockedUrls = [];
  await context.route(
    (url) => url.origin !== baseUrl,
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  return blockedUrls;
}

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Chromium finds the app installable', async ({ launchPersistentBrowser }) => {
    // An ordinary Playwright context is incognito, where nothing is installable.
    const { page } = await launchPersistentBrowser();
    await page.goto('/');
    await waitForServiceWorker(page);
    const session = await page.context().newCDPSession(page);

    expect(await session.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      manifest: { name: 'Gladhand: Class A Permit Study' },
    });
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  });

  for (const { name, entries } of SCREEN_TOURS.filter((tour) => tour.isFaultFree)) {
    test(`the ${name} tour needs neither the server nor another origin`, async ({ app, page, context, server }) => {
      const blockedUrls = await blockOtherOrigins(context, server.url);
      await page.goto('/');
      await waitForServiceWorker(page);
      server.stop();
      // A navigation aborts pending requests. Any other failure is a file that the cache lacks.
      const uncachedUrls = [];
      context.on('requestfailed', (request) => {
        if (request.failure().errorText !== 'net::ERR_ABORTED') uncachedUrls.push(request.url());
      });

      for (const entry of entries) await entry.open(app);

      expect({ blockedUrls, uncachedUrls }).toEqual({ blockedUrls: [], uncachedUrls: [] });
    });
  }
});

for (const { name, entries } of SCREEN_TOURS.filter((tour) => !tour.isFaultFree)) {
  test(`the ${name} tour sends no diagnostic to another origin`, async ({ app, context, server }) => {
    const blockedUrls = await blockOtherOrigins(context, server.url);

    for (const entry of entries) await entry.open(app);

    expect(blockedUrls).toEqual([]);
  });
}

test.describe('persistent storage', () => {
  const expectPersistCall = (page) => expect.poll(() => page.evaluate(() => window.persistCallCount)).toBe(1);

  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      window.persistCallCount = 0;
      StorageManager.prototype.persist = async () => {
        window.persistCallCount += 1;
        return false;
      };
    }),
  );

  test('is requested once at start-up', async ({ app, page }) => {
    await app.openApp();

    await expectPersistCall(page);
  });

  test('is requested in a browser without service workers', async ({ app, page }) => {
    await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
    await app.openApp();

    await expectPersistCall(page);
  });
});

test.describe('on iPhone Safari', () => {
  test.use({ userAgent: devices['iPhone SE'].userAgent, hasTouch: true });

  test('Home suggests Add to Home Screen until the hint is dismissed', async ({ app, page }) => {
    await app.openApp();
    await expect(getInstallHint(page)).toBeVisible();
    await app.getButton('Got it').click();
    await app.waitForStoredLearner(({ settings }) => settings.installHintDismissed);
    await page.reload();

    await expect(app.getTitle()).toHaveText('Home');
    await expect(getInstallHint(page)).toBeHidden();
  });

  test('the installed app has no hint', async ({ app, page }) => {
    await page.addInitScript(() => Object.defineProperty(navigator, 'standalone', { value: true }));
    await app.openApp();

    await expect(getInstallHint(page)).toBeHidden();
  });
});

for (const { deviceName, userAgent, hasTouch, hasHint } of [
  // Safari on an iPad sends the user agent of a Mac.
  { deviceName: 'an iPad', userAgent: devices['Desktop Safari'].userAgent, hasTouch: true, hasHint: true },
  { deviceName: 'a Mac', userAgent: devices['Desktop Safari'].userAgent, hasTouch: false, hasHint: false },
  { deviceName: 'an Android phone', userAgent: devices['Pixel 5'].userAgent, hasTouch: true, hasHint: false },
]) {
  test.describe(`on ${deviceName}`, () => {
    test.use({ userAgent, hasTouch });

    test(`Home ${hasHint ? 'has' : 'lacks'} the install hint`, async ({ app, page }) => {
      await app.openApp();

      await expect(getInstallHint(page)).toBeVisible({ visible: hasHint });
    });
  });
}
