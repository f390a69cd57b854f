import { array, mixed, object, string, type InferType } from 'yup';

import { ACCESS_RESULTS, CHANNELS, type AccessResult } from './accessEvent';
import type { LockInfo, OpenToken } from './openToken';
import type { ErrorCode } from '../common/DomainError';
import { createEnumField, createListField, idField, timeField } from '../common/fields';

/** From the tap to the lock's acknowledgement, on either channel. */
export const OPENING_TIMEOUT_MS = 8000;
/** The most items in each list of one `uploadAccessEvents` request. */
export const MAX_UPLOAD_ITEM_COUNT = 100;

/** The lock stores it as 16 bytes, so it must be a UUID. */
const attemptIdField = string()
  .required()
  .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
  .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** A phone's own account of an attempt. Over the internet, `attemptId` is the `requestId`. */
export const unconfirmedEventSchema = object({
  attemptId: attemptIdField,
  grantId: idField,
  lockId: idField,
  channel: createEnumField(CHANNELS),
  result: createEnumField(ACCESS_RESULTS),
  at: timeField,
});
export type UnconfirmedEvent = InferType<typeof unconfirmedEventSchema>;

export const openingRequestSchemas = {
  issueOpenTokens: object({}),
  openDoor: object({ requestId: attemptIdField, grantId: idField, expiresAt: timeField }),
  /** The handler validates each item, so that a bad one does not block the others. */
  uploadAccessEvents: object({
    events: createListField(mixed<UnconfirmedEvent>().required()).max(MAX_UPLOAD_ITEM_COUNT),
    receipts: createListField(string().defined()).max(MAX_UPLOAD_ITEM_COUNT),
    reports: array(string().defined()).max(MAX_UPLOAD_ITEM_COUNT),
  }),
  signLockTime: object({
    lockId: idField,
    /** 16 bytes in base64. */
    nonce: string()
      .required()
      .matches(/^[A-Za-z0-9+/]{21}[AQgw]==$/),
  }),
};

/** Both are final: the phone takes the item off its queue. A repeated item is `stored`. */
export type UploadStatus = 'stored' | 'rejected';

export interface OpeningResponses {
  issueOpenTokens: {
    tokens: OpenToken[];
    /** `deviceKey` is a secret and belongs in secure storage. */
    locks: (LockInfo & { deviceKey: string })[];
    serverTime: number;
  };
  /** `error` is a jam. A denial is a refusal with its reason. */
  openDoor: { result: Exclude<AccessResult, 'denied'> };
  /** The statuses are in the order of the request's items. */
  uploadAccessEvents: {
    events: UploadStatus[];
    receipts: UploadStatus[];
    reports: UploadStatus[];
    locks: Pick<LockInfo, 'lockId' | 'acknowledgedSequence' | 'receiptAcknowledgement'>[];
  };
  signLockTime: { signedTime: string };
}

export const openingErrorCodes = {
  lock_offline: 'failed-precondition',
  lock_not_installed: 'failed-precondition',
  internet_opening_disabled: 'failed-precondition',
  grant_changed: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
