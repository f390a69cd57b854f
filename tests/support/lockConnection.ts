import { randomUUID } from 'node:crypto';

import { connectToLock, createLocalHttpTransport, openLock } from '@soleira/lock-protocol/phone';

import { generateRandomBytes } from '../../functions/src/locks/randomBytes';

/** A signal that never aborts. */
export const { signal } = new AbortController();

export function connectOverTransport(transport) {
  return connectToLock(transport, generateRandomBytes, signal);
}

export function connectOverBluetooth(simulator, options) {
  return connectOverTransport(simulator.createBluetoothTransport(options));
}

export function connectOverLocalHttp(simulator) {
  return connectOverTransport(
    createLocalHttpTransport(async (path, requestBody) => {
      const { status, body } = simulator.handleLocalRequest(path, requestBody);
      if (status !== 200) throw new Error(`POST ${path} responded with status ${status}`);
      return body;
    })
  );
}

/** `key` holds `token` and `deviceKey`. */
export async function openOverTransport(transport, key) {
  const connection = await connectOverTransport(transport);
  try {
    return await openLock(connection, { attemptId: randomUUID(), ...key }, signal);
  } finally {
    connection.close();
  }
}

export function openOverBluetooth(simulator, key) {
  return openOverTransport(simulator.createBluetoothTransport(), key);
}

/** Wraps `transport`, and appends every packet in either direction to `packets`. */
export function createRecordingTransport(transport) {
  const packets = [];
  return {
    packets,
    async connect(listener, connectSignal) {
      const onPacket = (packet) => {
        packets.push({ sender: 'lock', packet });
        listener.onPacket(packet);
      };
      const link = await transport.connect({ ...listener, onPacket }, connectSignal);
      const write = (packet) => {
        packets.push({ sender: 'phone', packet });
        return link.write(packet);
      };
      return { ...link, write };
    },
  };
}
