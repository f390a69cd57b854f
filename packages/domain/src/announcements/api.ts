import type { ErrorCode } from '../common/DomainError';

export const announcementRequestSchemas = {};

export interface AnnouncementResponses {}

export const announcementErrorCodes = {} as const satisfies Record<string, ErrorCode>;
