import type { InstanceLock } from './interfaces';

const LOCK_NAME = 'gladhand:instance';

/** A reload briefly overlaps the page it replaces, so only a longer wait means another tab. */
const BLOCKED_DELAY_MS = 500;

export const instanceLock: InstanceLock = {
  acquire: (onBlocked) =>
    new Promise((resolve, reject) => {
      const request = navigator.locks.request(LOCK_NAME, () => {
        clearTimeout(blockedTimer);
        resolve();
        // The lock is held while this promise is pending, that is, until the tab closes.
        return new Promise(() => {});
      });
      const blockedTimer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
      request.catch(reject).finally(() => clearTimeout(blockedTimer));
    }),
};
