import { randomUUID } from 'expo-crypto';

import { backupFiles } from './backupFiles';
import { deviceStorage } from './deviceStorage';
import { createDiagnosticsSink } from './diagnosticsSink';
import { haptics } from './haptics';
import { installation } from './installation';
import { instanceLock } from './instanceLock';
import type { Services } from './interfaces';
import { speech } from './speech';

export const deviceServices: Services = {
  storage: deviceStorage,
  clock: { getNow: () => new Date(), getMonotonicMs: () => performance.now() },
  // With inline requires, the wrapper keeps expo-crypto from loading at start-up.
  random: { nextFloat: () => Math.random(), createId: () => randomUUID() },
  diagnostics: createDiagnosticsSink(deviceStorage, process.env.EXPO_PUBLIC_DIAGNOSTICS_URL),
  haptics,
  speech,
  backupFiles,
  instanceLock,
  installation,
};
