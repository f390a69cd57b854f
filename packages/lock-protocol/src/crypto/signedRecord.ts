import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { deriveKey, type KeyPurpose, type LockCredentials } from './keys';
import { decodeMessage, encodeMessage, type Codec } from '../encoding/codec';
import { LockProtocolError } from '../LockProtocolError';

export const SIGNATURE_LENGTH = 32;

/** A record's layout, and the purpose of the key that protects it. */
export interface RecordFormat<Value> {
  purpose: KeyPurpose;
  codec: Codec<Value>;
}

/** Server to lock: the message followed by its HMAC. A phone can read it and cannot alter it. */
export function signRecord<Value extends { lockId: string }>(
  { purpose, codec }: RecordFormat<Value>,
  lockSecret: Uint8Array,
  value: NoInfer<Value>
): Uint8Array {
  const message = encodeMessage(codec, value);
  return concatBytes(message, hmac(sha256, deriveKey(lockSecret, purpose), message));
}

export function verifyRecord<Value extends { lockId: string }>(
  { purpose, codec }: RecordFormat<Value>,
  { lockId, lockSecret }: LockCredentials,
  record: Uint8Array
): Value {
  const message = record.subarray(0, -SIGNATURE_LENGTH);
  const expectedSignature = hmac(sha256, deriveKey(lockSecret, purpose), message);
  if (!equalBytes(record.subarray(-SIGNATURE_LENGTH), expectedSignature)) {
    throw new LockProtocolError('authentication_failed', `The ${purpose} signature does not match`);
  }
  const value = decodeMessage(codec, message);
  if (value.lockId !== lockId) {
    throw new LockProtocolError(
      'authentication_failed',
      `lockId must be ${lockId}, received ${value.lockId}`
    );
  }
  return value;
}
