import { createClockStandIn } from './clock';
import { createDiagnosticsStandIn } from './diagnostics';
import { createSeededRandom } from './seededRandom';
import { createStorageStandIn } from './storage';

let launchCount = 0;

function createHapticsStandIn() {
  /** The `isCorrect` argument of each call. */
  const signals = [];
  return { signals, signalAnswer: (isCorrect) => void signals.push(isCorrect) };
}

export function createPickedFile(text) {
  return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}

/** The picker returns the last element of `savedFiles`, and is cancelled when there is none. */
function createBackupFilesStandIn() {
  const savedFiles = [];
  return {
    savedFiles,
    saveFile: async (fileName, text) => void savedFiles.push({ fileName, text }),
    pickFile: async () => (savedFiles.length > 0 ? createPickedFile(savedFiles.at(-1).text) : null),
  };
}

/**
 * Returns a whole Services: empty storage, a stopped clock, no voice and no other instance.
 * Each call gets the next random seed, so that a relaunch on the same storage repeats no id.
 */
export function createStandInServices(overrides = {}) {
  launchCount += 1;
  return {
    storage: createStorageStandIn(),
    clock: createClockStandIn(),
    random: createSeededRandom(`launch-${launchCount}`),
    diagnostics: createDiagnosticsStandIn(),
    haptics: createHapticsStandIn(),
    speech: { findVoice: async () => null },
    backupFiles: createBackupFilesStandIn(),
    instanceLock: { acquire: async () => {} },
    installation: { prepareOfflineUse: async () => {}, needsHomeScreenInstall: false },
    ...overrides,
  };
}
