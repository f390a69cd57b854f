import { MAX_FRAME_LENGTH } from './frames';
import type { LockTransport } from './LockTransport';
import { createMalformedError } from '../encoding/codec';
import { decodeBase64, encodeBase64 } from '../encoding/text';

/** A lock in pairing mode is a Wi-Fi access point, and has this address on its own network. */
export const ACCESS_POINT_ADDRESS = '192.168.4.1';
export const LOCAL_CONNECTIONS_PATH = '/v1/connections';
const CONNECTION_RESPONSE_PATTERN = /^([0-9a-f]{32})\n(\S+)$/;

/** POSTs `body` as `text/plain` to `path` on one lock. Rejects unless the status is 200. */
type PostText = (path: string, body: string, signal: AbortSignal) => Promise<string>;

export function getAccessPointSsid(serial: string): string {
  return `Soleira-${serial}`;
}

/** One POST opens a connection; each further POST carries a request frame and its response. */
export function createLocalHttpTransport(postText: PostText): LockTransport {
  return {
    async connect(listener, signal) {
      const responseBody = await postText(LOCAL_CONNECTIONS_PATH, '', signal);
      const [, connectionId, greeting] = CONNECTION_RESPONSE_PATTERN.exec(responseBody) ?? [];
      if (!connectionId || !greeting) {
        throw createMalformedError('The response must hold a connection id and a greeting frame');
      }
      listener.onPacket(decodeBase64(greeting));

      const path = `${LOCAL_CONNECTIONS_PATH}/${connectionId}`;
      const closeController = new AbortController();
      return {
        maxPacketLength: MAX_FRAME_LENGTH,
        async write(frame) {
          const responseFrame = await postText(path, encodeBase64(frame), closeController.signal);
          listener.onPacket(decodeBase64(responseFrame));
        },
        close: () => closeController.abort(),
      };
    },
  };
}
