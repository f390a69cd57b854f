import type { TimeInterval } from '@soleira/domain';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import { toTimestamp } from './collections';

/**
 * The results of `query` within the interval, latest first. The bounds are cursors, because
 * Firestore merges indexes for a query that has only equality filters and an order.
 */
export function selectTimeRange<Document>(
  query: Query<Document>,
  timeField: keyof Document & string,
  { startsAt, endsAt }: TimeInterval
): Query<Document> {
  return query
    .orderBy(timeField, 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .startAfter(toTimestamp(endsAt))
    .endAt(toTimestamp(startsAt));
}
