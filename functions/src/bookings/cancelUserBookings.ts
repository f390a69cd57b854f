import { createUpcomingBookingQuery } from './bookingQueries';
import { cancelBookingPage, CANCELLATION_PAGE_SIZE } from './cancellation';
import type { CallerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';

/**
 * Cancels a user's upcoming bookings in a space, those in progress included. The caller must be
 * that user or an already authorized manager. Safe to repeat after a failure.
 */
export async function cancelUserBookings(
  context: CallerContext,
  { userId, spaceId }: { userId: string; spaceId: string }
): Promise<void> {
  const initiator = userId === context.caller.userId ? 'booker' : 'manager';

  await runPagedTransactions(context, CANCELLATION_PAGE_SIZE, (scope) => {
    const query = createUpcomingBookingQuery(scope)
      .where('userId', '==', userId)
      .where('spaceId', '==', spaceId);
    return cancelBookingPage(scope, query, { initiator });
  });
}
