import { MINUTE_MS } from '../common/time';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const RESEND_INTERVAL_MS = MINUTE_MS;
export const MAX_CODES_PER_HOUR = 5;
export const MAX_FAILED_SIGN_IN_ATTEMPTS = 5;
export const SIGN_IN_LOCKOUT_MS = 15 * MINUTE_MS;
