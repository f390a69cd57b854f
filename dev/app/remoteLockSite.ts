import { getMaxPacketLength, type LockTransport } from '@soleira/lock-protocol/phone';

import { requestDevServer } from './devServerClient';
import { devServerUrl } from './devServerUrl';
import { SIMULATED_MTU, type LockSite } from '../lockSite/LockSite';

/** One WebSocket message stands for one Bluetooth packet. */
function createBluetoothTransport(serial: string): LockTransport {
  return {
    connect: (listener, signal) =>
      new Promise((resolve, reject) => {
        const socket = new WebSocket(`ws://${devServerUrl.host}/${serial}`);
        const closeSocket = () => socket.close();
        signal.addEventListener('abort', closeSocket);
        socket.binaryType = 'arraybuffer';
        socket.onmessage = ({ data }) => listener.onPacket(new Uint8Array(data));
        socket.onclose = () => reject(new Error(`Lock ${serial} refused the connection`));
        socket.onopen = () => {
          signal.removeEventListener('abort', closeSocket);
          socket.onclose = () => listener.onDisconnect();
          resolve({
            maxPacketLength: getMaxPacketLength(SIMULATED_MTU),
            write: async (packet) => socket.send(Uint8Array.from(packet)),
            close: closeSocket,
          });
        };
      }),
  };
}

/** The simulated locks in the dev server's process. */
export const remoteLockSite: LockSite = {
  listSignals: () => requestDevServer('/signals'),
  createBluetoothTransport,
  postLocalRequest: (request) => requestDevServer('/local-requests', request),
};
