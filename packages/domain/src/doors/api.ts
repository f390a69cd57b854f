import type { ErrorCode } from '../common/DomainError';

export const doorRequestSchemas = {};

export interface DoorResponses {}

export const doorErrorCodes = {} as const satisfies Record<string, ErrorCode>;
