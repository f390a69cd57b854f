import {
  calculateRefund,
  formatDuration,
  getAccessWindow,
  getRefundCutoff,
  isBookingUpcoming,
  isInAccessWindow,
  type Booking,
} from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ItemRow, RowGroup } from '../../../components/ui';
import { useBookingGrants } from '../../../hooks/bookings/useBookingGrants';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

/** When the door will open, and what the booking cost. */
export function BookingFacts({ booking, now }: { booking: Booking; now: number }) {
  const { t } = useTranslation('bookings');
  const { formatTime, formatDayAndTime } = useTimeFormatter(booking.timezone);
  const grants = useBookingGrants(booking.id);
  const isUpcoming = isBookingUpcoming(booking, now);
  const showsDoor = isUpcoming && !isInAccessWindow(booking, now) && grants !== undefined;
  const isCharged = booking.creditMinutesCharged > 0;
  if (!showsDoor && !isCharged) return null;

  function describeRefund(): string | undefined {
    if (booking.status === 'cancelled') {
      return booking.creditMinutesRefunded > 0
        ? t('detail.refunded', { duration: formatDuration(booking.creditMinutesRefunded) })
        : t('detail.notRefunded');
    }
    if (!isUpcoming) return undefined;
    return calculateRefund(booking, 'booker', now).refundMinutes > 0
      ? t('detail.refundUntil', { time: formatDayAndTime(getRefundCutoff(booking)) })
      : t('detail.notRefundable');
  }

  const accessClock = formatTime(getAccessWindow(booking).startsAt, 'clock');
  return (
    <RowGroup>
      {showsDoor && (
        <ItemRow
          icon="key-outline"
          iconTone="neutral"
          title={t('door.title')}
          subtitle={grants.length > 0 ? t('door.opensAt', { time: accessClock }) : t('door.none')}
        />
      )}
      {isCharged && (
        <ItemRow
          icon="wallet-outline"
          iconTone="neutral"
          title={t('detail.charged', { duration: formatDuration(booking.creditMinutesCharged) })}
          subtitle={describeRefund()}
        />
      )}
    </RowGroup>
  );
}
