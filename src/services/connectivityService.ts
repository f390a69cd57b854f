import { onAuthStateChanged } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Runtime } from './runtime';
import { logError } from '../utils/logError';

/** Keeps `hasNetwork` and `credentials` current. Returns a function that stops watching. */
export function watchConnectivity({
  auth,
  firestore,
  gateways,
  connectivity,
}: Runtime): () => void {
  const stopWatchingNetwork = gateways.network.watchConnection((hasNetwork) => {
    if (hasNetwork === connectivity.getState().hasNetwork) return;
    connectivity.setState({ hasNetwork });
    // Left to itself, Firestore reconnects after a backoff of up to a minute.
    (hasNetwork ? enableNetwork(firestore) : disableNetwork(firestore)).catch(logError);
  });
  const stopWatchingAuth = onAuthStateChanged(auth, (user) => {
    connectivity.setState({ credentials: user ? 'present' : 'missing' });
  });

  return () => {
    stopWatchingNetwork();
    stopWatchingAuth();
    // Android can mount the app again in the same process, with this Firestore instance.
    if (!connectivity.getState().hasNetwork) enableNetwork(firestore).catch(logError);
  };
}
