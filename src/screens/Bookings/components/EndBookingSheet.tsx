import type { Booking } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { ConfirmSubmissionSheet } from '../../../components/ConfirmSubmissionSheet';
import { Banner } from '../../../components/ui';
import { useEarlyEnd } from '../../../hooks/bookings/useBookingActions';
import { showToast } from '../../../utils/showToast';

export function EndBookingSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation('bookings');
  const earlyEnd = useEarlyEnd(booking.id, () => {
    onClose();
    showToast(t('end.done'));
  });

  return (
    <ConfirmSubmissionSheet
      title={t('end.title')}
      message={t('end.message')}
      dismissLabel={t('cancel.dismiss')}
      label={t('end.confirm')}
      submission={earlyEnd}
      onClose={onClose}>
      {booking.creditMinutesCharged > 0 && <Banner tone="warning" message={t('end.noRefund')} />}
    </ConfirmSubmissionSheet>
  );
}
