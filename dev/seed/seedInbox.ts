import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, type Door } from '@soleira/domain';

import type { SeededPeople } from './seedPeople';
import { sendAnnouncement } from '../../functions/src/announcements/sendAnnouncement';
import { createShare } from '../../functions/src/grants/createShare';
import { respondInvitation } from '../../functions/src/grants/respondInvitation';
import type { Caller, CallerContext, ServerContext } from '../../functions/src/runtime/context';

/** Runs the real handlers at past times, so every notification has its subject. */
export async function seedInbox(
  context: ServerContext,
  { manager, member, lowCreditMember, guest }: SeededPeople,
  door: Door
): Promise<void> {
  function createPastContext(caller: Caller, ageMs: number): CallerContext {
    return { ...context, caller, getTime: () => context.getTime() - ageMs };
  }

  const { grantId } = await createShare(createPastContext(member, 2 * DAY_MS), {
    requestId: randomUUID(),
    doorId: door.id,
    inviteePhone: lowCreditMember.phone,
    type: 'permanent',
    schedule: { weekdays: [2, 4], startMinute: 7 * 60, endMinute: 11 * 60 },
  });
  await respondInvitation(createPastContext(lowCreditMember, DAY_MS), {
    grantId,
    response: 'accept',
  });

  await sendAnnouncement(createPastContext(manager, 2 * HOUR_MS), {
    requestId: randomUUID(),
    spaceId: door.spaceId,
    title: 'Lift maintenance on Friday',
    body: 'Please use the stairs until 11:00. If you need step-free access, call reception and we will open the service lift for you.',
  });

  await createShare(createPastContext(member, HOUR_MS), {
    requestId: randomUUID(),
    doorId: door.id,
    inviteePhone: guest.phone,
    type: 'single_use',
  });
}
