import type { Installation } from './interfaces';

/** Safari on an iPad sends the user agent of a Mac, which has no touch screen. */
function isIosDevice({ userAgent, maxTouchPoints }: Navigator): boolean {
  return /iPhone|iPad/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 0);
}

export const installation: Installation = {
  async prepareOfflineUse() {
    // A private window or an in-app browser can lack either API.
    await Promise.all([navigator.serviceWorker?.register('/sw.js'), navigator.storage?.persist?.()]);
  },
  // Only Safari defines `standalone`. Outside the Home Screen it clears storage after seven days without a visit.
  needsHomeScreenInstall: isIosDevice(navigator) && !('standalone' in navigator && navigator.standalone === true),
};
