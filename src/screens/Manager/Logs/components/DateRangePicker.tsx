import { getLocalDay, type TimeInterval } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, DateTimeInput, HorizontalScroller, Typography } from '../../../../components/ui';
import { useDatePresets } from '../../../../hooks/logs/useDatePresets';
import { useTimeFormatter } from '../../../../hooks/useTimeFormatter';
import { DATE_PRESET_NAMES } from '../../../../utils/datePresets';
import { buildDayRange } from '../../../../utils/timeRanges';

interface DateRangePickerProps {
  /** Whole days in `timezone`. */
  range: TimeInterval;
  timezone: string;
  onChange: (range: TimeInterval) => void;
}

/** Moving one end past the other moves both, so the range is never empty. */
export function DateRangePicker({ range, timezone, onChange }: DateRangePickerProps) {
  const { t } = useTranslation('logs');
  const { formatDay } = useTimeFormatter(timezone);
  const presets = useDatePresets(timezone);
  const firstDay = range.startsAt;
  const lastDay = getLocalDay(range.endsAt - 1, timezone).startsAt;

  return (
    <View className="gap-2">
      <HorizontalScroller>
        {DATE_PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`dates.${name}`)}
            isSelected={
              presets[name].startsAt === range.startsAt && presets[name].endsAt === range.endsAt
            }
            onPress={() => onChange(presets[name])}
          />
        ))}
      </HorizontalScroller>
      <View className="flex-row items-center gap-2">
        <DateTimeInput
          mode="date"
          label={t('dates.firstDay')}
          value={firstDay}
          formattedValue={formatDay(firstDay)}
          timezone={timezone}
          onChange={(time) => onChange(buildDayRange(time, Math.max(time, lastDay), timezone))}
        />
        <Typography aria-hidden color="secondary">
          –
        </Typography>
        <DateTimeInput
          mode="date"
          label={t('dates.lastDay')}
          value={lastDay}
          formattedValue={formatDay(lastDay)}
          timezone={timezone}
          onChange={(time) => onChange(buildDayRange(Math.min(time, firstDay), time, timezone))}
        />
      </View>
    </View>
  );
}
