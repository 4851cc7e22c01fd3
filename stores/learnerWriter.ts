import type { KeyValueStorage } from '../services/interfaces';
import type { Learner } from '../study/learner';
import { createJournalEntry, createSnapshotJournal, hasPendingChanges, recordChanges } from './journal';
import {
  type CollectionName,
  encodeEnvelope,
  getStorageKey,
  JOURNALED_COLLECTIONS,
  mapCollections,
  MAX_VALUE_LENGTH,
  type StoredLearner,
} from './storageFormat';

/** A longer profile value, as after a restore, is rewritten once its journal has been applied. */
const JOURNAL_COMPACTION_LENGTH = 64_000;

export type LearnerWriter = {
  /** Saves `learner`, or a later one passed in the meantime. Rejects when a write fails twice. */
  saveLearner: (learner: Learner) => Promise<void>;
  /** Resolves to true when the saved learner is missing from storage. The next save then rewrites every key. */
  detectDataLoss: () => Promise<boolean>;
};

/**
 * The profile key is written first and carries the changes to every other collection, which makes that one write
 * the commit point. The other keys follow, and the reader replays the journal into any that lag.
 */
export function createLearnerWriter(storage: KeyValueStorage, stored: StoredLearner): LearnerWriter {
  let { learner: journaledLearner, revision, journal } = stored;
  let latestLearner = stored.learner;
  let isDataLost = false;
  let runningSave: Promise<void> = Promise.resolve();
  let queuedSave: Promise<void> | undefined;

  async function writeWithRetry(name: CollectionName, text: string): Promise<void> {
    if (text.length > MAX_VALUE_LENGTH) throw new Error(`${name}: length ${text.length} exceeds MAX_VALUE_LENGTH`);
    const key = getStorageKey(name);
    await storage.setItem(key, text).catch(() => storage.setItem(key, text));
  }

  async function writeCommit(learner: Learner): Promise<void> {
    journal = isDataLost
      ? createSnapshotJournal(learner)
      : mapCollections((name) => recordChanges(journal[name], journaledLearner[name], learner[name]));
    isDataLost = false;
    journaledLearner = learner;
    revision += 1;

    // The reader cannot tell whether a snapshot has been applied, so it is removed from the profile key afterwards.
    const hasSnapshot = JOURNALED_COLLECTIONS.some((name) => journal[name].baseRevision === null);
    const profileText = encodeEnvelope(revision, learner.profile, journal);
    await writeWithRetry('profile', profileText);
    for (const name of JOURNALED_COLLECTIONS) {
      if (!hasPendingChanges(journal[name])) continue;
      await writeWithRetry(name, encodeEnvelope(revision, learner[name]));
      journal[name] = createJournalEntry(revision);
    }
    if (hasSnapshot || profileText.length > JOURNAL_COMPACTION_LENGTH) {
      await writeWithRetry('profile', encodeEnvelope(revision, learner.profile, journal));
    }
  }

  function startQueuedSave(): Promise<void> {
    queuedSave = undefined;
    runningSave = writeCommit(latestLearner);
    return runningSave;
  }

  return {
    saveLearner(learner) {
      latestLearner = learner;
      queuedSave ??= runningSave.then(startQueuedSave, startQueuedSave);
      return queuedSave;
    },

    async detectDataLoss() {
      // Any action since the loss has recreated the profile key, but few touch the settings key.
      if ((await storage.getItem(getStorageKey('settings')).catch(() => null)) !== null) return false;
      isDataLost = true;
      return true;
    },
  };
}
