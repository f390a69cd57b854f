import {
  formatClockRange,
  formatDuration,
  getDurationMinutes,
  type Booking,
} from '@soleira/domain';
import { View } from 'react-native';

import { BookingStatusBadge } from './BookingStatusBadge';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { Card, Typography } from '../../../components/ui';
import { useLocale } from '../../../hooks/useLocale';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../utils/text';

interface BookingSummaryCardProps {
  booking: Booking;
  now: number;
  photoUrl: string | undefined;
}

export function BookingSummaryCard({ booking, now, photoUrl }: BookingSummaryCardProps) {
  const { startsAt, timezone } = booking;
  const locale = useLocale();
  const { formatDay, appendZoneLabel } = useTimeFormatter(timezone);
  const caption = joinCaption(
    formatDay(startsAt, 'longDate'),
    formatDuration(getDurationMinutes(booking))
  );

  return (
    <Card>
      {photoUrl ? (
        <StoredPhoto photoUrl={photoUrl} size="full" className="aspect-[3/1] w-full" />
      ) : null}
      <View className="gap-2 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Typography variant="heading" className="shrink">
            {booking.roomName}
          </Typography>
          <BookingStatusBadge booking={booking} now={now} />
        </View>
        <View>
          <Typography variant="caption" color="secondary">
            {appendZoneLabel(caption, startsAt)}
          </Typography>
          <Typography variant="figure">
            {formatClockRange(booking, { locale, timezone })}
          </Typography>
        </View>
      </View>
    </Card>
  );
}
