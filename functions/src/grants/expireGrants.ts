import { createLiveGrantQuery } from './grantQueries';
import { toTimestamp } from '../firestore/collections';
import { queryDocuments, updateDocument } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';

const PAGE_SIZE = 200;

/** Changes no LockState, because no token outlasts its grant's `endsAt`. */
export async function expireGrants(context: ServerContext): Promise<void> {
  await runPagedTransactions(context, PAGE_SIZE, async (scope) => {
    const query = createLiveGrantQuery(scope)
      .where('endsAt', '<=', toTimestamp(scope.now))
      .limit(PAGE_SIZE);
    const endedGrants = await queryDocuments(scope, query);
    for (const { id, endsAt } of endedGrants) {
      const changes = { status: 'expired', endedAt: endsAt } as const;
      updateDocument(scope.transaction, scope.collections.grants.doc(id), changes);
    }
    return endedGrants.length;
  });
}
