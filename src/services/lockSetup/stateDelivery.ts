import type { CallableResponse } from '@soleira/domain';
import { deliverLockState, readReceipts } from '@soleira/lock-protocol/phone';

import type { LockTarget } from './lockConnection';
import type { LockSession } from './lockSession';
import { LockSetupError } from './LockSetupError';

export type LockUpdate = CallableResponse<'updateLockSettings' | 'removeLock'>;

/**
 * Carries `update` to the lock and queues the lock's report, which tells the server that it
 * arrived. Returns false if it did not; Wi-Fi or a later opening then delivers it.
 */
export async function deliverLockUpdate(
  session: LockSession,
  lock: LockTarget,
  update: LockUpdate
): Promise<boolean> {
  try {
    const { receipts, report } = await session.runExchange(lock, async (connection, signal) => {
      await deliverLockState(connection, update, signal);
      return readReceipts(connection, update, signal);
    });
    await session.uploadQueue.addLockRecords({ lockId: lock.id, receipts, report });
    return true;
  } catch (error) {
    if (error instanceof LockSetupError) return false;
    throw error;
  }
}
