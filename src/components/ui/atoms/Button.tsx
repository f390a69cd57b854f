import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { ForegroundColor } from '../../../theme/tokens';

const APPEARANCES = {
  primary: { className: 'bg-brand', color: 'inverse' },
  secondary: { className: 'bg-navy-tint', color: 'navy' },
  danger: { className: 'bg-danger', color: 'inverse' },
  dangerTint: { className: 'bg-danger-tint', color: 'danger' },
  text: { className: '', color: 'brand' },
} satisfies Record<string, { className: string; color: ForegroundColor }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  /** For a label that is ambiguous without the content around it. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isPending = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const disabledAppearance = {
    className: variant === 'text' ? '' : 'bg-divider',
    color: 'secondary',
  } as const;
  const appearance = isDisabled ? disabledAppearance : APPEARANCES[variant];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={`min-h-control flex-row items-center justify-center gap-2 rounded-full px-5 py-2 ${appearance.className} ${className}`}>
      {isPending && <Spinner color={appearance.color} />}
      {icon && !isPending && <Icon name={icon} color={appearance.color} />}
      <Typography
        variant="bodyBold"
        color={appearance.color}
        className={`shrink text-center ${isDisabled ? 'opacity-60' : ''}`}>
        {label}
      </Typography>
    </Touchable>
  );
}
