import { hasGrantEndedRecently, isActiveManager, isGrantLive, type Grant } from '@soleira/domain';

import { useAccount } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { buildDoorGrantsQuery } from '../../services/grantService';
import { useOwnMembership } from '../useOwnAccess';
import { usePagedList, type PagedList } from '../usePagedList';

interface DoorGrants {
  /** A manager sees every grant of the door, and a member the ones that they shared. */
  isManager: boolean;
  /** Live grants, then those that were revoked, used or declined in the last 24 h. */
  current: PagedList<Grant>;
  ended: PagedList<Grant>;
}

export function useDoorGrants(spaceId: string, doorId: string, now: number): DoorGrants {
  const { firestore } = useRuntime();
  const { userId } = useAccount();
  const membership = useOwnMembership(spaceId);
  const isManager = membership !== undefined && isActiveManager(membership);
  const filter = { spaceId, doorId, sharedBy: isManager ? null : userId };
  const live = usePagedList(buildDoorGrantsQuery(firestore, filter, 'live'));
  const ended = usePagedList(buildDoorGrantsQuery(firestore, filter, 'ended'));

  const recentlyEndedGrants = (ended.data ?? []).filter(
    (grant) => grant.status !== 'expired' && hasGrantEndedRecently(grant, now)
  );
  // The two listeners update one after the other, so a grant can briefly be in both lists.
  const endedIds = new Set(recentlyEndedGrants.map(({ id }) => id));
  const liveGrants = live.data?.filter(
    (grant) => isGrantLive(grant, now) && !endedIds.has(grant.id)
  );

  return { isManager, current: { ...live, data: liveGrants?.concat(recentlyEndedGrants) }, ended };
}
