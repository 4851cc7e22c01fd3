import { createStore, type StoreApi } from 'zustand/vanilla';

export type ResourceState<Value> = {
  /** Undefined until loaded. */
  value: Value | undefined;
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** Starts loading, unless it has already started or succeeded. */
  load: () => void;
};

export type LazyResource<Value> = StoreApi<ResourceState<Value>>;

export function createLazyResource<Value>(loadValue: () => Promise<Value>): LazyResource<Value> {
  return createStore<ResourceState<Value>>((set, get) => ({
    value: undefined,
    status: 'idle',
    load() {
      if (get().status === 'loading' || get().status === 'ready') return;
      set({ status: 'loading' });
      loadValue().then(
        (value) => set({ value, status: 'ready' }),
        () => set({ status: 'failed' }),
      );
    },
  }));
}
