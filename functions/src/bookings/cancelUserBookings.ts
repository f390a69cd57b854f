import { createUpcomingBookingQuery } from './bookingQueries';
import { cancelBookingPage, CANCELLATION_PAGE_SIZE } from './cancellation';
import { runPagedTransactions } from './runPagedTransactions';
import type { CallerContext } from '../runtime/context';

/**
 * Cancels a user's upcoming bookings, those in progress included, in one space or in all. The
 * caller must be that user or an already authorized manager. Safe to repeat after a failure.
 */
export async function cancelUserBookings(
  context: CallerContext,
  { userId, spaceId }: { userId: string; spaceId?: string }
): Promise<void> {
  const initiator = userId === context.caller.userId ? 'booker' : 'manager';

  await runPagedTransactions(context, CANCELLATION_PAGE_SIZE, (scope) => {
    const userQuery = createUpcomingBookingQuery(scope).where('userId', '==', userId);
    const query = spaceId ? userQuery.where('spaceId', '==', spaceId) : userQuery;
    return cancelBookingPage(scope, query, { initiator });
  });
}
