import { Icon, type IconName } from './Icon';
import { useControlFill } from './surface';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled = false }: IconButtonProps) {
  const fillClassName = useControlFill();
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-touch items-center justify-center rounded-full ${isDisabled ? 'bg-divider' : fillClassName}`}>
      <Icon name={icon} color={isDisabled ? 'secondary' : 'primary'} />
    </Touchable>
  );
}
