import { containsTime, type RoomAvailability, type TimeInterval } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

interface AvailabilityBadgeProps {
  availability: RoomAvailability;
  today: TimeInterval;
  timezone: string;
}

export function AvailabilityBadge({ availability, today, timezone }: AvailabilityBadgeProps) {
  const { t } = useTranslation('rooms', { keyPrefix: 'availability' });
  const { formatTime } = useTimeFormatter(timezone);

  if (availability.status === 'free') {
    const { freeUntil } = availability;
    const endsToday = freeUntil !== null && containsTime(today, freeUntil);
    const label = endsToday ? t('freeUntil', { time: formatTime(freeUntil, 'clock') }) : t('free');
    return <Badge tone="success" label={label} />;
  }

  const { status, freeAt } = availability;
  if (freeAt === null) return <Badge label={t(status)} />;

  const time = formatTime(freeAt, 'clock');
  return containsTime(today, freeAt) ? (
    <Badge tone="warning" label={t('freeAt', { time })} />
  ) : (
    <Badge label={t('freeTomorrow', { time })} />
  );
}
