import type { Booking } from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { cancelBooking, endBooking } from '../../services/bookingService';
import { shareCalendarFile } from '../../services/calendarService';
import { useAction, type Action } from '../useAction';

export function useBookingCancellation(bookingId: string, onCancelled: () => void): Action {
  const runtime = useRuntime();
  return useAction(async () => {
    await cancelBooking(runtime, { bookingId });
    onCancelled();
  });
}

export function useEarlyEnd(bookingId: string, onEnded: () => void): Action {
  const runtime = useRuntime();
  return useAction(async () => {
    await endBooking(runtime, bookingId);
    onEnded();
  });
}

export function useCalendarExport(booking: Booking): Action {
  const runtime = useRuntime();
  return useAction(() => shareCalendarFile(runtime, booking));
}
