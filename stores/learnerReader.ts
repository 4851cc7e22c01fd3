import * as v from 'valibot';

import type { KeyValueStorage } from '../services/interfaces';
import { createEmptyLearner, type Learner, learnerSchema } from '../study/learner';
import { createJournalEntry, replayChanges } from './journal';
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

type StoredTexts = Map<CollectionName, string | null>;

class NewerVersionError extends Error {}

function parseEnvelope<Schema extends v.GenericSchema>(schema: Schema, text: string): v.InferOutput<Schema> {
  const envelope: unknown = JSON.parse(text);
  if (hasNewerVersion(envelope)) throw new NewerVersionError('stored version exceeds FORMAT_VERSION');
  return v.parse(schema, envelope);
}

/** Returns a collection as of `commitRevision`, with the journal entry that is still pending for its key. */
function recoverCollection(
  text: string | null,
  entry: JournalEntry,
  commitRevision: number,
): { data: CollectionData; entry: JournalEntry } {
  if (entry.baseRevision === null) return { data: entry.updates, entry };

  const { revision, data } = text === null ? { revision: 0, data: {} } : parseEnvelope(envelopeSchema, text);
  if (revision < entry.baseRevision || revision > commitRevision) {
    throw new Error(`revision ${revision} is outside the journal's range ${entry.baseRevision}..${commitRevision}`);
  }
  if (revision === commitRevision) return { data, entry: createJournalEntry(revision) };
  return { data: replayChanges(data, entry), entry };
}

function decodeLearner(texts: StoredTexts): StoredLearner {
  const { revision, data: profile, journal } = parseEnvelope(profileEnvelopeSchema, texts.get('profile') ?? '');
  const recovered = mapCollections((name) => recoverCollection(texts.get(name) ?? null, journal[name], revision));
  return {
    learner: v.parse(learnerSchema, { profile, ...mapCollections((name) => recovered[name].data) }),
    revision,
    journal: mapCollections((name) => recovered[name].entry),
  };
}

function createUnsavedLearner(learner: Learner, baseRevision: 0 | null): StoredLearner {
  return { learner, revision: 0, journal: mapCollections((name) => createJournalEntry(baseRevision, learner[name])) };
}

export function createLearnerReader(storage: KeyValueStorage): LearnerReader {
  let hasReadFailed = false;

  async function readTexts(): Promise<StoredTexts> {
    const names: CollectionName[] = ['profile', ...JOURNALED_COLLECTIONS];
    const entries = names.map(async (name) => [name, await storage.getItem(getStorageKey(name))] as const);
    return new Map(await Promise.all(entries));
  }

  function reportFailure(failure: ReadFailure): ReadResult {
    hasReadFailed = true;
    return { failure };
  }

  async function readLearner(): Promise<ReadResult> {
    const texts = await readTexts().catch(() => null);
    if (texts === null) return reportFailure('unreadable');

    if ([...texts.values()].every((text) => text === null)) {
      // After a failed read, iOS reports the key as absent. That is not a new learner.
      return hasReadFailed ? reportFailure('unreadable') : { stored: createUnsavedLearner(createEmptyLearner(), 0) };
    }
    try {
      return { stored: decodeLearner(texts) };
    } catch (error) {
      return reportFailure(error instanceof NewerVersionError ? 'newerVersion' : 'damaged');
    }
  }

  async function readSettings(): Promise<Learner['settings']> {
    const text = await storage.getItem(getStorageKey('settings'));
    return v.parse(learnerSchema.entries.settings, parseEnvelope(envelopeSchema, text ?? '').data);
  }

  async function createReplacement(): Promise<StoredLearner> {
    const emptyLearner = createEmptyLearner();
    const settings = await readSettings().catch(() => emptyLearner.settings);
    return createUnsavedLearner({ ...emptyLearner, settings }, null);
  }

  return { readLearner, createReplacement };
}
