import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './test/support/chromium';

// Seeded learners are built in Node, whose calendar dates must agree with the browser's.
process.env.TZ = 'America/Chicago';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 360, height: 640 },
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    // Precaching the build in every test would only slow the suite. The offline tests allow it.
    serviceWorkers: 'block',
  },
});
