import type { AuditAction, AuditEntry, Grant } from '@soleira/domain';

import { addAuditEntry } from '../logs/addAuditEntry';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

export function addGrantAuditEntry(
  scope: TransactionScope<CallerContext>,
  grant: Grant,
  action: Extract<AuditAction, `grant_${string}`>,
  changes: AuditEntry['changes'] = {}
): void {
  addAuditEntry(scope, {
    spaceId: grant.spaceId,
    action,
    targetId: grant.id,
    targetName: grant.doorName,
    targetUserId: grant.userId,
    changes,
  });
}
