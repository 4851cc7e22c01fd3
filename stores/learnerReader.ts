import * as v from 'valibot';

import type { KeyValueStorage } from '../services/interfaces';
import { createEmptyLearner, type Learner, learnerSchema } from '../study/learner';
import { createJournalEntry, createSnapshotJournal, replayChanges } from './journal';
import {
  type CollectionData,
  type CollectionName,
  envelopeSchema,
  getStorageKey,
  hasNewerVersion,
  JOURNALED_COLLECTIONS,
  type JournalEntry,
  mapCollections,
  profileEnvelopeSchema,
  type StoredLearner,
} from './storageFormat';

export type ReadFailure = 'unreadable' | 'damaged' | 'newerVersion';
export type ReadResult = { stored: StoredLearner } | { failure: ReadFailure };

export type LearnerReader = {
  /** Reads and validates every collection. It never writes. */
  readLearner: () => Promise<ReadResult>;
  /** Returns an empty learner that supersedes whatever is stored. It keeps the settings if they are readable. */
  createReplacement: () => Promise<StoredLearner>;
};

/** Omits the keys that are absent or could not be read. */
type StoredTexts = Map<CollectionName, string>;

class NewerVersionError extends Error {}

function parseEnvelope<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | undefined,
): v.InferOutput<Schema> {
  if (text === undefined) throw new Error('a required key is absent');
  const envelope: unknown = JSON.parse(text);
  if (hasNewerVersion(envelope)) throw new NewerVersionError('stored version exceeds FORMAT_VERSION');
  return v.parse(schema, envelope);
}

/** Returns a collection as of `commitRevision`, with the journal entry that is still pending for its key. */
function recoverCollection(
  text: string | undefined,
  entry: JournalEntry,
  commitRevision: number,
): { data: CollectionData; entry: JournalEntry } {
  if (entry.baseRevision === null) return { data: entry.updates, entry };

  const { revision, data } = parseEnvelope(envelopeSchema, text);
  if (revision < entry.baseRevision || revision > commitRevision) {
    throw new Error(`revision ${revision} is outside the journal's range ${entry.baseRevision}..${commitRevision}`);
  }
  if (revision === commitRevision) return { data, entry: createJournalEntry(revision) };
  return { data: replayChanges(data, entry), entry };
}

function decodeLearner(texts: StoredTexts): StoredLearner {
  const { revision, data: profile, journal } = parseEnvelope(profileEnvelopeSchema, texts.get('profile'));
  const recovered = mapCollections((name) => recoverCollection(texts.get(name), journal[name], revision));
  return {
    learner: v.parse(learnerSchema, { profile, ...mapCollections((name) => recovered[name].data) }),
    revision,
    journal: mapCollections((name) => recovered[name].entry),
  };
}

function createUnsavedLearner(learner: Learner): StoredLearner {
  return { learner, revision: 0, journal: createSnapshotJournal(learner) };
}

export function createLearnerReader(storage: KeyValueStorage): LearnerReader {
  /** After a failed read, iOS reports the key as absent. Only reading a value removes its name from this set. */
  const unreadableNames = new Set<CollectionName>();

  async function readTexts(): Promise<StoredTexts> {
    const texts: StoredTexts = new Map();
    async function readText(name: CollectionName): Promise<void> {
      const text = await storage.getItem(getStorageKey(name));
      if (text === null) return;
      texts.set(name, text);
      unreadableNames.delete(name);
    }
    const names: CollectionName[] = ['profile', ...JOURNALED_COLLECTIONS];
    await Promise.all(names.map((name) => readText(name).catch(() => unreadableNames.add(name))));
    return texts;
  }

  async function readLearner(): Promise<ReadResult> {
    const texts = await readTexts();
    if (texts.size === 0 && unreadableNames.size === 0) return { stored: createUnsavedLearner(createEmptyLearner()) };
    try {
      return { stored: decodeLearner(texts) };
    } catch (error) {
      if (error instanceof NewerVersionError) return { failure: 'newerVersion' };
      return { failure: unreadableNames.size > 0 ? 'unreadable' : 'damaged' };
    }
  }

  async function readSettings(): Promise<Learner['settings']> {
    const text = await storage.getItem(getStorageKey('settings'));
    return v.parse(learnerSchema.entries.settings, parseEnvelope(envelopeSchema, text ?? undefined).data);
  }

  async function createReplacement(): Promise<StoredLearner> {
    const emptyLearner = createEmptyLearner();
    const settings = await readSettings().catch(() => emptyLearner.settings);
    return createUnsavedLearner({ ...emptyLearner, settings });
  }

  return { readLearner, createReplacement };
}
