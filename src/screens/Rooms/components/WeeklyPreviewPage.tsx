import { BOOKING_HORIZON_DAYS, type TimeInterval } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { OccurrenceRow } from './OccurrenceRow';
import { CreditQuoteSummary, CreditShortfall } from '../../../components/CreditQuoteSummary';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { SubmitButton } from '../../../components/SubmitButton';
import { RowGroup, SectionTitle, Typography } from '../../../components/ui';
import { useWeeklyBooking } from '../../../hooks/bookings/useWeeklyBooking';
import type { RoomWithRules } from '../../../hooks/rooms/useRoomWithRules';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../utils/text';
import { useBookingSuccess } from '../useBookingSuccess';

interface WeeklyPreviewPageProps {
  roomWithRules: RoomWithRules;
  firstInterval: TimeInterval;
}

export function WeeklyPreviewPage({ roomWithRules, firstInterval }: WeeklyPreviewPageProps) {
  const { t } = useTranslation('rooms', { keyPrefix: 'repeat' });
  const { room, space } = roomWithRules;
  const { formatClockRange } = useTimeFormatter(space.timezone);
  const showBookingSuccess = useBookingSuccess();
  const { occurrences, selectedCount, quote, toggleWeek, submission } = useWeeklyBooking(
    roomWithRules,
    firstInterval,
    showBookingSuccess
  );

  return (
    <Page
      title={t('title')}
      subtitle={joinCaption(formatClockRange(firstInterval), room.name)}
      footer={
        <>
          <CreditShortfall quote={quote} />
          <SubmitButton
            label={t('submit', { count: selectedCount })}
            submission={submission}
            isDisabled={selectedCount === 0 || quote.violation !== null}
          />
        </>
      }>
      {occurrences.data ? (
        <>
          <CreditQuoteSummary quote={quote} />
          <SectionTitle title={t('weeks')} />
          <RowGroup>
            {occurrences.data.map((occurrence) => (
              <OccurrenceRow
                key={occurrence.weekOffset}
                occurrence={occurrence}
                timezone={space.timezone}
                isDisabled={submission.isPending}
                onToggle={() => toggleWeek(occurrence.weekOffset)}
              />
            ))}
          </RowGroup>
          <Typography variant="caption" color="secondary">
            {t('note', { dayCount: BOOKING_HORIZON_DAYS })}
          </Typography>
        </>
      ) : (
        <LoadStatus state={occurrences} />
      )}
    </Page>
  );
}
