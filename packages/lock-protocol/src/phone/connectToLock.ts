import { createResponseQueue } from './responseQueue';
import { runAbortable } from './runAbortable';
import type { GetRandomBytes } from '../crypto/keys';
import { encodeMessage } from '../encoding/codec';
import { LockProtocolError } from '../LockProtocolError';
import {
  requestCodec,
  type Greeting,
  type LockRequest,
  type LockResponse,
} from '../messages/connection';
import { splitIntoPackets } from '../transport/frames';
import type { LockTransport } from '../transport/LockTransport';

export interface LockConnection {
  /** What the lock said when the connection opened. Not authenticated. */
  greeting: Greeting;
  getRandomBytes: GetRandomBytes;
  incrementCommandCounter(): number;
  /** One request at a time. An abort or a link failure closes the connection. */
  sendRequest(request: LockRequest, signal: AbortSignal): Promise<LockResponse>;
  close(): void;
}

export function assertMessageType<Message extends { type: string }, Type extends Message['type']>(
  message: Message,
  expectedType: Type
): asserts message is Extract<Message, { type: Type }> {
  if (message.type !== expectedType) {
    throw new LockProtocolError(
      'unexpected_response',
      `Expected a response of type ${expectedType}, received ${message.type}`
    );
  }
}

/** Opens a link and waits for the lock's greeting. The caller closes the connection. */
export async function connectToLock(
  transport: LockTransport,
  getRandomBytes: GetRandomBytes,
  signal: AbortSignal
): Promise<LockConnection> {
  const responseQueue = createResponseQueue();
  const link = await transport.connect(responseQueue, signal);
  let commandCounter = 0;
  let isClosed = false;

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    responseQueue.onDisconnect();
    link.close();
  }

  function closeAndThrow(error: unknown): never {
    close();
    throw error;
  }

  async function readGreeting(): Promise<Greeting> {
    const response = await responseQueue.takeResponse();
    assertMessageType(response, 'greeting');
    return response;
  }

  async function exchangeMessages(
    request: LockRequest,
    requestSignal: AbortSignal
  ): Promise<LockResponse> {
    const message = encodeMessage(requestCodec, request);
    for (const packet of splitIntoPackets(message, link.maxPacketLength)) {
      // The rest of an aborted command must not reach the lock.
      if (isClosed || requestSignal.aborted) break;
      await link.write(packet);
    }
    return responseQueue.takeResponse();
  }

  return {
    greeting: await runAbortable(signal, readGreeting).catch(closeAndThrow),
    getRandomBytes,
    incrementCommandCounter: () => ++commandCounter,
    async sendRequest(request, requestSignal) {
      const exchange = runAbortable(requestSignal, () => exchangeMessages(request, requestSignal));
      const response = await exchange.catch(closeAndThrow);
      if (response.type === 'refused') {
        throw new LockProtocolError(
          'request_refused',
          `The lock refused ${request.type} with reason ${response.reason}`
        );
      }
      return response;
    },
    close,
  };
}
