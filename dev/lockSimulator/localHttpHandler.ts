import {
  createFrameParser,
  decodeBase64,
  encodeBase64,
  LOCAL_CONNECTIONS_PATH,
  MAX_FRAME_LENGTH,
  parseOrNull,
  splitIntoPackets,
} from '@soleira/lock-protocol';

import { acceptConnection, type AcceptedConnection } from './acceptConnection';
import type { LockDevice } from './lockDevice';

const MAX_CONNECTION_COUNT = 4;
const CONNECTION_ID_LENGTH = 16;

export interface LocalHttpResponse {
  status: number;
  body: string;
}

/** Handles the path and the text body of a POST. */
export type LocalHttpHandler = (path: string, body: string) => LocalHttpResponse;

function encodeFrame(message: Uint8Array): string {
  return splitIntoPackets(message, MAX_FRAME_LENGTH).map(encodeBase64).join('');
}

export function createLocalHttpHandler(device: LockDevice): LocalHttpHandler {
  let connections: (AcceptedConnection & { id: string })[] = [];

  function openConnection(): LocalHttpResponse {
    const id = Buffer.from(device.getRandomBytes(CONNECTION_ID_LENGTH)).toString('hex');
    const connection = { ...acceptConnection(device, 'internet'), id };
    connections = [...connections, connection].slice(-MAX_CONNECTION_COUNT);
    return { status: 200, body: `${id}\n${encodeFrame(connection.greeting)}` };
  }

  return (path, body) => {
    if (path === LOCAL_CONNECTIONS_PATH) return openConnection();

    const connection = connections.find(({ id }) => path === `${LOCAL_CONNECTIONS_PATH}/${id}`);
    if (!connection || connection.powerSignal.aborted) return { status: 404, body: '' };

    const [message] = parseOrNull(() => createFrameParser()(decodeBase64(body))) ?? [];
    if (!message) return { status: 400, body: '' };

    const response = connection.handleMessage(message);
    return response ? { status: 200, body: encodeFrame(response) } : { status: 504, body: '' };
  };
}
