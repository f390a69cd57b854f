import { parsePhone, removeDuplicates, type PhoneCellReason } from '@soleira/domain';

export type PhoneCellResult =
  { isValid: true; phone: string } | { isValid: false; reason: PhoneCellReason };

const MAX_CELL_LENGTH = 200;
const SCIENTIFIC_NOTATION_PATTERN = /^\+?(\d)(?:[.,](\d+))?E\+?(\d+)$/i;
/** `11987654321.0` or `11.987.654.321,00`. */
const FORMATTED_INTEGER_PATTERN = /^(\d{8,}|\d{1,3}(?:[.,'’\s]\d{3})+)(?:[.,]0{1,2})?$/;
const NUMBER_SEPARATOR_PATTERN = /[/;,|\n]|:::| (?:e|ou|and|or) /;
const MAX_LOCAL_DIGIT_COUNT = 9;

/** The values of the row's `DDI` and `DDD` columns, if it has them. */
interface DialCodes {
  countryCode?: string;
  areaCode?: string;
}

/** Reads a number that a spreadsheet may have treated as a quantity, or that shares its cell. */
export function parsePhoneCell(cell: string, dialCodes: DialCodes = {}): PhoneCellResult {
  if (cell.length > MAX_CELL_LENGTH) return { isValid: false, reason: 'invalid_phone' };
  const text = removeNumberFormat(cell.replace(/^'/, ''));
  if (text === null) return { isValid: false, reason: 'rounded_phone' };

  const mobilePhones = text
    .split(NUMBER_SEPARATOR_PATTERN)
    .map((part) => parsePhone(prependDialCodes(part, dialCodes)))
    .flatMap((result) => (result.isValid ? result.phone : []));
  const [phone, otherPhone] = removeDuplicates(mobilePhones);
  if (otherPhone) return { isValid: false, reason: 'multiple_phones' };
  // A separator can also be punctuation inside one number: `11/98765-4321`.
  return phone ? { isValid: true, phone } : parsePhone(prependDialCodes(text, dialCodes));
}

/** Returns null for scientific notation that has lost digits. */
function removeNumberFormat(text: string): string | null {
  const [, firstDigit, decimals = '', exponent] = SCIENTIFIC_NOTATION_PATTERN.exec(text) ?? [];
  if (firstDigit) {
    const hasEveryDigit = decimals.length >= Number(exponent);
    return hasEveryDigit ? firstDigit + decimals.slice(0, Number(exponent)) : null;
  }
  return FORMATTED_INTEGER_PATTERN.exec(text)?.[1]?.replace(/\D/g, '') ?? text;
}

function prependDialCodes(text: string, { countryCode = '', areaCode = '' }: DialCodes): string {
  if (text.includes('+')) return text;
  const isLocalNumber = text.replace(/\D/g, '').length <= MAX_LOCAL_DIGIT_COUNT;
  const nationalNumber = isLocalNumber ? `${areaCode} ${text}` : text;
  const callingCode = /[1-9]\d*/.exec(countryCode)?.[0];
  return callingCode ? `+${callingCode} ${nationalNumber}` : nationalNumber;
}
