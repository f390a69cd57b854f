import { RECEIPT_BATCH_SIZE } from './lockRecords';
import type { CodecValue } from '../encoding/codec';
import { createListCodec, createUnionCodec } from '../encoding/composites';
import {
  blob,
  boolean,
  createEnumCodec,
  nonce,
  time,
  uint16,
  uint32,
  uuid,
} from '../encoding/scalars';

/** Phone to lock. The lock answers each request with exactly one response. */
export const requestCodec = createUnionCodec({
  command: {
    tag: 0x01,
    fields: {
      tokenKind: createEnumCodec(['open', 'setup']),
      token: blob,
      phoneNonce: nonce,
      counter: uint16,
      ciphertext: blob,
    },
  },
  setState: { tag: 0x02, fields: { signedState: blob } },
  readReceipts: { tag: 0x03, fields: { acknowledgement: blob, afterSequence: uint32 } },
  getTimeNonce: { tag: 0x04, fields: {} },
  setTime: { tag: 0x05, fields: { signedTime: blob } },
  getPairingOffer: { tag: 0x06, fields: {} },
  confirmPairing: { tag: 0x07, fields: { lockId: uuid, confirmation: blob } },
});
export type LockRequest = CodecValue<typeof requestCodec>;

const refusalReasonCodec = createEnumCodec([
  'malformed_message',
  'unsupported_version',
  'authentication_failed',
  'not_paired',
  'not_in_pairing_mode',
  'stale_request',
]);
export type RefusalReason = CodecValue<typeof refusalReasonCodec>;

/** Lock to phone. `greeting` starts a connection; only `commandResult` is authenticated. */
export const responseCodec = createUnionCodec({
  greeting: {
    tag: 0x80,
    fields: { challenge: nonce, lockTime: time, stateVersion: uint32, lastSequence: uint32 },
  },
  commandResult: { tag: 0x81, fields: { ciphertext: blob } },
  accepted: { tag: 0x82, fields: {} },
  receipts: {
    tag: 0x83,
    fields: {
      receipts: createListCodec(blob, RECEIPT_BATCH_SIZE),
      lastSequence: uint32,
      hasMore: boolean,
      report: blob,
    },
  },
  timeNonce: { tag: 0x84, fields: { nonce } },
  pairingOffer: { tag: 0x85, fields: { offer: blob } },
  refused: { tag: 0xff, fields: { reason: refusalReasonCodec } },
});
export type LockResponse = CodecValue<typeof responseCodec>;
export type Greeting = Extract<LockResponse, { type: 'greeting' }>;
