import type { ErrorCode } from '../common/DomainError';

export const lockRequestSchemas = {};

export interface LockResponses {}

export const lockErrorCodes = {} as const satisfies Record<string, ErrorCode>;
