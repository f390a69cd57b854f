import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { floatingShadow } from '../../../theme/tokens';
import { Icon, Typography } from '../atoms';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View
        className="mx-screen min-h-touch flex-row items-center gap-2 rounded-sheet bg-navy px-4 py-2"
        style={floatingShadow}>
        <Icon name="checkmark-circle" color="inverse" />
        <Typography variant="label" color="inverse" className="shrink">
          {text1}
        </Typography>
      </View>
    ),
};

/** Confirms an action whose result is not otherwise visible. Errors belong in a `Banner`. */
export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toaster() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} visibilityTime={2_500} />;
}
