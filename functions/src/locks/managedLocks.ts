import { DomainError, type AuditAction, type AuditEntry, type Lock } from '@soleira/domain';

import { requireLockCredentials } from './lockSecrets';
import { advanceDoorLockState } from './lockStates';
import type { LockSigner } from './signedRecords';
import { requireDocument, updateDocument } from '../firestore/documents';
import { addAuditEntry } from '../logs/addAuditEntry';
import { requireManager } from '../members/authorization';
import type { CallerContext, ServerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

type ManagerScope = TransactionScope<CallerContext>;

export async function requireManagedLock(scope: ManagerScope, lockId: string): Promise<LockSigner> {
  const lock = await requireDocument(scope, scope.collections.locks.doc(lockId));
  await requireManager(scope, lock.spaceId);
  const { lockSecret } = await requireLockCredentials(scope, lockId);
  return { lock, lockSecret };
}

export function assertLockNotRemoved(lock: Lock): void {
  if (lock.removedAt !== null) throw new DomainError('lock_removed', `Lock ${lock.id} is removed`);
}

/** The door's name, or the serial of a lock without a door. Reads outside any transaction. */
export async function getLockName(
  { firestore, collections }: ServerContext,
  lock: Lock
): Promise<string> {
  if (lock.doorId === null) return lock.serial;
  return (await requireDocument({ firestore }, collections.doors.doc(lock.doorId))).name;
}

export async function addLockAuditEntry(
  scope: ManagerScope,
  lock: Lock,
  action: AuditAction,
  changes: AuditEntry['changes'] = { serial: lock.serial }
): Promise<void> {
  const targetName = await getLockName(scope, lock);
  addAuditEntry(scope, { spaceId: lock.spaceId, action, targetId: lock.id, targetName, changes });
}

/** It reads and then writes: call it between a transaction's reads and its writes. */
export async function markLockRemoved(scope: ManagerScope, lock: Lock): Promise<void> {
  const { transaction, collections } = scope;
  if (lock.doorId !== null) {
    await advanceDoorLockState(scope, lock.doorId, lock.spaceId);
    updateDocument(transaction, collections.doors.doc(lock.doorId), { lockId: null });
  }
  updateDocument(transaction, collections.locks.doc(lock.id), {
    removedAt: scope.now,
    wifiConnected: false,
  });
  await addLockAuditEntry(scope, lock, 'lock_removed');
}
