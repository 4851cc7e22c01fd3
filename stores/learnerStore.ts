import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/interfaces';
import { awardBadges } from '../study/badges';
import type { Bank } from '../study/bank';
import { repairDueDates } from '../study/deck';
import type { Learner, RuleContext } from '../study/learner';
import { createLearnerWriter } from './learnerWriter';
import type { StoredLearner } from './storageFormat';

/** A pure transition. It refuses an action by returning `learner` itself. */
type Rule<Args extends unknown[]> = (learner: Learner, context: RuleContext, ...args: Args) => Learner;

/** Applies `rule` and its badge awards as one commit, starts the save and returns the new learner. */
export type Dispatch = <Args extends unknown[]>(rule: Rule<Args>, ...args: Args) => Learner;

export type LearnerState = {
  learner: Learner;
  /** The time of the last commit or `refreshTime`. */
  now: Date;
  isSaveFailing: boolean;
  dispatch: Dispatch;
  /** Re-reads the clock, repairs due dates and retries a failed save. */
  refreshTime: () => void;
  /** Resolves when the last save has succeeded or failed. */
  waitForSave: () => Promise<void>;
};

export type LearnerStore = StoreApi<LearnerState>;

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

    function startSave(): void {
      lastSave = writer.saveLearner(get().learner).then(
        () => setSaveFailing(false),
        () => setSaveFailing(true),
      );
    }

    const dispatch: Dispatch = (rule, ...args) => {
      const context: RuleContext = { bank, now: clock.getNow(), random };
      const previous = get().learner;
      const next = rule(previous, context, ...args);
      if (next === previous) return previous;
      set({ learner: awardBadges(next, context), now: context.now });
      startSave();
      return get().learner;
    };

    function refreshTime(): void {
      set({ now: clock.getNow() });
      dispatch(repairDueDates);
      if (get().isSaveFailing) startSave();
    }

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
