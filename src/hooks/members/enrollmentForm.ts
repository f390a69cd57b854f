import { booleanField, createListField, idField, textField, type Door } from '@soleira/domain';
import { object, type InferType } from 'yup';

import { parseHoursEntry } from '../../utils/hoursEntry';

/** Empty means no allowance. */
export const allowanceHoursField = textField.test(
  'hours',
  (text) => text.trim() === '' || parseHoursEntry(text) !== null
);

/** The fields that an invitation and an import share. */
export const enrollmentFormSchema = object({
  doorIds: createListField(idField),
  usesCredits: booleanField,
  allowanceHours: textField.when('usesCredits', { is: true, then: () => allowanceHoursField }),
});
export type EnrollmentValues = InferType<typeof enrollmentFormSchema>;

export function getDefaultEnrollment(doors: Door[]): EnrollmentValues {
  const doorIds = doors.filter(({ isEntrance }) => isEntrance).map(({ id }) => id);
  return { doorIds, usesCredits: false, allowanceHours: '' };
}

/** Leaves out a selected door that has since been archived, which the form no longer shows. */
export function buildEnrollmentRequest(values: EnrollmentValues, doors: Door[]) {
  const { doorIds, usesCredits, allowanceHours } = values;
  return {
    doorIds: doorIds.filter((doorId) => doors.some(({ id }) => id === doorId)),
    usesCredits,
    monthlyAllowanceMinutes: usesCredits ? (parseHoursEntry(allowanceHours) ?? 0) : undefined,
  };
}
