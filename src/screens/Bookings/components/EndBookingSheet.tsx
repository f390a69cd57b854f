import type { Booking } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet, showToast } from '../../../components/ui';
import { useEarlyEnd } from '../../../hooks/bookings/useBookingActions';
import { useIsOnline } from '../../../hooks/useConnectivity';

export function EndBookingSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation('bookings');
  const isOnline = useIsOnline();
  const earlyEnd = useEarlyEnd(booking.id, () => {
    onClose();
    showToast(t('end.done'));
  });

  return (
    <ConfirmSheet
      title={t('end.title')}
      message={t('end.message')}
      dismissLabel={t('cancel.dismiss')}
      errorMessage={earlyEnd.errorMessage}
      confirmButton={{
        variant: 'danger',
        label: t('end.confirm'),
        isDisabled: !isOnline,
        isPending: earlyEnd.isPending,
        onPress: earlyEnd.run,
      }}
      onClose={onClose}>
      {booking.creditMinutesCharged > 0 && <Banner tone="warning" message={t('end.noRefund')} />}
    </ConfirmSheet>
  );
}
