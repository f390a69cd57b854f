import { View } from 'react-native';

import { Typography, useControlFill } from '../atoms';

interface StatTileProps {
  label: string;
  value: string;
}

/** A large figure under a small label. Tiles in a `flex-row` share its width. */
export function StatTile({ label, value }: StatTileProps) {
  const fillClassName = useControlFill();
  return (
    <View accessible className={`flex-1 justify-between rounded-card p-4 ${fillClassName}`}>
      <Typography variant="caption" color="secondary">
        {label}
      </Typography>
      <Typography variant="figure">{value}</Typography>
    </View>
  );
}
