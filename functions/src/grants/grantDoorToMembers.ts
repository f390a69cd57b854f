import { randomUUID } from 'node:crypto';

import {
  assertDoorNotArchived,
  buildMemberGrant,
  type CallableRequest,
  type CallableResponse,
  type Door,
  type Membership,
} from '@soleira/domain';

import { buildNewKeyContent } from './grantNotifications';
import { addDoorAuditEntry, requireManagedDoor } from '../doors/managedDoors';
import {
  findDocumentsByIds,
  MAX_IN_FILTER_VALUES,
  queryDocuments,
  queryPages,
} from '../firestore/documents';
import { loadDevicesByUserId } from '../messaging/loadDevicesByUserId';
import { addNotification, type Recipient } from '../messaging/notifyUser';
import type { CallerContext, ServerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

/** Each page commits by itself and skips the holders, so calling again finishes the work. */
export async function grantDoorToMembers(
  context: CallerContext,
  { doorId }: CallableRequest<'grantDoorToMembers'>
): Promise<CallableResponse<'grantDoorToMembers'>> {
  const { spaceId } = (await requireManagedDoor(context, doorId)).door;
  const membershipQuery = context.collections.memberships.where('spaceId', '==', spaceId);
  let grantCount = 0;

  for await (const page of queryPages(membershipQuery, MAX_IN_FILTER_VALUES)) {
    const hasAuditEntry = grantCount > 0;
    grantCount += await runTransaction(context, async (scope) => {
      const { door } = await requireManagedDoor(scope, doorId);
      assertDoorNotArchived(door);
      const memberships = await listMembersWithoutGrant(scope, doorId, page);
      await addMemberGrants(scope, door, memberships);
      if (memberships.length > 0 && !hasAuditEntry) addDoorAuditEntry(scope, door, 'door_granted');
      return memberships.length;
    });
  }
  return { grantCount };
}

async function listMembersWithoutGrant(
  scope: TransactionScope,
  doorId: string,
  page: Membership[]
): Promise<Membership[]> {
  const membershipIds = page.map(({ id }) => id);
  const userIds = page.map(({ userId }) => userId);
  const grantQuery = scope.collections.grants
    .where('doorId', '==', doorId)
    .where('type', '==', 'membership')
    .where('status', '==', 'active')
    .where('userId', 'in', userIds);
  // Reading the memberships again makes a concurrent removal or suspension conflict.
  const [memberships, grants] = await Promise.all([
    findDocumentsByIds(scope, scope.collections.memberships, membershipIds),
    queryDocuments(scope, grantQuery),
  ]);

  const holderIds = new Set(grants.map(({ userId }) => userId));
  return memberships.filter(({ status, userId }) => status !== 'removed' && !holderIds.has(userId));
}

async function addMemberGrants(
  scope: TransactionScope<CallerContext>,
  door: Door,
  memberships: Membership[]
): Promise<void> {
  const userIds = memberships.map(({ userId }) => userId);
  const recipients = await listRecipients(scope, userIds);

  for (const membership of memberships) {
    const grant = buildMemberGrant(membership, door, {
      id: randomUUID(),
      createdBy: scope.caller.userId,
      createdAt: scope.now,
    });
    scope.transaction.create(scope.collections.grants.doc(grant.id), grant);
    const recipient = recipients.find(({ userId }) => userId === grant.userId);
    if (recipient) addNotification(scope, recipient, buildNewKeyContent([grant]));
  }
}

async function listRecipients(context: ServerContext, userIds: string[]): Promise<Recipient[]> {
  const { firestore, collections } = context;
  const [users, devicesByUserId] = await Promise.all([
    findDocumentsByIds({ firestore }, collections.users, userIds),
    loadDevicesByUserId(context, userIds),
  ]);
  return users.map(({ id: userId, locale }) => ({
    userId,
    locale,
    devices: devicesByUserId.get(userId) ?? [],
  }));
}
