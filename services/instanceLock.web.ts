import type { InstanceLock } from './interfaces';

const LOCK_NAME = 'gladhand:instance';

/** A reload briefly overlaps the page it replaces, so only a longer wait means another tab. */
const BLOCKED_DELAY_MS = 500;

/** On a slow device, even the grant of a free lock can outlast BLOCKED_DELAY_MS. Only a held lock queues requests. */
async function hasQueuedRequest(): Promise<boolean> {
  const { pending = [] } = await navigator.locks.query();
  return pending.some(({ name }) => name === LOCK_NAME);
}

export const instanceLock: InstanceLock = {
  acquire: (onBlocked) =>
    new Promise((resolve, reject) => {
      let isGranted = false;
      const request = navigator.locks.request(LOCK_NAME, () => {
        isGranted = true;
        resolve();
        // The lock is held while this promise is pending, that is, until the tab closes.
        return new Promise(() => {});
      });
      const blockedTimer = setTimeout(async () => {
        if ((await hasQueuedRequest()) && !isGranted) onBlocked();
      }, BLOCKED_DELAY_MS);
      request.catch(reject).finally(() => clearTimeout(blockedTimer));
    }),
};
