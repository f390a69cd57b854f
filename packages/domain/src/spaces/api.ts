import type { ErrorCode } from '../common/DomainError';

export const spaceRequestSchemas = {};

export interface SpaceResponses {}

export const spaceErrorCodes = {} as const satisfies Record<string, ErrorCode>;
