import { sumValues } from '../../utils/collections';

export const PLATFORMS = ['android', 'ios', 'web'];

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const ANDROID_MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** iOS keeps a value up to this length in its manifest, and a longer one in a file that the manifest lists. */
const IOS_MAX_INLINE_LENGTH = 1024;

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

/** IndexedDB: each write is a transaction, and a fault has no side effect. */
function createWebBackend(disk) {
  return {
    readValue: (key) => disk.get(key) ?? null,
    writeValue: (key, value) => disk.set(key, value),
  };
}

/** AsyncStorage on SQLite: an oversized value is written, but no longer fits the cursor window when read. */
function createAndroidBackend(disk) {
  const byteCounts = new Map([...disk].map(([key, value]) => [key, countBytes(value)]));
  return {
    readValue(key) {
      if (byteCounts.get(key) > ANDROID_MAX_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return disk.get(key) ?? null;
    },
    writeValue(key, value) {
      const byteCount = countBytes(value);
      const totalBytes = sumValues([...byteCounts.values()]) - (byteCounts.get(key) ?? 0) + byteCount;
      if (totalBytes > ANDROID_MAX_TOTAL_BYTES) throw new Error('database or disk is full');
      byteCounts.set(key, byteCount);
      disk.set(key, value);
    },
  };
}

/** AsyncStorage on files, as implemented in its ios/RNCAsyncStorage.mm. */
function createIosBackend(disk) {
  /** Keys that a failed read removed from the in-memory manifest. Saving the manifest makes the removal permanent. */
  const unlistedKeys = new Set();
  const hasListedFile = (key) => disk.get(key)?.length > IOS_MAX_INLINE_LENGTH && !unlistedKeys.has(key);
  return {
    readValue: (key) => (unlistedKeys.has(key) ? null : (disk.get(key) ?? null)),
    writeValue(key, value) {
      const savesManifest = value.length <= IOS_MAX_INLINE_LENGTH || !hasListedFile(key);
      if (savesManifest) {
        for (const unlistedKey of unlistedKeys) disk.delete(unlistedKey);
        unlistedKeys.clear();
      }
      disk.set(key, value);
    },
    onReadFailed(key) {
      if (hasListedFile(key)) unlistedKeys.add(key);
    },
    onWriteKilled(key, value) {
      // The old file is deleted before the manifest that holds its short replacement is saved.
      if (value.length <= IOS_MAX_INLINE_LENGTH && hasListedFile(key)) disk.delete(key);
    },
  };
}

const BACKEND_FACTORIES = { android: createAndroidBackend, ios: createIosBackend, web: createWebBackend };

/** Returns whether `fault` applies to this call for `key`, and counts the call against it. */
function consumeFault(fault, key) {
  if (!fault || (fault.key !== undefined && fault.key !== key)) return false;
  fault.callCount += 1;
  return fault.callCount > fault.skipCount && fault.callCount <= fault.skipCount + fault.count;
}

function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * An in-memory KeyValueStorage as one process of the app sees it on `platform`, with fault injection.
 * `entries` is the initial content, by key.
 */
export function createStorageStandIn({ platform = 'web', entries = {} } = {}) {
  const disk = new Map(Object.entries(entries));
  const backend = BACKEND_FACTORIES[platform](disk);
  let faults = {};

  function assertAlive() {
    if (storage.isKilled) throw new Error('the process was killed');
  }

  const storage = {
    /** Once true, every call rejects, so the dead process can change nothing. */
    isKilled: false,
    /** Every `setItem` call, whatever its outcome, as `{ key, length }`. */
    writes: [],

    async getItem(key) {
      if (faults.readDelayMs) await waitForDelay(faults.readDelayMs);
      assertAlive();
      if (consumeFault(faults.read, key)) {
        backend.onReadFailed?.(key);
        throw new Error(`injected read failure for ${key}`);
      }
      return backend.readValue(key);
    },

    async setItem(key, value) {
      storage.writes.push({ key, length: value.length });
      if (faults.writeDelayMs) await waitForDelay(faults.writeDelayMs);
      if (consumeFault(faults.kill, key)) {
        backend.onWriteKilled?.(key, value);
        storage.isKilled = true;
      }
      assertAlive();
      const isFailing = consumeFault(faults.write, key);
      if (!isFailing || faults.write.isPersisted) backend.writeValue(key, value);
      if (isFailing) throw new Error(`injected write failure for ${key}`);
    },

    /** Kills the process during a later write. A `writeIndex` of 0 is the next write. */
    killAtWrite(writeIndex) {
      faults.kill = { skipCount: writeIndex, count: 1, callCount: 0 };
    },

    /**
     * Rejects `count` writes of `key` (default: any key) after letting `skipCount` succeed.
     * With `isPersisted`, each rejected value still reaches the disk.
     */
    failWrites({ key, skipCount = 0, count = Infinity, isPersisted = false } = {}) {
      faults.write = { key, skipCount, count, isPersisted, callCount: 0 };
    },

    /** Rejects the next `count` reads of `key` (default: any key). */
    failReads({ key, count = Infinity } = {}) {
      faults.read = { key, skipCount: 0, count, callCount: 0 };
    },

    delayReads(delayMs) {
      faults.readDelayMs = delayMs;
    },

    delayWrites(delayMs) {
      faults.writeDelayMs = delayMs;
    },

    clearFaults() {
      faults = {};
    },

    /** Empties the disk under the running process, as clearing a browser's site data does. */
    clearEntries: () => disk.clear(),

    /** Returns what is on the disk, by key. */
    getEntries: () => Object.fromEntries(disk),

    /** Kills this process and returns the storage of the next one, which has no faults. */
    restartProcess() {
      storage.isKilled = true;
      return createStorageStandIn({ platform, entries: storage.getEntries() });
    },
  };
  return storage;
}
