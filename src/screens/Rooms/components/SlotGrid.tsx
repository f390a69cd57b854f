import { containsTime, type TimeInterval } from '@soleira/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable, Typography } from '../../../components/ui';
import { GRID_COLUMN_COUNT, type GridSlot } from '../../../utils/slotGrid';

const CELL_STYLE = { width: `${100 / GRID_COLUMN_COUNT}%` } as const;
/** Larger text would not fit a column. */
const MAX_FONT_SCALE = 1.5;

const APPEARANCES = {
  free: { className: 'bg-card', color: 'primary' },
  selected: { className: 'bg-brand', color: 'inverse' },
  taken: { className: 'bg-divider', color: 'secondary' },
} as const;

interface SlotButtonProps {
  slot: GridSlot;
  isSelected: boolean;
  onPress: () => void;
}

function SlotButton({ slot, isSelected, onPress }: SlotButtonProps) {
  const { t } = useTranslation('rooms', { keyPrefix: 'grid' });
  const time = slot.isRepeated ? t('repeatedTime', { time: slot.clock }) : slot.clock;
  const freeAppearance = isSelected ? APPEARANCES.selected : APPEARANCES.free;
  const { className, color } = slot.isTaken ? APPEARANCES.taken : freeAppearance;

  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={slot.isTaken ? t('takenSlot', { time }) : time}
      aria-checked={isSelected}
      disabled={slot.isTaken}
      onPress={onPress}
      className={`min-h-touch grow items-center justify-center rounded-tile ${className}`}>
      <Typography
        variant={slot.isTaken ? 'body' : 'bodyBold'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className={`text-center ${slot.isTaken ? 'line-through' : ''}`}>
        {time}
      </Typography>
    </Touchable>
  );
}

interface SlotGridProps {
  slots: GridSlot[];
  selection: TimeInterval | null;
  onToggle: (slot: GridSlot) => void;
}

export function SlotGrid({ slots, selection, onToggle }: SlotGridProps) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {slots.map((slot) => (
        <View key={slot.startsAt} className="p-1" style={CELL_STYLE}>
          <SlotButton
            slot={slot}
            isSelected={selection !== null && containsTime(selection, slot.startsAt)}
            onPress={() => onToggle(slot)}
          />
        </View>
      ))}
    </View>
  );
}
