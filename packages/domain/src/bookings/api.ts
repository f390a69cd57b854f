import type { ErrorCode } from '../common/DomainError';

export const bookingRequestSchemas = {};

export interface BookingResponses {}

export const bookingErrorCodes = {} as const satisfies Record<string, ErrorCode>;
