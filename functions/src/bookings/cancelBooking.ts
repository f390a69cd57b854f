import {
  calculateRefund,
  findCancellationViolation,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { cancelBookings, type Cancellation } from './cancellation';
import { requireDocument } from '../firestore/documents';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** A suspended member may still cancel, which frees the room for others. */
export function cancelBooking(
  context: CallerContext,
  { bookingId, reason }: CallableRequest<'cancelBooking'>
): Promise<CallableResponse<'cancelBooking'>> {
  return runTransaction(context, async (scope) => {
    const booking = await requireDocument(scope, scope.collections.bookings.doc(bookingId));
    const isBooker = booking.userId === scope.caller.userId;
    if (!isBooker) await requireManager(scope, booking.spaceId);
    if (booking.status === 'cancelled') return { refundedMinutes: booking.creditMinutesRefunded };

    const cancellation: Cancellation = isBooker
      ? { initiator: 'booker' }
      : { initiator: 'manager', reason };
    const violation = findCancellationViolation(booking, cancellation.initiator, scope.now);
    if (violation) throw violation;

    await cancelBookings(scope, [booking], cancellation);
    const { refundMinutes } = calculateRefund(booking, cancellation.initiator, scope.now);
    return { refundedMinutes: refundMinutes };
  });
}
