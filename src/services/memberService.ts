import {
  listQueryTokens,
  MAX_DOORS_PER_SPACE,
  membershipSchema,
  type Grant,
  type Membership,
} from '@soleira/domain';
import { FieldPath, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';

export const MAX_SEARCH_RESULT_COUNT = 50;

const FILTER_CONSTRAINTS = {
  current: [where('status', 'in', ['active', 'suspended'])],
  managers: [where('role', '==', 'manager'), where('status', 'in', ['active', 'suspended'])],
  suspended: [where('status', '==', 'suspended')],
  removed: [where('status', '==', 'removed')],
};
export type MemberFilter = keyof typeof FILTER_CONSTRAINTS;

function createFilteredQuery(firestore: Firestore, spaceId: string, filter: MemberFilter) {
  return query(
    getCollection(firestore, 'memberships'),
    where('spaceId', '==', spaceId),
    ...FILTER_CONSTRAINTS[filter]
  );
}

/** In name order. The caller pages it. */
export function buildMembersQuery(
  firestore: Firestore,
  spaceId: string,
  filter: MemberFilter
): ListQuery<Membership> {
  return {
    key: `members.${spaceId}.${filter}`,
    query: query(createFilteredQuery(firestore, spaceId, filter), orderBy('sortName')),
    schema: membershipSchema,
  };
}

/**
 * Returns null if `searchText` has no letter or digit. The results are unordered, because ordering
 * would need a composite index for every token.
 */
export function buildMemberSearchQuery(
  firestore: Firestore,
  spaceId: string,
  filter: MemberFilter,
  searchText: string
): ListQuery<Membership> | null {
  const tokens = listQueryTokens(searchText);
  if (tokens.length === 0) return null;
  return {
    key: `memberSearch.${spaceId}.${filter}.${tokens.join('.')}`,
    query: query(
      createFilteredQuery(firestore, spaceId, filter),
      ...tokens.map((token) => where(new FieldPath('searchTokens', token), '==', true)),
      limit(MAX_SEARCH_RESULT_COUNT)
    ),
  };
}

/** The doors that managers gave to a member, without shares and booking keys. */
export function buildMemberGrantsQuery(
  firestore: Firestore,
  spaceId: string,
  userId: string
): ListQuery<Grant> {
  return {
    key: `memberGrants.${spaceId}.${userId}`,
    query: query(
      getCollection(firestore, 'grants'),
      where('spaceId', '==', spaceId),
      where('userId', '==', userId),
      where('type', '==', 'membership'),
      where('status', '==', 'active'),
      limit(MAX_DOORS_PER_SPACE)
    ),
  };
}
