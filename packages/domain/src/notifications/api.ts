import type { ErrorCode } from '../common/DomainError';

export const notificationRequestSchemas = {};

export interface NotificationResponses {}

export const notificationErrorCodes = {} as const satisfies Record<string, ErrorCode>;
