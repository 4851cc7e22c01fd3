import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 360, height: 640 },
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    // Precaching the build in every test would only slow the suite. The offline tests allow it.
    serviceWorkers: 'block',
  },
});
