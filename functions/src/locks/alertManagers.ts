import type { Lock } from '@soleira/domain';

import { getLockName } from './managedLocks';
import { lockAlertTexts, type LockAlertTopic } from './texts';
import { queryDocuments } from '../firestore/documents';
import { createActiveManagerQuery } from '../members/authorization';
import { notifyUser } from '../messaging/notifyUser';
import type { TransactionScope } from '../runtime/transaction';

const MAX_ALERTED_MANAGER_COUNT = 100;

/** Reads outside the transaction, so it may follow the transaction's writes. */
export async function alertManagers(
  scope: TransactionScope,
  lock: Lock,
  topic: LockAlertTopic
): Promise<void> {
  const managerQuery = createActiveManagerQuery(scope, lock.spaceId).limit(
    MAX_ALERTED_MANAGER_COUNT
  );
  const [managers, doorName] = await Promise.all([
    queryDocuments({ firestore: scope.firestore }, managerQuery),
    getLockName(scope, lock),
  ]);

  await Promise.all(
    managers.map(({ userId }) =>
      notifyUser(scope, userId, {
        spaceId: lock.spaceId,
        topic,
        refId: lock.id,
        getText: (locale) => lockAlertTexts[locale][topic](doorName),
      })
    )
  );
}
