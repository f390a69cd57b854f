import {
  accessEventSchema,
  auditEntrySchema,
  doorSchema,
  MAX_DOORS_PER_SPACE,
  type AccessEvent,
  type AuditEntry,
  type Door,
  type Lock,
  type TimeInterval,
} from '@soleira/domain';
import { limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';
import { buildTimeRangeConstraints } from './backend/timeRange';

/** Allows for several archived doors, or removed locks, per current one. */
const MAX_HISTORICAL_COUNT = 5 * MAX_DOORS_PER_SPACE;

export interface AccessLogFilters {
  doorId: string | null;
  userId: string | null;
  range: TimeInterval | null;
}

/** Latest first. The caller pages it. Only the unfiltered log is saved on the phone. */
export function buildAccessEventsQuery(
  firestore: Firestore,
  spaceId: string,
  { doorId, userId, range }: AccessLogFilters
): ListQuery<AccessEvent> {
  return {
    key: ['accessEvents', spaceId, doorId, userId, range?.startsAt, range?.endsAt].join('.'),
    query: query(
      getCollection(firestore, 'accessEvents'),
      where('spaceId', '==', spaceId),
      ...(doorId ? [where('doorId', '==', doorId)] : []),
      ...(userId ? [where('userId', '==', userId)] : []),
      ...(range ? buildTimeRangeConstraints('at', range) : [orderBy('at', 'desc')])
    ),
    schema: doorId || userId || range ? undefined : accessEventSchema,
  };
}

/** Latest first. The caller pages it. */
export function buildAuditEntriesQuery(
  firestore: Firestore,
  spaceId: string
): ListQuery<AuditEntry> {
  return {
    key: `auditEntries.${spaceId}`,
    query: query(
      getCollection(firestore, 'auditEntries'),
      where('spaceId', '==', spaceId),
      orderBy('createdAt', 'desc')
    ),
    schema: auditEntrySchema,
  };
}

/** Includes archived doors, to which events still refer. */
export function buildAllDoorsQuery(firestore: Firestore, spaceId: string): ListQuery<Door> {
  return {
    key: `allDoors.${spaceId}`,
    query: query(
      getCollection(firestore, 'doors'),
      where('spaceId', '==', spaceId),
      limit(MAX_HISTORICAL_COUNT)
    ),
    schema: doorSchema,
  };
}

/** Includes removed locks, whose receipt gaps remain part of the history. */
export function buildAllLocksQuery(firestore: Firestore, spaceId: string): ListQuery<Lock> {
  return {
    key: `allLocks.${spaceId}`,
    query: query(
      getCollection(firestore, 'locks'),
      where('spaceId', '==', spaceId),
      limit(MAX_HISTORICAL_COUNT)
    ),
  };
}
