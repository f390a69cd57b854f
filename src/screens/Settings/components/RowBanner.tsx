import { View } from 'react-native';

import { Banner } from '../../../components/ui';

interface RowBannerProps {
  tone: 'danger' | 'warning';
  message: string | undefined;
}

/** A banner inside a card, under the row that it explains. */
export function RowBanner({ tone, message }: RowBannerProps) {
  if (!message) return null;
  return (
    <View className="px-4 pb-3.5">
      <Banner tone={tone} message={message} />
    </View>
  );
}
