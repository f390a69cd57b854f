import type { PhotoSize } from '@soleira/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from './ui';
import { usePhotoUrl } from '../hooks/usePhotoUrl';

interface StoredPhotoProps {
  photoUrl: string | undefined;
  size: PhotoSize;
  /** Sets the dimensions and corners. */
  className: string;
  accessibilityLabel?: string;
}

/** Shows an icon while the photo loads, when it fails and when there is none. */
export function StoredPhoto({ photoUrl, size, className, accessibilityLabel }: StoredPhotoProps) {
  const url = usePhotoUrl(photoUrl, size);
  return (
    <View className={`items-center justify-center overflow-hidden bg-navy-tint ${className}`}>
      <Icon name="image-outline" size={32} color="secondary" />
      {url ? (
        <Image
          source={url}
          recyclingKey={url}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
