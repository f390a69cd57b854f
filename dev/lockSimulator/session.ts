import { NONCE_LENGTH, type Receipt } from '@soleira/lock-protocol';

import type { LockDevice } from './lockDevice';

/** What the lock keeps for one connection. */
export interface Session {
  /** `internet` is HTTP on the local network. */
  channel: Receipt['channel'];
  challenge: Uint8Array;
  /** This and `issuedAt` are in monotonic time. */
  openedAt: number;
  commandCounter: number;
  timeNonce: { bytes: Uint8Array; issuedAt: number } | null;
  pairingPrivateKey: Uint8Array | null;
}

export function createSession(device: LockDevice, channel: Session['channel']): Session {
  return {
    channel,
    challenge: device.getRandomBytes(NONCE_LENGTH),
    openedAt: device.getMonotonicTime(),
    commandCounter: 0,
    timeNonce: null,
    pairingPrivateKey: null,
  };
}

export function issueTimeNonce(device: LockDevice, session: Session): Uint8Array {
  const bytes = device.getRandomBytes(NONCE_LENGTH);
  session.timeNonce = { bytes, issuedAt: device.getMonotonicTime() };
  return bytes;
}
