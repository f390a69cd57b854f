import { grantSchema, LIVE_GRANT_STATUSES, type Grant, type LockState } from '@soleira/domain';
import { doc, limit, orderBy, query, Timestamp, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { DocumentQuery, ListQuery } from './backend/liveSources';

const MAX_GUEST_GRANTS_PER_BOOKING = 1_000;

const DOOR_GRANT_CONSTRAINTS = {
  live: [where('status', 'in', LIVE_GRANT_STATUSES), orderBy('createdAt', 'desc')],
  ended: [where('endedAt', '>', Timestamp.fromMillis(0)), orderBy('endedAt', 'desc')],
};

interface DoorGrantFilter {
  spaceId: string;
  doorId: string;
  /** Null selects every grant of the door, which only a manager may read. */
  sharedBy: string | null;
}

export function buildDoorGrantsQuery(
  firestore: Firestore,
  { spaceId, doorId, sharedBy }: DoorGrantFilter,
  state: keyof typeof DOOR_GRANT_CONSTRAINTS
): ListQuery<Grant> {
  return {
    key: `doorGrants.${doorId}.${sharedBy ?? 'all'}.${state}`,
    query: query(
      getCollection(firestore, 'grants'),
      where('doorId', '==', doorId),
      sharedBy === null ? where('spaceId', '==', spaceId) : where('sharedBy', '==', sharedBy),
      ...DOOR_GRANT_CONSTRAINTS[state]
    ),
    schema: grantSchema,
  };
}

export function buildMeetingGrantsQuery(
  firestore: Firestore,
  bookingId: string,
  bookerId: string
): ListQuery<Grant> {
  return {
    key: `meetingGrants.${bookingId}`,
    query: query(
      getCollection(firestore, 'grants'),
      where('bookingId', '==', bookingId),
      where('sharedBy', '==', bookerId),
      where('isMeetingGuest', '==', true),
      limit(MAX_GUEST_GRANTS_PER_BOOKING)
    ),
  };
}

export function buildGrantQuery(firestore: Firestore, grantId: string): DocumentQuery<Grant> {
  return { reference: doc(getCollection(firestore, 'grants'), grantId) };
}

export function buildLockStateQuery(
  firestore: Firestore,
  doorId: string
): DocumentQuery<LockState> {
  return { reference: doc(getCollection(firestore, 'lockStates'), doorId) };
}
