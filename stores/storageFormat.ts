import * as v from 'valibot';

import type { Learner } from '../study/learner';

/** The version of stored values and backup files. See docs/storage.md. */
export const FORMAT_VERSION = 1;

/** iOS replaces a value of up to 1,024 characters non-atomically, so every value is padded past that. */
const MIN_VALUE_LENGTH = 1025;

/** Android stores a value over about 2 MB but cannot read it back. Stored text is ASCII, so length equals bytes. */
export const MAX_VALUE_LENGTH = 2_000_000;

export type CollectionName = keyof Learner;

/** Every collection except the profile, whose key carries the journal. */
export const JOURNALED_COLLECTIONS = [
  'settings',
  'attempts',
  'practiceSets',
  'bookmarks',
  'cardStates',
  'examSessions',
  'dayActivity',
  'badgeAwards',
] as const satisfies CollectionName[];

export type JournaledCollection = (typeof JOURNALED_COLLECTIONS)[number];

export type CollectionData = Record<string, unknown>;

const revisionSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const collectionDataSchema = v.custom<CollectionData>(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
);

/** The changes to one collection that its own key may not hold yet. */
const journalEntrySchema = v.object({
  /** The last revision known to be in the key. When null, the key is ignored and `updates` is the whole collection. */
  baseRevision: v.nullable(revisionSchema),
  updates: collectionDataSchema,
  removals: v.array(v.string()),
});

export const envelopeSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  revision: revisionSchema,
  data: collectionDataSchema,
});

export const profileEnvelopeSchema = v.object({
  ...envelopeSchema.entries,
  journal: v.object(v.entriesFromList(JOURNALED_COLLECTIONS, journalEntrySchema)),
});

export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type Journal = Record<JournaledCollection, JournalEntry>;

/** A learner and what a writer needs to know about the storage that holds it. */
export type StoredLearner = { learner: Learner; revision: number; journal: Journal };

export function mapCollections<Value>(
  getValue: (name: JournaledCollection) => Value,
): Record<JournaledCollection, Value> {
  const entries = JOURNALED_COLLECTIONS.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<JournaledCollection, Value>;
}

/** The version is in the value, not the key, so that an older app finds newer data and refuses to overwrite it. */
export function getStorageKey(name: CollectionName): string {
  return `gladhand:${name}`;
}

export function encodeEnvelope(revision: number, data: CollectionData, journal?: Journal): string {
  return JSON.stringify({ version: FORMAT_VERSION, revision, data, journal }).padEnd(MIN_VALUE_LENGTH);
}

export function hasNewerVersion(value: unknown): boolean {
  return v.is(v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) }), value);
}
