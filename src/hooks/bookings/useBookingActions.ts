import type { Booking } from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { shareCalendarFile } from '../../services/calendarService';
import { useAction, type Action } from '../useAction';

export function useBookingCancellation(bookingId: string, onCancelled: () => void): Action {
  const { api } = useRuntime();
  return useAction(async () => {
    await api.callFunction('cancelBooking', { bookingId });
    onCancelled();
  });
}

export function useEarlyEnd(bookingId: string, onEnded: () => void): Action {
  const { api } = useRuntime();
  return useAction(async () => {
    await api.callFunction('endBooking', { bookingId });
    onEnded();
  });
}

export function useCalendarExport(booking: Booking): Action {
  const runtime = useRuntime();
  return useAction(() => shareCalendarFile(runtime, booking));
}
