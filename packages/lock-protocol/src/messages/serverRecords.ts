import { settingsCodec } from './settings';
import type { CodecValue } from '../encoding/codec';
import { createListCodec, createStructCodec } from '../encoding/composites';
import { nonce, time, uint32, uuid } from '../encoding/scalars';

/** Bounds a LockState to about 10 KB. `minIssuedAt` covers the entries that do not fit. */
export const MAX_STATE_ENTRY_COUNT = 500;
/** The last LockState of a lock: it then refuses every command and can be paired again. */
export const REMOVAL_STATE_VERSION = 0xffff_ffff;
/** A lock accepts a time for this long after it asked for it. */
export const TIME_RESPONSE_TIMEOUT_MS = 3000;

export const stateFormat = {
  purpose: 'state',
  codec: createStructCodec({
    lockId: uuid,
    version: uint32,
    issuedAt: time,
    settings: settingsCodec,
    /** The lock refuses every OpenToken that was issued earlier. */
    minIssuedAt: time,
    reducedGrants: createListCodec(
      createStructCodec({ grantId: uuid, minRevision: uint32 }),
      MAX_STATE_ENTRY_COUNT
    ),
    revokedDeviceIds: createListCodec(uuid, MAX_STATE_ENTRY_COUNT),
  }),
} as const;
export type StateRecord = CodecValue<typeof stateFormat.codec>;

export const timeFormat = {
  purpose: 'time',
  codec: createStructCodec({ lockId: uuid, nonce, serverTime: time }),
} as const;

/** The server needs no receipt up to and including `sequence`. */
export const receiptAcknowledgementFormat = {
  purpose: 'receipt-acknowledgement',
  codec: createStructCodec({ lockId: uuid, sequence: uint32 }),
} as const;

export const pairingConfirmationFormat = {
  purpose: 'pairing-confirmation',
  codec: createStructCodec({ lockId: uuid, issuedAt: time }),
} as const;
