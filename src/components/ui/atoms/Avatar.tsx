import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Typography } from './Typography';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const initials = (name.match(/\p{L}+/gu) ?? []).map((word) => [...word][0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, imageUrl, isLarge = false }: AvatarProps) {
  const initials = getInitials(name);
  const sizeClassName = isLarge ? 'size-24 rounded-sheet' : 'size-touch rounded-tile';
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-navy-tint ${sizeClassName}`}>
      {initials === '' ? (
        <Icon name="person-outline" color="navy" size={isLarge ? 40 : 22} />
      ) : (
        <Typography variant={isLarge ? 'title' : 'bodyBold'} color="navy" allowFontScaling={false}>
          {initials}
        </Typography>
      )}
      {imageUrl ? (
        <Image source={imageUrl} recyclingKey={imageUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
