import { object, type InferType } from 'yup';

import { idField, integerField, textField, timeField } from '../common/fields';

/** Append-only. A member's entries in a space sum to the membership's `creditMinutes`. */
export const creditEntrySchema = object({
  id: idField,
  spaceId: idField,
  userId: idField,
  deltaMinutes: integerField,
  bookingId: idField.nullable(),
  note: textField,
  createdAt: timeField,
});
export type CreditEntry = InferType<typeof creditEntrySchema>;
