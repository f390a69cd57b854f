import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingTerms } from './BookingTerms';
import { CreditQuoteSummary, CreditShortfall } from '../../../components/CreditQuoteSummary';
import { Banner, BottomSheet, Button, ItemRow } from '../../../components/ui';
import {
  useBookingConfirmation,
  type BookingConfirmationOptions,
} from '../../../hooks/bookings/useBookingConfirmation';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

interface ConfirmBookingSheetProps extends BookingConfirmationOptions {
  hasDoor: boolean;
  onRepeat: () => void;
  onClose: () => void;
}

export function ConfirmBookingSheet({
  hasDoor,
  onRepeat,
  onClose,
  ...options
}: ConfirmBookingSheetProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const { interval, onBooked } = options;
  const { room, space } = options.roomWithRules;
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { formatInterval } = useTimeFormatter(space.timezone);
  const { isBooked, violation, quote, submission } = useBookingConfirmation(options);

  function renderActions() {
    if (isBooked) {
      return (
        <>
          <Banner tone="success" message={t('confirm.booked', { count: 1 })} />
          <Button label={t('confirm.showBookings')} onPress={onBooked} />
        </>
      );
    }
    if (violation) {
      return (
        <>
          <Banner tone="danger" message={getErrorMessage(violation)} />
          <Button label={t('confirm.chooseAnother')} onPress={onClose} />
        </>
      );
    }
    return (
      <>
        <Banner tone="danger" message={quote.violation ? undefined : submission.errorMessage} />
        <Button
          label={t('common:confirm')}
          isDisabled={!isOnline || quote.violation !== null}
          isPending={submission.isPending}
          onPress={submission.run}
        />
        {!quote.violation && (
          <Button
            variant="secondary"
            icon="repeat"
            label={t('repeat.title')}
            isDisabled={!isOnline || submission.isPending}
            onPress={onRepeat}
          />
        )}
      </>
    );
  }

  return (
    <BottomSheet
      title={t('confirm.title')}
      isPending={submission.isPending}
      onClose={onClose}
      footer={renderActions()}>
      <View className="-mx-4 -my-3">
        <ItemRow icon="calendar-outline" title={room.name} subtitle={formatInterval(interval)} />
      </View>
      {!isBooked && !violation && (
        <>
          <CreditQuoteSummary quote={quote} />
          <CreditShortfall quote={quote} />
          {!quote.violation && (
            <BookingTerms
              interval={interval}
              timezone={space.timezone}
              hasDoor={hasDoor}
              isCharged={quote.chargeMinutes > 0}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}
