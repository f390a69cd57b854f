import { object, type InferType } from 'yup';

import { createEnumField, idField, integerField, textField, timeField } from '../common/fields';

const CREDIT_ENTRY_KINDS = [
  'booking_charge',
  'extension_charge',
  'refund',
  'adjustment',
  'allowance_granted',
  'allowance_changed',
  'allowance_expired',
] as const;
export type CreditEntryKind = (typeof CREDIT_ENTRY_KINDS)[number];

/** Append-only. A member's entries in a space sum to the membership's `creditMinutes`. */
export const creditEntrySchema = object({
  id: idField,
  spaceId: idField,
  userId: idField,
  kind: createEnumField(CREDIT_ENTRY_KINDS),
  /** Never 0. */
  deltaMinutes: integerField,
  /** The membership's `creditMinutes` after this entry. */
  balanceMinutes: integerField,
  /** These four are set for a charge or refund. An extension's times are those of the added part. */
  bookingId: idField.nullable(),
  roomName: textField.nullable(),
  bookingStartsAt: timeField.nullable(),
  bookingEndsAt: timeField.nullable(),
  /** A manager's note on an adjustment or reason for a cancellation; otherwise empty. */
  note: textField,
  createdAt: timeField,
});
export type CreditEntry = InferType<typeof creditEntrySchema>;

export interface CreditChange extends Pick<CreditEntry, 'kind' | 'deltaMinutes'> {
  /** The part of `deltaMinutes` that applies to the membership's `allowanceMinutes`. */
  allowanceDeltaMinutes: number;
}
