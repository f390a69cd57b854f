import { object, string } from 'yup';

import { SIGN_IN_CODE_LENGTH } from './limits';
import type { ErrorCode } from '../common/DomainError';
import { MAX_NAME_LENGTH, type EmptyResponse } from '../common/fields';
import { phoneField } from '../common/phone';

export const signInRequestSchemas = {
  requestCode: object({ phone: phoneField }),
  verifyCode: object({
    phone: phoneField,
    code: string().required().length(SIGN_IN_CODE_LENGTH).matches(/^\d+$/),
    deviceName: string().max(MAX_NAME_LENGTH),
  }),
};

export interface SignInResponses {
  requestCode: EmptyResponse;
  verifyCode:
    | { status: 'verified'; customToken: string; deviceId: string }
    | { status: 'invalid' | 'expired' }
    | { status: 'locked'; retryAfterMs: number };
}

export const signInErrorCodes = {
  resend_throttled: 'resource-exhausted',
  sign_in_locked: 'resource-exhausted',
  sms_not_configured: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
