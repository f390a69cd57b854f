import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { StoredPhoto } from '../../../components/StoredPhoto';
import { sizes } from '../../../theme/tokens';

export function PhotoCarousel({ photoUrls }: { photoUrls: string[] }) {
  const { t } = useTranslation('rooms');
  const width = useWindowDimensions().width - 2 * sizes.screen;
  const [visibleIndex, setVisibleIndex] = useState(0);
  if (photoUrls.length === 0) return null;

  return (
    <View className="overflow-hidden rounded-card">
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {photoUrls.map((photoUrl, index) => (
          <View key={photoUrl} style={{ width }}>
            <StoredPhoto
              photoUrl={photoUrl}
              size="full"
              accessibilityLabel={t('photo', { number: index + 1, total: photoUrls.length })}
              className="aspect-[7/3] w-full"
            />
          </View>
        ))}
      </ScrollView>
      {photoUrls.length > 1 && (
        <View
          aria-hidden
          className="absolute bottom-2 flex-row gap-1.5 self-center rounded-full bg-navy/50 p-1.5">
          {photoUrls.map((photoUrl, index) => (
            <View
              key={photoUrl}
              className={`h-1.5 rounded-full ${index === visibleIndex ? 'w-4 bg-card' : 'w-1.5 bg-card/60'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
