import { MINUTE_MS } from '@soleira/domain';
import {
  deriveLockSecret,
  getPairingPublicKey,
  KEY_LENGTH,
  pairingConfirmationFormat,
  verifyRecord,
  type LockRequest,
  type LockResponse,
  type PairingOffer,
} from '@soleira/lock-protocol';

import { getElapsedMs, setClock } from './clock';
import {
  createClaim,
  FIRMWARE_VERSION,
  isClaimRemoved,
  type Claim,
  type LockDevice,
} from './lockDevice';
import type { Session } from './session';

const PAIRING_WINDOW_MS = 5 * MINUTE_MS;
/** Outlasts the pairing window, so that a set-up that began over the access point can finish. */
const ACCESS_POINT_WINDOW_MS = 20 * MINUTE_MS;

function findActiveClaim({ claim }: LockDevice): Claim | null {
  return claim && !isClaimRemoved(claim) ? claim : null;
}

function wasButtonPressedWithin(device: LockDevice, durationMs: number): boolean {
  const { buttonPressedAt } = device.memory;
  return buttonPressedAt !== null && getElapsedMs(device, buttonPressedAt) < durationMs;
}

export function isInPairingMode(device: LockDevice): boolean {
  return !findActiveClaim(device) && wasButtonPressedWithin(device, PAIRING_WINDOW_MS);
}

export function isAccessPointActive(device: LockDevice): boolean {
  return wasButtonPressedWithin(device, ACCESS_POINT_WINDOW_MS);
}

export function createPairingOffer(device: LockDevice, session: Session): PairingOffer {
  const { serial } = device;
  const claim = findActiveClaim(device);
  if (claim) return { type: 'claimed', serial, lockId: claim.lockId };
  if (!isInPairingMode(device)) return { type: 'notInPairingMode', serial };

  session.pairingPrivateKey = device.getRandomBytes(KEY_LENGTH);
  const publicKey = getPairingPublicKey(session.pairingPrivateKey);
  return { type: 'ready', serial, firmware: FIRMWARE_VERSION, publicKey };
}

export function confirmPairing(
  device: LockDevice,
  session: Session,
  { lockId, confirmation }: Extract<LockRequest, { type: 'confirmPairing' }>
): LockResponse {
  if (!session.pairingPrivateKey || !isInPairingMode(device)) {
    return { type: 'refused', reason: 'not_in_pairing_mode' };
  }
  const lockSecret = deriveLockSecret(session.pairingPrivateKey, device.serverPublicKey, lockId);
  const credentials = { lockId, lockSecret };
  const { issuedAt } = verifyRecord(pairingConfirmationFormat, credentials, confirmation);

  session.pairingPrivateKey = null;
  device.claim = createClaim(credentials);
  setClock(device, issuedAt);
  return { type: 'accepted' };
}
