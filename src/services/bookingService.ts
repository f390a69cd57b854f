import {
  bookingSchema,
  listSlotStarts,
  MAX_ROOMS_PER_SPACE,
  type Booking,
  type BookingSlot,
  type TimeInterval,
} from '@soleira/domain';
import { doc, limit, orderBy, query, Timestamp, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { DocumentQuery, ListQuery } from './backend/liveSources';

const MAX_CONFIRMED_BOOKINGS = 500;

function buildStartRangeFilters({ startsAt, endsAt }: TimeInterval) {
  return [
    where('startsAt', '>=', Timestamp.fromMillis(startsAt)),
    where('startsAt', '<', Timestamp.fromMillis(endsAt)),
  ];
}

/** The taken slots of every room of the space that start in `range`. */
export function buildSpaceSlotsQuery(
  firestore: Firestore,
  spaceId: string,
  range: TimeInterval
): ListQuery<BookingSlot> {
  return {
    key: `spaceSlots.${spaceId}.${range.startsAt}.${range.endsAt}`,
    query: query(
      getCollection(firestore, 'bookingSlots'),
      where('spaceId', '==', spaceId),
      ...buildStartRangeFilters(range),
      limit(listSlotStarts(range).length * MAX_ROOMS_PER_SPACE)
    ),
  };
}

/** The taken slots of one room that start in `range`. */
export function buildRoomSlotsQuery(
  firestore: Firestore,
  spaceId: string,
  roomId: string,
  range: TimeInterval
): ListQuery<BookingSlot> {
  return {
    key: `roomSlots.${roomId}.${range.startsAt}.${range.endsAt}`,
    query: query(
      getCollection(firestore, 'bookingSlots'),
      where('spaceId', '==', spaceId),
      where('roomId', '==', roomId),
      ...buildStartRangeFilters(range),
      limit(listSlotStarts(range).length)
    ),
  };
}

/** Soonest first. Includes bookings that have ended but are not yet marked `completed`. */
export function buildConfirmedBookingsQuery(
  firestore: Firestore,
  userId: string
): ListQuery<Booking> {
  return {
    key: 'confirmedBookings',
    query: query(
      getCollection(firestore, 'bookings'),
      where('userId', '==', userId),
      where('status', '==', 'confirmed'),
      orderBy('startsAt'),
      limit(MAX_CONFIRMED_BOOKINGS)
    ),
    schema: bookingSchema,
  };
}

/** Cancelled and completed bookings, latest first. The caller pages it. */
export function buildPastBookingsQuery(firestore: Firestore, userId: string): ListQuery<Booking> {
  return {
    key: 'pastBookings',
    query: query(
      getCollection(firestore, 'bookings'),
      where('userId', '==', userId),
      where('status', 'in', ['cancelled', 'completed']),
      orderBy('startsAt', 'desc')
    ),
    schema: bookingSchema,
  };
}

export function buildBookingQuery(firestore: Firestore, bookingId: string): DocumentQuery<Booking> {
  return { reference: doc(getCollection(firestore, 'bookings'), bookingId) };
}
