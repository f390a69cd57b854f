import { getRandomValues, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

export interface SystemGateway {
  getDeviceName(): string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  getTimezone(): string;
  generateUuid(): string;
  generateRandomBytes(byteCount: number): Uint8Array;
  playHaptic(result: 'success' | 'error'): Promise<void>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  watchForeground(listener: (isInForeground: boolean) => void): () => void;
}

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const nativeSystem: SystemGateway = {
  getDeviceName: () => modelName ?? '',
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
  generateUuid: () => randomUUID(),
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  playHaptic: (result) => notificationAsync(HAPTIC_TYPES[result]),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  watchForeground(listener) {
    // iOS is `inactive` under a Face ID or permission prompt, which must not interrupt an opening.
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background')
    );
    return () => subscription.remove();
  },
};
