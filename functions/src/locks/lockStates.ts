import {
  advanceLockState,
  buildInitialLockState,
  type LockState,
  type LockStateAdditions,
} from '@soleira/domain';

import { findDocument, findDocumentsByIds } from '../firestore/documents';
import type { TransactionScope } from '../runtime/transaction';

interface LockStateChange extends LockStateAdditions {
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
  const doorIds = changes.map(({ doorId }) => doorId);
  const storedStates = await findDocumentsByIds(scope, lockStates, doorIds);
  const statesByDoorId = new Map(storedStates.map((state) => [state.id, state]));

  for (const change of changes) {
    statesByDoorId.set(
      change.doorId,
      writeNextState(scope, statesByDoorId.get(change.doorId), change)
    );
  }
  return statesByDoorId;
}

/** Advances one door's LockState without new entries, which makes phones refresh their tokens. */
export async function advanceDoorLockState(
  scope: TransactionScope,
  doorId: string,
  spaceId: string
): Promise<LockState> {
  const storedState = await findDocument(scope, scope.collections.lockStates.doc(doorId));
  return writeNextState(scope, storedState, { doorId, spaceId });
}

function writeNextState(
  scope: TransactionScope,
  storedState: LockState | undefined,
  { doorId, spaceId, ...additions }: LockStateChange
): LockState {
  const state = storedState ?? buildInitialLockState(doorId, spaceId);
  const nextState = advanceLockState(state, additions, scope.now);
  scope.transaction.set(scope.collections.lockStates.doc(doorId), nextState);
  return nextState;
}
