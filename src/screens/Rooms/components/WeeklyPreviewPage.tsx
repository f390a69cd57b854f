import { BOOKING_HORIZON_DAYS, type TimeInterval } from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { OccurrenceRow } from './OccurrenceRow';
import { CreditQuoteSummary, CreditShortfall } from '../../../components/CreditQuoteSummary';
import { LoadStatus } from '../../../components/LoadStatus';
import { Page } from '../../../components/Page';
import { Banner, Button, RowGroup, SectionTitle, Typography } from '../../../components/ui';
import { useWeeklyBooking } from '../../../hooks/bookings/useWeeklyBooking';
import type { BookableRoom } from '../../../hooks/rooms/useBookableRoom';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { joinCaption } from '../../../utils/text';
import { useBookingSuccess } from '../useBookingSuccess';

interface WeeklyPreviewPageProps {
  bookableRoom: BookableRoom;
  firstInterval: TimeInterval;
}

export function WeeklyPreviewPage({ bookableRoom, firstInterval }: WeeklyPreviewPageProps) {
  const { t } = useTranslation('rooms', { keyPrefix: 'repeat' });
  const { room, space } = bookableRoom;
  const isOnline = useIsOnline();
  const { formatClockRange } = useTimeFormatter(space.timezone);
  const showBookingSuccess = useBookingSuccess();
  const { occurrences, selectedCount, quote, toggleWeek, submission } = useWeeklyBooking(
    bookableRoom,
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
          <Banner tone="danger" message={submission.errorMessage} />
          <Button
            label={t('submit', { count: selectedCount })}
            isDisabled={!isOnline || selectedCount === 0 || quote.violation !== null}
            isPending={submission.isPending}
            onPress={submission.run}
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
