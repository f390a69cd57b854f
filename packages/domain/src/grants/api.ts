import type { ErrorCode } from '../common/DomainError';

export const grantRequestSchemas = {};

export interface GrantResponses {}

export const grantErrorCodes = {} as const satisfies Record<string, ErrorCode>;
