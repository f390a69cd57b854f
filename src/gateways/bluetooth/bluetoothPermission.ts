import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';

import type { Permission, PermissionStatus } from '../permission';
import { watchBluetoothState } from './bleManager';

/** Neither react-native-ble-plx nor PermissionsAndroid can tell "not asked yet" from "denied". */
const REQUESTED_STORAGE_KEY = 'soleira.bluetoothPermissionRequested';
const ANDROID_12_API_LEVEL = 31;
const ANDROID_PERMISSIONS = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
] as const;

/** These versions grant Bluetooth at installation, and gate scanning on location instead. */
export function isBeforeAndroid12(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL;
}

async function wasRequested(): Promise<boolean> {
  return (await AsyncStorage.getItem(REQUESTED_STORAGE_KEY)) !== null;
}

async function getAndroidStatus(): Promise<PermissionStatus> {
  if (isBeforeAndroid12()) return 'granted';
  const results = await Promise.all(
    ANDROID_PERMISSIONS.map((name) => PermissionsAndroid.check(name))
  );
  if (results.every(Boolean)) return 'granted';
  return (await wasRequested()) ? 'denied' : 'undetermined';
}

/** Prompts if the user has not answered yet: the state is `Unknown` until then. */
function readIosAuthorization(): Promise<PermissionStatus> {
  return new Promise((resolve) => {
    const stopWatching = watchBluetoothState((state) => {
      stopWatching();
      resolve(state === 'unauthorized' ? 'denied' : 'granted');
    });
  });
}

export const androidPermission: Permission = {
  getStatus: getAndroidStatus,
  async request() {
    if (!isBeforeAndroid12()) await PermissionsAndroid.requestMultiple([...ANDROID_PERMISSIONS]);
    await AsyncStorage.setItem(REQUESTED_STORAGE_KEY, 'true');
    return getAndroidStatus();
  },
};

export const iosPermission: Permission = {
  getStatus: async () => ((await wasRequested()) ? readIosAuthorization() : 'undetermined'),
  async request() {
    const status = await readIosAuthorization();
    await AsyncStorage.setItem(REQUESTED_STORAGE_KEY, 'true');
    return status;
  },
};
