import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import { string } from 'yup';

import { DomainError } from './DomainError';

export const DEFAULT_COUNTRY: CountryCode = 'BR';
export const MAX_PHONE_LENGTH = 64;
/** Area code and eight digits starting with 6–9: a mobile saved before the ninth digit existed. */
const LEGACY_BRAZILIAN_MOBILE_PATTERN = /^(?:0\d{2}|0|55)?([1-9]{2})([6-9]\d{7})$/;

/** A number as typed. Handlers pass it to `requireMobilePhone`. */
export const phoneField = string().required().max(MAX_PHONE_LENGTH);

type PhoneParseResult =
  { isValid: true; phone: string } | { isValid: false; reason: 'invalid_phone' | 'landline_phone' };

/** Converts a number as people type, dial or paste it to E.164, if it can receive SMS. */
export function parsePhone(input: string, country = DEFAULT_COUNTRY): PhoneParseResult {
  const phoneNumber = parseTypedNumber(input, country);
  if (!phoneNumber?.isValid()) return { isValid: false, reason: 'invalid_phone' };

  const type = phoneNumber.getType();
  if (type !== 'MOBILE' && type !== 'FIXED_LINE_OR_MOBILE') {
    return { isValid: false, reason: 'landline_phone' };
  }
  return { isValid: true, phone: phoneNumber.number };
}

/** Like `parsePhone`, for a number that is only called, so landlines are valid too. */
export function parseDialablePhone(input: string, country = DEFAULT_COUNTRY): string | null {
  const phoneNumber = parseTypedNumber(input, country);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function requireMobilePhone(
  field: string,
  input: string,
  country = DEFAULT_COUNTRY
): string {
  const result = parsePhone(input, country);
  if (result.isValid) return result.phone;
  throw new DomainError(
    result.reason,
    `${field} must be a number that can receive SMS, received "${input}"`,
    { field }
  );
}

/** Formats an E.164 number for display: `+55 11 98765-4321`. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  const formattedPhone = phoneNumber.formatInternational();
  return phoneNumber.country === 'BR' ? formattedPhone.replace(/ (\d{4})$/, '-$1') : formattedPhone;
}

/** Contacts and chat apps copy numbers with direction marks and non-breaking spaces. */
function removeTypography(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
}

/** libphonenumber-js rejects the `0xx` carrier placeholder, and `0055` without a carrier code. */
function normalizeDialPrefix(input: string): string {
  return input.replace(/0[ (]*xx/i, '0').replace(/^[ (]*00 ?55/, '+55');
}

function parseTypedNumber(input: string, country: CountryCode) {
  const text = normalizeDialPrefix(removeTypography(input));
  const phoneNumber = parsePhoneNumberFromString(text, country);
  if (phoneNumber?.countryCallingCode !== '55') return phoneNumber;

  const match = LEGACY_BRAZILIAN_MOBILE_PATTERN.exec(phoneNumber.nationalNumber);
  return match ? parsePhoneNumberFromString(`+55${match[1]}9${match[2]}`) : phoneNumber;
}
