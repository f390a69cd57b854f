import type { Gateways } from '../../gateways';
import type { Account } from '../../stores/account';
import { isOnline } from '../../stores/connectivityStore';
import type { ScopedStorage } from '../../stores/scopedStorage';
import type { Runtime } from '../runtime';

/** What opening a door needs from the app. None of it requires React or a Firebase SDK. */
export interface OpeningDependencies extends Pick<
  Runtime,
  'clock' | 'deviceSettings' | 'deviceStorage' | 'permissions'
> {
  userId: string;
  accountStorage: ScopedStorage;
  api: Pick<Runtime['api'], 'callFunction'>;
  gateways: Pick<Gateways, 'biometrics' | 'bluetooth' | 'location' | 'system'>;
  /** Ignores Firestore's reachability, which lags after an outage and in a background task. */
  canSendCalls: () => boolean;
  /** True if a call can be expected to reach the server as `userId`. */
  isOnline: () => boolean;
  /** Calls `listener` when `isOnline` may have changed. Returns a function that unsubscribes. */
  watchConnectivity: (listener: () => void) => () => void;
}

export function getOpeningDependencies(
  runtime: Runtime,
  { userId, storage }: Account
): OpeningDependencies {
  // While another user signs in, Auth has that user before this account is replaced.
  const hasOtherUser = () => (runtime.auth.currentUser?.uid ?? userId) !== userId;
  const canSendCalls = () =>
    isOnline({ ...runtime.connectivity.getState(), isServerReachable: true }) && !hasOtherUser();
  return {
    ...runtime,
    userId,
    accountStorage: storage,
    canSendCalls,
    isOnline: () => canSendCalls() && runtime.connectivity.getState().isServerReachable,
    watchConnectivity: runtime.connectivity.subscribe,
  };
}
