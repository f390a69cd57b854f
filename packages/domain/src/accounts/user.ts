import { object, type InferType } from 'yup';

import { createEnumField, idField, textField, timeField } from '../common/fields';
import { LOCALES } from '../common/locale';

export const userSchema = object({
  id: idField,
  phone: textField,
  /** Empty until the user sets it. */
  displayName: textField,
  photoUrl: textField.nullable(),
  locale: createEnumField(LOCALES),
  createdAt: timeField,
});
export type User = InferType<typeof userSchema>;
