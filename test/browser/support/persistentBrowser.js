import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../../support/chromium';
import { AppDriver, START_TIME } from './AppDriver';
import { test as baseTest } from './fixtures';

/** Sends SIGKILL to every process of the browser, because a surviving storage service could still flush writes. */
export async function killBrowser(context) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closeEvent = context.waitForEvent('close');
  for (const { id: processId } of processInfo) {
    try {
      process.kill(processId, 'SIGKILL');
    } catch (error) {
      // A child process can exit with its parent.
      if (error.code !== 'ESRCH') throw error;
    }
  }
  await closeEvent;
}

export const test = baseTest.extend({
  /** Each call launches Chromium on the same on-disk profile and resolves to an AppDriver for its first tab. */
  async launchPersistentBrowser({ baseURL }, provide, testInfo) {
    const contexts = [];
    await provide(async () => {
      const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), chromiumLaunchOptions);
      contexts.push(context);
      await context.clock.install({ time: START_TIME });
      return new AppDriver(context.pages()[0], baseURL);
    });
    for (const context of contexts) await context.close();
  },
});
