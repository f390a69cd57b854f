import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Typography } from '../atoms';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Without it the header is a tab's: a large title at the left. */
  onBack?: () => void;
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, headerAction }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const alignmentClassName = onBack ? 'text-center' : '';
  return (
    <View className="min-h-touch flex-row items-center gap-2">
      {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
      <View className="min-w-[40%] flex-1">
        {title ? (
          <Typography
            role="heading"
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className={alignmentClassName}>
            {title}
          </Typography>
        ) : null}
        {subtitle ? (
          <Typography
            variant="caption"
            color="secondary"
            numberOfLines={1}
            className={alignmentClassName}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      <View className="min-w-touch shrink flex-row items-center justify-end gap-2">
        {headerAction}
      </View>
    </View>
  );
}
