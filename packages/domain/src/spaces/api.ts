import { object } from 'yup';

import type { SpaceSummary } from './spaceSummary';
import type { ErrorCode } from '../common/DomainError';
import { idField } from '../common/fields';

export const spaceRequestSchemas = {
  getSpaceSummary: object({ spaceId: idField }),
};

export interface SpaceResponses {
  getSpaceSummary: SpaceSummary;
}

export const spaceErrorCodes = {} as const satisfies Record<string, ErrorCode>;
