import type { Installation } from './interfaces';

export const installation: Installation = {
  async prepareOfflineUse() {
    await Promise.all([navigator.serviceWorker.register('/sw.js'), navigator.storage.persist()]);
  },
  // Only Safari defines `standalone`. Outside the Home Screen it clears storage after seven days without a visit.
  needsHomeScreenInstall:
    /iPhone|iPad/.test(navigator.userAgent) && !('standalone' in navigator && navigator.standalone === true),
};
