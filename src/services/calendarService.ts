import { listSlotStarts, type Booking } from '@soleira/domain';
import { ICalCalendar } from 'ical-generator';

import type { Runtime } from './runtime';

const PRODUCT_ID = { company: 'Soleira', product: 'Soleira' };

/** Opens the share sheet with an iCalendar file. Times are in UTC; the UID is the booking's id. */
export function shareCalendarFile(
  { gateways, clock, i18n }: Runtime,
  booking: Booking
): Promise<void> {
  const calendar = new ICalCalendar({ prodId: PRODUCT_ID });
  calendar.createEvent({
    id: booking.id,
    // A calendar replaces an imported event only if SEQUENCE is higher. Each extension adds slots.
    sequence: listSlotStarts(booking).length,
    stamp: new Date(clock.getTime()),
    start: new Date(booking.startsAt),
    end: new Date(booking.endsAt),
    summary: booking.roomName,
    location: booking.spaceName,
  });

  return gateways.files.shareFile({
    name: `${i18n.t('bookings:calendar.fileName')}.ics`,
    mimeType: 'text/calendar',
    // RFC 5545 ends every line with CRLF; the library omits the last one.
    text: `${calendar.toString()}\r\n`,
  });
}
