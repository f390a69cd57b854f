import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { foregroundColors, type ForegroundColor } from '../../../theme/tokens';

interface SpinnerProps {
  color?: ForegroundColor;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'brand', size = 'small' }: SpinnerProps) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('loading')}
      color={foregroundColors[color]}
      size={size}
    />
  );
}
