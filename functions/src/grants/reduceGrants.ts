import { groupItems, type Grant } from '@soleira/domain';

import { updateDocument } from '../firestore/documents';
import { advanceLockStates } from '../locks/lockStates';
import type { TransactionScope } from '../runtime/transaction';

export interface GrantReduction {
  grant: Grant;
  changes: Partial<Grant>;
}

/**
 * The only way to take access from grants: applies each change, increments the revision and adds
 * it to the door's LockState, so that locks refuse the tokens issued before. It reads and then
 * writes: call it once, between a transaction's reads and its writes.
 */
export async function reduceGrants(
  scope: TransactionScope,
  reductions: GrantReduction[]
): Promise<void> {
  const grantsByDoorId = groupItems(
    reductions.map(({ grant }) => grant).filter(canHaveTokens),
    (grant) => grant.doorId
  );
  const statesByDoorId = await advanceLockStates(
    scope,
    [...grantsByDoorId].map(([doorId, grants]) => ({
      doorId,
      spaceId: grants[0].spaceId,
      reducedGrants: grants.map((grant) => ({
        grantId: grant.id,
        minRevision: grant.revision + 1,
      })),
    }))
  );

  for (const { grant, changes } of reductions) {
    updateDocument(scope.transaction, scope.collections.grants.doc(grant.id), {
      ...changes,
      revision: grant.revision + 1,
      reducedAt: scope.now,
      reducedInStateVersion: canHaveTokens(grant)
        ? statesByDoorId.get(grant.doorId)?.version
        : null,
    });
  }
}

export function buildRevocation(grant: Grant, now: number): GrantReduction {
  return { grant, changes: { status: 'revoked', endedAt: now } };
}

/** Revokes exactly `grants`; the caller includes their descendants. */
export function revokeGrants(scope: TransactionScope, grants: Grant[]): Promise<void> {
  return reduceGrants(
    scope,
    grants.map((grant) => buildRevocation(grant, scope.now))
  );
}

/** No token is issued for an invitation before it is accepted. */
function canHaveTokens(grant: Grant): boolean {
  return grant.status !== 'pending';
}
