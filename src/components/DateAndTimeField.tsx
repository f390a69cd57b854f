import { View } from 'react-native';

import { DateTimeInput, LabeledField } from './ui';
import { useTimeFormatter } from '../hooks/useTimeFormatter';

interface DateAndTimeFieldProps {
  label: string;
  /** Epoch milliseconds. */
  value: number;
  timezone: string;
  minValue?: number;
  maxValue?: number;
  minuteInterval?: 30;
  errorMessage?: string;
  onChange: (value: number) => void;
}

/** Two inputs for one instant, because Android has no combined picker. */
export function DateAndTimeField({ errorMessage, ...inputProps }: DateAndTimeFieldProps) {
  const { label, value, timezone } = inputProps;
  const { formatDay, formatTime } = useTimeFormatter(timezone);
  return (
    <LabeledField label={label} errorMessage={errorMessage}>
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <DateTimeInput
            {...inputProps}
            mode="date"
            formattedValue={formatDay(value, 'dateWithWeekday')}
          />
        </View>
        <View className="flex-[2]">
          <DateTimeInput {...inputProps} mode="time" formattedValue={formatTime(value, 'clock')} />
        </View>
      </View>
    </LabeledField>
  );
}
