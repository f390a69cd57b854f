import { object, type InferType } from 'yup';

import { idField, textField } from '../common/fields';

/** A member or guest as one space knows them. A deleted account has no name and no number. */
export const personSchema = object({
  userId: idField,
  /** Empty for a guest who has accepted no invitation. */
  name: textField,
  phone: textField,
});
export type Person = InferType<typeof personSchema>;
