import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScopedStorage, StoredSchema } from './scopedStorage';
import { logError } from '../utils/logError';

export interface LiveObserver<Data> {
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

export interface LiveEntry<Data> {
  store: StoreApi<LiveState<Data>>;
  /** Keeps the listener running until the returned function is called. */
  retainListener(): () => void;
  restartListener(): void;
}

export type LiveDataCache = ReturnType<typeof createLiveDataCache>;

export function createLiveDataCache(storage: ScopedStorage) {
  const entriesByKey = new Map<string, unknown>();
  return {
    getEntry<Data>(source: LiveSource<Data>): LiveEntry<Data> {
      if (!entriesByKey.has(source.key)) entriesByKey.set(source.key, createEntry(storage, source));
      return entriesByKey.get(source.key) as LiveEntry<Data>;
    },
  };
}

function createEntry<Data>(storage: ScopedStorage, source: LiveSource<Data>): LiveEntry<Data> {
  const storageKey = `cache.${source.key}`;
  const store = createStore<LiveState<Data>>(() => ({
    data: source.schema && storage.readValue(storageKey, source.schema),
    error: null,
  }));
  let referenceCount = 0;
  let unsubscribe: (() => void) | undefined;

  const observer: LiveObserver<Data> = {
    onData(data) {
      store.setState({ data, error: null });
      if (source.schema) storage.writeValue(storageKey, data).catch(logError);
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

  return { store, retainListener, restartListener };
}
