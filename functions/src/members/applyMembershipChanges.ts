import {
  buildMemberIdentity,
  isActiveManager,
  removeDuplicates,
  type Grant,
  type Membership,
} from '@soleira/domain';

import { assertNotLastManager } from './assertNotLastManager';
import { updateDocument } from '../firestore/documents';
import { buildRevocationContent, notifyHolders } from '../grants/grantNotifications';
import { listUserChainGrants } from '../grants/grantQueries';
import { reduceGrants, revokeGrants } from '../grants/reduceGrants';
import { advanceLockStates } from '../locks/lockStates';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

/** Only the fields whose value differs from the stored one. */
type MembershipChanges = Partial<
  Pick<Membership, 'role' | 'status' | 'usesCredits' | 'displayName'>
>;

/**
 * Writes `changes` to the membership and to every grant that depends on it. It reads and then
 * writes: call it between a transaction's reads and its writes.
 */
export async function applyMembershipChanges(
  scope: TransactionScope<CallerContext>,
  membership: Membership,
  changes: MembershipChanges
): Promise<void> {
  const { status, displayName } = changes;
  const updated = { ...membership, ...changes };
  if (!isActiveManager(updated)) await assertNotLastManager(scope, membership);
  const grants = await listUserChainGrants(scope, membership.spaceId, membership.userId);

  if (status === 'removed') {
    await revokeGrants(scope, grants);
    await notifyHolders(scope, grants, buildRevocationContent);
  }
  if (status === 'suspended') await suspendGrants(scope, membership, grants);
  if (status === 'active') await restoreGrants(scope, membership, grants);
  if (displayName !== undefined) renameHolder(scope, grants, displayName);
  updateDocument(scope.transaction, scope.collections.memberships.doc(membership.id), {
    ...changes,
    ...buildMemberIdentity(updated.displayName, updated.phone),
  });
}

function suspendGrants(
  scope: TransactionScope,
  { userId }: Membership,
  grants: Grant[]
): Promise<void> {
  return reduceGrants(
    scope,
    grants.map((grant) => ({
      grant,
      changes: { suspendedUserIds: [...grant.suspendedUserIds, userId] },
    }))
  );
}

/** A grant stays suspended while another holder in its chain is. */
async function restoreGrants(
  scope: TransactionScope,
  { spaceId, userId }: Membership,
  grants: Grant[]
): Promise<void> {
  // A new LockState version makes phones fetch their tokens again.
  const doorIds = removeDuplicates(grants.map(({ doorId }) => doorId));
  await advanceLockStates(
    scope,
    doorIds.map((doorId) => ({ doorId, spaceId }))
  );

  for (const grant of grants) {
    updateDocument(scope.transaction, scope.collections.grants.doc(grant.id), {
      suspendedUserIds: grant.suspendedUserIds.filter((id) => id !== userId),
    });
  }
}

/** A share carries the name from its holder's own profile, so it keeps that name. */
function renameHolder(scope: TransactionScope, grants: Grant[], holderName: string): void {
  for (const grant of grants.filter(({ sharedBy }) => sharedBy === null)) {
    updateDocument(scope.transaction, scope.collections.grants.doc(grant.id), { holderName });
  }
}
