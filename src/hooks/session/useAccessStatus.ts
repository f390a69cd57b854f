import { hasGrantEndedRecently, isGrantLive } from '@soleira/domain';

import type { LoadState } from '../useLiveData';
import { useNow } from '../useNow';
import { useOwnGrants, useOwnMemberships } from '../useOwnAccess';
import { useUser } from '../useUser';

type AccessStatus =
  { status: 'granted' | 'needs_name' | 'none' } | { status: 'unknown'; loadState: LoadState };

/** Decides what a signed-in user sees: the tabs, the name form or "No access yet". */
export function useAccessStatus(): AccessStatus {
  const now = useNow();
  const user = useUser();
  const memberships = useOwnMemberships();
  const grants = useOwnGrants();

  const hasMembership = Boolean(memberships.data?.length);
  const hasGrant = grants.data?.some(
    (grant) => isGrantLive(grant, now) || hasGrantEndedRecently(grant, now)
  );
  if (hasMembership || hasGrant)
    return { status: user.data?.displayName === '' ? 'needs_name' : 'granted' };

  const loadState = [memberships, grants].find(({ data }) => data === undefined);
  return loadState ? { status: 'unknown', loadState } : { status: 'none' };
}
