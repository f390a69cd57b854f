import { useNavigation } from '@react-navigation/native';

import { showToast } from '../utils/showToast';

/** Returns a function that confirms a save and goes back, unless the user has already left. */
export function useFormExit(): (message: string) => void {
  const navigation = useNavigation();
  return (message) => {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  };
}
