import type { TimeInterval } from '@soleira/domain';
import { memo, useState } from 'react';
import { FlatList } from 'react-native';

import { Touchable, Typography, useControlFill } from './ui';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import { sizes } from '../theme/tokens';
import { capitalizeText } from '../utils/text';

const DAY_GAP = 8;
const DAY_STRIDE = sizes.control + DAY_GAP;
const DAY_STYLE = { width: sizes.control, marginRight: DAY_GAP };
const LIST_STYLE = { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screen };
const CONTENT_STYLE = { paddingLeft: sizes.screen, paddingRight: sizes.screen - DAY_GAP };
/** Larger text would not fit the fixed width. */
const MAX_FONT_SCALE = 1.5;

interface DayButtonProps {
  day: TimeInterval;
  timezone: string;
  isSelected: boolean;
  onSelect: (day: TimeInterval) => void;
}

const DayButton = memo(function DayButton({ day, timezone, isSelected, onSelect }: DayButtonProps) {
  const { formatTime } = useTimeFormatter(timezone);
  const fillClassName = useControlFill();
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={formatTime(day.startsAt, 'longDate')}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      style={DAY_STYLE}
      className={`items-center rounded-field py-1.5 ${isSelected ? 'bg-navy' : fillClassName}`}>
      <Typography
        variant="caption"
        color={isSelected ? 'inverse' : 'secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {capitalizeText(formatTime(day.startsAt, 'weekday'))}
      </Typography>
      <Typography
        variant="subtitle"
        color={isSelected ? 'inverse' : 'primary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatTime(day.startsAt, 'dayOfMonth')}
      </Typography>
    </Touchable>
  );
});

interface DayPickerProps {
  /** Local days of `timezone`, in order. */
  days: TimeInterval[];
  selectedDay: TimeInterval;
  timezone: string;
  onChange: (day: TimeInterval) => void;
}

/** A row of days that scrolls to the screen's edges and opens at the day before `selectedDay`. */
export function DayPicker({ days, selectedDay, timezone, onChange }: DayPickerProps) {
  const selectedIndex = days.findIndex(({ startsAt }) => startsAt === selectedDay.startsAt);
  const [initialIndex] = useState(Math.max(selectedIndex - 1, 0));
  return (
    <FlatList
      horizontal
      role="radiogroup"
      data={days}
      keyExtractor={({ startsAt }) => String(startsAt)}
      renderItem={({ item, index }) => (
        <DayButton
          day={item}
          timezone={timezone}
          isSelected={index === selectedIndex}
          onSelect={onChange}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: DAY_STRIDE, offset: index * DAY_STRIDE })}
      initialScrollIndex={initialIndex}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={LIST_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
