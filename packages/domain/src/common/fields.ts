import { array, boolean, number, string, type ISchema } from 'yup';

export const MAX_NAME_LENGTH = 80;
const MAX_ID_LENGTH = 128;
const MAX_TIME = Date.UTC(2200, 0, 1);
/** Excludes `/` and the `__name__` form, which Firestore does not accept in a document id. */
const ID_PATTERN = /^[A-Za-z0-9][\w-]*$/;

export type EmptyResponse = Record<string, never>;

export const idField = string().required().max(MAX_ID_LENGTH).matches(ID_PATTERN);
/** Epoch milliseconds. */
export const timeField = number().required().integer().min(0).max(MAX_TIME);
export const integerField = number().required().integer();
export const booleanField = boolean().required();
/** Stored text, which may be empty. A request field adds its own `max`. */
export const textField = string().defined();
export const trimmedTextField = string().transform((value: unknown) =>
  typeof value === 'string' ? value.trim() : value
);
export const nameField = string()
  .transform((value: unknown) => (typeof value === 'string' ? normalizeName(value) : value))
  .required()
  .max(MAX_NAME_LENGTH);

export function createEnumField<const Value extends string>(values: readonly Value[]) {
  return string<Value>().required().oneOf(values);
}

export function createListField<Item>(itemSchema: ISchema<Item>) {
  return array(itemSchema).required();
}

/** Returns `name` on one line, with composed accents and single spaces. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
