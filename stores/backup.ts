import * as v from 'valibot';

import type { PickedFile } from '../services/interfaces';
import { type Day, daySchema } from '../study/day';
import { type Learner, learnerSchema } from '../study/learner';
import { FORMAT_VERSION, hasNewerVersion, MAX_VALUE_LENGTH } from './storageFormat';

const APP_ID = 'gladhand';
const APP_ID_PATTERN = new RegExp(`"app"\\s*:\\s*"${APP_ID}"`);
const MAX_FILE_BYTES = 10_000_000;

/** A restore journals the whole learner in one value, together with the ids of the records that it removes. */
const JOURNAL_OVERHEAD_LENGTH = 100_000;
const MAX_LEARNER_LENGTH = MAX_VALUE_LENGTH - JOURNAL_OVERHEAD_LENGTH;

const backupSchema = v.object({
  app: v.literal(APP_ID),
  version: v.literal(FORMAT_VERSION),
  savedOn: daySchema,
  learner: learnerSchema,
});

export type Backup = v.InferOutput<typeof backupSchema>;
export type BackupFailure =
  'fileTooLarge' | 'unreadable' | 'notBackup' | 'damaged' | 'newerVersion' | 'learnerTooLarge';
export type BackupResult = { backup: Backup } | { failure: BackupFailure };

export function encodeBackup(learner: Learner, today: Day): { fileName: string; text: string } {
  const backup: Backup = { app: APP_ID, version: FORMAT_VERSION, savedOn: today, learner };
  return { fileName: `${APP_ID}-progress-${today}.json`, text: JSON.stringify(backup) };
}

export function decodeBackup(text: string): BackupResult {
  if (!APP_ID_PATTERN.test(text)) return { failure: 'notBackup' };
  try {
    // `trim` also removes the byte order mark that some editors add.
    const value: unknown = JSON.parse(text.trim());
    if (hasNewerVersion(value)) return { failure: 'newerVersion' };
    const backup = v.parse(backupSchema, value, { abortEarly: true });
    return JSON.stringify(backup.learner).length > MAX_LEARNER_LENGTH ? { failure: 'learnerTooLarge' } : { backup };
  } catch {
    return { failure: 'damaged' };
  }
}

export async function readBackupFile(file: PickedFile): Promise<BackupResult> {
  if (file.sizeBytes > MAX_FILE_BYTES) return { failure: 'fileTooLarge' };
  return file.readText().then(decodeBackup, () => ({ failure: 'unreadable' }));
}
