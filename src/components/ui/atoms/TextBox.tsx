import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useControlFill } from './surface';
import { colors, fonts } from '../../../theme/tokens';

const INPUT_STYLE = { fontFamily: fonts.regular, fontSize: 16, color: colors.primary };

export interface TextBoxProps extends TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  icon,
  trailing,
  hasError = false,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fillClassName = useControlFill();
  const focusClassName = isFocused ? 'border-navy' : 'border-transparent';

  return (
    <View
      className={`min-h-control flex-row items-center gap-2 rounded-field border-2 pl-4 ${trailing ? 'pr-0.5' : 'pr-4'} ${fillClassName} ${hasError ? 'border-danger' : focusClassName} ${className}`}>
      {icon && <Icon name={icon} color="secondary" />}
      <TextInput
        className={`min-w-0 flex-1 py-3 outline-none ${inputProps.multiline ? 'min-h-32' : ''}`}
        style={INPUT_STYLE}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
