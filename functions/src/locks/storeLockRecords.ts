import { hasReceipt, type Lock } from '@soleira/domain';
import type { Receipt } from '@soleira/lock-protocol';

import { alertManagers } from './alertManagers';
import { getContactChanges, getReceiptChanges, type LockContact } from './lockChanges';
import { advanceDoorLockState } from './lockStates';
import { requireDocument, updateDocument } from '../firestore/documents';
import { reduceGrants } from '../grants/reduceGrants';
import { listGrantUses, markFirstOpenings } from '../openings/grantOpenings';
import { addReceiptEvents, loadReceiptDocuments } from '../openings/receiptEvents';
import type { ServerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** Stores a lock's authenticated receipts and report, whoever carried them. Returns the updated lock. */
export function storeLockRecords(
  context: ServerContext,
  lockId: string,
  receipts: Receipt[],
  contact: LockContact | null
): Promise<Lock> {
  const { locks, lockStates } = context.collections;

  return runTransaction(context, async (scope) => {
    const [lock, documents] = await Promise.all([
      requireDocument(scope, locks.doc(lockId)),
      loadReceiptDocuments(scope, receipts),
    ]);
    const newReceipts = selectNewReceipts(lock, receipts, scope.now);
    const changes = {
      ...(contact && getContactChanges(lock, contact, scope.now)),
      ...getReceiptChanges(lock, newReceipts),
    };
    const updatedLock = { ...lock, ...changes };
    if (Object.keys(changes).length === 0) return lock;

    const { doorId, spaceId } = lock;
    if (doorId !== null) {
      // Either call advances the LockState, which a transaction does once, before its other writes.
      const grantUses = listGrantUses(documents.grants, newReceipts);
      if (grantUses.length > 0) {
        await reduceGrants(scope, grantUses);
      } else if (updatedLock.wifiConnected !== lock.wifiConnected) {
        await advanceDoorLockState(scope, doorId, spaceId);
      }
      const appliedVersion = updatedLock.reportedStateVersion;
      if (lock.removedAt === null && appliedVersion > lock.reportedStateVersion) {
        updateDocument(scope.transaction, lockStates.doc(doorId), { appliedVersion });
      }
      addReceiptEvents(scope, { lockId, doorId, spaceId }, newReceipts, documents);
      await markFirstOpenings(scope, documents.grants, newReceipts);
    }

    updateDocument(scope.transaction, locks.doc(lockId), changes);
    const hasJammed = lock.jammedAt === null && updatedLock.jammedAt !== null;
    if (hasJammed && lock.removedAt === null) await alertManagers(scope, lock, 'lock_jammed');
    return updatedLock;
  });
}

/** An event needs a door, so the receipts of a lock without one stay on the lock. */
function selectNewReceipts(lock: Lock, receipts: Receipt[], now: number): Receipt[] {
  if (lock.doorId === null) return [];
  const receiptsBySequence = new Map(receipts.map((receipt) => [receipt.sequence, receipt]));
  return [...receiptsBySequence.values()]
    .filter(({ sequence }) => !hasReceipt(lock, sequence))
    .sort((first, second) => first.sequence - second.sequence)
    .map((receipt) => ({ ...receipt, at: Math.min(receipt.at, now) }));
}
