import type { Booking } from './booking';
import { containsTime, MINUTE_MS, type TimeInterval } from '../common/time';
import type { Door } from '../doors/door';
import { buildMemberGrant, type Grant } from '../grants/grant';
import type { Membership } from '../members/membership';

export const EARLY_ACCESS_MS = 10 * MINUTE_MS;

/** When the room's doors open for a booking of `interval`. */
export function getAccessWindow(interval: TimeInterval): TimeInterval {
  return { startsAt: interval.startsAt - EARLY_ACCESS_MS, endsAt: interval.endsAt };
}

export function isInAccessWindow(booking: Booking, now: number): boolean {
  return booking.status === 'confirmed' && containsTime(getAccessWindow(booking), now);
}

/** Builds the booker's grant for one door of the room. */
export function buildBookingGrant(
  membership: Membership,
  door: Pick<Door, 'id' | 'name'>,
  booking: Booking,
  fields: Pick<Grant, 'id' | 'createdAt'> & Partial<Grant>
): Grant {
  return buildMemberGrant(membership, door, {
    type: 'period',
    ...getAccessWindow(booking),
    bookingId: booking.id,
    createdBy: booking.userId,
    ...fields,
  });
}

/** False for a share of a booking's grant and for a meeting guest's grant. */
export function isBookerGrant(grant: Grant): boolean {
  return grant.bookingId !== null && grant.parentGrantId === null;
}
