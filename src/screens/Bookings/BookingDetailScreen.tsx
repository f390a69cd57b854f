import { useTranslation } from 'react-i18next';

import { BookingDetailPage } from './components/BookingDetailPage';
import { LoadStatus } from '../../components/LoadStatus';
import { Page } from '../../components/Page';
import { useOwnBooking } from '../../hooks/bookings/useOwnBookings';
import type { ScreenProps } from '../../navigation/types';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>) {
  const { t } = useTranslation('bookings');
  const booking = useOwnBooking(route.params.bookingId);

  if (booking.data) return <BookingDetailPage key={booking.data.id} booking={booking.data} />;
  return (
    <Page title={t('detail.title')}>
      <LoadStatus state={booking} />
    </Page>
  );
}
