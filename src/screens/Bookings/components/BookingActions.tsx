import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Banner, ItemRow, RowGroup } from '../../../components/ui';
import { ROUTES } from '../../../constants/routes';
import { useCalendarExport } from '../../../hooks/bookings/useBookingActions';
import { useBookingGrants } from '../../../hooks/bookings/useBookingGrants';

interface BookingActionsProps {
  booking: Booking;
  canExtend: boolean;
  onExtend: () => void;
}

export function BookingActions({ booking, canExtend, onExtend }: BookingActionsProps) {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const hasDoor = Boolean(useBookingGrants(booking.id)?.length);
  const calendarExport = useCalendarExport(booking);

  return (
    <>
      <RowGroup>
        {hasDoor && (
          <ItemRow
            icon="people-outline"
            title={t('detail.guests')}
            subtitle={t('detail.guestsHint')}
            onPress={() => navigation.navigate(ROUTES.MEETING_GUESTS, { bookingId: booking.id })}
          />
        )}
        <ItemRow
          icon="time-outline"
          title={t('extend.action')}
          subtitle={t('extend.hint')}
          isDisabled={!canExtend}
          onPress={onExtend}
        />
        <ItemRow
          icon="calendar-outline"
          title={t('calendar.action')}
          onPress={calendarExport.run}
        />
      </RowGroup>
      <Banner tone="danger" message={calendarExport.errorMessage} />
    </>
  );
}
