import type { ServerContext } from './context';
import { runTransaction, type TransactionScope } from './transaction';

/**
 * Repeats `processPage`, which returns how many documents it processed, in one transaction after
 * another until that is less than `pageSize`. Returns the total. There is no cursor: processing
 * must remove a document from the results of the query.
 */
export async function runPagedTransactions<Context extends ServerContext>(
  context: Context,
  pageSize: number,
  processPage: (scope: TransactionScope<Context>) => Promise<number>
): Promise<number> {
  let totalCount = 0;
  let documentCount: number;
  do {
    documentCount = await runTransaction(context, processPage);
    totalCount += documentCount;
  } while (documentCount === pageSize);
  return totalCount;
}
