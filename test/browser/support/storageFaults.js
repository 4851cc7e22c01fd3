/** Runs in the page before the app: makes IndexedDB misbehave according to `window.storageFaults`. */
function patchIndexedDb(initialFaults) {
  const faults = { failsReads: false, failsWrites: false, readDelayMs: 0, writeCount: 0, ...initialFaults };
  window.storageFaults = faults;
  const { get, put } = IDBObjectStore.prototype;

  function delaySuccessEvent(event) {
    const request = event.target;
    event.stopImmediatePropagation();
    setTimeout(() => request.dispatchEvent(new Event('success')), faults.readDelayMs);
  }

  IDBObjectStore.prototype.get = function (...args) {
    const request = get.apply(this, args);
    if (faults.failsReads) this.transaction.abort();
    if (faults.readDelayMs > 0) request.addEventListener('success', delaySuccessEvent, { once: true });
    return request;
  };

  IDBObjectStore.prototype.put = function (...args) {
    const request = put.apply(this, args);
    faults.writeCount += 1;
    if (faults.failsWrites) this.transaction.abort();
    return request;
  };
}

/** Applies `faults` (`failsReads`, `failsWrites`, `readDelayMs`) from the next navigation of `page`. */
export function installStorageFaults(page, faults = {}) {
  return page.addInitScript(patchIndexedDb, faults);
}

/** Changes the faults of the running page. A navigation restores those of `installStorageFaults`. */
export function setStorageFaults(page, faults) {
  return page.evaluate((changes) => Object.assign(window.storageFaults, changes), faults);
}

/** Resolves to the number of writes attempted since the last navigation, failed ones included. */
export function getWriteCount(page) {
  return page.evaluate(() => window.storageFaults.writeCount);
}
