import { addLocalDays, getLocalDay, listBookingDays, type TimeInterval } from '@soleira/domain';
import { useMemo, useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { buildRoomBlocksQuery, buildSpaceBookingsQuery } from '../../services/agendaService';
import { listAgendaItems, type AgendaItem } from '../../utils/agendaItems';
import { usePeople } from '../manager/usePeople';
import { useLiveList, type LiveData } from '../useLiveData';
import { useRooms } from '../useSpaceData';

const PAST_DAY_COUNT = 31;

function listAgendaDays(now: number, timezone: string): TimeInterval[] {
  const pastDays = Array.from({ length: PAST_DAY_COUNT }, (_, index) =>
    getLocalDay(addLocalDays(now, index - PAST_DAY_COUNT, timezone), timezone)
  );
  return [...pastDays, ...listBookingDays(now, timezone)];
}

/** One day's bookings and blocks, of every room or of the selected one. */
export function useAgenda(spaceId: string, timezone: string) {
  const { firestore, clock } = useRuntime();
  const [days] = useState(() => listAgendaDays(clock.getTime(), timezone));
  const [day, selectDay] = useState(() => getLocalDay(clock.getTime(), timezone));
  const [roomId, selectRoom] = useState<string | null>(null);

  const rooms = useRooms(spaceId);
  const bookings = useLiveList(buildSpaceBookingsQuery(firestore, spaceId, null, day));
  const blocks = useLiveList(buildRoomBlocksQuery(firestore, spaceId, day));
  const userIds = useMemo(() => bookings.data?.map(({ userId }) => userId) ?? [], [bookings.data]);
  const people = usePeople(spaceId, userIds);

  const data = useMemo(() => {
    if (!rooms.data || !bookings.data || !blocks.data) return undefined;
    const sources = { rooms: rooms.data, bookings: bookings.data, blocks: blocks.data };
    return listAgendaItems(sources, day).filter(
      (item) => roomId === null || item.roomId === roomId
    );
  }, [rooms.data, bookings.data, blocks.data, day, roomId]);
  const loadState = [rooms, blocks].find(({ error }) => error) ?? bookings;
  const items: LiveData<AgendaItem[]> = { ...loadState, data };

  return { days, day, selectDay, rooms: rooms.data ?? [], roomId, selectRoom, items, people };
}
