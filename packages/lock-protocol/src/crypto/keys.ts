import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { PROTOCOL_VERSION } from '../encoding/codec';
import { encodeUtf8, parseUuid } from '../encoding/text';

export const KEY_LENGTH = 32;

/** Must be a cryptographically secure source. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

/** What a lock and the server share after pairing. */
export interface LockCredentials {
  lockId: string;
  lockSecret: Uint8Array;
}

export type KeyPurpose =
  | 'lock-secret'
  | 'pairing-confirmation'
  | 'device'
  | 'command'
  | 'command-result'
  | 'open-token'
  | 'setup-token'
  | 'state'
  | 'time'
  | 'receipt'
  | 'receipt-acknowledgement'
  | 'report'
  | 'sync-request'
  | 'sync-response';

export function deriveKey(secret: Uint8Array, purpose: KeyPurpose, salt?: Uint8Array): Uint8Array {
  const info = encodeUtf8(`soleira/${PROTOCOL_VERSION}/${purpose}`);
  return hkdf(sha256, secret, salt, info, KEY_LENGTH);
}

export function deriveDeviceKey(lockSecret: Uint8Array, deviceId: string): Uint8Array {
  return deriveKey(lockSecret, 'device', parseUuid(deviceId));
}
