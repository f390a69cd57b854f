import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Connectivity {
  hasNetwork: boolean;
  /** False when the phone has a network that does not reach Firestore. */
  isServerReachable: boolean;
  /** Firebase Auth can lose its user after a failed refresh while the saved session stays usable. */
  credentials: 'loading' | 'present' | 'missing';
}

export function createConnectivityStore(): StoreApi<Connectivity> {
  return createStore<Connectivity>(() => ({
    hasNetwork: true,
    isServerReachable: true,
    credentials: 'loading',
  }));
}

export function isOnline({ hasNetwork, isServerReachable, credentials }: Connectivity): boolean {
  return hasNetwork && isServerReachable && credentials !== 'missing';
}
