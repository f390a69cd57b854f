import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATIONS_MS = { success: 2_500, error: 8_000 };

/** Reports a result that is not otherwise visible. An error on an open screen takes a `Banner`. */
export function showToast(message: string, type: keyof typeof DURATIONS_MS = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
