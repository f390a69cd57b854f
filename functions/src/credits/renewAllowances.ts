import { openCreditLedger } from './creditLedger';
import { toTimestamp } from '../firestore/collections';
import { queryDocuments } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';

const PAGE_SIZE = 100;

/** A renewal moves `allowanceRenewsAt` past the current time, so a second run finds nothing. */
export async function renewAllowances(context: ServerContext): Promise<void> {
  await runPagedTransactions(context, PAGE_SIZE, async (scope) => {
    const query = scope.collections.memberships
      .where('allowanceRenewsAt', '<=', toTimestamp(scope.now))
      .limit(PAGE_SIZE);
    const memberships = await queryDocuments(scope, query);
    // Opening a ledger records the renewal.
    for (const membership of memberships) openCreditLedger(scope, membership).saveBalance();
    return memberships.length;
  });
}
