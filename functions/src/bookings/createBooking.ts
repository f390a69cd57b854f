import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { createWeeklyBookings, deriveBookingId } from './createWeeklyBookings';
import type { CallerContext } from '../runtime/context';

/** A single booking is a weekly series of one. */
export async function createBooking(
  context: CallerContext,
  request: CallableRequest<'createBooking'>
): Promise<CallableResponse<'createBooking'>> {
  await createWeeklyBookings(context, { ...request, weekOffsets: [0] });
  return { bookingId: deriveBookingId(context.caller.userId, request.requestId, 0) };
}
