import { Switch } from 'react-native';

import { ItemRow, type ItemRowProps } from './ItemRow';
import { colors } from '../../../theme/tokens';

const TRACK_COLORS = { false: colors.secondary, true: colors.brand.DEFAULT };

interface ToggleRowProps extends Pick<ItemRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps) {
  return (
    <ItemRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.card}
        />
      }
    />
  );
}
