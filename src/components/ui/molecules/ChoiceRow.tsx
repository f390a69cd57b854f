import { Icon, Touchable } from '../atoms';
import { ItemRow, type ItemRowProps } from './ItemRow';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

interface ChoiceRowProps extends Pick<ItemRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isChecked: boolean;
  onPress: () => void;
  role?: keyof typeof ICONS;
}

export function ChoiceRow({ isChecked, onPress, role = 'checkbox', ...rowProps }: ChoiceRowProps) {
  const icon = isChecked ? ICONS[role].checked : ICONS[role].unchecked;
  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={isChecked}
      disabled={rowProps.isDisabled}
      onPress={() => onPress()}>
      <ItemRow
        {...rowProps}
        trailing={<Icon name={icon} size={24} color={isChecked ? 'brand' : 'secondary'} />}
      />
    </Touchable>
  );
}
