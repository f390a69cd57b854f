import {
  getEffectiveStatus,
  getGrantDenialReason,
  hasGrantEndedRecently,
  isBookerGrant,
  type Grant,
  type LockInfo,
} from '@soleira/domain';

import type { DetectedLock } from './detections';
import { compareNames } from '../../utils/text';

function isListed(grant: Grant, now: number): boolean {
  return grant.status === 'used'
    ? hasGrantEndedRecently(grant, now)
    : getEffectiveStatus(grant, now) === 'active';
}

/** By space; within a space, doors by name and then bookings by time. */
function compareKeys(first: Grant, second: Grant): number {
  const getBookingTime = (grant: Grant) => (grant.bookingId === null ? 0 : (grant.startsAt ?? 0));
  return (
    compareNames(first.spaceName, second.spaceName) ||
    getBookingTime(first) - getBookingTime(second) ||
    compareNames(first.doorName, second.doorName)
  );
}

/** The grants shown on Keys. Of the user's own bookings of a room, only the next one is listed. */
export function listKeys(grants: Grant[], now: number): Grant[] {
  const keys = grants.filter((grant) => isListed(grant, now)).sort(compareKeys);
  const bookingKeys = keys.filter(isBookerGrant);
  return keys.filter(
    (key) => !isBookerGrant(key) || key === bookingKeys.find(({ doorId }) => doorId === key.doorId)
  );
}

/** A valid key of the nearest door. A single-use key is chosen only if the door has no other. */
export function findNearestKey(
  validKeys: Grant[],
  locks: LockInfo[],
  detectedLocks: DetectedLock[]
): Grant | undefined {
  for (const { bleId } of detectedLocks.filter(({ isNearby }) => isNearby)) {
    const doorId = locks.find((lock) => lock.bleId === bleId)?.doorId;
    const doorKeys = validKeys.filter((key) => key.doorId === doorId);
    if (doorKeys.length > 0)
      return doorKeys.find(({ type }) => type !== 'single_use') ?? doorKeys[0];
  }
  return undefined;
}

export function listValidKeys(keys: Grant[], now: number): Grant[] {
  return keys.filter((key) => getGrantDenialReason(key, now) === null);
}
