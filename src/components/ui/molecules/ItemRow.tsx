import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile, Touchable, Typography, type IconName, type Tone } from '../atoms';

export interface ItemRowProps {
  title: string;
  subtitle?: string;
  /** Truncates the subtitle; by default it wraps. */
  subtitleLineCount?: number;
  icon?: IconName;
  iconTone?: Tone;
  /** Shown instead of the icon. */
  leading?: ReactNode;
  /** Shown instead of the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ItemRow({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  isDisabled = false,
}: ItemRowProps) {
  const content = (
    <View
      className={`min-h-control flex-row items-center gap-3 px-4 py-3.5 ${isDisabled ? 'opacity-50' : ''}`}>
      {leading ?? (icon && <IconTile icon={icon} tone={iconTone} />)}
      <View className="min-w-[40%] flex-1">
        <Typography variant="bodyBold">{title}</Typography>
        {subtitle ? (
          <Typography variant="caption" color="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </View>
  );

  if (!onPress) return content;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}
