import {
  getAcknowledgedSequence,
  getLockSettings,
  SETUP_TOKEN_LIFETIME_MS,
  type Lock,
  type LockSetupAccess,
  type LockState,
  type SignedLockState,
} from '@soleira/domain';
import {
  deriveDeviceKey,
  encodeBase64,
  receiptAcknowledgementFormat,
  REMOVAL_STATE_VERSION,
  setupTokenFormat,
  signRecord,
  stateFormat,
} from '@soleira/lock-protocol';

import { selectStateEntries, type StateEntries } from './stateEntries';
import type { Caller } from '../runtime/context';

/** A lock with its secret. */
export interface LockSigner {
  lock: Lock;
  lockSecret: Uint8Array;
}

function signStateRecord(
  { lock, lockSecret }: LockSigner,
  version: number,
  entries: StateEntries,
  now: number
): SignedLockState {
  const record = {
    lockId: lock.id,
    version,
    issuedAt: now,
    settings: getLockSettings(lock),
    ...entries,
  };
  return {
    stateVersion: version,
    signedState: encodeBase64(signRecord(stateFormat, lockSecret, record)),
  };
}

/** Read the lock after `state` or in one transaction with it, or old settings get a new version. */
export function signLockState(signer: LockSigner, state: LockState, now: number): SignedLockState {
  return signStateRecord(signer, state.version, selectStateEntries(state, now), now);
}

export function signRemovalState(signer: LockSigner, now: number): SignedLockState {
  const entries = { minIssuedAt: 0, reducedGrants: [], revokedDeviceIds: [] };
  return signStateRecord(signer, REMOVAL_STATE_VERSION, entries, now);
}

export function signReceiptAcknowledgement({ lock, lockSecret }: LockSigner): string {
  const acknowledgement = { lockId: lock.id, sequence: getAcknowledgedSequence(lock) };
  return encodeBase64(signRecord(receiptAcknowledgementFormat, lockSecret, acknowledgement));
}

/** Tells a phone which of the lock's receipts the server lacks. */
export function buildReceiptCursor(signer: LockSigner) {
  return {
    lockId: signer.lock.id,
    acknowledgedSequence: getAcknowledgedSequence(signer.lock),
    receiptAcknowledgement: signReceiptAcknowledgement(signer),
  };
}

export function buildSetupAccess(signer: LockSigner, caller: Caller, now: number): LockSetupAccess {
  const { lock, lockSecret } = signer;
  const expiresAt = now + SETUP_TOKEN_LIFETIME_MS;
  const claims = { ...caller, lockId: lock.id, issuedAt: now, expiresAt };
  return {
    setupToken: encodeBase64(signRecord(setupTokenFormat, lockSecret, claims)),
    deviceKey: encodeBase64(deriveDeviceKey(lockSecret, caller.deviceId)),
    expiresAt,
    receiptAcknowledgement: signReceiptAcknowledgement(signer),
  };
}
