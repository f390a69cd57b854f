import { LOCK_SERVICE_UUID } from '@soleira/lock-protocol/phone';
import { DeviceEventEmitter } from 'react-native';
import { BleErrorCode, ScanMode } from 'react-native-ble-plx';

import { startBleScan } from './bleScan';
import { createNativeBleError, BleModule } from '../../../tests/support/nativeBleModule';

jest.mock('react-native-ble-plx/src/BleModule', () =>
  jest.requireActual('../../../tests/support/nativeBleModule')
);

const LOCK_DEVICE = { id: 'AA:BB', rssi: -60, serviceData: { [LOCK_SERVICE_UUID]: 'AQID' } };

function startScan() {
  const listener = { onResult: jest.fn(), onError: jest.fn() };
  return { ...listener, stopScan: startBleScan(listener) };
}

it('scans for the lock service with duplicates and low latency', () => {
  startScan();

  expect(BleModule.startDeviceScan).toHaveBeenCalledWith([LOCK_SERVICE_UUID], {
    allowDuplicates: true,
    scanMode: ScanMode.LowLatency,
  });
});

it('reports the decoded service data', () => {
  const { onResult } = startScan();

  DeviceEventEmitter.emit('ScanEvent', [null, LOCK_DEVICE]);

  expect(onResult).toHaveBeenCalledWith({
    peripheralId: 'AA:BB',
    rssi: -60,
    serviceData: Uint8Array.of(1, 2, 3),
  });
});

it.each([{ serviceData: null }, { rssi: null }, { rssi: 127 }])(
  'ignores a device with %j',
  (fields) => {
    const { onResult } = startScan();

    DeviceEventEmitter.emit('ScanEvent', [null, { ...LOCK_DEVICE, ...fields }]);

    expect(onResult).not.toHaveBeenCalled();
  }
);

it('reports an error event', () => {
  const { onError } = startScan();

  DeviceEventEmitter.emit('ScanEvent', [
    createNativeBleError(BleErrorCode.ScanStartFailed).message,
    null,
  ]);

  expect(onError.mock.lastCall[0].errorCode).toBe(BleErrorCode.ScanStartFailed);
});

it('stops the native scan', () => {
  startScan().stopScan();

  expect(BleModule.stopDeviceScan).toHaveBeenCalledTimes(1);
});
