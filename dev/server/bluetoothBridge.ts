import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import type { LockSite } from '../lockSite/LockSite';

/** A WebSocket to `/<serial>` is a Bluetooth connection to that lock. */
export function attachBluetoothBridge(server: Server, lockSite: LockSite): void {
  new WebSocketServer({ server }).on('connection', (socket, request) => {
    relayPackets(socket, lockSite, request.url?.slice(1) ?? '').catch(() => socket.close());
  });
}

async function relayPackets(socket: WebSocket, lockSite: LockSite, serial: string): Promise<void> {
  const link = await lockSite
    .createBluetoothTransport(serial)
    .connect(
      { onPacket: (packet) => socket.send(packet), onDisconnect: () => socket.close() },
      new AbortController().signal
    );
  socket.on('message', (packet: Buffer) => {
    link.write(new Uint8Array(packet)).catch(() => socket.close());
  });
  socket.on('close', () => link.close());
}
