import { formatDuration, isBookingInProgress, MINUTE_MS, type Booking } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpenDoorButton } from '../../../components/OpenDoorButton';
import { Badge, Icon, ProgressBar, Touchable, Typography } from '../../../components/ui';
import { useBookingGrants } from '../../../hooks/bookings/useBookingGrants';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../utils/text';

interface CurrentBookingCardProps {
  booking: Booking;
  now: number;
  onPress?: () => void;
}

/** A booking inside its access window, with a button for each door of the room. */
export function CurrentBookingCard({ booking, now, onPress }: CurrentBookingCardProps) {
  const { t } = useTranslation('bookings');
  const { formatDay, formatClockRange } = useTimeFormatter(booking.timezone);
  const grants = useBookingGrants(booking.id);
  const { startsAt, endsAt } = booking;

  const formatTimeUntil = (time: number) => formatDuration(Math.ceil((time - now) / MINUTE_MS));
  const countdown = isBookingInProgress(booking, now)
    ? t('current.remaining', { duration: formatTimeUntil(endsAt) })
    : t('current.startsIn', { duration: formatTimeUntil(startsAt) });

  const summary = (
    <View>
      <View className="flex-row items-center justify-between pb-2">
        <Badge tone="inverse" label={countdown} />
        {onPress && <Icon name="chevron-forward" size={18} color="inverse" />}
      </View>
      <Typography variant="title" color="inverse" maxFontSizeMultiplier={1.4}>
        {booking.roomName}
      </Typography>
      <Typography color="inverse" className="opacity-80">
        {joinCaption(formatDay(startsAt), formatClockRange(booking))}
      </Typography>
    </View>
  );

  return (
    <View className="gap-4 rounded-card bg-navy p-5">
      {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      <ProgressBar
        isInverse
        label={t('current.progress')}
        fraction={(now - startsAt) / (endsAt - startsAt)}
      />
      {grants?.map((grant) => (
        <OpenDoorButton
          key={grant.id}
          grant={grant}
          label={
            grants.length === 1 ? t('door.open') : t('door.openNamed', { name: grant.doorName })
          }
        />
      ))}
      {grants?.length === 0 && (
        <Typography variant="caption" color="inverse" className="opacity-80">
          {t('door.none')}
        </Typography>
      )}
    </View>
  );
}
