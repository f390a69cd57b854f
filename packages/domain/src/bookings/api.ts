import { object } from 'yup';

import { MAX_WEEKLY_OCCURRENCES } from './weeklyOccurrences';
import type { ErrorCode } from '../common/DomainError';
import {
  createListField,
  idField,
  integerField,
  timeField,
  type EmptyResponse,
} from '../common/fields';
import { managerNoteField } from '../credits/api';

const newBookingSchema = object({
  requestId: idField,
  roomId: idField,
  startsAt: timeField,
  endsAt: timeField,
});

export const bookingRequestSchemas = {
  createBooking: newBookingSchema,
  /** `startsAt` and `endsAt` are those of week offset 0. Books every listed week or none. */
  createWeeklyBookings: newBookingSchema.shape({
    weekOffsets: createListField(integerField.min(0).lessThan(MAX_WEEKLY_OCCURRENCES))
      .min(1)
      .max(MAX_WEEKLY_OCCURRENCES),
  }),
  /** `reason` applies when a manager cancels another member's booking. */
  cancelBooking: object({ bookingId: idField, reason: managerNoteField }),
  extendBooking: object({ bookingId: idField, endsAt: timeField }),
  endBooking: object({ bookingId: idField }),
};

export interface BookingResponses {
  createBooking: { bookingId: string };
  createWeeklyBookings: { bookingIds: string[] };
  cancelBooking: { refundedMinutes: number };
  extendBooking: EmptyResponse;
  endBooking: EmptyResponse;
}

export const bookingErrorCodes = {
  slot_taken: 'already-exists',
  invalid_duration: 'invalid-argument',
  invalid_slot_time: 'invalid-argument',
  invalid_extension: 'invalid-argument',
  booking_in_past: 'invalid-argument',
  booking_beyond_horizon: 'invalid-argument',
  outside_bookable_hours: 'failed-precondition',
  booking_not_started: 'failed-precondition',
  booking_started: 'failed-precondition',
  booking_completed: 'failed-precondition',
  booking_cancelled: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
