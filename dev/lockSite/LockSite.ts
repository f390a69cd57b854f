import type { LockTransport } from '@soleira/lock-protocol/phone';

import type { LocalRequest, LocalResponse } from '../../src/gateways/localNetwork';

export const SIMULATED_MTU = 185;

/** The signal strength in dBm at each distance. `far` is too weak to open over Bluetooth. */
export const RSSI_BY_DISTANCE = { at_door: -50, near: -75, far: -95, out_of_range: null };
export type Distance = keyof typeof RSSI_BY_DISTANCE;

export interface LockSignal {
  serial: string;
  rssi: number;
  serviceDataBase64: string;
}

/** The simulated locks, as a fake phone reaches them. */
export interface LockSite {
  listSignals(): Promise<LockSignal[]>;
  createBluetoothTransport(serial: string): LockTransport;
  postLocalRequest(request: LocalRequest): Promise<LocalResponse>;
}
