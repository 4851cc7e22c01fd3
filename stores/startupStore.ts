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
  /** Loads and validates the content and the learner. Call it again to retry after a failure. */
  start: () => Promise<void>;
  /** Replaces unreadable progress with an empty learner. */
  startOver: () => Promise<void>;
};

export function createStartupStore(
  services: Services,
  loadBankContent: () => Promise<BankContent>,
): StoreApi<StartupState> {
  const { storage, instanceLock, diagnostics } = services;
  const reader = createLearnerReader(storage);
  let hasLock = false;

  return createStore<StartupState>((set) => {
    async function readWithLock(readLearner: () => Promise<ReadResult>): Promise<ReadResult> {
      if (!hasLock) await instanceLock.acquire(() => set({ status: { phase: 'openElsewhere' } }));
      hasLock = true;
      return readLearner();
    }

    async function resolveStatus(readLearner: () => Promise<ReadResult>): Promise<StartupStatus> {
      const [bank, result] = await Promise.all([
        loadBankContent()
          .then(createBank)
          .catch(() => null),
        readWithLock(readLearner).catch((): ReadResult => ({ failure: 'unreadable' })),
      ]);
      if (bank === null) {
        diagnostics.enqueue({ type: 'contentInvalid', detail: 'bank' });
        return { phase: 'contentInvalid' };
      }
      if ('failure' in result) {
        diagnostics.enqueue({ type: 'readFailed', detail: result.failure });
        return { phase: 'progressUnreadable', failure: result.failure };
      }
      const learnerStore = createLearnerStore(services, bank, result.stored);
      learnerStore.getState().dispatch(reconcileLearner);
      return { phase: 'ready', bank, learnerStore };
    }

    async function runStartup(readLearner: () => Promise<ReadResult>): Promise<void> {
      set({ status: { phase: 'loading' } });
      set({ status: await resolveStatus(readLearner) });
      void diagnostics.flush();
    }

    return {
      status: { phase: 'loading' },
      start: () => runStartup(reader.readLearner),
      startOver: () => runStartup(async () => ({ stored: await reader.createReplacement() })),
    };
  });
}
