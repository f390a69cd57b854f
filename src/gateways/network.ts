import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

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
    let isReadCurrent = false;

    function readState(): void {
      isReadCurrent = true;
      getNetworkStateAsync().then((state) => {
        if (isReadCurrent) listener(isConnected(state));
      }, logError);
    }

    // Android reports no network while it blocks a background app, and no event ends the block.
    const subscriptions = [
      addNetworkStateListener((state) => {
        if (AppState.currentState === 'background' && !isConnected(state)) return;
        isReadCurrent = false;
        listener(isConnected(state));
      }),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') readState();
      }),
    ];
    // Android sends no event until the state changes.
    readState();

    return () => {
      isReadCurrent = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
