import { getAccessWindow, getRefundCutoff, type TimeInterval } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Typography } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

interface BookingTermsProps {
  interval: TimeInterval;
  timezone: string;
  hasDoor: boolean;
  isCharged: boolean;
}

/** When the door opens and until when a cancellation is refunded. */
export function BookingTerms({ interval, timezone, hasDoor, isCharged }: BookingTermsProps) {
  const { t } = useTranslation('rooms', { keyPrefix: 'confirm' });
  const now = useNow();
  const { formatTime, formatDayAndTime } = useTimeFormatter(timezone);
  if (!hasDoor && !isCharged) return null;

  const refundCutoff = getRefundCutoff(interval);
  const doorTerms = t('doorOpens', {
    time: formatTime(getAccessWindow(interval).startsAt, 'clock'),
  });
  const refundTerms =
    now <= refundCutoff
      ? t('refundUntil', { time: formatDayAndTime(refundCutoff) })
      : t('noRefund');

  return (
    <Typography variant="caption" color="secondary">
      {[hasDoor && doorTerms, isCharged && refundTerms].filter(Boolean).join(' ')}
    </Typography>
  );
}
