import { createContext, useContext } from 'react';

import type { Services, Voice } from '../services/interfaces';
import type { Dispatch, LearnerStore } from '../stores/learnerStore';
import type { Bank } from '../study/bank';
import type { Lessons } from '../study/lessons';
import type { LazyResource } from '../utils/lazyResource';

export type AppContextValue = {
  services: Services;
  bank: Bank;
  learnerStore: LearnerStore;
  lessonsResource: LazyResource<Lessons>;
  voiceResource: LazyResource<Voice | null>;
};

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext requires an AppContext provider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useBank(): Bank {
  return useAppContext().bank;
}

export function useDispatch(): Dispatch {
  return useAppContext().learnerStore.getState().dispatch;
}
