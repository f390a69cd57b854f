import type { Door, Membership, Room, Space } from '@soleira/domain';
import { useMemo } from 'react';

import { useLiveDocument, useLiveList, type LiveData } from './useLiveData';
import { useRuntime } from '../context/RuntimeContext';
import {
  buildDoorsQuery,
  buildMembershipQuery,
  buildRoomsQuery,
  buildSpaceQuery,
} from '../services/spaceService';
import { sortByName } from '../utils/text';

function useNameOrder<Item extends { name: string }>(list: LiveData<Item[]>): LiveData<Item[]> {
  const data = useMemo(() => list.data && sortByName(list.data), [list.data]);
  return { ...list, data };
}

export function useSpace(spaceId: string): LiveData<Space | null> {
  return useLiveDocument(buildSpaceQuery(useRuntime().firestore, spaceId));
}

export function useDoors(spaceId: string): LiveData<Door[]> {
  return useNameOrder(useLiveList(buildDoorsQuery(useRuntime().firestore, spaceId)));
}

export function useRooms(spaceId: string): LiveData<Room[]> {
  return useNameOrder(useLiveList(buildRoomsQuery(useRuntime().firestore, spaceId)));
}

/** Any member's record, for managers. The read is refused for a user who was never a member. */
export function useMembership(spaceId: string, userId: string): LiveData<Membership | null> {
  return useLiveDocument(buildMembershipQuery(useRuntime().firestore, spaceId, userId));
}
