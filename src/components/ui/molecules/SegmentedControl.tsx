import { View } from 'react-native';

import { Chip } from '../atoms';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each option to its label instead of filling the row. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => onChange(option.value)}
          className={isCompact ? '' : 'grow'}
        />
      ))}
    </View>
  );
}
