import { isLockPolling, LOCK_OFFLINE_TIMEOUT_MS } from '@soleira/domain';
import * as logger from 'firebase-functions/logger';

import { alertManagers } from './alertManagers';
import { advanceDoorLockState } from './lockStates';
import { toTimestamp } from '../firestore/collections';
import { queryPages, requireDocument, updateDocument } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

const PAGE_SIZE = 50;

/** Managers hear once per outage, because only the lock's next poll sets `wifiConnected` again. */
export async function markOfflineLocks(context: ServerContext): Promise<void> {
  const query = context.collections.locks
    .where('wifiConnected', '==', true)
    .where('lastPolledAt', '<=', toTimestamp(context.getTime() - LOCK_OFFLINE_TIMEOUT_MS))
    .orderBy('lastPolledAt');

  for await (const locks of queryPages(query, PAGE_SIZE)) {
    // A failing lock stays on the first page, so a rejection would block the later pages.
    await Promise.all(
      locks.map(({ id }) =>
        markLockOffline(context, id).catch((error: unknown) =>
          logger.error(`Marking lock ${id} offline failed`, error)
        )
      )
    );
  }
}

function markLockOffline(context: ServerContext, lockId: string): Promise<void> {
  const lockReference = context.collections.locks.doc(lockId);

  return runTransaction(context, async (scope) => {
    const lock = await requireDocument(scope, lockReference);
    if (!lock.wifiConnected || isLockPolling(lock, scope.now)) return;

    if (lock.doorId !== null) await advanceDoorLockState(scope, lock.doorId, lock.spaceId);
    updateDocument(scope.transaction, lockReference, { wifiConnected: false });
    if (lock.setupCompletedAt !== null) await alertManagers(scope, lock, 'lock_offline');
  });
}
