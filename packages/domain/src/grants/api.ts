import { object } from 'yup';

import { SHARE_TYPES } from './grant';
import { weeklyScheduleSchema } from './schedule';
import type { ErrorCode } from '../common/DomainError';
import { createEnumField, idField, timeField, type EmptyResponse } from '../common/fields';
import { phoneField } from '../common/phone';

const optionalScheduleField = weeklyScheduleSchema.nullable().default(undefined).optional();

export const grantRequestSchemas = {
  /** A limit that the request omits is inherited from the sharer's own grant. */
  createShare: object({
    requestId: idField,
    doorId: idField,
    inviteePhone: phoneField,
    type: createEnumField(SHARE_TYPES),
    startsAt: timeField.notRequired(),
    endsAt: timeField.notRequired(),
    schedule: optionalScheduleField,
  }),
  inviteBookingGuest: object({ requestId: idField, bookingId: idField, inviteePhone: phoneField }),
  /** Any grant of a meeting invitation stands for all of them, here and in `revokeGrant`. */
  respondInvitation: object({ grantId: idField, response: createEnumField(['accept', 'decline']) }),
  revokeGrant: object({ grantId: idField }),
  grantDoor: object({ doorId: idField, userId: idField, schedule: optionalScheduleField }),
  grantDoorToMembers: object({ doorId: idField }),
  /** A null `schedule` clears it. */
  setGrantSchedule: object({
    grantId: idField,
    schedule: weeklyScheduleSchema.nullable(),
  }),
};

export interface GrantResponses {
  createShare: { grantId: string };
  inviteBookingGuest: { grantId: string };
  respondInvitation: EmptyResponse;
  revokeGrant: EmptyResponse;
  grantDoor: { grantId: string };
  grantDoorToMembers: { grantCount: number };
  setGrantSchedule: EmptyResponse;
}

export const grantErrorCodes = {
  no_shareable_grant: 'permission-denied',
  sharing_disabled: 'failed-precondition',
  permanent_share_not_allowed: 'failed-precondition',
  share_exceeds_period: 'failed-precondition',
  share_exceeds_schedule: 'failed-precondition',
  invalid_share_period: 'invalid-argument',
  share_never_valid: 'invalid-argument',
  self_invitation: 'invalid-argument',
  invitation_limit_reached: 'resource-exhausted',
  invitation_already_accepted: 'failed-precondition',
  guest_already_invited: 'already-exists',
  room_capacity_reached: 'failed-precondition',
  no_meeting_doors: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
