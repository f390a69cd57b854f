import { x25519 } from '@noble/curves/ed25519.js';

import { deriveKey } from './keys';
import { createMalformedError } from '../encoding/codec';
import { parseUuid } from '../encoding/text';

export function getPairingPublicKey(privateKey: Uint8Array): Uint8Array {
  return x25519.getPublicKey(privateKey);
}

/** `lockId` is the salt, so an offer that is relayed to a second space yields another secret. */
export function deriveLockSecret(
  privateKey: Uint8Array,
  peerPublicKey: Uint8Array,
  lockId: string
): Uint8Array {
  return deriveKey(getSharedSecret(privateKey, peerPublicKey), 'lock-secret', parseUuid(lockId));
}

function getSharedSecret(privateKey: Uint8Array, peerPublicKey: Uint8Array): Uint8Array {
  try {
    return x25519.getSharedSecret(privateKey, peerPublicKey);
  } catch {
    throw createMalformedError('peerPublicKey is not a valid X25519 public key');
  }
}
