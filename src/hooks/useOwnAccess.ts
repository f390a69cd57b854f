import { isActiveManager, type Grant, type Membership } from '@soleira/domain';
import { useStore } from 'zustand';

import { useLiveList, type LiveData } from './useLiveData';
import { useAccount } from '../context/AccountContext';
import { useRuntime } from '../context/RuntimeContext';
import { buildOwnGrantsQuery, buildOwnMembershipsQuery } from '../services/accessService';

/** The grants that the user holds: pending, active and recently ended. */
export function useOwnGrants(): LiveData<Grant[]> {
  const { firestore, clock } = useRuntime();
  return useLiveList(buildOwnGrantsQuery(firestore, useAccount().userId, clock.getTime()));
}

/** The user's active and suspended memberships. */
export function useOwnMemberships(): LiveData<Membership[]> {
  return useLiveList(buildOwnMembershipsQuery(useRuntime().firestore, useAccount().userId));
}

export function useOwnMembership(spaceId: string): Membership | undefined {
  return useOwnMemberships().data?.find((membership) => membership.spaceId === spaceId);
}

export function useManagerMemberships(): Membership[] {
  return useOwnMemberships().data?.filter(isActiveManager) ?? [];
}

export function useCoworkingMemberships(): Membership[] {
  return useOwnMemberships().data?.filter(({ spaceKind }) => spaceKind === 'coworking') ?? [];
}

/** The space that the user last chose, if it is among `memberships`, or else the one joined first. */
export function useSpaceSelection(memberships: Membership[]) {
  const { spaceSelection } = useAccount();
  const selection = useStore(spaceSelection);
  const [oldest] = [...memberships].sort((first, second) => first.createdAt - second.createdAt);
  return {
    membership: memberships.find(({ spaceId }) => spaceId === selection.spaceId) ?? oldest,
    selectSpace: (spaceId: string) => spaceSelection.setState({ spaceId }),
  };
}
