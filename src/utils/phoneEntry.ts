import { DEFAULT_COUNTRY, parsePhone, requireMobilePhone } from '@soleira/domain';
import type { CountryCode } from 'libphonenumber-js/max';
import { mixed } from 'yup';

/** The form value of `PhoneInput`. */
export interface PhoneEntry {
  country: CountryCode;
  text: string;
}

export const EMPTY_PHONE_ENTRY: PhoneEntry = { country: DEFAULT_COUNTRY, text: '' };

export const phoneEntryField = mixed<PhoneEntry>()
  .required()
  .test('mobile', ({ text, country }) => parsePhone(text, country).isValid);

/** The E.164 number of an entry that passed `phoneEntryField`. */
export function getEntryPhone({ text, country }: PhoneEntry): string {
  return requireMobilePhone('phone', text, country);
}
