import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { openCreditLedger } from './creditLedger';
import { requireCreditMembership } from './requireCreditMembership';
import { addAuditEntry } from '../logs/addAuditEntry';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function setMonthlyAllowance(
  context: CallerContext,
  { spaceId, userId, monthlyAllowanceMinutes }: CallableRequest<'setMonthlyAllowance'>
): Promise<CallableResponse<'setMonthlyAllowance'>> {
  return runTransaction(context, async (scope) => {
    const membership = await requireCreditMembership(scope, spaceId, userId);

    const ledger = openCreditLedger(scope, membership);
    ledger.setMonthlyAllowance(monthlyAllowanceMinutes);
    ledger.saveBalance();
    if (monthlyAllowanceMinutes !== membership.monthlyAllowanceMinutes) {
      addAuditEntry(scope, {
        spaceId,
        action: 'allowance_changed',
        targetId: membership.id,
        targetUserId: userId,
        changes: { monthlyAllowanceMinutes },
      });
    }
    return { creditMinutes: ledger.getMembership().creditMinutes };
  });
}
