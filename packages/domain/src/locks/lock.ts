import { object, type InferType } from 'yup';

import { DEFAULT_LOCK_SETTINGS, lockSettingsSchema } from './lockSettings';
import {
  booleanField,
  createListField,
  idField,
  integerField,
  textField,
  timeField,
} from '../common/fields';

/** The top-level settings are those that a manager chose. */
export const lockSchema = lockSettingsSchema.shape({
  id: idField,
  /** Null from pairing until `attachLock`. A removed lock keeps it. */
  doorId: idField.nullable(),
  spaceId: idField,
  serial: textField,
  bleId: textField,
  firmware: textField,

  /** True from a poll of the lock until the scheduled job finds it offline. */
  wifiConnected: booleanField,
  wifiSsid: textField.nullable(),
  /** The lock's host on the space's network, for set-up over HTTP. */
  localAddress: textField.nullable(),
  /** The latest contact, over Wi-Fi or through a phone. */
  lastSeenAt: timeField.nullable(),
  lastPolledAt: timeField.nullable(),
  /** Set by a jam and cleared by the next opening. */
  jammedAt: timeField.nullable(),

  /** The counter of the latest stored report. */
  reportCounter: integerField,
  reportedSettings: lockSettingsSchema.required(),
  reportedStateVersion: integerField,

  /** The highest sequence among the receipts that the server has. */
  lastReceiptSequence: integerField,
  /** The lock has overwritten the receipts before this one. */
  oldestReceiptSequence: integerField,
  /** Inclusive ranges below `lastReceiptSequence` that the server lacks, in order. */
  receiptGaps: createListField(object({ firstSequence: integerField, lastSequence: integerField })),

  createdAt: timeField,
  /** Null until the first `updateLockSettings`, the last step of adding a lock. */
  setupCompletedAt: timeField.nullable(),
  removedAt: timeField.nullable(),
});
export type Lock = InferType<typeof lockSchema>;

export function buildLock(
  fields: Pick<Lock, 'id' | 'spaceId' | 'serial' | 'bleId' | 'firmware' | 'createdAt'> &
    Partial<Lock>
): Lock {
  return {
    ...DEFAULT_LOCK_SETTINGS,
    doorId: null,
    wifiConnected: false,
    wifiSsid: null,
    localAddress: null,
    lastSeenAt: null,
    lastPolledAt: null,
    jammedAt: null,
    reportCounter: 0,
    reportedSettings: DEFAULT_LOCK_SETTINGS,
    reportedStateVersion: 0,
    lastReceiptSequence: 0,
    oldestReceiptSequence: 1,
    receiptGaps: [],
    setupCompletedAt: null,
    removedAt: null,
    ...fields,
  };
}
