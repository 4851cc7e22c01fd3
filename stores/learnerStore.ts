import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/interfaces';
import { awardBadges } from '../study/badges';
import type { Bank } from '../study/bank';
import { repairDueDates } from '../study/deck';
import { type Learner, learnerSchema, type RuleContext } from '../study/learner';
import { hasPendingChanges, listUpdatedIds } from './journal';
import { createLearnerWriter } from './learnerWriter';
import { type CollectionData, mapCollections, type StoredLearner } from './storageFormat';

/** A write that never settles blocks every later save, so a save this slow is shown as failing until it ends. */
const SAVE_TIMEOUT_MS = 10_000;

/** A pure transition. It refuses an action by returning `learner` itself. */
type Rule<Args extends unknown[]> = (learner: Learner, context: RuleContext, ...args: Args) => Learner;

/**
 * Applies `rule` and its badge awards as one commit, starts the save and returns the new learner.
 * A result that `learnerSchema` rejects is refused, because saving it would make all progress unreadable.
 */
export type Dispatch = <Args extends unknown[]>(rule: Rule<Args>, ...args: Args) => Learner;

export type LearnerState = {
  learner: Learner;
  /** The time of the last commit or `refreshTime`. */
  now: Date;
  isSaveFailing: boolean;
  dispatch: Dispatch;
  /** Re-reads the clock, repairs due dates, and saves again if a save failed or its data is missing from storage. */
  refreshTime: () => void;
  /** Resolves when the last save has succeeded or failed. */
  waitForSave: () => Promise<void>;
};

export type LearnerStore = StoreApi<LearnerState>;

function pickUpdatedRecords(previous: CollectionData, next: CollectionData): CollectionData {
  return Object.fromEntries(listUpdatedIds(previous, next).map((id) => [id, next[id]]));
}

/** Skips the unchanged records, which keeps validation cheap on a long history. */
function isValidChange(previous: Learner, next: Learner): boolean {
  const updatedRecords = mapCollections((name) => pickUpdatedRecords(previous[name], next[name]));
  return v.is(learnerSchema, { ...updatedRecords, profile: next.profile, settings: next.settings });
}

export function createLearnerStore(
  { storage, clock, random, diagnostics }: Services,
  bank: Bank,
  stored: StoredLearner,
): LearnerStore {
  const writer = createLearnerWriter(storage, stored);
  let lastSave = Promise.resolve();

  return createStore<LearnerState>((set, get) => {
    function setSaveFailing(isSaveFailing: boolean): void {
      if (isSaveFailing === get().isSaveFailing) return;
      set({ isSaveFailing });
      if (isSaveFailing) diagnostics.enqueue({ type: 'writeFailed', detail: 'learner' });
    }

    function startSave(learner: Learner): void {
      const timeout = setTimeout(() => setSaveFailing(true), SAVE_TIMEOUT_MS);
      lastSave = writer
        .saveLearner(learner)
        .finally(() => clearTimeout(timeout))
        .then(
          () => setSaveFailing(false),
          () => setSaveFailing(true),
        );
    }

    const dispatch: Dispatch = (rule, ...args) => {
      const context: RuleContext = { bank, now: clock.getNow(), random };
      const previous = get().learner;
      const next = rule(previous, context, ...args);
      if (next === previous) return previous;
      if (!isValidChange(previous, next)) {
        diagnostics.enqueue({ type: 'writeFailed', detail: 'invalidChange' });
        return previous;
      }
      const learner = awardBadges(next, context);
      // The save starts first, so that a subscriber that throws cannot prevent it.
      startSave(learner);
      set({ learner, now: context.now });
      return get().learner;
    };

    /** A browser's site data can be cleared under an open tab. Saving only changes after that would be unreadable. */
    async function repairDataLoss(): Promise<void> {
      await lastSave;
      if (get().isSaveFailing || !(await writer.detectDataLoss())) return;
      diagnostics.enqueue({ type: 'readFailed', detail: 'dataLost' });
      startSave(get().learner);
    }

    function refreshTime(): void {
      set({ now: clock.getNow() });
      dispatch(repairDueDates);
      if (get().isSaveFailing) startSave(get().learner);
      void repairDataLoss();
    }

    // Completes an interrupted commit, or makes the first commit of a new or replaced learner.
    if (Object.values(stored.journal).some(hasPendingChanges)) startSave(stored.learner);

    return {
      learner: stored.learner,
      now: clock.getNow(),
      isSaveFailing: false,
      dispatch,
      refreshTime,
      waitForSave: () => lastSave,
    };
  });
}
