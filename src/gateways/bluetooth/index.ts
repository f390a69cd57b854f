import type { LockTransport } from '@soleira/lock-protocol/phone';

import type { Permission } from '../permission';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface ScanResult {
  /** The system's handle: a MAC address on Android and a per-phone UUID on iOS. */
  peripheralId: string;
  rssi: number;
  serviceData: Uint8Array;
}

export interface ScanListener {
  onResult(result: ScanResult): void;
  onError(error: Error): void;
}

export interface BluetoothGateway {
  permission: Permission;
  /** Reports the current state and then each change. Returns a function that unsubscribes. */
  watchState(listener: (state: BluetoothState) => void): () => void;
  /** Reports every advertisement of a lock. Returns a function that stops the scan. */
  startScan(listener: ScanListener): () => void;
  createTransport(peripheralId: string): LockTransport;
}

export function createNativeBluetooth(): BluetoothGateway {
  return {} as BluetoothGateway;
}
