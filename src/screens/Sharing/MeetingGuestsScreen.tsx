import { useTranslation } from 'react-i18next';

import { MeetingGuestList } from './components/MeetingGuestList';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { useOwnBooking } from '../../hooks/bookings/useOwnBookings';
import type { ScreenProps } from '../../navigation/types';

export function MeetingGuestsScreen({ route }: ScreenProps<'MeetingGuests'>) {
  const { t } = useTranslation('sharing');
  const booking = useOwnBooking(route.params.bookingId);

  if (booking.data) return <MeetingGuestList booking={booking.data} />;
  return (
    <Page title={t('meeting.title')}>
      <LoadStatus state={booking} />
    </Page>
  );
}
