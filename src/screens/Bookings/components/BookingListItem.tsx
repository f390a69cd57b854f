import { useNavigation } from '@react-navigation/native';
import { containsTime, getLocalDay, isInAccessWindow, type Booking } from '@soleira/domain';

import { BookingStatusBadge } from './BookingStatusBadge';
import { CurrentBookingCard } from './CurrentBookingCard';
import { Card, ItemRow, SectionTitle } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../utils/text';

interface BookingListItemProps {
  booking: Booking;
  previousBooking: Booking | undefined;
  now: number;
  showsSpaceName: boolean;
}

/** A row under the title of its day, which is in the zone of the booking's own space. */
export function BookingListItem({
  booking,
  previousBooking,
  now,
  showsSpaceName,
}: BookingListItemProps) {
  const navigation = useNavigation();
  const { formatDay, formatClockRange } = useTimeFormatter(booking.timezone);
  const openDetail = () => navigation.navigate(ROUTES.BOOKING_DETAIL, { bookingId: booking.id });

  if (isInAccessWindow(booking, now)) {
    return <CurrentBookingCard booking={booking} now={now} onPress={openDetail} />;
  }

  const continuesSection =
    previousBooking !== undefined &&
    !isInAccessWindow(previousBooking, now) &&
    containsTime(getLocalDay(booking.startsAt, booking.timezone), previousBooking.startsAt);

  return (
    <>
      {!continuesSection && <SectionTitle title={formatDay(booking.startsAt, 'longDate')} />}
      <Card>
        <ItemRow
          icon="calendar-outline"
          title={booking.roomName}
          subtitle={joinCaption(formatClockRange(booking), showsSpaceName && booking.spaceName)}
          trailing={<BookingStatusBadge booking={booking} now={now} />}
          onPress={openDetail}
        />
      </Card>
    </>
  );
}
