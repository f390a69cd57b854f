import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Spinner, Touchable, Typography, useAnnouncement } from '../../../components/ui';

const APPEARANCES = {
  ready: {
    ringClassName: 'bg-brand/10',
    className: 'bg-brand',
    icon: 'lock-closed',
    labelKey: 'open.action',
  },
  invalid: {
    ringClassName: 'bg-page',
    className: 'bg-secondary',
    icon: 'lock-closed',
    labelKey: 'open.action',
  },
  pending: {
    ringClassName: 'bg-brand/10',
    className: 'bg-brand',
    icon: null,
    labelKey: 'open.pending',
  },
  opened: {
    ringClassName: 'bg-success-tint',
    className: 'bg-success',
    icon: 'checkmark',
    labelKey: 'open.opened',
  },
} as const;

interface RoundOpenButtonProps {
  /** An `invalid` button can still be pressed: the lock or the server decides, not the phone's clock. */
  appearance: keyof typeof APPEARANCES;
  onPress: () => void;
}

export function RoundOpenButton({ appearance, onPress }: RoundOpenButtonProps) {
  const { t } = useTranslation('keys');
  const { ringClassName, className, icon, labelKey } = APPEARANCES[appearance];
  const isDisabled = appearance === 'pending' || appearance === 'opened';
  useAnnouncement(isDisabled ? t(labelKey) : undefined);

  return (
    <View className={`rounded-full p-4 ${ringClassName}`}>
      <Touchable
        accessibilityLabel={t(labelKey)}
        aria-busy={appearance === 'pending'}
        disabled={isDisabled}
        onPress={onPress}
        className={`size-[180px] items-center justify-center gap-1 rounded-full px-4 ${className}`}>
        <View className="h-[60px] justify-center">
          {icon ? (
            <Icon name={icon} size={56} color="inverse" />
          ) : (
            <Spinner size="large" color="inverse" />
          )}
        </View>
        <Typography
          variant="subtitle"
          color="inverse"
          maxFontSizeMultiplier={1.4}
          className="text-center">
          {t(labelKey)}
        </Typography>
      </Touchable>
    </View>
  );
}
