import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';

import { androidPermission, iosPermission } from './bluetoothPermission';
import { BleModule } from '../../../tests/support/nativeBleModule';

jest.mock('react-native-ble-plx/src/BleModule', () =>
  jest.requireActual('../../../tests/support/nativeBleModule')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

beforeEach(() => AsyncStorage.clear());

describe('iosPermission', () => {
  it('is undetermined before a request, without a native call that would prompt', async () => {
    expect(await iosPermission.getStatus()).toBe('undetermined');
    expect(BleModule.state).not.toHaveBeenCalled();
  });

  it.each([
    ['Unauthorized', 'denied'],
    ['PoweredOff', 'granted'],
  ])('waits out the state Unknown and maps %s to %s', async (nativeState, expectedStatus) => {
    BleModule.state.mockResolvedValue('Unknown');

    const status = iosPermission.request();
    DeviceEventEmitter.emit('StateChangeEvent', 'Unknown');
    DeviceEventEmitter.emit('StateChangeEvent', nativeState);

    expect(await status).toBe(expectedStatus);
  });

  it('reads the current authorization after a request', async () => {
    BleModule.state.mockResolvedValueOnce('PoweredOn').mockResolvedValueOnce('Unauthorized');
    await iosPermission.request();

    expect(await iosPermission.getStatus()).toBe('denied');
  });
});

describe('androidPermission', () => {
  function mockAndroid({ apiLevel, isGranted }) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockClear().mockResolvedValue({});
  }

  it('requests the scan and connect permissions on Android 12', async () => {
    const requestMultiple = mockAndroid({ apiLevel: 31, isGranted: true });

    expect(await androidPermission.request()).toBe('granted');
    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  it('is denied only after a request', async () => {
    mockAndroid({ apiLevel: 31, isGranted: false });

    expect(await androidPermission.getStatus()).toBe('undetermined');
    expect(await androidPermission.request()).toBe('denied');
  });

  it('is granted without a prompt on Android 11', async () => {
    const requestMultiple = mockAndroid({ apiLevel: 30, isGranted: false });

    expect(await androidPermission.request()).toBe('granted');
    expect(requestMultiple).not.toHaveBeenCalled();
  });
});
