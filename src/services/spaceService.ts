import {
  doorSchema,
  getMembershipId,
  MAX_DOORS_PER_SPACE,
  MAX_ROOMS_PER_SPACE,
  roomSchema,
  spaceSchema,
  type Door,
  type Membership,
  type Room,
  type Space,
} from '@soleira/domain';
import { doc, limit, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { DocumentQuery, ListQuery } from './backend/liveSources';

export function buildSpaceQuery(firestore: Firestore, spaceId: string): DocumentQuery<Space> {
  return { reference: doc(getCollection(firestore, 'spaces'), spaceId), schema: spaceSchema };
}

export function buildMembershipQuery(
  firestore: Firestore,
  spaceId: string,
  userId: string
): DocumentQuery<Membership> {
  return {
    reference: doc(getCollection(firestore, 'memberships'), getMembershipId(spaceId, userId)),
  };
}

function buildUnarchivedFilters(spaceId: string) {
  return [where('spaceId', '==', spaceId), where('archivedAt', '==', null)];
}

export function buildDoorsQuery(firestore: Firestore, spaceId: string): ListQuery<Door> {
  return {
    key: `doors.${spaceId}`,
    query: query(
      getCollection(firestore, 'doors'),
      ...buildUnarchivedFilters(spaceId),
      limit(MAX_DOORS_PER_SPACE)
    ),
    schema: doorSchema,
  };
}

export function buildRoomsQuery(firestore: Firestore, spaceId: string): ListQuery<Room> {
  return {
    key: `rooms.${spaceId}`,
    query: query(
      getCollection(firestore, 'rooms'),
      ...buildUnarchivedFilters(spaceId),
      limit(MAX_ROOMS_PER_SPACE)
    ),
    schema: roomSchema,
  };
}
