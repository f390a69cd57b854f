import { randomUUID } from 'node:crypto';

import {
  assertDoorNotArchived,
  buildMemberGrant,
  DomainError,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { addGrantAuditEntry } from './addGrantAuditEntry';
import { changeGrantSchedule } from './changeGrantSchedule';
import { buildNewKeyContent, notifyHolders } from './grantNotifications';
import { listActiveDoorGrants } from './grantQueries';
import { requireManagedDoor } from '../doors/managedDoors';
import { requireDocument } from '../firestore/documents';
import { getMembershipReference } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** A member holds one membership grant per door. An existing one takes `schedule`, if given. */
export function grantDoor(
  context: CallerContext,
  { doorId, userId, schedule }: CallableRequest<'grantDoor'>
): Promise<CallableResponse<'grantDoor'>> {
  return runTransaction(context, async (scope) => {
    const { door } = await requireManagedDoor(scope, doorId);
    assertDoorNotArchived(door);
    const [membership, doorGrants] = await Promise.all([
      requireDocument(scope, getMembershipReference(scope, door.spaceId, userId)),
      listActiveDoorGrants(scope, doorId, userId),
    ]);
    if (membership.status === 'removed') {
      throw new DomainError('not_found', `User ${userId} was removed from space ${door.spaceId}`);
    }

    const existingGrant = doorGrants.find((grant) => grant.type === 'membership');
    if (existingGrant) {
      if (schedule !== undefined) await changeGrantSchedule(scope, existingGrant, schedule);
      return { grantId: existingGrant.id };
    }

    const grant = buildMemberGrant(membership, door, {
      id: randomUUID(),
      schedule: schedule ?? null,
      createdBy: scope.caller.userId,
      createdAt: scope.now,
    });
    scope.transaction.create(scope.collections.grants.doc(grant.id), grant);
    addGrantAuditEntry(scope, grant, 'grant_created', schedule ? { schedule } : {});
    await notifyHolders(scope, [grant], buildNewKeyContent);
    return { grantId: grant.id };
  });
}
