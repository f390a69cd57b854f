import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { logError } from '../utils/logError';

export interface NetworkGateway {
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  watchConnection(listener: (isConnected: boolean) => void): () => void;
}

/** Whether the server is reachable is known from Firestore; iOS cannot tell it. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const nativeNetwork: NetworkGateway = {
  watchConnection(listener) {
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      listener(isConnected(state));
    });
    // Android sends no event until the state changes.
    getNetworkStateAsync().then((state) => {
      if (needsInitialState) listener(isConnected(state));
    }, logError);

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
