import { expect } from '@playwright/test';

const MAX_TAB_COUNT = 80;

/** Presses Tab until `target` has focus. */
export async function tabToControl(target) {
  await expect(target).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} did not receive focus within ${MAX_TAB_COUNT} presses of Tab`);
}

/** Tabs to `target` and presses `key` on it. */
export async function pressControl(app, target, key = 'Enter') {
  await tabToControl(target);
  await app.passTapGuard();
  await app.page.keyboard.press(key);
}

/** Presses `key` `count` times and resolves to the name of each element that took focus. */
export async function listTabStops(page, count, key = 'Tab') {
  const names = [];
  for (let index = 0; index < count; index += 1) {
    await page.keyboard.press(key);
    const focused = page.locator(':focus');
    names.push(
      ...(await focused.evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? element.textContent))),
    );
  }
  return names;
}
