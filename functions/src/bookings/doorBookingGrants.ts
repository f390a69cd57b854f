import { randomUUID } from 'node:crypto';

import { buildBookingGrant, isBookerGrant, type Door, type Grant } from '@soleira/domain';

import { createUpcomingBookingQuery, listBookerMemberships } from './bookingQueries';
import { queryDocuments } from '../firestore/documents';
import { createLiveGrantQuery } from '../grants/grantQueries';
import type { TransactionScope } from '../runtime/transaction';

/** The grants to create when `door` joins a room: one per upcoming booking. Only reads. */
export async function buildDoorBookingGrants(
  scope: TransactionScope,
  door: Pick<Door, 'id' | 'name' | 'roomId'>
): Promise<Grant[]> {
  if (door.roomId === null) return [];

  const query = createUpcomingBookingQuery(scope).where('roomId', '==', door.roomId);
  const bookings = await queryDocuments(scope, query);
  const memberships = await listBookerMemberships(scope, bookings);

  return bookings.flatMap((booking) => {
    const membership = memberships.find(({ userId }) => userId === booking.userId);
    if (!membership || membership.status === 'removed') return [];
    return buildBookingGrant(membership, door, booking, { id: randomUUID(), createdAt: scope.now });
  });
}

/** The grants to revoke when a door leaves its room: the bookers' and their descendants. */
export async function listDoorBookingGrants(
  scope: TransactionScope,
  doorId: string
): Promise<Grant[]> {
  const query = createLiveGrantQuery(scope).where('doorId', '==', doorId);
  const grants = await queryDocuments(scope, query);
  const bookerGrantIds = new Set(grants.filter(isBookerGrant).map((grant) => grant.id));
  return grants.filter((grant) =>
    [grant.id, ...grant.ancestorGrantIds].some((grantId) => bookerGrantIds.has(grantId))
  );
}
