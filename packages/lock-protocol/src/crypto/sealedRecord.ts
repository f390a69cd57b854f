import { CIPHER_NONCE_LENGTH, decryptBytes, encryptBytes } from './cipher';
import { deriveKey, type GetRandomBytes, type LockCredentials } from './keys';
import type { RecordFormat } from './signedRecord';
import { decodeMessage, encodeMessage } from '../encoding/codec';
import { createStructCodec } from '../encoding/composites';
import { blob, createBytesCodec, uuid } from '../encoding/scalars';

const envelopeCodec = createStructCodec({
  lockId: uuid,
  nonce: createBytesCodec(CIPHER_NONCE_LENGTH),
  ciphertext: blob,
});

/** Between lock and server: whoever carries the record learns only its `lockId`. */
export function sealRecord<Value>(
  { purpose, codec }: RecordFormat<Value>,
  { lockId, lockSecret }: LockCredentials,
  value: NoInfer<Value>,
  getRandomBytes: GetRandomBytes
): Uint8Array {
  const nonce = getRandomBytes(CIPHER_NONCE_LENGTH);
  const key = deriveKey(lockSecret, purpose);
  const ciphertext = encryptBytes(key, nonce, encodeMessage(codec, value));
  return encodeMessage(envelopeCodec, { lockId, nonce, ciphertext });
}

/** Says which secret to try; only `unsealRecord` authenticates the record. */
export function readSealedLockId(record: Uint8Array): string {
  return decodeMessage(envelopeCodec, record).lockId;
}

export function unsealRecord<Value>(
  { purpose, codec }: RecordFormat<Value>,
  lockSecret: Uint8Array,
  record: Uint8Array
): Value {
  const { nonce, ciphertext } = decodeMessage(envelopeCodec, record);
  return decodeMessage(codec, decryptBytes(deriveKey(lockSecret, purpose), nonce, ciphertext));
}
