import { View } from 'react-native';

import { Icon, TONES, Touchable, Typography, useAnnouncement, type IconName } from '../atoms';

const DEFAULT_ICONS = {
  navy: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface BannerProps {
  /** Without a message the banner renders nothing. */
  message: string | undefined;
  tone: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({ message, tone, icon = DEFAULT_ICONS[tone], onPress }: BannerProps) {
  const isResult = tone === 'danger' || tone === 'success';
  useAnnouncement(isResult ? message : undefined);
  if (!message) return null;

  const { className, color } = TONES[tone];
  const content = (
    <View
      className={`min-h-touch flex-row items-center gap-2 rounded-tile px-3.5 py-2.5 ${className}`}>
      <Icon name={icon} size={18} color={color} />
      <Typography variant="label" color={color} className="flex-1">
        {message}
      </Typography>
      {onPress && <Icon name="chevron-forward" size={18} color={color} />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}
