import { DomainError, type CallableRequest, type CallableResponse } from '@soleira/domain';

import { advanceDoorLockState } from './lockStates';
import {
  addLockAuditEntry,
  assertLockNotRemoved,
  markLockRemoved,
  requireManagedLock,
} from './managedLocks';
import { requireDocument, updateDocument } from '../firestore/documents';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** Grants, events and the LockState refer to the door, so they survive a replacement. */
export function attachLock(
  context: CallerContext,
  { lockId, doorId, replacesLockId }: CallableRequest<'attachLock'>
): Promise<CallableResponse<'attachLock'>> {
  const { doors, locks } = context.collections;

  return runTransaction(context, async (scope) => {
    const { lock } = await requireManagedLock(scope, lockId);
    const door = await requireDocument(scope, doors.doc(doorId));
    if (door.spaceId !== lock.spaceId || door.archivedAt !== null) {
      throw new DomainError('not_found', `Door ${doorId} is not a door of space ${lock.spaceId}`);
    }
    assertLockNotRemoved(lock);
    if (lock.doorId === doorId) return {};
    // Tokens of the first door's members would keep opening a lock that moved.
    if (lock.doorId !== null) {
      throw new DomainError(
        'lock_already_attached',
        `Lock ${lockId} is attached to door ${lock.doorId}`
      );
    }

    if (door.lockId === null) {
      await advanceDoorLockState(scope, doorId, door.spaceId);
    } else if (door.lockId === replacesLockId) {
      await markLockRemoved(scope, await requireDocument(scope, locks.doc(door.lockId)));
    } else {
      throw new DomainError(
        'door_has_other_lock',
        `Door ${doorId} has lock ${door.lockId}, but replacesLockId is ${replacesLockId}`
      );
    }
    updateDocument(scope.transaction, doors.doc(doorId), { lockId });
    updateDocument(scope.transaction, locks.doc(lockId), { doorId });
    await addLockAuditEntry(scope, { ...lock, doorId }, 'lock_added');
    return {};
  });
}
