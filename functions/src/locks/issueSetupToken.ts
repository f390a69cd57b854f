import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { addLockAuditEntry, assertLockNotRemoved, requireManagedLock } from './managedLocks';
import { buildSetupAccess } from './signedRecords';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function issueSetupToken(
  context: CallerContext,
  { lockId }: CallableRequest<'issueSetupToken'>
): Promise<CallableResponse<'issueSetupToken'>> {
  return runTransaction(context, async (scope) => {
    const signer = await requireManagedLock(scope, lockId);
    assertLockNotRemoved(signer.lock);
    await addLockAuditEntry(scope, signer.lock, 'lock_setup_started');
    return buildSetupAccess(signer, scope.caller, scope.now);
  });
}
