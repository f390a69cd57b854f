import { base64 } from '@scure/base';

import { createFakePermission } from './fakePermission';
import { watchPhoneField, type FakePhoneState } from './fakePhoneState';
import type { BluetoothGateway } from '../../src/gateways/bluetooth';
import type { LockSite } from '../lockSite/LockSite';

const ADVERTISING_INTERVAL_MS = 400;

export function createFakeBluetooth(
  phoneState: FakePhoneState,
  lockSite: LockSite
): BluetoothGateway {
  return {
    permission: createFakePermission(phoneState, 'bluetooth'),
    requiresLocation: false,
    watchState: (listener) =>
      watchPhoneField(phoneState, 'isBluetoothOn', (isOn) => listener(isOn ? 'on' : 'off')),
    createTransport: (serial) => lockSite.createBluetoothTransport(serial),

    startScan(listener) {
      let isScanning = true;
      async function reportSignals() {
        const signals = await lockSite.listSignals();
        if (!isScanning || !phoneState.getState().isBluetoothOn) return;
        for (const { serial, rssi, serviceDataBase64 } of signals) {
          listener.onResult({
            peripheralId: serial,
            rssi,
            serviceData: base64.decode(serviceDataBase64),
          });
        }
      }
      const pollSignals = () =>
        void reportSignals().catch((error: Error) => listener.onError(error));

      pollSignals();
      const timer = setInterval(pollSignals, ADVERTISING_INTERVAL_MS);
      return () => {
        isScanning = false;
        clearInterval(timer);
      };
    },
  };
}
