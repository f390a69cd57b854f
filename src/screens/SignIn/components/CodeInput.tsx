import { SIGN_IN_CODE_LENGTH } from '@soleira/domain';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { Typography } from '../../../components/ui';

/** Long enough for a pasted SMS, from which the caller takes the digits. */
const MAX_PASTE_LENGTH = 160;

interface CodeInputProps {
  label: string;
  code: string;
  onChange: (text: string) => void;
}

export function CodeInput({ label, code, onChange }: CodeInputProps) {
  return (
    <CodeField
      autoFocus
      accessibilityLabel={label}
      value={code}
      onChangeText={onChange}
      cellCount={SIGN_IN_CODE_LENGTH}
      maxLength={MAX_PASTE_LENGTH}
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      rootStyle={{ gap: 8 }}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          className={`h-16 flex-1 items-center justify-center rounded-field border-2 bg-card ${isFocused ? 'border-navy' : 'border-transparent'}`}>
          <Typography variant="figure" maxFontSizeMultiplier={1.5}>
            {symbol}
          </Typography>
        </View>
      )}
    />
  );
}
