import { useEffect, useSyncExternalStore } from 'react';

import { useCredentialStatus } from './useConnectivity';
import { useAccount } from '../context/AccountContext';
import { useRuntime } from '../context/RuntimeContext';
import {
  createDocumentSource,
  createListSource,
  type DocumentQuery,
  type ListQuery,
} from '../services/backend/liveSources';
import type { LiveSource, LiveState } from '../stores/liveDataCache';

/** What a screen needs to explain missing data. */
export interface LoadState {
  error: unknown;
  retry: () => void;
}

export interface LiveData<Data> extends LoadState {
  /** Undefined while loading, after a failure, and offline without a saved copy. */
  data: Data | undefined;
}

const IDLE_STATE = { data: undefined, error: null };
const IDLE_STORE = { getState: () => IDLE_STATE, subscribe: () => () => undefined };

function useLiveSource<Data>(source: LiveSource<Data> | null): LiveData<Data> {
  const { liveData } = useAccount();
  const canListen = useCredentialStatus() === 'present';
  const entry = source && liveData.getEntry(source);
  const store = entry?.store ?? IDLE_STORE;
  const state = useSyncExternalStore<LiveState<Data>>(store.subscribe, store.getState);

  useEffect(() => (canListen ? entry?.retainListener() : undefined), [entry, canListen]);

  return { ...state, retry: () => entry?.restartListener() };
}

/** Pass null to read nothing. */
export function useLiveList<Item>(listQuery: ListQuery<Item> | null): LiveData<Item[]> {
  const { auth } = useRuntime();
  return useLiveSource(listQuery && createListSource(auth, listQuery));
}

export function useLiveDocument<Document>(
  documentQuery: DocumentQuery<Document> | null
): LiveData<Document | null> {
  const { auth } = useRuntime();
  return useLiveSource(documentQuery && createDocumentSource(auth, documentQuery));
}
