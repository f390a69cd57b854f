import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEV_SERVER_PORT, LOOPBACK_HOST } from '../emulatorConfig';

/** The emulators and the dev server run on the computer that serves the bundle. */
function resolveDevServerUrl(): URL {
  const bundleUrl = new URL(
    Platform.OS === 'web'
      ? location.href
      : `http://${Constants.expoConfig?.hostUri ?? LOOPBACK_HOST}`
  );
  const host = bundleUrl.hostname === 'localhost' ? LOOPBACK_HOST : bundleUrl.hostname;
  return new URL(
    `http://${host}:${bundleUrl.searchParams.get('devServerPort') ?? DEV_SERVER_PORT}`
  );
}

export const devServerUrl = resolveDevServerUrl();
