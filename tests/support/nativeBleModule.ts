import { DeviceEventEmitter } from 'react-native';

export { NativeEventEmitter as EventEmitter } from 'react-native';

const METHOD_NAMES = [
  'addListener',
  'removeListeners',
  'createClient',
  'state',
  'startDeviceScan',
  'stopDeviceScan',
  'isDeviceConnected',
  'connectToDevice',
  'cancelDeviceConnection',
  'discoverAllServicesAndCharacteristicsForDevice',
  'servicesForDevice',
  'monitorCharacteristicForDevice',
  'writeCharacteristicForDevice',
  'cancelTransaction',
];
const EVENT_NAMES = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];

/** Replaces the native side of react-native-ble-plx, so that the library's JavaScript still runs. */
export const BleModule = Object.fromEntries([
  ...METHOD_NAMES.map((name) => [name, jest.fn()]),
  ...EVENT_NAMES.map((name) => [name, name]),
]);

export function createNativeBleError(errorCode) {
  return new Error(JSON.stringify({ errorCode }));
}

beforeEach(() => {
  METHOD_NAMES.forEach((name) => BleModule[name].mockReset());
  EVENT_NAMES.forEach((name) => DeviceEventEmitter.removeAllListeners(name));
});
