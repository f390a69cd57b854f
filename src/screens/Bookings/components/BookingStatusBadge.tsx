import { getBookingStatus, type Booking } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui';

const TONES_BY_STATUS = {
  confirmed: 'success',
  cancelled: 'danger',
  completed: 'neutral',
} as const;

export function BookingStatusBadge({ booking, now }: { booking: Booking; now: number }) {
  const { t } = useTranslation('bookings');
  const status = getBookingStatus(booking, now);
  return <Badge tone={TONES_BY_STATUS[status]} label={t(`status.${status}`)} />;
}
