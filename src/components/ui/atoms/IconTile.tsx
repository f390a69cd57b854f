import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'navy', isLarge = false }: IconTileProps) {
  const { className, color } = TONES[tone];
  const sizeClassName = isLarge ? 'size-16 rounded-card' : 'size-touch rounded-tile';
  return (
    <View className={`items-center justify-center ${sizeClassName} ${className}`}>
      <Icon name={icon} size={isLarge ? 30 : 22} color={color} />
    </View>
  );
}
