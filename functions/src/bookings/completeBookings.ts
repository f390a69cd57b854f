import { toTimestamp } from '../firestore/collections';
import { queryDocuments, updateDocument } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';

const PAGE_SIZE = 200;

export async function completeBookings(context: ServerContext): Promise<void> {
  const { bookings } = context.collections;

  await runPagedTransactions(context, PAGE_SIZE, async (scope) => {
    const query = bookings
      .where('status', '==', 'confirmed')
      .where('endsAt', '<=', toTimestamp(scope.now))
      .limit(PAGE_SIZE);
    const endedBookings = await queryDocuments(scope, query);
    for (const { id } of endedBookings) {
      updateDocument(scope.transaction, bookings.doc(id), { status: 'completed' });
    }
    return endedBookings.length;
  });
}
