import type { TimeInterval } from '@soleira/domain';
import type { Query } from 'firebase-admin/firestore';

import { toTimestamp } from '../firestore/collections';

export function filterByTimeRange<Document>(
  query: Query<Document>,
  timeField: keyof Document & string,
  { startsAt, endsAt }: TimeInterval
): Query<Document> {
  return query
    .where(timeField, '>=', toTimestamp(startsAt))
    .where(timeField, '<', toTimestamp(endsAt));
}

/** Billed as one read per 1,000 documents. */
export async function countDocuments<Document>(query: Query<Document>): Promise<number> {
  return (await query.count().get()).data().count;
}
