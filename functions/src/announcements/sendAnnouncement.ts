import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { deliverAnnouncement } from './deliverAnnouncement';
import { findDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { addAuditEntry } from '../logs/addAuditEntry';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export async function sendAnnouncement(
  context: CallerContext,
  { requestId, spaceId, title, body }: CallableRequest<'sendAnnouncement'>
): Promise<CallableResponse<'sendAnnouncement'>> {
  const { userId } = context.caller;
  const id = deriveId('announcement', userId, requestId, spaceId);
  const reference = context.collections.announcements.doc(id);

  await runTransaction(context, async (scope) => {
    const [existingAnnouncement] = await Promise.all([
      findDocument(scope, reference),
      requireManager(scope, spaceId),
    ]);
    if (existingAnnouncement) return;

    scope.transaction.create(reference, {
      id,
      spaceId,
      createdBy: userId,
      title,
      body,
      recipientCount: 0,
      lastMembershipId: null,
      createdAt: scope.now,
      deliveredAt: null,
    });
    addAuditEntry(scope, { spaceId, action: 'announcement_sent', targetId: id, targetName: title });
  });

  const { recipientCount } = await deliverAnnouncement(context, id);
  return { recipientCount };
}
