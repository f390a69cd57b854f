import { object, string } from 'yup';

import { bookableDaySchema, type BookableDay } from './space';
import { SLOT_MINUTES } from '../bookings/slots';
import { removeDuplicates } from '../common/arrays';
import { DomainError } from '../common/DomainError';
import { createListField } from '../common/fields';
import { MAX_PHONE_LENGTH, parseDialablePhone } from '../common/phone';

/** The fields of a space that a manager edits. An omitted field keeps its value. */
export const spaceRulesSchema = object({
  bookableHours: createListField(bookableDaySchema).max(7).nullable().optional(),
  /** As typed; a landline is valid. Null or blank removes the number. */
  receptionPhone: string().max(MAX_PHONE_LENGTH).nullable(),
});

export function isBookableDayValid({ startMinute, endMinute }: BookableDay): boolean {
  return (
    startMinute < endMinute && startMinute % SLOT_MINUTES === 0 && endMinute % SLOT_MINUTES === 0
  );
}

export function findBookableHoursViolation(bookableHours: BookableDay[]): DomainError | null {
  const details = { field: 'bookableHours' };
  if (bookableHours.length === 0) {
    return new DomainError('no_bookable_day', 'bookableHours must be null or not empty', details);
  }
  const weekdayCount = removeDuplicates(bookableHours.map(({ weekday }) => weekday)).length;
  if (weekdayCount === bookableHours.length && bookableHours.every(isBookableDayValid)) return null;
  return new DomainError(
    'invalid_bookable_hours',
    `bookableHours must have one range of whole slots per weekday, received ${JSON.stringify(bookableHours)}`,
    details
  );
}

/** Returns the E.164 form of `input`, or null if it is blank. */
export function parseReceptionPhone(input: string | null): string | null {
  if (!input?.trim()) return null;
  const phone = parseDialablePhone(input);
  if (phone !== null) return phone;
  throw new DomainError(
    'invalid_reception_phone',
    `receptionPhone must be a valid phone number, received "${input}"`,
    { field: 'receptionPhone' }
  );
}
