import { View } from 'react-native';

import { Typography } from '../../../../components/ui';

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 px-4 py-3.5">
      <Typography color="secondary">{label}</Typography>
      <Typography variant="bodyBold" className="shrink">
        {value}
      </Typography>
    </View>
  );
}
