import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { markLockRemoved, requireManagedLock } from './managedLocks';
import { signReceiptAcknowledgement, signRemovalState } from './signedRecords';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** Cached tokens stop working when the lock gets the returned state, by Wi-Fi or from the caller. */
export function removeLock(
  context: CallerContext,
  { lockId }: CallableRequest<'removeLock'>
): Promise<CallableResponse<'removeLock'>> {
  return runTransaction(context, async (scope) => {
    const signer = await requireManagedLock(scope, lockId);
    if (signer.lock.removedAt === null) await markLockRemoved(scope, signer.lock);
    return {
      ...signRemovalState(signer, scope.now),
      receiptAcknowledgement: signReceiptAcknowledgement(signer),
    };
  });
}
