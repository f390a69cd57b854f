import { formatPhone, MAX_PHONE_LENGTH, parsePhone } from '@soleira/domain';
import { formatIncompletePhoneNumber, getCountryCallingCode } from 'libphonenumber-js/max';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhoneEntry } from '../../utils/phoneEntry';
import {
  Icon,
  LabeledField,
  TextBox,
  Touchable,
  Typography,
  useControlFill,
  type TextBoxProps,
} from '../ui';
import { CountrySheet } from './CountrySheet';

interface PhoneInputProps extends Omit<TextBoxProps, 'value' | 'onChange'> {
  label: string;
  value: PhoneEntry;
  onChange: (value: PhoneEntry) => void;
  /** True once the user has tried to submit; an invalid number then shows its reason. */
  showsError: boolean;
}

/** Formats only while a digit is appended, so deleting and editing in the middle stay natural. */
function formatWhileTyping(text: string, previous: PhoneEntry): string {
  const isAppendingDigit = text.slice(0, -1) === previous.text && /^[\d\s()+-]*\d$/.test(text);
  return isAppendingDigit ? formatIncompletePhoneNumber(text, previous.country) : text;
}

/** A country picker and a number. The hint shows the number exactly as it will be used. */
export function PhoneInput({ label, value, onChange, showsError, ...inputProps }: PhoneInputProps) {
  const { t } = useTranslation(['common', 'errors']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fillClassName = useControlFill();
  const result = parsePhone(value.text, value.country);
  const errorMessage = showsError && !result.isValid ? t(`errors:${result.reason}`) : undefined;
  const countryLabel = `${value.country} +${getCountryCallingCode(value.country)}`;

  return (
    <LabeledField
      label={label}
      errorMessage={errorMessage}
      hint={result.isValid ? t('phone.preview', { phone: formatPhone(result.phone) }) : undefined}>
      <View className="flex-row gap-2">
        <Touchable
          accessibilityLabel={`${t('phone.country')}, ${countryLabel}`}
          onPress={() => setIsSheetOpen(true)}
          className={`flex-row items-center gap-1 rounded-field px-3.5 ${fillClassName}`}>
          <Typography variant="bodyBold" maxFontSizeMultiplier={1.3}>
            {countryLabel}
          </Typography>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        <TextBox
          className="flex-1"
          accessibilityLabel={label}
          keyboardType="phone-pad"
          autoComplete="off"
          maxLength={MAX_PHONE_LENGTH}
          value={value.text}
          hasError={errorMessage !== undefined}
          onChangeText={(text) => onChange({ ...value, text: formatWhileTyping(text, value) })}
          {...inputProps}
        />
      </View>
      {isSheetOpen && (
        <CountrySheet
          country={value.country}
          onChange={(country) => onChange({ ...value, country })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </LabeledField>
  );
}
