import { DomainError, type CallableRequest, type CallableResponse } from '@soleira/domain';

import { advanceDoorLockState } from './lockStates';
import { addLockAuditEntry, assertLockNotRemoved, requireManagedLock } from './managedLocks';
import { signLockState, signReceiptAcknowledgement } from './signedRecords';
import { updateDocument } from '../firestore/documents';
import { selectChangedFields } from '../firestore/selectChangedFields';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** The settings reach the lock in its next LockState, which the caller may deliver at once. */
export function updateLockSettings(
  context: CallerContext,
  { lockId, ...settings }: CallableRequest<'updateLockSettings'>
): Promise<CallableResponse<'updateLockSettings'>> {
  return runTransaction(context, async (scope) => {
    const { lock, lockSecret } = await requireManagedLock(scope, lockId);
    assertLockNotRemoved(lock);
    if (lock.doorId === null) {
      throw new DomainError('lock_not_attached', `Lock ${lockId} is not attached to a door`);
    }

    const state = await advanceDoorLockState(scope, lock.doorId, lock.spaceId);
    updateDocument(scope.transaction, scope.collections.locks.doc(lockId), {
      ...settings,
      setupCompletedAt: lock.setupCompletedAt ?? scope.now,
    });
    const changes = selectChangedFields(lock, settings);
    if (Object.keys(changes).length > 0) {
      await addLockAuditEntry(scope, lock, 'lock_updated', changes);
    }

    const signer = { lock: { ...lock, ...settings }, lockSecret };
    return {
      ...signLockState(signer, state, scope.now),
      receiptAcknowledgement: signReceiptAcknowledgement(signer),
    };
  });
}
