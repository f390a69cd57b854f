import { object, type InferType } from 'yup';

import {
  booleanField,
  createListField,
  idField,
  integerField,
  textField,
  timeField,
} from '../common/fields';
import type { Door } from '../doors/door';
import type { Grant } from '../grants/grant';
import { getEffectiveStatus, listValidWindows } from '../grants/validity';
import { OPEN_TOKEN_LIFETIME_MS } from '../locks/lockState';

export const openTokenSchema = object({
  grantId: idField,
  lockId: idField,
  userId: idField,
  deviceId: idField,
  nonce: textField,
  issuedAt: timeField,
  expiresAt: timeField,
  grantRevision: integerField,
  isSingleUse: booleanField,
  validWindows: createListField(object({ startsAt: timeField, endsAt: timeField })),
  signature: textField,
  /** For the app's choice of channel. Not signed: `openDoor` enforces it. */
  allowsInternetOpening: booleanField,
});
export type OpenToken = InferType<typeof openTokenSchema>;

/** What a phone needs offline about one lock. It holds no secret. */
export const lockInfoSchema = object({
  lockId: idField,
  doorId: idField,
  spaceId: idField,
  bleId: textField,
  wifiConnected: booleanField,
  stateVersion: integerField,
  /** Null when the lock has reported `stateVersion`. */
  signedState: textField.nullable(),
  /** The server needs no receipt up to this sequence. */
  acknowledgedSequence: integerField,
  /** `acknowledgedSequence`, signed for the lock. */
  receiptAcknowledgement: textField,
  receptionPhone: textField.nullable(),
});
export type LockInfo = InferType<typeof lockInfoSchema>;

/** The times of a token issued at `now`, or null if `grant` opens nothing within its lifetime. */
export function getTokenValidity(
  grant: Grant,
  now: number
): Pick<OpenToken, 'issuedAt' | 'expiresAt' | 'validWindows'> | null {
  const isUsable =
    getEffectiveStatus(grant, now) === 'active' &&
    grant.usesLeft !== 0 &&
    grant.suspendedUserIds.length === 0;
  if (!isUsable) return null;

  const expiresAt = Math.min(now + OPEN_TOKEN_LIFETIME_MS, grant.endsAt ?? Infinity);
  const validWindows = listValidWindows(grant, { startsAt: now, endsAt: expiresAt });
  return validWindows.length > 0 ? { issuedAt: now, expiresAt, validWindows } : null;
}

export function isInternetOpeningAllowed(grant: Grant, door: Door): boolean {
  return grant.sharedBy === null || door.allowsGuestInternetOpening;
}
