import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { colors } from '../../../theme/tokens';
import { Button, Icon, Touchable, Typography, useControlFill } from '../atoms';
import { BottomSheet } from './BottomSheet';

interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** Epoch milliseconds. */
  value: number;
  minValue?: number;
  maxValue?: number;
  formattedValue: string;
  timezone: string;
  minuteInterval?: 30;
  onChange: (value: number) => void;
}

/** Opens the system picker. On iOS that is a sheet, so do not put this input inside another sheet. */
export function DateTimeInput({
  mode,
  label,
  value,
  minValue,
  maxValue,
  formattedValue,
  timezone,
  minuteInterval,
  onChange,
}: DateTimeInputProps) {
  const { t, i18n } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fillClassName = useControlFill();
  const pickerProps = {
    mode,
    value: new Date(value),
    minimumDate: minValue === undefined ? undefined : new Date(minValue),
    maximumDate: maxValue === undefined ? undefined : new Date(maxValue),
    timeZoneName: timezone,
    minuteInterval,
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  };

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${label}, ${formattedValue}`}
        onPress={openPicker}
        className={`min-h-control shrink grow flex-row items-center gap-2 rounded-field px-4 ${fillClassName}`}>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="secondary" />
        <Typography variant="bodyBold" className="shrink">
          {formattedValue}
        </Typography>
      </Touchable>
      {isSheetOpen && (
        <BottomSheet
          title={label}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('done')} onPress={() => setIsSheetOpen(false)} />}>
          <View className="items-center">
            <DateTimePicker
              {...pickerProps}
              display={mode === 'date' ? 'inline' : 'spinner'}
              locale={i18n.language}
              accentColor={colors.brand.DEFAULT}
              themeVariant="light"
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}
