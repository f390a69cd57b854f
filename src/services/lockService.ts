import { lockSchema, MAX_DOORS_PER_SPACE, type Lock } from '@soleira/domain';
import { limit, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';

/** One lock per door, and as many unfinished set-ups without a door. */
const MAX_LISTED_LOCKS = 2 * MAX_DOORS_PER_SPACE;

export function buildLocksQuery(firestore: Firestore, spaceId: string): ListQuery<Lock> {
  return {
    key: `locks.${spaceId}`,
    query: query(
      getCollection(firestore, 'locks'),
      where('spaceId', '==', spaceId),
      where('removedAt', '==', null),
      limit(MAX_LISTED_LOCKS)
    ),
    schema: lockSchema,
  };
}
