import { object } from 'yup';

import type { ErrorCode } from '../common/DomainError';
import { idField, integerField, trimmedTextField } from '../common/fields';

/** The limit of one adjustment and of a monthly allowance. */
export const MAX_CREDIT_MINUTES = 10_000 * 60;
export const MAX_MANAGER_NOTE_LENGTH = 200;

/** A manager's explanation to a member, which the statement shows. */
export const managerNoteField = trimmedTextField.max(MAX_MANAGER_NOTE_LENGTH);

export const creditRequestSchemas = {
  adjustCredits: object({
    requestId: idField,
    spaceId: idField,
    userId: idField,
    deltaMinutes: integerField.min(-MAX_CREDIT_MINUTES).max(MAX_CREDIT_MINUTES).notOneOf([0]),
    note: managerNoteField.required(),
  }),
  setMonthlyAllowance: object({
    spaceId: idField,
    userId: idField,
    /** 0 ends the allowance. */
    monthlyAllowanceMinutes: integerField.min(0).max(MAX_CREDIT_MINUTES),
  }),
};

export interface CreditResponses {
  adjustCredits: { creditMinutes: number };
  setMonthlyAllowance: { creditMinutes: number };
}

export const creditErrorCodes = {
  insufficient_credits: 'failed-precondition',
  negative_balance: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
