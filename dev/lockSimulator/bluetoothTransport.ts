import {
  createFrameParser,
  getMaxPacketLength,
  LockProtocolError,
  parseOrNull,
  splitIntoPackets,
  type LockLink,
  type LockLinkListener,
  type LockTransport,
} from '@soleira/lock-protocol';

import { acceptConnection } from './acceptConnection';
import type { LockDevice } from './lockDevice';

export function createBluetoothTransport(device: LockDevice, mtu: number): LockTransport {
  return {
    async connect(listener, signal) {
      if (signal.aborted) throw new LockProtocolError('aborted', 'The signal was aborted');
      return openLink(device, getMaxPacketLength(mtu), listener);
    },
  };
}

function openLink(
  device: LockDevice,
  maxPacketLength: number,
  listener: LockLinkListener
): LockLink {
  const connection = acceptConnection(device, 'ble');
  const parsePacket = createFrameParser();
  let isOpen = true;

  function notifyMessage(message: Uint8Array): void {
    for (const packet of splitIntoPackets(message, maxPacketLength)) listener.onPacket(packet);
  }

  function close(): void {
    isOpen = false;
    connection.powerSignal.removeEventListener('abort', disconnectPhone);
  }

  function disconnectPhone(): void {
    close();
    listener.onDisconnect();
  }

  connection.powerSignal.addEventListener('abort', disconnectPhone);
  notifyMessage(connection.greeting);

  return {
    maxPacketLength,
    async write(packet) {
      if (!isOpen) throw new LockProtocolError('disconnected', 'The link is closed');
      if (packet.length > maxPacketLength) {
        throw new RangeError(
          `packet.length must be at most ${maxPacketLength}, received ${packet.length}`
        );
      }
      const messages = parseOrNull(() => parsePacket(packet));
      // After an invalid length prefix, the start of the next frame is unknown.
      if (!messages) return disconnectPhone();
      for (const message of messages) {
        const response = connection.handleMessage(message);
        if (response) notifyMessage(response);
      }
    },
    close,
  };
}
