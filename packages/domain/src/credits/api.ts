import type { ErrorCode } from '../common/DomainError';

export const creditRequestSchemas = {};

export interface CreditResponses {}

export const creditErrorCodes = {} as const satisfies Record<string, ErrorCode>;
