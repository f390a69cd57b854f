import { randomUUID } from 'node:crypto';

import {
  assertDoorNotArchived,
  buildMemberGrant,
  type CallableRequest,
  type CallableResponse,
  type Grant,
  type Membership,
} from '@soleira/domain';

import { buildNewKeyContent } from './grantNotifications';
import { addDoorAuditEntry, requireManagedDoor } from '../doors/managedDoors';
import { findDocumentsByIds, queryDocuments, queryPages } from '../firestore/documents';
import { addNotification, findRecipients } from '../messaging/notifyUser';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

export const MEMBER_PAGE_SIZE = 150;

/** Each page commits by itself and skips the holders, so calling again finishes the work. */
export async function grantDoorToMembers(
  context: CallerContext,
  { doorId }: CallableRequest<'grantDoorToMembers'>
): Promise<CallableResponse<'grantDoorToMembers'>> {
  const { spaceId } = (await requireManagedDoor(context, doorId)).door;
  const membershipQuery = context.collections.memberships.where('spaceId', '==', spaceId);

  let grantCount = 0;
  for await (const page of queryPages(membershipQuery, MEMBER_PAGE_SIZE)) {
    grantCount += await runTransaction(context, (scope) => grantPage(scope, doorId, page));
  }
  return { grantCount };
}

async function grantPage(
  scope: TransactionScope<CallerContext>,
  doorId: string,
  page: Membership[]
): Promise<number> {
  const { transaction, collections, caller, now } = scope;
  const { door } = await requireManagedDoor(scope, doorId);
  assertDoorNotArchived(door);
  const memberships = await listMembersWithoutGrant(scope, doorId, page);
  if (memberships.length === 0) return 0;

  const creationFields = { createdBy: caller.userId, createdAt: now };
  const grants = memberships.map((membership) =>
    buildMemberGrant(membership, door, { id: randomUUID(), ...creationFields })
  );
  for (const grant of grants) transaction.create(collections.grants.doc(grant.id), grant);
  addDoorAuditEntry(scope, door, 'door_granted', { memberCount: grants.length });
  await notifyNewHolders(scope, grants);
  return grants.length;
}

async function listMembersWithoutGrant(
  scope: TransactionScope,
  doorId: string,
  page: Membership[]
): Promise<Membership[]> {
  const membershipIds = page.map(({ id }) => id);
  const userIds = page.map(({ userId }) => userId).sort();
  // A membership's id ends in the user's, so a page covers one range of user ids.
  const grantQuery = scope.collections.grants
    .where('doorId', '==', doorId)
    .where('type', '==', 'membership')
    .where('status', '==', 'active')
    .where('userId', '>=', userIds[0])
    .where('userId', '<=', userIds.at(-1));
  // Reading the memberships again makes a concurrent removal or suspension conflict.
  const [memberships, grants] = await Promise.all([
    findDocumentsByIds(scope, scope.collections.memberships, membershipIds),
    queryDocuments(scope, grantQuery),
  ]);

  const holderIds = new Set(grants.map(({ userId }) => userId));
  return memberships.filter(({ status, userId }) => status !== 'removed' && !holderIds.has(userId));
}

async function notifyNewHolders(
  scope: TransactionScope<CallerContext>,
  grants: Grant[]
): Promise<void> {
  const userIds = grants.map(({ userId }) => userId).filter((id) => id !== scope.caller.userId);
  const recipients = await findRecipients(scope, userIds);
  for (const grant of grants) {
    const recipient = recipients.find(({ userId }) => userId === grant.userId);
    if (recipient) addNotification(scope, recipient, buildNewKeyContent([grant]));
  }
}
