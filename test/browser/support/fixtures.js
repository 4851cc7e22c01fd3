import { test as baseTest, expect } from '@playwright/test';

import { startStaticServer } from '../../support/staticServer';
import { AppDriver, START_TIME } from './AppDriver';

export { expect };

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async server({}, provide) {
    const server = await startStaticServer();
    await provide(server);
    server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** The clock starts at START_TIME and runs normally. An uncaught page error fails the test. */
  async app({ page, baseURL }, provide) {
    const pageErrors = [];
    page.context().on('weberror', (webError) => pageErrors.push(webError.error().message));
    await page.clock.install({ time: START_TIME });
    await provide(new AppDriver(page, baseURL));
    expect(pageErrors).toEqual([]);
  },
});
