import {
  getAvailabilityRange,
  getLocalDay,
  getRoomAvailability,
  groupItems,
  type Membership,
} from '@soleira/domain';
import { useMemo, useState } from 'react';

import { useCurrentSlotStart } from './useCurrentSlotStart';
import { useRuntime } from '../../context/RuntimeContext';
import { buildSpaceSlotsQuery } from '../../services/bookingService';
import { EMPTY_ROOM_FILTERS, matchesRoomFilters, type ListedRoom } from '../../utils/roomFilters';
import { useIsOnline } from '../useConnectivity';
import { useLiveList } from '../useLiveData';
import { useRooms, useSpace } from '../useSpaceData';

export type RoomList = ReturnType<typeof useRoomList>;

export function useRoomList({ spaceId, timezone }: Membership) {
  const { firestore } = useRuntime();
  const isOnline = useIsOnline();
  const now = useCurrentSlotStart(timezone);
  const today = useMemo(() => getLocalDay(now, timezone), [now, timezone]);
  const range = useMemo(() => getAvailabilityRange(now, timezone), [now, timezone]);
  const space = useSpace(spaceId).data;
  const rooms = useRooms(spaceId);
  const slots = useLiveList(buildSpaceSlotsQuery(firestore, spaceId, range)).data;
  const [chosenFilters, setFilters] = useState(EMPTY_ROOM_FILTERS);

  const allRooms = useMemo(() => {
    const slotsByRoomId = groupItems(slots ?? [], ({ roomId }) => roomId);
    return rooms.data?.map((room): ListedRoom => {
      if (!isOnline || !space || !slots) return { ...room, availability: undefined };
      const takenSlotStarts = new Set(slotsByRoomId.get(room.id)?.map(({ startsAt }) => startsAt));
      return { ...room, availability: getRoomAvailability(space, takenSlotStarts, now) };
    });
  }, [rooms.data, space, slots, now, isOnline]);

  const hasAvailability = Boolean(allRooms?.some(({ availability }) => availability));
  const filters = { ...chosenFilters, isFreeNow: chosenFilters.isFreeNow && hasAvailability };

  return {
    today,
    allRooms: allRooms ?? [],
    matchingRooms: {
      ...rooms,
      data: allRooms?.filter((room) => matchesRoomFilters(room, filters)),
    },
    filters,
    setFilters,
  };
}
