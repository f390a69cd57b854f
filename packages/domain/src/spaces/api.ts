import { object } from 'yup';

import { spaceRulesSchema } from './spaceRules';
import type { SpaceSummary } from './spaceSummary';
import type { ErrorCode } from '../common/DomainError';
import { idField, type EmptyResponse } from '../common/fields';

export const spaceRequestSchemas = {
  getSpaceSummary: object({ spaceId: idField }),
  updateSpace: spaceRulesSchema.shape({ spaceId: idField }),
};

export interface SpaceResponses {
  getSpaceSummary: SpaceSummary;
  updateSpace: EmptyResponse;
}

export const spaceErrorCodes = {
  no_bookable_day: 'invalid-argument',
  invalid_bookable_hours: 'invalid-argument',
  invalid_reception_phone: 'invalid-argument',
} as const satisfies Record<string, ErrorCode>;
