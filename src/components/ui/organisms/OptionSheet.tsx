import { View } from 'react-native';

import { ChoiceRow, type SelectOption } from '../molecules';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** One choice from a short list; choosing closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" className="-mx-4">
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            isChecked={option.value === value}
            isDisabled={option.isDisabled}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
