import { formatDuration, getDurationMinutes, type Booking } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { CreditQuoteSummary, CreditShortfall } from '../../../components/CreditQuoteSummary';
import { LoadStatus } from '../../../components/LoadStatus';
import { SubmitButton } from '../../../components/SubmitButton';
import {
  Banner,
  BottomSheet,
  Chip,
  HorizontalScroller,
  LabeledField,
} from '../../../components/ui';
import { useBookingExtension } from '../../../hooks/bookings/useBookingExtension';
import type { RoomWithRules } from '../../../hooks/rooms/useRoomWithRules';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { showToast } from '../../../utils/showToast';

interface ExtendBookingSheetProps {
  booking: Booking;
  roomWithRules: RoomWithRules;
  onClose: () => void;
}

export function ExtendBookingSheet({ booking, roomWithRules, onClose }: ExtendBookingSheetProps) {
  const { t } = useTranslation('bookings', { keyPrefix: 'extend' });
  const getErrorMessage = useErrorMessage();
  const { formatTime } = useTimeFormatter(booking.timezone);
  const { ends, addedInterval, quote, violation, isExtended, selectEnd, submission } =
    useBookingExtension(roomWithRules, booking, () => {
      onClose();
      showToast(t('done'));
    });

  function getUnavailableMessage(): string {
    if (!violation) return t('taken');
    if (violation.reason === 'outside_bookable_hours') return t('closed');
    if (violation.reason === 'invalid_duration') return t('maxDuration');
    return getErrorMessage(violation);
  }

  function renderContent() {
    if (isExtended) return <Banner tone="success" message={t('done')} />;
    if (!ends.data) return <LoadStatus state={ends} />;
    if (ends.data.length === 0) return <Banner tone="warning" message={getUnavailableMessage()} />;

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
                onPress={() => selectEnd(endsAt)}
              />
            ))}
          </HorizontalScroller>
        </LabeledField>
        <CreditQuoteSummary quote={quote} />
        <CreditShortfall quote={quote} />
        <SubmitButton
          label={t('submit', { time: formatTime(addedInterval.endsAt, 'clock') })}
          submission={submission}
          isDisabled={quote.violation !== null}
        />
      </>
    );
  }

  return (
    <BottomSheet title={t('title')} isPending={submission.isPending} onClose={onClose}>
      {renderContent()}
    </BottomSheet>
  );
}
