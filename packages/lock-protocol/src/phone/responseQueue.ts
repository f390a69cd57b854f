import { decodeMessage } from '../encoding/codec';
import { LockProtocolError } from '../LockProtocolError';
import { responseCodec, type LockResponse } from '../messages/connection';
import { createFrameParser } from '../transport/frames';
import type { LockLinkListener } from '../transport/LockTransport';

interface ResponseQueue extends LockLinkListener {
  /** A response that arrived before a failure is still returned. */
  takeResponse(): Promise<LockResponse>;
}

/** Turns the packets of a link into responses. */
export function createResponseQueue(): ResponseQueue {
  const parsePacket = createFrameParser();
  const responses: LockResponse[] = [];
  let failure: unknown;
  let notifyReader: (() => void) | undefined;

  return {
    onPacket(packet) {
      if (failure) return;
      try {
        for (const message of parsePacket(packet)) {
          responses.push(decodeMessage(responseCodec, message));
        }
      } catch (error) {
        failure = error;
      }
      notifyReader?.();
    },
    onDisconnect() {
      failure ??= new LockProtocolError('disconnected', 'The connection to the lock is closed');
      notifyReader?.();
    },
    async takeResponse() {
      while (responses.length === 0 && !failure) {
        await new Promise<void>((resolve) => (notifyReader = resolve));
      }
      const response = responses.shift();
      if (!response) throw failure;
      return response;
    },
  };
}
