import { isBookingUpcoming, type Booking, type TimeInterval } from '@soleira/domain';
import { useMemo } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { buildSpaceBookingsQuery } from '../../services/agendaService';
import { useLiveList, type LiveData } from '../useLiveData';
import { useNow } from '../useNow';

/** The room's upcoming bookings that overlap the interval, soonest first. Null reads nothing. */
export function useAffectedBookings(
  spaceId: string,
  target: (TimeInterval & { roomId: string }) | null
): LiveData<Booking[]> {
  const { firestore } = useRuntime();
  const now = useNow();
  const bookings = useLiveList(
    target && buildSpaceBookingsQuery(firestore, spaceId, target.roomId, target)
  );
  const fromTime = Math.max(now, target?.startsAt ?? now);
  const data = useMemo(
    () => bookings.data?.filter((booking) => isBookingUpcoming(booking, fromTime)).reverse(),
    [bookings.data, fromTime]
  );
  return { ...bookings, data };
}
