import {
  DomainError,
  getEffectiveStatus,
  removeDuplicates,
  type CallableRequest,
  type CallableResponse,
  type Invitation,
  type Notification,
} from '@soleira/domain';

import { buildGrantContent } from './grantNotifications';
import { listInvitationGrants } from './grantQueries';
import { queryDocuments, requireDocument, updateDocument } from '../firestore/documents';
import { findCallerMembership } from '../members/authorization';
import { notifyUser } from '../messaging/notifyUser';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

const OUTCOMES = {
  accept: { status: 'active', topic: 'invitation_accepted', titleKey: 'acceptedTitle' },
  decline: { status: 'declined', topic: 'invitation_declined', titleKey: 'declinedTitle' },
} as const;

export function respondInvitation(
  context: CallerContext,
  { grantId, response }: CallableRequest<'respondInvitation'>
): Promise<CallableResponse<'respondInvitation'>> {
  const { userId } = context.caller;
  const outcome = OUTCOMES[response];

  return runTransaction(context, async (scope) => {
    const grant = await requireDocument(scope, scope.collections.grants.doc(grantId));
    if (grant.userId !== userId || grant.sharedBy === null) {
      throw new DomainError('not_owner', `Grant ${grantId} is not an invitation to user ${userId}`);
    }
    const status = getEffectiveStatus(grant, scope.now);
    if (status === outcome.status) return {};
    if (status !== 'pending') {
      const reason =
        status === 'active' ? 'invitation_already_accepted' : (`grant_${status}` as const);
      throw new DomainError(reason, `Grant ${grantId} has status ${status}, expected pending`);
    }

    const invitation = await listInvitationGrants(scope, grant);
    const unreadNotifications = await listUnreadNotifications(context, invitation);
    if (response === 'accept') await acceptInvitation(scope, invitation);
    else declineInvitation(scope, invitation);

    for (const { id } of unreadNotifications) {
      updateDocument(scope.transaction, scope.collections.notifications.doc(id), { read: true });
    }
    const content = buildGrantContent(invitation, outcome.topic, outcome.titleKey);
    await notifyUser(scope, grant.sharedBy, { ...content, refId: grant.doorId });
    return {};
  });
}

async function acceptInvitation(
  scope: TransactionScope<CallerContext>,
  invitation: Invitation
): Promise<void> {
  const [{ userId, spaceId }] = invitation;
  const [user, membership] = await Promise.all([
    requireDocument(scope, scope.collections.users.doc(userId)),
    findCallerMembership(scope, spaceId),
  ]);
  // A suspended member must not get back in as someone's guest.
  const ownSuspension = membership?.status === 'suspended' ? [userId] : [];

  for (const grant of invitation) {
    updateDocument(scope.transaction, scope.collections.grants.doc(grant.id), {
      status: 'active',
      holderName: user.displayName,
      suspendedUserIds: removeDuplicates([...grant.suspendedUserIds, ...ownSuspension]),
    });
  }
}

function declineInvitation(scope: TransactionScope, invitation: Invitation): void {
  const changes = { status: 'declined', endedAt: scope.now } as const;
  for (const { id } of invitation) {
    updateDocument(scope.transaction, scope.collections.grants.doc(id), changes);
  }
}

async function listUnreadNotifications(
  context: CallerContext,
  invitation: Invitation
): Promise<Notification[]> {
  const unreadQuery = context.collections.notifications
    .where('userId', '==', context.caller.userId)
    .where('read', '==', false);
  const notificationsPerGrant = await Promise.all(
    invitation.map(({ id }) => queryDocuments(context, unreadQuery.where('refId', '==', id)))
  );
  return notificationsPerGrant.flat();
}
