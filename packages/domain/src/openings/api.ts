import type { ErrorCode } from '../common/DomainError';

export const openingRequestSchemas = {};

export interface OpeningResponses {}

export const openingErrorCodes = {} as const satisfies Record<string, ErrorCode>;
