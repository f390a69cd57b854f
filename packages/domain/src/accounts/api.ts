import { object } from 'yup';

import type { ErrorCode } from '../common/DomainError';
import { idField, type EmptyResponse } from '../common/fields';

export const accountRequestSchemas = {
  signOutDevice: object({ deviceId: idField }),
};

export interface AccountResponses {
  signOutDevice: EmptyResponse;
}

export const accountErrorCodes = {} as const satisfies Record<string, ErrorCode>;
