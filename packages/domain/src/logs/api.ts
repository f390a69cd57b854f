import type { ErrorCode } from '../common/DomainError';

export const logRequestSchemas = {};

export interface LogResponses {}

export const logErrorCodes = {} as const satisfies Record<string, ErrorCode>;
