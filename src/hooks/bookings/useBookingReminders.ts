import { useEffect } from 'react';

import { useConfirmedBookings } from './useOwnBookings';
import { useRuntime } from '../../context/RuntimeContext';
import { scheduleBookingReminders } from '../../services/reminderService';
import { logError } from '../../utils/logError';
import { useLocale } from '../useLocale';
import { usePermission } from '../usePermission';

/** Keeps the phone's reminders equal to the user's bookings. Never prompts for the permission. */
export function useBookingReminders(): void {
  const runtime = useRuntime();
  const locale = useLocale();
  const bookings = useConfirmedBookings().data;
  const isPermitted = usePermission('push').status === 'granted';

  useEffect(() => {
    if (isPermitted && bookings)
      scheduleBookingReminders(runtime, bookings, locale).catch(logError);
  }, [runtime, locale, bookings, isPermitted]);
}
