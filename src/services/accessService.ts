import {
  ENDED_GRANT_VISIBILITY_MS,
  grantSchema,
  LIVE_GRANT_STATUSES,
  membershipSchema,
  type Grant,
  type Membership,
} from '@soleira/domain';
import { and, limit, or, query, Timestamp, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';

const MAX_MEMBERSHIPS_PER_USER = 100;
const MAX_GRANTS_PER_USER = 500;

export function buildOwnMembershipsQuery(
  firestore: Firestore,
  userId: string
): ListQuery<Membership> {
  return {
    key: 'ownMemberships',
    query: query(
      getCollection(firestore, 'memberships'),
      where('userId', '==', userId),
      where('status', 'in', ['active', 'suspended']),
      limit(MAX_MEMBERSHIPS_PER_USER)
    ),
    schema: membershipSchema,
  };
}

/** Live and recently ended grants in one query, so a grant that ends is never briefly absent. */
export function buildOwnGrantsQuery(
  firestore: Firestore,
  userId: string,
  now: number
): ListQuery<Grant> {
  const visibleSince = Timestamp.fromMillis(now - ENDED_GRANT_VISIBILITY_MS);
  return {
    key: 'ownGrants',
    query: query(
      getCollection(firestore, 'grants'),
      and(
        where('userId', '==', userId),
        or(where('status', 'in', LIVE_GRANT_STATUSES), where('endedAt', '>', visibleSince))
      ),
      limit(MAX_GRANTS_PER_USER)
    ),
    schema: grantSchema,
  };
}
