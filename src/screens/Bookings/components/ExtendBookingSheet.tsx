import { formatDuration, getDurationMinutes, type Booking } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { CreditQuoteSummary } from '../../../components/CreditQuoteSummary';
import { LoadStatus } from '../../../components/LoadStatus';
import {
  Banner,
  BottomSheet,
  Button,
  Chip,
  HorizontalScroller,
  LabeledField,
  showToast,
} from '../../../components/ui';
import { UnbookableRoomStatus } from '../../../components/UnbookableRoomStatus';
import { useBookingExtension } from '../../../hooks/bookings/useBookingExtension';
import { useBookableRoom, type BookableRoom } from '../../../hooks/rooms/useBookableRoom';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';

interface ExtendBookingSheetProps {
  booking: Booking;
  onClose: () => void;
}

function ExtensionForm({
  booking,
  bookableRoom,
  onClose,
}: ExtendBookingSheetProps & { bookableRoom: BookableRoom }) {
  const { t } = useTranslation('bookings', { keyPrefix: 'extend' });
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { formatTime } = useTimeFormatter(booking.timezone);
  const extension = useBookingExtension(bookableRoom, booking, () => {
    onClose();
    showToast(t('done'));
  });
  const { ends, addedInterval, quote, violation, submission } = extension;

  function describeObstacle(): string {
    if (!violation) return t('taken');
    if (violation.reason === 'outside_bookable_hours') return t('closed');
    if (violation.reason === 'invalid_duration') return t('maxDuration');
    return getErrorMessage(violation);
  }

  if (!ends.data) return <LoadStatus state={ends} />;
  if (ends.data.length === 0) return <Banner tone="warning" message={describeObstacle()} />;

  return (
    <>
      <LabeledField label={t('label')}>
        <HorizontalScroller>
          {ends.data.map((endsAt) => (
            <Chip
              key={endsAt}
              role="radio"
              label={`+${formatDuration(getDurationMinutes({ ...addedInterval, endsAt }))}`}
              isSelected={endsAt === addedInterval.endsAt}
              onPress={() => extension.selectEnd(endsAt)}
            />
          ))}
        </HorizontalScroller>
      </LabeledField>
      <CreditQuoteSummary quote={quote} />
      <Banner tone="danger" message={submission.errorMessage} />
      <Button
        label={t('submit', { time: formatTime(addedInterval.endsAt, 'clock') })}
        isDisabled={!isOnline || quote.violation !== null}
        isPending={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
}

export function ExtendBookingSheet({ booking, onClose }: ExtendBookingSheetProps) {
  const { t } = useTranslation('bookings');
  const state = useBookableRoom(booking.spaceId, booking.roomId);

  return (
    <BottomSheet title={t('extend.title')} onClose={onClose}>
      {state.status === 'ready' ? (
        <ExtensionForm booking={booking} bookableRoom={state} onClose={onClose} />
      ) : (
        <UnbookableRoomStatus state={state} />
      )}
    </BottomSheet>
  );
}
