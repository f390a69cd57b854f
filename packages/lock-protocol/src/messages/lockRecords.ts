import { settingsCodec } from './settings';
import { KEY_LENGTH } from '../crypto/keys';
import type { CodecValue } from '../encoding/codec';
import { createNullableCodec, createStructCodec, createUnionCodec } from '../encoding/composites';
import { createBytesCodec, createEnumCodec, text, time, uint32, uuid } from '../encoding/scalars';

export const RECEIPT_BUFFER_CAPACITY = 2000;
export const RECEIPT_BATCH_SIZE = 25;

/** One actuation. */
export const receiptFormat = {
  purpose: 'receipt',
  codec: createStructCodec({
    sequence: uint32,
    at: time,
    userId: uuid,
    deviceId: uuid,
    attemptId: uuid,
    /** Null for a manager's test actuation. */
    grantId: createNullableCodec(uuid),
    channel: createEnumCodec(['ble', 'internet']),
    outcome: createEnumCodec(['opened', 'jammed']),
  }),
} as const;
export type Receipt = CodecValue<typeof receiptFormat.codec>;

/** What a lock says about itself. */
export const reportFormat = {
  purpose: 'report',
  codec: createStructCodec({
    /** Increases with every report, across restarts. */
    counter: uint32,
    at: time,
    stateVersion: uint32,
    settings: settingsCodec,
    /** The receipts before this one are overwritten. */
    oldestSequence: uint32,
    firmware: text,
    wifiSsid: createNullableCodec(text),
    localAddress: createNullableCodec(text),
  }),
} as const;
export type Report = CodecValue<typeof reportFormat.codec>;

/** Not authenticated: an unclaimed lock shares no secret with the server. */
export const pairingOfferCodec = createUnionCodec({
  ready: {
    tag: 0x01,
    fields: { serial: text, firmware: text, publicKey: createBytesCodec(KEY_LENGTH) },
  },
  notInPairingMode: { tag: 0x02, fields: { serial: text } },
  claimed: { tag: 0x03, fields: { serial: text, lockId: uuid } },
});
export type PairingOffer = CodecValue<typeof pairingOfferCodec>;
