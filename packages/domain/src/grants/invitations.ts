import type { Grant } from './grant';
import { planShare, type SharePlan } from './planShare';
import { getEffectiveStatus, isGrantLive } from './validity';
import { getAccessWindow, isBookerGrant } from '../bookings/access';
import type { Booking } from '../bookings/booking';
import { findBookingStatusViolation } from '../bookings/lifecycle';
import { groupItems } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import type { Door } from '../doors/door';
import type { Room } from '../rooms/room';

/** The grants that a guest accepts or declines together: one share, or a meeting's doors. */
export type Invitation = [Grant, ...Grant[]];

/** `grants` are those of one holder. The newest invitation is first. */
export function listPendingInvitations(grants: Grant[], now: number): Invitation[] {
  const pendingGrants = grants
    .filter((grant) => getEffectiveStatus(grant, now) === 'pending')
    .sort((first, second) => second.createdAt - first.createdAt);
  const getInvitationKey = (grant: Grant) => (grant.isMeetingGuest ? grant.bookingId : grant.id);
  return [...groupItems(pendingGrants, getInvitationKey).values()];
}

/** Each guest's newest invitation among the grants of one booking, with its live grants first. */
export function listLatestGuestInvitations(guestGrants: Grant[], now: number): Invitation[] {
  const sortedGrants = [...guestGrants].sort(
    (first, second) =>
      Number(isGrantLive(second, now)) - Number(isGrantLive(first, now)) ||
      second.createdAt - first.createdAt
  );
  return [...groupItems(sortedGrants, (grant) => grant.userId).values()].map(
    ([grant, ...otherGrants]) => [
      grant,
      ...otherGrants.filter(({ createdAt }) => createdAt === grant.createdAt),
    ]
  );
}

/** Plans a guest's shares of the room's doors, then of the entrances, omitting those not allowed. */
export function planMeetingShares(
  booking: Booking,
  doors: Door[],
  bookerGrants: Grant[],
  now: number
): SharePlan[] {
  const request = { type: 'period', ...getAccessWindow(booking) } as const;
  const planShares = (sharedDoors: Door[], parents: Grant[]) =>
    sharedDoors.flatMap((door) => planShare(door, parents, request, now).plan ?? []);

  return [
    ...planShares(
      doors.filter((door) => door.roomId === booking.roomId),
      bookerGrants.filter((grant) => grant.bookingId === booking.id && isBookerGrant(grant))
    ),
    ...planShares(
      doors.filter((door) => door.isEntrance && door.roomId !== booking.roomId),
      // A share has one `bookingId`, so cancelling another booking would not reach it.
      bookerGrants.filter((grant) => grant.bookingId === null)
    ),
  ];
}

/** Counts pending and accepted guests among the grants of one booking. */
export function countMeetingGuests(bookingGrants: Grant[], now: number): number {
  const guestGrants = bookingGrants.filter(
    (grant) => grant.isMeetingGuest && isGrantLive(grant, now)
  );
  return new Set(guestGrants.map((grant) => grant.userId)).size;
}

/** The booker takes one seat. */
export function getMaxGuestCount(room: Room): number {
  return room.capacity - 1;
}

/** Returns a violation if a booking with `guestCount` guests cannot take another. */
export function findGuestLimitViolation(
  booking: Booking,
  room: Room,
  guestCount: number,
  now: number
): DomainError | null {
  const statusViolation = findBookingStatusViolation(booking, now);
  if (statusViolation) return statusViolation;
  if (guestCount < getMaxGuestCount(room)) return null;
  const { id, capacity } = room;
  const message = `Room ${id} has capacity ${capacity}, taken by the booker and ${guestCount} guests`;
  return new DomainError('room_capacity_reached', message, { capacity });
}
