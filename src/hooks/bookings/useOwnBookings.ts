import { isBookingUpcoming, type Booking, type TimeInterval } from '@soleira/domain';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import {
  buildBookingQuery,
  buildConfirmedBookingsQuery,
  buildPastBookingsQuery,
} from '../../services/bookingService';
import { useLiveDocument, useLiveList, type LiveData } from '../useLiveData';
import { usePagedList, type PagedList } from '../usePagedList';

export function useConfirmedBookings(): LiveData<Booking[]> {
  return useLiveList(buildConfirmedBookingsQuery(useRuntime().firestore, useAccount().userId));
}

function useStoredPastBookings(): PagedList<Booking> {
  return usePagedList(buildPastBookingsQuery(useRuntime().firestore, useAccount().userId));
}

/** Soonest first; includes a booking that is in progress. */
export function useUpcomingBookings(now: number): LiveData<Booking[]> {
  const confirmed = useConfirmedBookings();
  return {
    ...confirmed,
    data: confirmed.data?.filter((booking) => isBookingUpcoming(booking, now)),
  };
}

/** Latest first; includes bookings that have ended but are not yet marked `completed`. */
export function usePastBookings(now: number): PagedList<Booking> {
  const confirmedBookings = useConfirmedBookings().data ?? [];
  const stored = useStoredPastBookings();
  if (!stored.data) return stored;

  // The two listeners update one after the other, so a booking can briefly be in both lists.
  const storedIds = new Set(stored.data.map(({ id }) => id));
  const endedBookings = confirmedBookings.filter(
    (booking) => !isBookingUpcoming(booking, now) && !storedIds.has(booking.id)
  );
  const bookings = [...endedBookings, ...stored.data];
  return { ...stored, data: bookings.sort((first, second) => second.startsAt - first.startsAt) };
}

/** Looks in the saved lists first, so the booking is available offline. */
export function useOwnBooking(bookingId: string): LiveData<Booking> {
  const confirmedBookings = useConfirmedBookings().data ?? [];
  const pastBookings = useStoredPastBookings().data ?? [];
  const document = useLiveDocument(buildBookingQuery(useRuntime().firestore, bookingId));

  const listedBooking = [...confirmedBookings, ...pastBookings].find(({ id }) => id === bookingId);
  return { ...document, data: listedBooking ?? document.data ?? undefined };
}

/** Returns a function that tells whether the user has booked the room for exactly an interval. */
export function useOwnBookingCheck(roomId: string): (interval: TimeInterval) => boolean {
  const bookings = useConfirmedBookings().data ?? [];
  return ({ startsAt, endsAt }) =>
    bookings.some(
      (booking) =>
        booking.roomId === roomId && booking.startsAt === startsAt && booking.endsAt === endsAt
    );
}
