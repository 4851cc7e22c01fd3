import { get, set } from 'idb-keyval';

import type { KeyValueStorage } from './interfaces';

// AsyncStorage uses localStorage on the web, which Chromium flushes late: a killed browser loses recent writes.
export const deviceStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
};
