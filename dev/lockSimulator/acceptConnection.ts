import {
  decodeMessage,
  encodeMessage,
  LockProtocolError,
  requestCodec,
  responseCodec,
  type LockResponse,
  type RefusalReason,
} from '@soleira/lock-protocol';

import { readClock } from './clock';
import { handleRequest } from './handleRequest';
import type { LockDevice } from './lockDevice';
import { getLastSequence } from './receipts';
import { createSession, type Session } from './session';

/** The lock's end of a connection, in whole messages. */
export interface AcceptedConnection {
  greeting: Uint8Array;
  /** Aborts when the lock restarts. */
  powerSignal: AbortSignal;
  /** Returns null when a fault loses the response. */
  handleMessage(message: Uint8Array): Uint8Array | null;
}

export function acceptConnection(
  device: LockDevice,
  channel: Session['channel']
): AcceptedConnection {
  const session = createSession(device, channel);
  return {
    greeting: encodeMessage(responseCodec, {
      type: 'greeting',
      challenge: session.challenge,
      lockTime: readClock(device),
      stateVersion: device.claim?.state.version ?? 0,
      lastSequence: device.claim ? getLastSequence(device.claim) : 0,
    }),
    powerSignal: device.memory.powerController.signal,
    handleMessage(message) {
      const previousActuationCount = device.actuations.length;
      const response = getResponse(device, session, message);
      const hasActuated = device.actuations.length > previousActuationCount;
      if (hasActuated && device.faults.dropsAcknowledgement) return null;
      return encodeMessage(responseCodec, response);
    },
  };
}

function getResponse(device: LockDevice, session: Session, message: Uint8Array): LockResponse {
  try {
    return handleRequest(device, session, decodeMessage(requestCodec, message));
  } catch (error) {
    if (!(error instanceof LockProtocolError)) throw error;
    return { type: 'refused', reason: getRefusalReason(error) };
  }
}

function getRefusalReason({ code }: LockProtocolError): RefusalReason {
  return code === 'authentication_failed' || code === 'unsupported_version'
    ? code
    : 'malformed_message';
}
