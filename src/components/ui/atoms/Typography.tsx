import { Text, type TextProps } from 'react-native';

import {
  foregroundColors,
  textStyles,
  type ForegroundColor,
  type TextVariant,
} from '../../../theme/tokens';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
}

export function Typography({
  variant = 'body',
  color = 'primary',
  style,
  ...textProps
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color: foregroundColors[color] }, style]}
      {...textProps}
    />
  );
}
