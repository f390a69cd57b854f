import {
  formatClockRange,
  isBookingInProgress,
  isBookingUpcoming,
  type Booking,
} from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, ItemRow } from '../../../../components/ui';
import { useLocale } from '../../../../hooks/useLocale';

interface AgendaBookingRowProps {
  booking: Booking;
  bookerName: string;
  now: number;
  onPress?: () => void;
}

export function AgendaBookingRow({ booking, bookerName, now, onPress }: AgendaBookingRowProps) {
  const { t } = useTranslation('agenda');
  const locale = useLocale();

  function renderBadge() {
    if (isBookingInProgress(booking, now)) return <Badge tone="success" label={t('inProgress')} />;
    return isBookingUpcoming(booking, now) ? undefined : <Badge label={t('ended')} />;
  }

  return (
    <Card>
      <ItemRow
        leading={<Avatar name={bookerName} />}
        title={formatClockRange(booking, { locale, timezone: booking.timezone })}
        subtitle={bookerName}
        trailing={renderBadge()}
        onPress={onPress}
      />
    </Card>
  );
}
