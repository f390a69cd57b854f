import { denialReasonCodec } from './commands';
import { RECEIPT_BATCH_SIZE, receiptFormat, reportFormat } from './lockRecords';
import type { CodecValue } from '../encoding/codec';
import { createListCodec, createNullableCodec, createStructCodec } from '../encoding/composites';
import { blob, boolean, time, uint32, uuid } from '../encoding/scalars';

export const SYNC_CONTENT_TYPE = 'application/octet-stream';
export const SYNC_HOLD_MS = 25_000;
export const MAX_SYNC_COMMAND_COUNT = 10;

const remoteCommandCodec = createStructCodec({
  userId: uuid,
  deviceId: uuid,
  attemptId: uuid,
  grantId: uuid,
  grantRevision: uint32,
  isSingleUse: boolean,
  expiresAt: time,
});
export type RemoteCommand = CodecValue<typeof remoteCommandCodec>;

const remoteDenialCodec = createStructCodec({
  userId: uuid,
  attemptId: uuid,
  reason: denialReasonCodec,
});
export type RemoteDenial = CodecValue<typeof remoteDenialCodec>;

export const syncRequestFormat = {
  purpose: 'sync-request',
  codec: createStructCodec({
    report: reportFormat.codec,
    /** False asks for an immediate response, from which the lock can set its clock. */
    canHold: boolean,
    receipts: createListCodec(receiptFormat.codec, RECEIPT_BATCH_SIZE),
    denials: createListCodec(remoteDenialCodec, MAX_SYNC_COMMAND_COUNT),
  }),
} as const;
export type SyncRequest = CodecValue<typeof syncRequestFormat.codec>;

export const syncResponseFormat = {
  purpose: 'sync-response',
  codec: createStructCodec({
    /** The `report.counter` of the request that this answers. */
    requestCounter: uint32,
    /** The server's time when the request arrived. */
    receivedAt: time,
    acknowledgedSequence: uint32,
    signedState: createNullableCodec(blob),
    commands: createListCodec(remoteCommandCodec, MAX_SYNC_COMMAND_COUNT),
  }),
} as const;
export type SyncResponse = CodecValue<typeof syncResponseFormat.codec>;
