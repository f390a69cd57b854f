import type { ErrorCode } from './DomainError';

export const commonErrorCodes = {
  not_signed_in: 'unauthenticated',
  device_revoked: 'unauthenticated',
  not_member: 'permission-denied',
  not_manager: 'permission-denied',
  not_owner: 'permission-denied',
  membership_suspended: 'permission-denied',
  invalid_request: 'invalid-argument',
  invalid_phone: 'invalid-argument',
  landline_phone: 'invalid-argument',
  not_found: 'not-found',
  server_busy: 'unavailable',
  server_unreachable: 'unavailable',
} as const satisfies Record<string, ErrorCode>;
