import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LazyResource, ResourceState } from '../utils/lazyResource';

/** Subscribes to `resource` and loads it on mount. */
export function useResource<Value>(resource: LazyResource<Value>): ResourceState<Value> {
  useEffect(() => resource.getState().load(), [resource]);
  return useStore(resource);
}
