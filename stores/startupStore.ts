import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/interfaces';
import { type Bank, type BankContent, createBank } from '../study/bank';
import { reconcileLearner } from '../study/restore';
import { createLearnerReader, type ReadFailure, type ReadResult } from './learnerReader';
import { createLearnerStore, type LearnerStore } from './learnerStore';

export type StartupStatus =
  | { phase: 'loading' }
  | { phase: 'openElsewhere' }
  | { phase: 'contentInvalid' }
  | { phase: 'progressUnreadable'; failure: ReadFailure }
  | { phase: 'ready'; bank: Bank; learnerStore: LearnerStore };

export type StartupState = {
  status: StartupStatus;
  /** Loads and validates the content and the learner. Call it again to retry; once ready, it does nothing. */
  start: () => Promise<void>;
  /** Replaces unreadable progress with an empty learner. In any other phase it does nothing. */
  startOver: () => Promise<void>;
};

export function createStartupStore(
  services: Services,
  loadBankContent: () => Promise<BankContent>,
): StoreApi<StartupState> {
  const { storage, instanceLock, diagnostics } = services;
  const reader = createLearnerReader(storage);
  let hasLock = false;
  let runningStartup: Promise<void> | undefined;

  return createStore<StartupState>((set, get) => {
    async function readWithLock(readLearner: () => Promise<ReadResult>): Promise<ReadResult> {
      if (!hasLock) await instanceLock.acquire(() => set({ status: { phase: 'openElsewhere' } }));
      hasLock = true;
      set({ status: { phase: 'loading' } });
      return readLearner();
    }

    async function resolveStatus(readLearner: () => Promise<ReadResult>): Promise<StartupStatus> {
      const [bank, result] = await Promise.all([
        loadBankContent()
          .then(createBank)
          .catch(() => null),
        readWithLock(readLearner).catch((): ReadResult => ({ failure: 'unreadable' })),
      ]);
      // Reported even with invalid content, because this event stops the sink from writing to storage.
      if ('failure' in result) diagnostics.enqueue({ type: 'readFailed', detail: result.failure });
      if (bank === null) {
        diagnostics.enqueue({ type: 'contentInvalid', detail: 'bank' });
        return { phase: 'contentInvalid' };
      }
      if ('failure' in result) return { phase: 'progressUnreadable', failure: result.failure };

      const learnerStore = createLearnerStore(services, bank, result.stored);
      learnerStore.getState().dispatch(reconcileLearner);
      return { phase: 'ready', bank, learnerStore };
    }

    async function runStartup(readLearner: () => Promise<ReadResult>): Promise<void> {
      set({ status: { phase: 'loading' } });
      set({ status: await resolveStatus(readLearner) });
      void diagnostics.flush();
    }

    /** Overlapping calls share one run: two learner stores would overwrite each other's commits. */
    function joinStartup(readLearner: () => Promise<ReadResult>): Promise<void> {
      runningStartup ??= runStartup(readLearner).finally(() => {
        runningStartup = undefined;
      });
      return runningStartup;
    }

    return {
      status: { phase: 'loading' },
      async start() {
        if (get().status.phase !== 'ready') await joinStartup(reader.readLearner);
      },
      async startOver() {
        if (get().status.phase !== 'progressUnreadable') return;
        await joinStartup(async () => ({ stored: await reader.createReplacement() }));
      },
    };
  });
}
