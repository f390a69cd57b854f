import type { Door, Grant, Membership } from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { buildMemberGrantsQuery } from '../../services/memberService';
import { useAction } from '../useAction';
import { useLiveList, type LiveData } from '../useLiveData';
import { useDoors } from '../useSpaceData';

interface MemberDoors {
  /** In the order of the doors' names. */
  grants: Grant[];
  grantableDoors: Door[];
}

export function useMemberDoors({ spaceId, userId }: Membership): LiveData<MemberDoors> {
  const { firestore } = useRuntime();
  const { data: doors, ...doorState } = useDoors(spaceId);
  const { data: grants, ...grantState } = useLiveList(
    buildMemberGrantsQuery(firestore, spaceId, userId)
  );

  if (!doors) return { ...doorState, data: undefined };
  return {
    ...grantState,
    data: grants && {
      grants: doors.flatMap(({ id }) => grants.filter(({ doorId }) => doorId === id)),
      grantableDoors: doors.filter(({ id }) => !grants.some(({ doorId }) => doorId === id)),
    },
  };
}

/** `grantDoor` is idempotent, so a partial failure can be retried with the same doors. */
export function useDoorGranting({ userId }: Membership, onGranted: () => void) {
  const { api } = useRuntime();
  return useAction(async (doorIds: string[]) => {
    for (const doorId of doorIds) await api.callFunction('grantDoor', { doorId, userId });
    onGranted();
  });
}
