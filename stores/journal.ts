import type { Learner } from '../study/learner';
import { type CollectionData, type Journal, type JournalEntry, mapCollections } from './storageFormat';

export function createJournalEntry(baseRevision: number | null, updates: CollectionData = {}): JournalEntry {
  return { baseRevision, updates, removals: [] };
}

/** Returns a journal that holds all of `learner`, and so supersedes whatever the other keys hold. */
export function createSnapshotJournal(learner: Learner): Journal {
  return mapCollections((name) => createJournalEntry(null, learner[name]));
}

/** Rules replace a record rather than mutate it, so comparing identity finds every added or changed one. */
export function listUpdatedIds(previous: CollectionData, next: CollectionData): string[] {
  return previous === next ? [] : Object.keys(next).filter((id) => next[id] !== previous[id]);
}

export function hasPendingChanges({ baseRevision, updates, removals }: JournalEntry): boolean {
  return baseRevision === null || Object.keys(updates).length > 0 || removals.length > 0;
}

/**
 * Adds the difference between `previous` and `next` to `entry`. A record stays in the entry even if it changes back,
 * because a write that reported failure may still have reached the disk.
 */
export function recordChanges(entry: JournalEntry, previous: CollectionData, next: CollectionData): JournalEntry {
  if (previous === next) return entry;
  const changedIds = new Set([
    ...Object.keys(entry.updates),
    ...entry.removals,
    ...listUpdatedIds(previous, next),
    ...Object.keys(previous).filter((id) => !(id in next)),
  ]);
  const extended = createJournalEntry(entry.baseRevision);
  for (const id of changedIds) {
    if (id in next) extended.updates[id] = next[id];
    else extended.removals.push(id);
  }
  return extended;
}

export function replayChanges(data: CollectionData, { updates, removals }: JournalEntry): CollectionData {
  const replayed = { ...data, ...updates };
  for (const id of removals) delete replayed[id];
  return replayed;
}
