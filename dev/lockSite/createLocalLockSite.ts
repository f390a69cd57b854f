import { base64 } from '@scure/base';
import { ACCESS_POINT_ADDRESS } from '@soleira/lock-protocol/phone';

import type { LockSimulator } from '../lockSimulator';
import { RSSI_BY_DISTANCE, SIMULATED_MTU, type Distance, type LockSite } from './LockSite';

export interface SiteLock {
  simulator: LockSimulator;
  label: string;
  distance: Distance;
}

export interface LocalLockSite extends LockSite {
  locks: SiteLock[];
  getLock(serial: string): SiteLock;
}

/** Simulated locks in this process. Add to `locks`, or change a `distance`, at any time. */
export function createLocalLockSite(locks: SiteLock[] = []): LocalLockSite {
  function getLock(serial: string): SiteLock {
    const lock = locks.find(({ simulator }) => simulator.serial === serial);
    if (!lock) throw new Error(`No simulated lock has serial ${serial}`);
    return lock;
  }

  return {
    locks,
    getLock,

    listSignals: async () =>
      locks.flatMap(({ simulator, distance }) => {
        const rssi = RSSI_BY_DISTANCE[distance];
        const serviceDataBase64 = base64.encode(simulator.getAdvertisement());
        return rssi === null ? [] : [{ serial: simulator.serial, rssi, serviceDataBase64 }];
      }),

    createBluetoothTransport: (serial) => ({
      async connect(listener, signal) {
        const { simulator, distance } = getLock(serial);
        if (distance === 'out_of_range') throw new Error(`Lock ${serial} is out of range`);
        return simulator.createBluetoothTransport({ mtu: SIMULATED_MTU }).connect(listener, signal);
      },
    }),

    async postLocalRequest({ address, path, body }) {
      const lock = locks.find(({ simulator }) => hasAddress(simulator, address));
      if (!lock) throw new Error(`No simulated lock has address ${address}`);
      return lock.simulator.handleLocalRequest(path, body);
    },
  };
}

function hasAddress(simulator: LockSimulator, address: string): boolean {
  const { isAccessPointActive, wifiSsid, localAddress } = simulator.getStatus();
  return address === ACCESS_POINT_ADDRESS
    ? isAccessPointActive
    : wifiSsid !== null && address === localAddress;
}
