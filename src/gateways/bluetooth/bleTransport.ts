import {
  decodeBase64,
  encodeBase64,
  getMaxPacketLength,
  LOCK_SERVICE_UUID,
  LockProtocolError,
  PREFERRED_MTU,
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  type LockLink,
  type LockLinkListener,
  type LockTransport,
} from '@soleira/lock-protocol/phone';
import { BleError, BleErrorCode, type Device } from 'react-native-ble-plx';

import { getBleManager } from './bleManager';
import { logError } from '../../utils/logError';

/** A disconnection that is still running would cancel the next connection to the same peripheral. */
const disconnectionsByPeripheralId = new Map<string, Promise<unknown>>();

function disconnectPeripheral(peripheralId: string): void {
  const disconnection = getBleManager()
    .cancelDeviceConnection(peripheralId)
    .catch((error: unknown) => {
      const isAlreadyDisconnected =
        error instanceof BleError && error.errorCode === BleErrorCode.DeviceNotConnected;
      if (!isAlreadyDisconnected) logError(error);
    });
  disconnectionsByPeripheralId.set(peripheralId, disconnection);
}

function createAbortError(peripheralId: string): LockProtocolError {
  return new LockProtocolError('aborted', `Connecting to peripheral ${peripheralId} was aborted`);
}

async function discoverPeripheral(peripheralId: string, signal: AbortSignal): Promise<Device> {
  await disconnectionsByPeripheralId.get(peripheralId);
  if (signal.aborted) throw createAbortError(peripheralId);
  const device = await getBleManager().connectToDevice(peripheralId, { requestMTU: PREFERRED_MTU });
  try {
    // iOS ignores `requestMTU` and negotiates by itself, so the MTU is read after the discovery.
    const discoveredDevice = await device.discoverAllServicesAndCharacteristics();
    if (signal.aborted) throw createAbortError(peripheralId);
    return discoveredDevice;
  } catch (error) {
    disconnectPeripheral(peripheralId);
    throw error;
  }
}

/** The library has no default timeout, so only `signal` ends a connection attempt that hangs. */
function connectPeripheral(peripheralId: string, signal: AbortSignal): Promise<Device> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      disconnectPeripheral(peripheralId);
      reject(createAbortError(peripheralId));
    }
    signal.addEventListener('abort', handleAbort);
    discoverPeripheral(peripheralId, signal)
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

function openLink(device: Device, listener: LockLinkListener): LockLink {
  const subscriptions = [
    device.onDisconnected(() => listener.onDisconnect()),
    device.monitorCharacteristicForService(
      LOCK_SERVICE_UUID,
      RESPONSE_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (error) listener.onDisconnect();
        else if (characteristic?.value) listener.onPacket(decodeBase64(characteristic.value));
      }
    ),
  ];

  return {
    maxPacketLength: getMaxPacketLength(device.mtu),
    async write(packet) {
      await device.writeCharacteristicWithResponseForService(
        LOCK_SERVICE_UUID,
        REQUEST_CHARACTERISTIC_UUID,
        encodeBase64(packet)
      );
    },
    close() {
      subscriptions.forEach((subscription) => subscription.remove());
      disconnectPeripheral(device.id);
    },
  };
}

export function createBleTransport(peripheralId: string): LockTransport {
  return {
    connect: async (listener, signal) =>
      openLink(await connectPeripheral(peripheralId, signal), listener),
  };
}
