import { getLockStatus, lockSchema, MAX_DOORS_PER_SPACE, type Lock } from '@soleira/domain';
import { limit, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';

/** One lock per door, and as many unfinished set-ups without a door. */
const MAX_LISTED_LOCKS = 2 * MAX_DOORS_PER_SPACE;

export type LockIssue = 'setup_incomplete' | 'jammed' | 'offline';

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

/** Returns the most urgent reason why `lock` needs a manager's attention, or null. */
export function findLockIssue(lock: Lock, now: number): LockIssue | null {
  const status = getLockStatus(lock, now);
  if (status === 'setup_incomplete') return status;
  if (lock.jammedAt !== null) return 'jammed';
  return status === 'offline' ? status : null;
}
