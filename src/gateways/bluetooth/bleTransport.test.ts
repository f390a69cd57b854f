import { LOCK_SERVICE_UUID, REQUEST_CHARACTERISTIC_UUID } from '@soleira/lock-protocol/phone';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';

import { createBleTransport } from './bleTransport';
import { createNativeBleError, BleModule } from '../../../tests/support/nativeBleModule';

jest.mock('react-native-ble-plx/src/BleModule', () =>
  jest.requireActual('../../../tests/support/nativeBleModule')
);

const id = 'AA:BB';
const listener = { onPacket: jest.fn(), onDisconnect: jest.fn() };

function openLink(signal = new AbortController().signal) {
  return createBleTransport(id).connect(listener, signal);
}

beforeEach(() => {
  jest.clearAllMocks();
  BleModule.connectToDevice.mockResolvedValue({ id, mtu: 23 });
  BleModule.discoverAllServicesAndCharacteristicsForDevice.mockResolvedValue({ id, mtu: 185 });
  BleModule.monitorCharacteristicForDevice.mockReturnValue(new Promise(() => {}));
});

it('sizes packets by the MTU that is known after the discovery', async () => {
  expect((await openLink()).maxPacketLength).toBe(182);
});

it('writes a packet in base64, with response', async () => {
  const link = await openLink();

  await link.write(Uint8Array.of(1, 2, 3));

  expect(BleModule.writeCharacteristicForDevice.mock.calls).toEqual([
    [id, LOCK_SERVICE_UUID, REQUEST_CHARACTERISTIC_UUID, 'AQID', true, expect.any(String)],
  ]);
});

it('decodes a notification', async () => {
  await openLink();
  const transactionId = BleModule.monitorCharacteristicForDevice.mock.lastCall[3];

  DeviceEventEmitter.emit('ReadEvent', [null, { value: 'AQID' }, transactionId]);

  expect(listener.onPacket).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3));
});

it('reports a disconnection', async () => {
  await openLink();

  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id }]);

  expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
});

it('reports a failed subscription as a disconnection', async () => {
  const error = createNativeBleError(BleErrorCode.CharacteristicNotifyChangeFailed);
  BleModule.monitorCharacteristicForDevice.mockRejectedValue(error);

  await openLink();

  await waitFor(() => expect(listener.onDisconnect).toHaveBeenCalled());
});

it('disconnects when the link is closed', async () => {
  (await openLink()).close();

  expect(BleModule.cancelDeviceConnection).toHaveBeenCalledWith(id);
});

it('disconnects when the discovery fails', async () => {
  const errorCode = BleErrorCode.ServicesDiscoveryFailed;
  BleModule.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
    createNativeBleError(errorCode)
  );

  await expect(openLink()).rejects.toMatchObject({ errorCode });
  expect(BleModule.cancelDeviceConnection).toHaveBeenCalledWith(id);
});

it('cancels a pending connection when the signal aborts', async () => {
  const controller = new AbortController();
  BleModule.connectToDevice.mockReturnValue(new Promise(() => {}));
  const pendingLink = openLink(controller.signal);
  await waitFor(() => expect(BleModule.connectToDevice).toHaveBeenCalled());

  controller.abort();

  await expect(pendingLink).rejects.toMatchObject({ code: 'aborted' });
  expect(BleModule.cancelDeviceConnection).toHaveBeenCalledWith(id);
});
