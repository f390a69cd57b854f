import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScopedStorage, StoredSchema } from './scopedStorage';
import { logError } from '../utils/logError';

const KEY_PREFIX = 'cache.';
/** Android's AsyncStorage holds 6 MB, and the tokens and the upload queue must always fit. */
const MAX_SAVED_CHARACTER_COUNT = 2_000_000;

interface LiveObserver<Data> {
  onData(data: Data): void;
  /** `isAccessDenied` means that the user may no longer read the data. */
  onError(error: Error, isAccessDenied: boolean): void;
}

export interface LiveSource<Data> {
  /** Equal keys share one listener and one cache entry. */
  key: string;
  /** With a schema the data is also saved on the phone. */
  schema?: StoredSchema<Data>;
  subscribe(observer: LiveObserver<Data>): () => void;
}

export interface LiveState<Data> {
  /** Undefined until the first server snapshot, unless a saved copy exists. */
  data: Data | undefined;
  error: Error | null;
}

interface LiveEntry<Data> {
  store: StoreApi<LiveState<Data>>;
  /** Keeps the listener running until the returned function is called. */
  retainListener(): () => void;
  restartListener(): void;
  isRetained(): boolean;
}

export function createLiveDataCache(storage: ScopedStorage) {
  const entriesByKey = new Map<string, LiveEntry<unknown>>();

  /** Over the limit, only the data that a screen is using stays saved. */
  async function enforceStorageLimit(): Promise<void> {
    if (storage.countCharacters(KEY_PREFIX) <= MAX_SAVED_CHARACTER_COUNT) return;
    const unusedKeys = storage
      .listKeys(KEY_PREFIX)
      .filter((key) => !entriesByKey.get(key.slice(KEY_PREFIX.length))?.isRetained());
    await storage.deleteValues(unusedKeys);
  }

  return {
    getEntry<Data>(source: LiveSource<Data>): LiveEntry<Data> {
      if (!entriesByKey.has(source.key)) {
        entriesByKey.set(source.key, createEntry<unknown>(storage, source, enforceStorageLimit));
      }
      return entriesByKey.get(source.key) as LiveEntry<Data>;
    },

    restartFailedListeners(): void {
      for (const entry of entriesByKey.values()) {
        if (entry.store.getState().error) entry.restartListener();
      }
    },
  };
}

function createEntry<Data>(
  storage: ScopedStorage,
  source: LiveSource<Data>,
  onSaved: () => Promise<void>
): LiveEntry<Data> {
  const storageKey = KEY_PREFIX + source.key;
  const store = createStore<LiveState<Data>>(() => ({
    data: source.schema && storage.readValue(storageKey, source.schema),
    error: null,
  }));
  let referenceCount = 0;
  let unsubscribe: (() => void) | undefined;

  const observer: LiveObserver<Data> = {
    onData(data) {
      store.setState({ data, error: null });
      if (source.schema) storage.writeValue(storageKey, data).then(onSaved).catch(logError);
    },
    onError(error, isAccessDenied) {
      store.setState(isAccessDenied ? { data: undefined, error } : { error });
      if (isAccessDenied) storage.deleteValues([storageKey]).catch(logError);
    },
  };

  function restartListener(): void {
    unsubscribe?.();
    if (store.getState().error) store.setState({ error: null });
    unsubscribe = referenceCount > 0 ? source.subscribe(observer) : undefined;
  }

  function retainListener(): () => void {
    referenceCount += 1;
    if (referenceCount === 1) restartListener();
    return () => {
      referenceCount -= 1;
      if (referenceCount === 0) restartListener();
    };
  }

  return { store, retainListener, restartListener, isRetained: () => referenceCount > 0 };
}
