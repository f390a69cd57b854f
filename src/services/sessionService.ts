import { MAX_NAME_LENGTH, type CallableResponse } from '@soleira/domain';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';

import { openAccount, SESSION_STORAGE_KEY, type Account, type Session } from '../stores/account';
import { isOnline } from '../stores/connectivityStore';
import { logError } from '../utils/logError';
import { withTimeout } from '../utils/withTimeout';
import { getCollection } from './backend/collections';
import type { Runtime } from './runtime';

const SIGN_IN_TIMEOUT_MS = 20_000;
const SIGN_OUT_TIMEOUT_MS = 10_000;
const FIRST_SNAPSHOT_TIMEOUT_MS = 6_000;

/** Starts the session if the response's status is `verified`. */
export async function signInWithCode(
  runtime: Runtime,
  phone: string,
  code: string
): Promise<CallableResponse<'verifyCode'>> {
  const deviceName = runtime.gateways.system.getDeviceName().slice(0, MAX_NAME_LENGTH);
  const response = await runtime.api.callFunction('verifyCode', { phone, code, deviceName });
  if (response.status !== 'verified') return response;

  const { user } = await withTimeout(
    'signInWithCustomToken',
    SIGN_IN_TIMEOUT_MS,
    signInWithCustomToken(runtime.auth, response.customToken)
  );
  await startSession(runtime, { userId: user.uid, deviceId: response.deviceId });
  return response;
}

async function startSession(runtime: Runtime, session: Session): Promise<void> {
  // A previous account exists when the user signs in again after Auth lost its credentials.
  const previousAccount = runtime.accountStore.getState().account;
  if (previousAccount && previousAccount.userId !== session.userId)
    await eraseAccount(runtime, previousAccount);

  const account = await openAccount(runtime.gateways, session);
  await runtime.deviceStorage.writeValue(SESSION_STORAGE_KEY, session);
  runtime.accountStore.setState({ account });
}

/** Revokes the device if the server is reachable, and ends the session either way. */
export async function signOutAccount(runtime: Runtime, account: Account): Promise<void> {
  if (isOnline(runtime.connectivity.getState())) {
    await runtime.api
      .callFunction(
        'signOutDevice',
        { deviceId: account.deviceId },
        { timeoutMs: SIGN_OUT_TIMEOUT_MS }
      )
      .catch(logError);
  }
  await endSession(runtime, account);
}

/** Erases the account's keys, tokens and lists from this phone. */
export async function endSession(runtime: Runtime, account: Account): Promise<void> {
  if (runtime.accountStore.getState().account !== account) return;
  runtime.accountStore.setState({ account: null });
  // Not awaited: Auth queues it behind a start-up refresh that can hang.
  signOut(runtime.auth).catch(logError);
  await Promise.all([
    runtime.deviceStorage.deleteValues([SESSION_STORAGE_KEY]),
    eraseAccount(runtime, account),
  ]);
}

async function eraseAccount({ gateways }: Runtime, account: Account): Promise<void> {
  await Promise.all([account.storage.eraseEntries(), gateways.reminders.cancelReminders()]);
}

/**
 * Listens to this phone's device document, which tells both whether the server is reachable and
 * whether another phone has signed this one out. Returns a function that stops listening.
 */
export function watchSession(runtime: Runtime, account: Account): () => void {
  const setIsReachable = (isServerReachable: boolean) =>
    runtime.connectivity.setState({ isServerReachable });
  let hasServerSnapshot = false;
  setIsReachable(true);
  const timer = setTimeout(() => setIsReachable(false), FIRST_SNAPSHOT_TIMEOUT_MS);

  const unsubscribe = onSnapshot(
    doc(getCollection(runtime.firestore, 'devices'), account.deviceId),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) {
        if (hasServerSnapshot) setIsReachable(false);
        return;
      }
      hasServerSnapshot = true;
      clearTimeout(timer);
      setIsReachable(true);
      const isRevokedOrDeleted = snapshot.data()?.revokedAt !== null;
      if (isRevokedOrDeleted) endSession(runtime, account).catch(logError);
    },
    logError
  );

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
