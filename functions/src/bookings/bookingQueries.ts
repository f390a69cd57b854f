import { DomainError, getMembershipId, type Booking, type Membership } from '@soleira/domain';
import type { Query } from 'firebase-admin/firestore';

import { toTimestamp } from '../firestore/collections';
import { findDocumentsByIds, requireDocument } from '../firestore/documents';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

/**
 * Confirmed bookings that have not ended by now or by `fromTime`. The booking horizon bounds their
 * number per room.
 */
export function createUpcomingBookingQuery(
  scope: TransactionScope,
  fromTime = scope.now
): Query<Booking> {
  return scope.collections.bookings
    .where('status', '==', 'confirmed')
    .where('endsAt', '>', toTimestamp(Math.max(scope.now, fromTime)));
}

export async function requireOwnBooking(
  context: CallerContext,
  bookingId: string
): Promise<Booking> {
  const { userId } = context.caller;
  const booking = await requireDocument(context, context.collections.bookings.doc(bookingId));
  if (booking.userId !== userId) {
    throw new DomainError('not_owner', `Booking ${bookingId} does not belong to user ${userId}`);
  }
  return booking;
}

export function listBookerMemberships(
  scope: TransactionScope,
  bookings: Booking[]
): Promise<Membership[]> {
  const membershipIds = bookings.map(({ spaceId, userId }) => getMembershipId(spaceId, userId));
  return findDocumentsByIds(scope, scope.collections.memberships, membershipIds);
}
