import {
  formatClockRange,
  intersectIntervals,
  type RoomBlock,
  type TimeInterval,
} from '@soleira/domain';
import { useTranslation } from 'react-i18next';

import { Card, ItemRow } from '../../../../components/ui';
import { useLocale } from '../../../../hooks/useLocale';
import { joinCaption } from '../../../../utils/text';

interface AgendaBlockRowProps {
  block: RoomBlock;
  day: TimeInterval;
  timezone: string;
  onPress?: () => void;
}

export function AgendaBlockRow({ block, day, timezone, onPress }: AgendaBlockRowProps) {
  const { t } = useTranslation('agenda');
  const locale = useLocale();
  const coversDay = block.startsAt <= day.startsAt && block.endsAt >= day.endsAt;
  const blockedHours = intersectIntervals(block, day) ?? block;
  return (
    <Card>
      <ItemRow
        icon="construct-outline"
        iconTone="warning"
        title={coversDay ? t('allDay') : formatClockRange(blockedHours, { locale, timezone })}
        subtitle={joinCaption(t('blocked'), block.reason)}
        onPress={onPress}
      />
    </Card>
  );
}
