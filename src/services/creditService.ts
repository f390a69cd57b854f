import { creditEntrySchema, type CreditEntry } from '@soleira/domain';
import { orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';

/** A member's ledger, latest first. The caller pages it. */
export function buildCreditEntriesQuery(
  firestore: Firestore,
  spaceId: string,
  userId: string
): ListQuery<CreditEntry> {
  return {
    key: `creditEntries.${spaceId}.${userId}`,
    query: query(
      getCollection(firestore, 'creditEntries'),
      where('spaceId', '==', spaceId),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc')
    ),
  };
}

/** Unlike another member's ledger, the user's own is saved on the phone. */
export function buildOwnCreditEntriesQuery(
  firestore: Firestore,
  spaceId: string,
  userId: string
): ListQuery<CreditEntry> {
  return { ...buildCreditEntriesQuery(firestore, spaceId, userId), schema: creditEntrySchema };
}
