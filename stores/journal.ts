import type { CollectionData, JournalEntry } from './storageFormat';

export function createJournalEntry(baseRevision: number | null, updates: CollectionData = {}): JournalEntry {
  return { baseRevision, updates, removals: [] };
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
    ...Object.keys(next).filter((id) => next[id] !== previous[id]),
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
