import type { ErrorCode } from '../common/DomainError';

export const memberRequestSchemas = {};

export interface MemberResponses {}

export const memberErrorCodes = {} as const satisfies Record<string, ErrorCode>;
