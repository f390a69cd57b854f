import type { ErrorCode } from '../common/DomainError';

export const roomRequestSchemas = {};

export interface RoomResponses {}

export const roomErrorCodes = {} as const satisfies Record<string, ErrorCode>;
