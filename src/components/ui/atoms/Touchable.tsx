import { TouchableOpacity, type TouchableOpacityProps } from 'react-native';

/** The base of every control: a button role and press feedback. */
export function Touchable(props: TouchableOpacityProps) {
  return <TouchableOpacity accessibilityRole="button" activeOpacity={0.7} {...props} />;
}
