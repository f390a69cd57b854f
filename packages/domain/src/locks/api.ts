import { object, string } from 'yup';

import { lockSettingsSchema } from './lockSettings';
import type { ErrorCode } from '../common/DomainError';
import { idField, type EmptyResponse } from '../common/fields';
import { MINUTE_MS } from '../common/time';

export const SETUP_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_OFFER_LENGTH = 256;
const MAX_SERIAL_INPUT_LENGTH = 40;

export const lockRequestSchemas = {
  pairLock: object({
    spaceId: idField,
    /** The lock's pairing offer, in base64. */
    offer: string().required().max(MAX_OFFER_LENGTH),
    /** The serial that the manager scanned or typed; an offer from another lock is refused. */
    expectedSerial: string().max(MAX_SERIAL_INPUT_LENGTH),
    /** Allows the serial of this lock, for a lock that was reset and replaces itself. */
    replacesLockId: idField.optional(),
  }),
  attachLock: object({
    lockId: idField,
    doorId: idField,
    /** The door's current lock, which is removed. Required if the door has one. */
    replacesLockId: idField.optional(),
  }),
  issueSetupToken: object({ lockId: idField }),
  updateLockSettings: lockSettingsSchema.shape({ lockId: idField }),
  removeLock: object({ lockId: idField }),
};

/** Lets the calling device send set-up commands to one lock. Keep it in memory only. */
export interface LockSetupAccess {
  setupToken: string;
  deviceKey: string;
  expiresAt: number;
  receiptAcknowledgement: string;
}

export interface SignedLockState {
  stateVersion: number;
  signedState: string;
}

export interface LockPairing {
  status: 'paired';
  lockId: string;
  serial: string;
  /** Set when a set-up resumes after `attachLock`. */
  doorId: string | null;
  /** Null when the lock already holds this claim. */
  confirmation: string | null;
  setupAccess: LockSetupAccess;
}

export interface LockResponses {
  pairLock: LockPairing | ({ status: 'removed' } & SignedLockState);
  attachLock: EmptyResponse;
  issueSetupToken: LockSetupAccess;
  updateLockSettings: SignedLockState & { receiptAcknowledgement: string };
  removeLock: SignedLockState & { receiptAcknowledgement: string };
}

export const lockErrorCodes = {
  invalid_pairing_offer: 'invalid-argument',
  serial_mismatch: 'failed-precondition',
  lock_not_in_pairing_mode: 'failed-precondition',
  lock_claimed: 'failed-precondition',
  duplicate_serial: 'already-exists',
  lock_removed: 'failed-precondition',
  lock_already_attached: 'failed-precondition',
  lock_not_attached: 'failed-precondition',
  door_has_other_lock: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
