import {
  calculateRefund,
  findCancellationViolation,
  formatDuration,
  type Booking,
} from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet } from '../../../components/ui';
import { useBookingCancellation } from '../../../hooks/bookings/useBookingActions';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { showToast } from '../../../utils/showToast';

function RefundNotice({ booking, now }: { booking: Booking; now: number }) {
  const { t } = useTranslation('bookings', { keyPrefix: 'cancel' });
  const { refundMinutes, expiredAllowanceMinutes } = calculateRefund(booking, 'booker', now);
  const forfeitedMinutes = booking.creditMinutesCharged - refundMinutes - expiredAllowanceMinutes;

  function describeMinutes(key: 'refund' | 'noRefund' | 'expiredAllowance', minutes: number) {
    return minutes > 0 ? t(key, { duration: formatDuration(minutes) }) : undefined;
  }

  return (
    <>
      <Banner tone="success" message={describeMinutes('refund', refundMinutes)} />
      <Banner tone="warning" message={describeMinutes('noRefund', forfeitedMinutes)} />
      <Banner
        tone="warning"
        message={describeMinutes('expiredAllowance', expiredAllowanceMinutes)}
      />
    </>
  );
}

interface CancelBookingSheetProps {
  booking: Booking;
  now: number;
  onClose: () => void;
}

export function CancelBookingSheet({ booking, now, onClose }: CancelBookingSheetProps) {
  const { t } = useTranslation('bookings', { keyPrefix: 'cancel' });
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const cancellation = useBookingCancellation(booking.id, () => {
    onClose();
    showToast(t('done'));
  });
  const violation = cancellation.isPending
    ? null
    : findCancellationViolation(booking, 'booker', now);

  return (
    <ConfirmSheet
      title={t('title')}
      message={t('keys')}
      dismissLabel={t('dismiss')}
      errorMessage={violation ? getErrorMessage(violation) : cancellation.errorMessage}
      confirmButton={{
        variant: 'danger',
        label: t('action'),
        isDisabled: !isOnline || violation !== null,
        isPending: cancellation.isPending,
        onPress: cancellation.run,
      }}
      onClose={onClose}>
      {!violation && <RefundNotice booking={booking} now={now} />}
    </ConfirmSheet>
  );
}
