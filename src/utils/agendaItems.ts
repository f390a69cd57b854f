import {
  intersectIntervals,
  type Booking,
  type Room,
  type RoomBlock,
  type TimeInterval,
} from '@soleira/domain';

import { sortByName } from './text';

/** `name` is the room's. */
export type AgendaBooking = Booking & { kind: 'booking'; name: string };
export type AgendaBlock = RoomBlock & { kind: 'block'; name: string };
export type AgendaItem = AgendaBooking | AgendaBlock;

interface AgendaSources {
  rooms: Room[];
  bookings: Booking[];
  blocks: RoomBlock[];
}

/** What overlaps `day`, by room and then time. An archived room keeps only its bookings. */
export function listAgendaItems(
  { rooms, bookings, blocks }: AgendaSources,
  day: TimeInterval
): AgendaItem[] {
  const roomNames = new Map(rooms.map(({ id, name }) => [id, name]));
  const bookingItems = bookings.map((booking): AgendaBooking => ({
    ...booking,
    kind: 'booking',
    name: roomNames.get(booking.roomId) ?? booking.roomName,
  }));
  const blockItems = blocks.flatMap((block): AgendaBlock[] => {
    const name = roomNames.get(block.roomId);
    return name ? [{ ...block, kind: 'block', name }] : [];
  });
  return sortByName(
    [...bookingItems, ...blockItems]
      .filter((item) => intersectIntervals(item, day))
      .sort((first, second) => first.startsAt - second.startsAt)
  );
}
