import { View } from 'react-native';

import { Badge, type Tone } from '../../../components/ui';

export function BadgeList({ labels, tone }: { labels: string[]; tone: Tone }) {
  if (labels.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {labels.map((label, index) => (
        <Badge key={index} label={label} tone={tone} />
      ))}
    </View>
  );
}
