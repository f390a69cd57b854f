import {
  formatDuration,
  formatInterval,
  formatTime,
  groupItems,
  isGrantLive,
  type Booking,
  type Grant,
  type Locale,
  type NotificationTopic,
} from '@soleira/domain';

import { bookingTexts, type BookingTexts } from './texts';
import { formatSmsName } from '../messaging/formatSmsName';
import { addNotification, findRecipient, type NotificationContent } from '../messaging/notifyUser';
import type { TransactionScope } from '../runtime/transaction';

type MeetingChange = keyof BookingTexts['guestTitles'];

/** One notification for `booking` and its weekly `repeats`. */
export function buildConfirmationContent(
  booking: Booking,
  repeats: Booking[]
): NotificationContent {
  return buildContent(booking, 'booking_confirmed', (texts, locale) => {
    if (repeats.length === 0) return { title: texts.confirmedTitle, detailLines: [] };

    const dates = repeats.map(({ startsAt, timezone }) =>
      formatTime(startsAt, 'date', { locale, timezone })
    );
    return {
      title: texts.formatWeeklyTitle(repeats.length + 1),
      detailLines: [texts.formatOtherDates(dates.join(', '))],
    };
  });
}

export function buildExtensionContent(booking: Booking): NotificationContent {
  return buildContent(booking, 'booking_changed', (texts) => ({
    title: texts.extendedTitle,
    detailLines: [],
  }));
}

export function buildCancellationContent(booking: Booking): NotificationContent {
  const { cancellationReason, creditMinutesRefunded } = booking;
  const isByBooker = booking.cancelledBy === booking.userId;

  return buildContent(booking, 'booking_cancelled', (texts) => {
    const detailLines: string[] = [];
    if (cancellationReason) detailLines.push(texts.formatReason(cancellationReason));
    if (creditMinutesRefunded > 0) {
      detailLines.push(texts.formatRefund(formatDuration(creditMinutesRefunded)));
    }
    return {
      title: isByBooker ? texts.cancelledTitle : texts.cancelledByManagerTitle,
      detailLines,
    };
  });
}

/** Notifies each guest once, however many of `changedGrants` the guest holds. */
export async function notifyGuests(
  scope: TransactionScope,
  booking: Booking,
  changedGrants: Grant[],
  change: MeetingChange
): Promise<void> {
  const guestGrants = changedGrants.filter(
    (grant) => grant.userId !== booking.userId && isGrantLive(grant, scope.now)
  );
  const grantsByUserId = groupItems(guestGrants, (grant) => grant.userId);
  await Promise.all(
    [...grantsByUserId.values()].map(([grant]) => notifyGuest(scope, booking, grant, change))
  );
}

async function notifyGuest(
  scope: TransactionScope,
  booking: Booking,
  grant: Grant,
  change: MeetingChange
): Promise<void> {
  const recipient = await findRecipient(scope, grant.userId);
  if (!recipient) return;

  const topic = change === 'cancelled' ? 'key_revoked' : 'key_changed';
  const content = buildContent(booking, topic, (texts) => ({
    title: texts.guestTitles[change],
    detailLines: [texts.guestDetails[change]],
  }));
  addNotification(scope, recipient, { ...content, refId: grant.id });

  // A guest who has not signed in knows of the meeting only from the invitation SMS.
  if (change === 'cancelled' && recipient.devices.length === 0) {
    const { title, body } = content.getText(recipient.locale);
    const lines = [`${booking.spaceName}: ${title}`, ...body.split('\n')];
    const text = lines.map(formatSmsName).join('\n');
    scope.outbox.smsMessages.push({ phone: grant.inviteePhone, text });
  }
}

/** The body starts with the room and the time, followed by `detailLines`. */
function buildContent(
  booking: Booking,
  topic: NotificationTopic,
  selectText: (texts: BookingTexts, locale: Locale) => { title: string; detailLines: string[] }
): NotificationContent {
  return {
    spaceId: booking.spaceId,
    topic,
    refId: booking.id,
    getText(locale) {
      const { title, detailLines } = selectText(bookingTexts[locale], locale);
      const interval = formatInterval(booking, { locale, timezone: booking.timezone });
      return { title, body: [`${booking.roomName} · ${interval}`, ...detailLines].join('\n') };
    },
  };
}
