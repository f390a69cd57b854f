import { DAY_MS, formatMinuteOfDay, getLocalWeekday, type Space } from '@soleira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SlotGrid } from './SlotGrid';
import { LoadStatus } from '../../../components/LoadStatus';
import {
  Banner,
  Icon,
  SectionTitle,
  StatusMessage,
  Touchable,
  Typography,
} from '../../../components/ui';
import type { SlotPicker } from '../../../hooks/rooms/useSlotPicker';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { countEarlySlots } from '../../../utils/slotGrid';
import { capitalizeText, joinCaption } from '../../../utils/text';

/** `08:00 – 18:00`; empty if the space's hours are unrestricted. */
function formatBookableHours({ bookableHours, timezone }: Space, dayStart: number): string {
  const dayOfWeek = getLocalWeekday(dayStart, timezone);
  return (bookableHours ?? [])
    .filter(({ weekday }) => weekday === dayOfWeek)
    .map(
      (hours) => `${formatMinuteOfDay(hours.startMinute)} – ${formatMinuteOfDay(hours.endMinute)}`
    )
    .join(', ');
}

export function DaySchedule({ space, picker }: { space: Space; picker: SlotPicker }) {
  const { t } = useTranslation('rooms', { keyPrefix: 'grid' });
  const { formatTime, zoneLabel } = useTimeFormatter(space.timezone);
  const [showsEarlySlots, setShowsEarlySlots] = useState(false);
  const { day, daySlots, nextDaySlots, selection, toggleSlot } = picker;

  if (!daySlots.data) return <LoadStatus state={daySlots} />;
  if (daySlots.data.length === 0) {
    return (
      <StatusMessage icon="moon-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
    );
  }

  const hiddenCount = showsEarlySlots ? 0 : countEarlySlots(daySlots.data);
  const hours = formatBookableHours(space, day.startsAt);

  return (
    <>
      <View className="-my-3 min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <SectionTitle
          title={joinCaption(capitalizeText(formatTime(day.startsAt, 'month')), zoneLabel)}
        />
        {hiddenCount > 0 && (
          <Touchable
            onPress={() => setShowsEarlySlots(true)}
            className="min-h-touch flex-row items-center gap-1 pt-1">
            <Typography variant="label" color="brand">
              {t('showEarlier')}
            </Typography>
            <Icon name="chevron-up" size={14} color="brand" />
          </Touchable>
        )}
      </View>
      {day.endsAt - day.startsAt !== DAY_MS && <Banner tone="navy" message={t('clockChange')} />}
      <SlotGrid
        slots={daySlots.data.slice(hiddenCount)}
        selection={selection}
        onToggle={toggleSlot}
      />
      {nextDaySlots.length > 0 && (
        <>
          <SectionTitle
            title={t('afterMidnight', { date: formatTime(day.endsAt, 'dateWithWeekday') })}
          />
          <SlotGrid slots={nextDaySlots} selection={selection} onToggle={toggleSlot} />
        </>
      )}
      {hours !== '' && (
        <Typography variant="caption" color="secondary" className="text-center">
          {t('hours', { hours })}
        </Typography>
      )}
    </>
  );
}
