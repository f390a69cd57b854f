import { hasTakenSlot, type TakenSlotStarts } from './availability';
import type { Booking, BookingStatus } from './booking';
import { findAlignmentViolation, findDurationViolation, findHoursViolation } from './limits';
import { SLOT_MS, type SpaceHours } from './slots';
import { DomainError } from '../common/DomainError';

export type CancellationInitiator = 'booker' | 'manager';

/** The status at `now`, whether or not the scheduled job has marked the booking `completed`. */
export function getBookingStatus(booking: Booking, now: number): BookingStatus {
  return booking.status === 'confirmed' && booking.endsAt <= now ? 'completed' : booking.status;
}

/** Includes a booking that is in progress. */
export function isBookingUpcoming(booking: Booking, now: number): boolean {
  return getBookingStatus(booking, now) === 'confirmed';
}

export function isBookingInProgress(booking: Booking, now: number): boolean {
  return isBookingUpcoming(booking, now) && booking.startsAt <= now;
}

/** The booker cancels until the start and ends the booking after it; a manager cancels until the end. */
export function findCancellationViolation(
  booking: Booking,
  initiator: CancellationInitiator,
  now: number
): DomainError | null {
  if (initiator === 'booker' && isBookingInProgress(booking, now)) {
    const message = `Booking ${booking.id} started at ${booking.startsAt}; call endBooking`;
    return new DomainError('booking_started', message);
  }
  return findBookingStatusViolation(booking, now);
}

export function findEarlyEndViolation(booking: Booking, now: number): DomainError | null {
  if (isBookingUpcoming(booking, now) && now < booking.startsAt) {
    const message = `Booking ${booking.id} starts at ${booking.startsAt}; call cancelBooking`;
    return new DomainError('booking_not_started', message);
  }
  return findBookingStatusViolation(booking, now);
}

/** Returns the first rule that moving the end to `endsAt` violates. Ignores credits and conflicts. */
export function findExtensionViolation(
  space: SpaceHours,
  booking: Booking,
  endsAt: number,
  now: number
): DomainError | null {
  if (endsAt <= booking.endsAt) {
    const message = `endsAt must be after ${booking.endsAt}, received ${endsAt}`;
    return new DomainError('invalid_extension', message, { field: 'endsAt' });
  }
  const extendedInterval = { startsAt: booking.startsAt, endsAt };
  return (
    findBookingStatusViolation(booking, now) ??
    findDurationViolation(extendedInterval) ??
    findAlignmentViolation(extendedInterval, space.timezone) ??
    findHoursViolation(space, { startsAt: booking.endsAt, endsAt })
  );
}

/** Each `endsAt` to which the booking can be extended, in order. Ignores credits. */
export function listExtensionEnds(
  space: SpaceHours,
  booking: Booking,
  takenSlotStarts: TakenSlotStarts,
  now: number
): number[] {
  const canExtendTo = (endsAt: number) =>
    findExtensionViolation(space, booking, endsAt, now) === null &&
    !hasTakenSlot({ startsAt: booking.endsAt, endsAt }, takenSlotStarts);

  const ends: number[] = [];
  for (let endsAt = booking.endsAt + SLOT_MS; canExtendTo(endsAt); endsAt += SLOT_MS) {
    ends.push(endsAt);
  }
  return ends;
}

export function findBookingStatusViolation(booking: Booking, now: number): DomainError | null {
  const status = getBookingStatus(booking, now);
  if (status === 'confirmed') return null;
  return new DomainError(`booking_${status}`, `Booking ${booking.id} is ${status}`);
}
