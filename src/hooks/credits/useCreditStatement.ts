import { applyDueRenewal } from '@soleira/domain';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { buildCreditEntriesQuery, buildOwnCreditEntriesQuery } from '../../services/creditService';
import { useNow } from '../useNow';
import { useOwnMembership } from '../useOwnAccess';
import { usePagedList } from '../usePagedList';
import { useMembership } from '../useSpaceData';

export type CreditStatement = ReturnType<typeof useCreditStatement>;

/** The user's own statement, which is available offline, or any member's for a manager. */
export function useCreditStatement(spaceId: string, userId: string) {
  const { firestore } = useRuntime();
  const now = useNow();
  const isOwn = useAccount().userId === userId;
  const ownMembership = useOwnMembership(spaceId);
  const document = useMembership(spaceId, userId);
  const buildQuery = isOwn ? buildOwnCreditEntriesQuery : buildCreditEntriesQuery;
  const entries = usePagedList(buildQuery(firestore, spaceId, userId));

  const membership = isOwn && ownMembership ? ownMembership : document.data;
  return {
    isOwn,
    entries,
    membership: { ...document, data: membership && applyDueRenewal(membership, now) },
  };
}
