import {
  findEarlyEndViolation,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { notifyGuests } from './bookingNotifications';
import { requireOwnBooking } from './bookingQueries';
import { deleteSlots } from './bookingSlots';
import { updateDocument } from '../firestore/documents';
import { listBookingGrants } from '../grants/grantQueries';
import { reduceGrants } from '../grants/reduceGrants';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** Ends a booking in progress and its grants now, frees the later slots and refunds nothing. */
export function endBooking(
  context: CallerContext,
  { bookingId }: CallableRequest<'endBooking'>
): Promise<CallableResponse<'endBooking'>> {
  return runTransaction(context, async (scope) => {
    const { now } = scope;
    const booking = await requireOwnBooking(scope, bookingId);
    if (booking.status === 'completed') return {};

    const violation = findEarlyEndViolation(booking, now);
    if (violation) throw violation;
    const grants = await listBookingGrants(scope, bookingId);

    await reduceGrants(
      scope,
      grants.map((grant) => {
        const endsAt = Math.min(now, grant.endsAt ?? now);
        return { grant, changes: { status: 'expired', endsAt, endedAt: endsAt } };
      })
    );
    const changes = { status: 'completed', endsAt: now } as const;
    updateDocument(scope.transaction, scope.collections.bookings.doc(bookingId), changes);
    deleteSlots(scope, booking, now);
    await notifyGuests(scope, { ...booking, ...changes }, grants, 'ended');
    return {};
  });
}
