import { MINUTE_MS, type Booking, type Locale } from '@soleira/domain';

import type { Runtime } from './runtime';
import { createTimeFormatter } from './timeFormatter';
import { joinCaption } from '../utils/text';

/** Android may deliver a reminder late, so it comes well ahead and states the booking's time. */
const REMINDER_LEAD_MS = 30 * MINUTE_MS;
/** iOS keeps only this many scheduled notifications. */
const MAX_REMINDER_COUNT = 64;

/** Replaces the phone's reminders with one per booking. `bookings` is soonest first. */
export function scheduleBookingReminders(
  runtime: Runtime,
  bookings: Booking[],
  locale: Locale
): Promise<void> {
  const { gateways, clock, i18n } = runtime;
  const t = i18n.getFixedT(locale, 'bookings');
  const now = clock.getTime();
  const clockOffsetMs = now - Date.now();

  const reminders = bookings
    .filter((booking) => booking.startsAt - REMINDER_LEAD_MS > now)
    .slice(0, MAX_REMINDER_COUNT)
    .map((booking) => ({
      id: booking.id,
      triggersAt: booking.startsAt - REMINDER_LEAD_MS - clockOffsetMs,
      title: t('reminder.title'),
      body: joinCaption(
        booking.roomName,
        createTimeFormatter(runtime, locale, booking.timezone).formatInterval(booking)
      ),
      data: { topic: 'booking_confirmed', refId: booking.id, spaceId: booking.spaceId },
    }));
  return gateways.reminders.replaceReminders(reminders, t('reminder.channel'));
}
