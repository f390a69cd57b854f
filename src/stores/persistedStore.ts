import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScopedStorage, StoredSchema } from './scopedStorage';
import { logError } from '../utils/logError';

interface PersistedStoreOptions<State> {
  key: string;
  schema: StoredSchema<State>;
  defaultState: NoInfer<State>;
}

/** A store that starts from its validated saved state and saves each change. */
export function createPersistedStore<State extends object>(
  storage: ScopedStorage,
  { key, schema, defaultState }: PersistedStoreOptions<State>
): StoreApi<State> {
  const store = createStore<State>(() => storage.readValue(key, schema) ?? defaultState);
  store.subscribe((state) => {
    storage.writeValue(key, state).catch(logError);
  });
  return store;
}
