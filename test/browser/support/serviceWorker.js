import { expect } from '@playwright/test';

/** Resolves once a service worker controls `page`, which it does only after caching the whole build. */
export function waitForServiceWorker(page) {
  return expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}
