import { buildAdjustment, type CallableRequest, type CallableResponse } from '@soleira/domain';

import { openCreditLedger } from './creditLedger';
import { requireCreditMembership } from './requireCreditMembership';
import { findDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { addAuditEntry } from '../logs/addAuditEntry';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function adjustCredits(
  context: CallerContext,
  { requestId, spaceId, userId, deltaMinutes, note }: CallableRequest<'adjustCredits'>
): Promise<CallableResponse<'adjustCredits'>> {
  const entryId = deriveId('creditEntry', context.caller.userId, requestId);

  return runTransaction(context, async (scope) => {
    const membership = await requireCreditMembership(scope, spaceId, userId);
    const storedEntry = await findDocument(scope, scope.collections.creditEntries.doc(entryId));
    if (storedEntry) return { creditMinutes: storedEntry.balanceMinutes };

    const adjustment = buildAdjustment(membership, deltaMinutes, scope.now);

    const ledger = openCreditLedger(scope, membership);
    ledger.addEntry(adjustment, { id: entryId, note });
    ledger.saveBalance();
    addAuditEntry(scope, {
      spaceId,
      action: 'credits_adjusted',
      targetId: membership.id,
      targetUserId: userId,
      changes: { deltaMinutes, note },
    });
    return { creditMinutes: ledger.getMembership().creditMinutes };
  });
}
