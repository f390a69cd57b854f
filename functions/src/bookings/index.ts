import { cancelBooking } from './cancelBooking';
import { completeBookings } from './completeBookings';
import { createBooking } from './createBooking';
import { createWeeklyBookings } from './createWeeklyBookings';
import { endBooking } from './endBooking';
import { extendBooking } from './extendBooking';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createBookingFunctions(builder: FunctionBuilder) {
  return {
    cancelBooking: builder.buildCallable('cancelBooking', cancelBooking),
    createBooking: builder.buildCallable('createBooking', createBooking),
    createWeeklyBookings: builder.buildCallable('createWeeklyBookings', createWeeklyBookings),
    endBooking: builder.buildCallable('endBooking', endBooking),
    extendBooking: builder.buildCallable('extendBooking', extendBooking),
    completeBookings: builder.buildScheduledJob(completeBookings, {
      schedule: '*/30 * * * *',
      timeoutSeconds: 300,
    }),
  };
}
