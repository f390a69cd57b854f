import { object, type InferType } from 'yup';

import { booleanField, createEnumField, idField, integerField, timeField } from '../common/fields';

export const CHANNELS = ['ble', 'internet'] as const;
export type Channel = (typeof CHANNELS)[number];
export const ACCESS_RESULTS = ['opened', 'denied', 'timeout', 'error'] as const;
export type AccessResult = (typeof ACCESS_RESULTS)[number];

export const accessEventSchema = object({
  id: idField,
  lockId: idField,
  doorId: idField,
  spaceId: idField,
  userId: idField,
  /** Null for a manager's test actuation. */
  grantId: idField.nullable(),
  /** Chosen by the phone for each tap. */
  attemptId: idField,
  /** The member who shared the grant, if it is a share. */
  sharedBy: idField.nullable(),
  channel: createEnumField(CHANNELS),
  result: createEnumField(ACCESS_RESULTS),
  /** True only for an event backed by the lock's receipt. */
  confirmed: booleanField,
  /** The number of the lock's receipt. */
  sequence: integerField.nullable(),
  isAfterRevocation: booleanField,
  at: timeField,
});
export type AccessEvent = InferType<typeof accessEventSchema>;
