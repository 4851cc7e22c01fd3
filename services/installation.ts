import type { Installation } from './interfaces';

// An installed phone app already has its files and durable storage.
export const installation: Installation = {
  prepareOfflineUse: () => Promise.resolve(),
  needsHomeScreenInstall: false,
};
