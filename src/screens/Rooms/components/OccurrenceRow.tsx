import { useTranslation } from 'react-i18next';

import { Badge, ChoiceRow, ItemRow } from '../../../components/ui';
import type { OccurrencePreview } from '../../../hooks/bookings/useWeeklyBooking';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { capitalizeText } from '../../../utils/text';

const TONES_BY_STATUS = { taken: 'warning', closed: 'neutral', booked: 'success' } as const;

interface OccurrenceRowProps {
  occurrence: OccurrencePreview;
  timezone: string;
  isDisabled: boolean;
  onToggle: () => void;
}

export function OccurrenceRow({ occurrence, timezone, isDisabled, onToggle }: OccurrenceRowProps) {
  const { t } = useTranslation('rooms');
  const { formatTime } = useTimeFormatter(timezone);
  const { startsAt, status, isSelected } = occurrence;
  const title = capitalizeText(formatTime(startsAt, 'dateWithWeekday'));

  if (status === 'free') {
    return (
      <ChoiceRow title={title} isChecked={isSelected} isDisabled={isDisabled} onPress={onToggle} />
    );
  }
  return (
    <ItemRow
      title={title}
      trailing={<Badge tone={TONES_BY_STATUS[status]} label={t(`repeat.status.${status}`)} />}
    />
  );
}
