import {
  advanceLockState,
  buildInitialLockState,
  type LockState,
  type LockStateAdditions,
} from '@soleira/domain';

import { findDocuments } from '../firestore/documents';
import type { TransactionScope } from '../runtime/transaction';

export interface LockStateChange extends LockStateAdditions {
  doorId: string;
  spaceId: string;
}

/**
 * Writes the next LockState of each door and returns the states by door id. Takes at most one
 * change per door. It reads and then writes: call it between a transaction's reads and its writes.
 */
export async function advanceLockStates(
  scope: TransactionScope,
  changes: LockStateChange[]
): Promise<Map<string, LockState>> {
  const { lockStates } = scope.collections;
  const storedStates = await findDocuments(
    scope,
    changes.map(({ doorId }) => lockStates.doc(doorId))
  );
  const statesByDoorId = new Map(storedStates.map((state) => [state.id, state]));

  for (const { doorId, spaceId, ...additions } of changes) {
    const state = statesByDoorId.get(doorId) ?? buildInitialLockState(doorId, spaceId);
    const nextState = advanceLockState(state, additions, scope.now);
    statesByDoorId.set(doorId, nextState);
    scope.transaction.set(lockStates.doc(doorId), nextState);
  }
  return statesByDoorId;
}
