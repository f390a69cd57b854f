import type { PushPlatform } from '@soleira/domain';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPermission, type Permission } from './permission';
import { logError } from '../utils/logError';

/** Equals `defaultChannel` in app.config.js. */
const CHANNEL_ID = 'inbox';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

interface PushRegistration {
  /** The APNs or FCM token. */
  token: string;
  platform: PushPlatform;
}

export interface PushGateway {
  permission: Permission;
  /**
   * Needs no permission. Returns null if the system issues no token, as in an Android build without
   * `googleServicesFile`. `channelName` is the label in Android's notification settings.
   */
  register(channelName: string): Promise<PushRegistration | null>;
  /**
   * Calls `handler` once with the data of each notification that the user taps, including the one
   * that launched the app. Returns a function that unsubscribes.
   */
  onMessage(handler: (data: unknown) => void): () => void;
}

export const nativePush: PushGateway = {
  permission: createExpoPermission(getPermissionsAsync, requestPermissionsAsync),

  async register(channelName) {
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    if (platform === 'android') {
      const channel = { name: channelName, importance: AndroidImportance.HIGH };
      await setNotificationChannelAsync(CHANNEL_ID, channel);
    }
    try {
      return { token: (await getDevicePushTokenAsync()).data, platform };
    } catch (error) {
      logError(error);
      return null;
    }
  },

  onMessage(handler) {
    function consumeResponse({ notification }: NotificationResponse): void {
      // The native module would return the same response to the next subscriber.
      clearLastNotificationResponse();
      handler(notification.request.content.data);
    }

    // Without a handler, the system hides a notification that arrives in the foreground.
    setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscription = addNotificationResponseReceivedListener(consumeResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) consumeResponse(launchResponse);

    return () => {
      subscription.remove();
      setNotificationHandler(null);
    };
  },
};
