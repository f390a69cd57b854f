import { chacha20poly1305 } from '@noble/ciphers/chacha.js';

import { LockProtocolError } from '../LockProtocolError';

export const CIPHER_NONCE_LENGTH = 12;

export function encryptBytes(
  key: Uint8Array,
  nonce: Uint8Array,
  plaintext: Uint8Array
): Uint8Array {
  return chacha20poly1305(key, nonce).encrypt(plaintext);
}

export function decryptBytes(
  key: Uint8Array,
  nonce: Uint8Array,
  ciphertext: Uint8Array
): Uint8Array {
  try {
    return chacha20poly1305(key, nonce).decrypt(ciphertext);
  } catch {
    throw new LockProtocolError('authentication_failed', 'The authentication tag does not match');
  }
}
