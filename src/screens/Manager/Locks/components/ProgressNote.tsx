import { View } from 'react-native';

import { Spinner, Typography, useAnnouncement } from '../../../../components/ui';

export function ProgressNote({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View className="min-h-touch flex-row items-center gap-2.5 rounded-tile bg-navy-tint px-3.5 py-2.5">
      <Spinner color="navy" />
      <Typography variant="label" color="navy" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
