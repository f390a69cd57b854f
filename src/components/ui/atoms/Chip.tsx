import { Icon, type IconName } from './Icon';
import { useControlFill } from './surface';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for an independent option. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ChipProps) {
  const fillClassName = useControlFill();
  const color = isSelected ? 'inverse' : 'secondary';
  return (
    <Touchable
      accessibilityRole={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-touch min-w-touch flex-row items-center justify-center gap-1.5 rounded-full px-4 ${isSelected ? 'bg-navy' : fillClassName} ${className}`}>
      <Typography
        variant="label"
        color={color}
        className={`shrink ${isDisabled ? 'line-through opacity-60' : ''}`}>
        {label}
      </Typography>
      {icon && <Icon name={icon} size={14} color={color} />}
    </Touchable>
  );
}
