import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { className, color } = TONES[tone];
  return (
    <View className={`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${className}`}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Typography variant="badge" color={color} className="shrink">
        {label}
      </Typography>
    </View>
  );
}
