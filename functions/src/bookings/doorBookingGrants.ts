import { randomUUID } from 'node:crypto';

import {
  buildBookingGrant,
  buildShareGrant,
  groupItems,
  isBookerGrant,
  type Door,
  type Grant,
} from '@soleira/domain';

import { createUpcomingBookingQuery, listBookerMemberships } from './bookingQueries';
import { queryDocuments } from '../firestore/documents';
import { createLiveGrantQuery } from '../grants/grantQueries';
import type { TransactionScope } from '../runtime/transaction';

/**
 * The grants to create when `door` joins a room: for each upcoming booking, the booker's and, if
 * the door allows sharing, each meeting guest's. Only reads.
 */
export async function buildDoorBookingGrants(
  scope: TransactionScope,
  door: Door
): Promise<Grant[]> {
  if (door.roomId === null) return [];

  const query = createUpcomingBookingQuery(scope).where('roomId', '==', door.roomId);
  const bookings = await queryDocuments(scope, query);
  const memberships = await listBookerMemberships(scope, bookings);
  const guestGrants = door.allowsSharing ? await listMeetingGuestGrants(scope, door.spaceId) : [];

  return bookings.flatMap((booking) => {
    const membership = memberships.find(({ userId }) => userId === booking.userId);
    if (!membership || membership.status === 'removed') return [];

    const fields = { id: randomUUID(), createdAt: scope.now };
    const bookerGrant = buildBookingGrant(membership, door, booking, fields);
    return [bookerGrant, ...buildGuestShares(bookerGrant, guestGrants)];
  });
}

function listMeetingGuestGrants(scope: TransactionScope, spaceId: string): Promise<Grant[]> {
  const query = createLiveGrantQuery(scope)
    .where('spaceId', '==', spaceId)
    .where('isMeetingGuest', '==', true);
  return queryDocuments(scope, query);
}

/** Adds the door of `bookerGrant` to each invitation to its booking that lacks the door. */
function buildGuestShares(bookerGrant: Grant, guestGrants: Grant[]): Grant[] {
  const invitations = groupItems(
    guestGrants.filter(({ bookingId }) => bookingId === bookerGrant.bookingId),
    (grant) => grant.userId
  );

  return [...invitations.values()]
    .filter((invitation) => invitation.every(({ doorId }) => doorId !== bookerGrant.doorId))
    .map(([{ userId, inviteePhone, holderName, status, suspendedUserIds, createdAt }]) =>
      buildShareGrant(bookerGrant, {
        id: randomUUID(),
        type: 'period',
        isMeetingGuest: true,
        userId,
        inviteePhone,
        holderName,
        status,
        suspendedUserIds: suspendedUserIds.filter((id) =>
          [bookerGrant.userId, userId].includes(id)
        ),
        createdAt,
      })
    );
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
