import { object, type InferType } from 'yup';

import { createListField, idField, integerField, timeField } from '../common/fields';
import { DAY_MS, MINUTE_MS } from '../common/time';

export const OPEN_TOKEN_LIFETIME_MS = DAY_MS;
/** Tokens are issued until an entry's transaction commits, for which Firestore allows 270 s. */
export const LOCK_STATE_ENTRY_LIFETIME_MS = OPEN_TOKEN_LIFETIME_MS + 5 * MINUTE_MS;
/**
 * Keeps the document under Firestore's 1 MiB. It exceeds the entry count of a signed state, whose
 * `minIssuedAt` therefore covers the entries that are dropped here.
 */
const MAX_STORED_ENTRY_COUNT = 1000;

/**
 * What the lock of one door must refuse. The id is the door's, so it survives replacing the lock.
 * An entry expires when every token that it could match has expired.
 */
export const lockStateSchema = object({
  id: idField,
  spaceId: idField,
  version: integerField,
  /** The highest version that the lock has acknowledged. */
  appliedVersion: integerField,
  reducedGrants: createListField(
    object({ grantId: idField, minRevision: integerField, expiresAt: timeField })
  ),
  revokedDevices: createListField(object({ deviceId: idField, expiresAt: timeField })),
});
export type LockState = InferType<typeof lockStateSchema>;

export function buildInitialLockState(doorId: string, spaceId: string): LockState {
  return {
    id: doorId,
    spaceId,
    version: 0,
    appliedVersion: 0,
    reducedGrants: [],
    revokedDevices: [],
  };
}

export interface LockStateAdditions {
  reducedGrants?: { grantId: string; minRevision: number }[];
  revokedDeviceIds?: string[];
}

/** Returns the next version of `state`, with `additions` and without expired entries. */
export function advanceLockState(
  state: LockState,
  { reducedGrants = [], revokedDeviceIds = [] }: LockStateAdditions,
  now: number
): LockState {
  const expiresAt = now + LOCK_STATE_ENTRY_LIFETIME_MS;
  const replacedGrantIds = new Set(reducedGrants.map((entry) => entry.grantId));
  return {
    ...state,
    version: state.version + 1,
    reducedGrants: [
      ...state.reducedGrants.filter(
        (entry) => entry.expiresAt > now && !replacedGrantIds.has(entry.grantId)
      ),
      ...reducedGrants.map((entry) => ({ ...entry, expiresAt })),
    ].slice(-MAX_STORED_ENTRY_COUNT),
    revokedDevices: [
      ...state.revokedDevices.filter((entry) => entry.expiresAt > now),
      ...revokedDeviceIds.map((deviceId) => ({ deviceId, expiresAt })),
    ].slice(-MAX_STORED_ENTRY_COUNT),
  };
}
