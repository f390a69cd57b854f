import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { floatingShadow } from '../../../theme/tokens';
import { Icon, Typography } from '../atoms';

const APPEARANCES = {
  success: { icon: 'checkmark-circle', className: 'bg-navy' },
  error: { icon: 'alert-circle', className: 'bg-danger' },
} as const;

type ToastType = keyof typeof APPEARANCES;

function ToastContent({ type, message }: { type: ToastType; message: string | undefined }) {
  const { icon, className } = APPEARANCES[type];
  return (
    <View
      className={`mx-screen min-h-touch flex-row items-center gap-2 rounded-sheet px-4 py-2 ${className}`}
      style={floatingShadow}>
      <Icon name={icon} color="inverse" />
      <Typography variant="label" color="inverse" className="shrink">
        {message}
      </Typography>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastContent type="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastContent type="error" message={text1} />,
};

export function Toaster() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
