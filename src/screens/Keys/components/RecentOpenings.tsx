import type { AccessResult } from '@soleira/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStatus } from '../../../components/LoadStatus';
import { Badge, Card, ItemRow, RowGroup, Typography, type Tone } from '../../../components/ui';
import { useRecentOpenings } from '../../../hooks/opening/useRecentOpenings';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { capitalizeText, joinCaption } from '../../../utils/text';

const RESULT_TONES: Record<AccessResult, Tone> = {
  opened: 'success',
  denied: 'danger',
  timeout: 'warning',
  error: 'danger',
};

interface RecentOpeningsProps {
  doorId: string;
  timezone: string;
}

/** Memoized, because the screen renders on each clock tick and zone arithmetic is slow on Hermes. */
export const RecentOpenings = memo(function RecentOpenings({
  doorId,
  timezone,
}: RecentOpeningsProps) {
  const { t } = useTranslation('keys');
  const openings = useRecentOpenings(doorId);
  const formatter = useTimeFormatter(timezone);

  if (!openings.data) return <LoadStatus state={openings} />;
  if (openings.data.length === 0) {
    return (
      <Card className="p-4">
        <Typography color="secondary">{t('history.empty')}</Typography>
      </Card>
    );
  }
  return (
    <RowGroup>
      {openings.data.map(({ attemptId, at, channel, result, isQueued }) => (
        <ItemRow
          key={attemptId}
          title={capitalizeText(formatter.formatDayAndTime(at))}
          subtitle={joinCaption(t(`channel.${channel}`), isQueued && t('history.queued'))}
          trailing={<Badge tone={RESULT_TONES[result]} label={t(`history.result.${result}`)} />}
        />
      ))}
    </RowGroup>
  );
});
