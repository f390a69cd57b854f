import type { Room, TakenSlotStarts, TimeInterval } from '@soleira/domain';
import { useMemo } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { buildRoomSlotsQuery } from '../../services/bookingService';
import { useLiveList, type LiveData } from '../useLiveData';

export function useTakenSlots(room: Room, range: TimeInterval): LiveData<TakenSlotStarts> {
  const { firestore } = useRuntime();
  const slots = useLiveList(buildRoomSlotsQuery(firestore, room.spaceId, room.id, range));
  const data = useMemo(
    () => slots.data && new Set(slots.data.map(({ startsAt }) => startsAt)),
    [slots.data]
  );
  return { ...slots, data };
}
