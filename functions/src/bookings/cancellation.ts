import {
  calculateRefund,
  type Booking,
  type CancellationInitiator,
  type Membership,
} from '@soleira/domain';
import type { Query } from 'firebase-admin/firestore';

import { buildCancellationContent, notifyGuests } from './bookingNotifications';
import { listBookerMemberships } from './bookingQueries';
import { deleteSlots } from './bookingSlots';
import {
  getBookingEntryFields,
  openCreditLedger,
  type CreditLedger,
} from '../credits/creditLedger';
import { queryDocuments, updateDocument } from '../firestore/documents';
import { listBookingGrants } from '../grants/grantQueries';
import { revokeGrants } from '../grants/reduceGrants';
import { addAuditEntry } from '../logs/addAuditEntry';
import { notifyUser } from '../messaging/notifyUser';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

export const CANCELLATION_PAGE_SIZE = 25;

export interface Cancellation {
  initiator: CancellationInitiator;
  reason?: string;
}

/** Cancels up to `CANCELLATION_PAGE_SIZE` results of `query` and returns their count. */
export async function cancelBookingPage(
  scope: TransactionScope<CallerContext>,
  query: Query<Booking>,
  cancellation: Cancellation
): Promise<number> {
  const bookings = await queryDocuments(scope, query.limit(CANCELLATION_PAGE_SIZE));
  await cancelBookings(scope, bookings, cancellation);
  return bookings.length;
}

/**
 * Revokes the grants of confirmed `bookings`, frees their slots, refunds and notifies. It reads
 * and then writes: call it between a transaction's reads and its writes.
 */
export async function cancelBookings(
  scope: TransactionScope<CallerContext>,
  bookings: Booking[],
  cancellation: Cancellation
): Promise<void> {
  const [memberships, grantLists] = await Promise.all([
    listBookerMemberships(scope, bookings),
    Promise.all(bookings.map((booking) => listBookingGrants(scope, booking.id))),
  ]);
  const grants = grantLists.flat();

  await revokeGrants(scope, grants);
  const cancelledBookings = memberships.flatMap((membership) => {
    const ledger = openCreditLedger(scope, membership);
    const memberBookings = bookings
      .filter((booking) => isBookedBy(booking, membership))
      .map((booking) => writeCancellation(scope, ledger, booking, cancellation));
    ledger.saveBalance();
    return memberBookings;
  });

  await Promise.all(
    cancelledBookings.flatMap((booking) => {
      const bookingGrants = grants.filter((grant) => grant.bookingId === booking.id);
      return [
        notifyUser(scope, booking.userId, buildCancellationContent(booking)),
        notifyGuests(scope, booking, bookingGrants, 'cancelled'),
      ];
    })
  );
}

function isBookedBy(booking: Booking, membership: Membership): boolean {
  return booking.userId === membership.userId && booking.spaceId === membership.spaceId;
}

function writeCancellation(
  scope: TransactionScope<CallerContext>,
  ledger: CreditLedger,
  booking: Booking,
  { initiator, reason = '' }: Cancellation
): Booking {
  const { refundMinutes, allowanceMinutes } = calculateRefund(booking, initiator, scope.now);
  const changes = {
    status: 'cancelled',
    cancelledAt: scope.now,
    cancelledBy: scope.caller.userId,
    cancellationReason: reason,
    creditMinutesRefunded: refundMinutes,
  } as const;

  updateDocument(scope.transaction, scope.collections.bookings.doc(booking.id), changes);
  deleteSlots(scope, booking);
  ledger.addEntry(
    { kind: 'refund', deltaMinutes: refundMinutes, allowanceDeltaMinutes: allowanceMinutes },
    { ...getBookingEntryFields(booking), note: reason }
  );
  if (initiator === 'manager') {
    addAuditEntry(scope, {
      spaceId: booking.spaceId,
      action: 'booking_cancelled',
      targetId: booking.id,
      targetName: booking.roomName,
      targetUserId: booking.userId,
      changes: { startsAt: booking.startsAt, endsAt: booking.endsAt, reason },
    });
  }
  return { ...booking, ...changes };
}
