import type { LockTransport } from '@soleira/lock-protocol/phone';
import { Platform } from 'react-native';

import type { Permission } from '../permission';
import { watchBluetoothState, type BluetoothState } from './bleManager';
import { startBleScan, type ScanListener } from './bleScan';
import { createBleTransport } from './bleTransport';
import { androidPermission, iosPermission, isBeforeAndroid12 } from './bluetoothPermission';

export type { BluetoothState } from './bleManager';
export type { ScanListener, ScanResult } from './bleScan';

/** Use the functions only once `permission` is granted: on iOS each of them would prompt. */
export interface BluetoothGateway {
  permission: Permission;
  /** True if a scan finds nothing without the location permission and location services. */
  requiresLocation: boolean;
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  watchState(listener: (state: BluetoothState) => void): () => void;
  /** Reports every advertisement of a lock, one scan at a time. Returns a function that stops it. */
  startScan(listener: ScanListener): () => void;
  createTransport(peripheralId: string): LockTransport;
}

export function createNativeBluetooth(): BluetoothGateway {
  return {
    permission: Platform.OS === 'android' ? androidPermission : iosPermission,
    requiresLocation: isBeforeAndroid12(),
    watchState: watchBluetoothState,
    startScan: startBleScan,
    createTransport: createBleTransport,
  };
}
