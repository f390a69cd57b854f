import { useStore } from 'zustand';

import { useRuntime } from '../context/RuntimeContext';
import { isOnline, type Connectivity } from '../stores/connectivityStore';

/** Actions that need the server are disabled while this is false. */
export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, isOnline);
}

export function useCredentialStatus(): Connectivity['credentials'] {
  return useStore(useRuntime().connectivity, (state) => state.credentials);
}
