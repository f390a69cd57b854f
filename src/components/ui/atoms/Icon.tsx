import Ionicons from '@expo/vector-icons/Ionicons';

import { foregroundColors, type ForegroundColor } from '../../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control that contains an icon carries the accessibility label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={foregroundColors[color]} />;
}
