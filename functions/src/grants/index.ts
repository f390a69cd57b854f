import { createShare } from './createShare';
import { expireGrants } from './expireGrants';
import { grantDoor } from './grantDoor';
import { grantDoorToMembers } from './grantDoorToMembers';
import { inviteBookingGuest } from './inviteBookingGuest';
import { respondInvitation } from './respondInvitation';
import { revokeGrant } from './revokeGrant';
import { setGrantSchedule } from './setGrantSchedule';
import type { FunctionBuilder } from '../runtime/functionBuilder';

export function createGrantFunctions(builder: FunctionBuilder) {
  return {
    createShare: builder.buildCallable('createShare', createShare),
    grantDoor: builder.buildCallable('grantDoor', grantDoor),
    grantDoorToMembers: builder.buildCallable('grantDoorToMembers', grantDoorToMembers, {
      timeoutSeconds: 300,
    }),
    inviteBookingGuest: builder.buildCallable('inviteBookingGuest', inviteBookingGuest),
    respondInvitation: builder.buildCallable('respondInvitation', respondInvitation),
    revokeGrant: builder.buildCallable('revokeGrant', revokeGrant),
    setGrantSchedule: builder.buildCallable('setGrantSchedule', setGrantSchedule),
    expireGrants: builder.buildScheduledJob(expireGrants, {
      schedule: '*/15 * * * *',
      timeoutSeconds: 300,
    }),
  };
}
