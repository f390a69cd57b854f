import { randomUUID } from 'node:crypto';

import type { AuditEntry } from '@soleira/domain';

import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

type AuditFields = Pick<AuditEntry, 'spaceId' | 'action' | 'targetId'> &
  Partial<Pick<AuditEntry, 'id' | 'targetName' | 'targetUserId' | 'changes'>>;

/** Logs a manager action in the transaction that makes the change. */
export function addAuditEntry(
  scope: TransactionScope<CallerContext>,
  { id = randomUUID(), ...fields }: AuditFields
): void {
  scope.transaction.create(scope.collections.auditEntries.doc(id), {
    id,
    actorId: scope.caller.userId,
    targetName: '',
    targetUserId: null,
    changes: {},
    createdAt: scope.now,
    ...fields,
  });
}
