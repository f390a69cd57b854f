import type { TimeInterval } from '@soleira/domain';
import { endAt, orderBy, startAfter, Timestamp, type QueryConstraint } from 'firebase/firestore';

/**
 * Selects the documents within the interval, latest first. The bounds are cursors, because
 * Firestore merges indexes for a query that has only equality filters and an order.
 */
export function buildTimeRangeConstraints(
  timeField: string,
  { startsAt, endsAt }: TimeInterval
): QueryConstraint[] {
  return [
    orderBy(timeField, 'desc'),
    startAfter(Timestamp.fromMillis(endsAt)),
    endAt(Timestamp.fromMillis(startsAt)),
  ];
}
