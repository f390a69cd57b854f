import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { LabeledField, TextBox } from '../../../../components/ui';
import type { RoomFormValues } from '../../../../hooks/managedRooms/useRoomForm';

const MAX_TEXT_LENGTH = 5;

interface IntegerFieldProps {
  control: Control<RoomFormValues>;
  name: 'capacity' | 'creditsPerHour';
  label: string;
  invalidMessage: string;
}

/** Shows the text as typed. Anything but digits becomes NaN, so `1.000` is refused, not read as 1. */
export function IntegerField({ control, name, label, invalidMessage }: IntegerFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [text, setText] = useState(String(value));

  function changeText(nextText: string) {
    setText(nextText);
    onChange(/^\d+$/.test(nextText.trim()) ? Number(nextText) : NaN);
  }

  return (
    <View className="flex-1">
      <LabeledField label={label} errorMessage={fieldState.invalid ? invalidMessage : undefined}>
        <TextBox
          ref={ref}
          accessibilityLabel={label}
          value={text}
          onChangeText={changeText}
          hasError={fieldState.invalid}
          inputMode="numeric"
          maxLength={MAX_TEXT_LENGTH}
          returnKeyType="done"
          selectTextOnFocus
        />
      </LabeledField>
    </View>
  );
}
