import {
  DAY_MS,
  listSlotStarts,
  MAX_BLOCK_DAYS,
  MAX_BOOKING_MINUTES,
  MAX_ROOMS_PER_SPACE,
  MINUTE_MS,
  type Booking,
  type RoomBlock,
  type TimeInterval,
} from '@soleira/domain';
import { limit, query, Timestamp, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';
import { buildTimeRangeConstraints } from './backend/timeRange';

/** Blocking or archiving a room cancels each of its bookings. */
export const BULK_CANCELLATION_OPTIONS = { timeoutMs: 2 * MINUTE_MS };
/** Firestore refuses a higher limit. */
const MAX_QUERY_LIMIT = 10_000;

/** A room has at most one booking or block in each slot. */
function limitToSlotCount(range: TimeInterval, roomCount: number) {
  return limit(Math.min(listSlotStarts(range).length * roomCount, MAX_QUERY_LIMIT));
}

/** Includes every uncancelled booking that overlaps `interval`, and some that end before it. */
export function buildSpaceBookingsQuery(
  firestore: Firestore,
  spaceId: string,
  roomId: string | null,
  { startsAt, endsAt }: TimeInterval
): ListQuery<Booking> {
  const startRange = { startsAt: startsAt - MAX_BOOKING_MINUTES * MINUTE_MS, endsAt };
  return {
    key: `spaceBookings.${spaceId}.${roomId}.${startsAt}.${endsAt}`,
    query: query(
      getCollection(firestore, 'bookings'),
      where('spaceId', '==', spaceId),
      where('status', 'in', ['confirmed', 'completed']),
      ...(roomId ? [where('roomId', '==', roomId)] : []),
      ...buildTimeRangeConstraints('startsAt', startRange),
      limitToSlotCount(startRange, roomId ? 1 : MAX_ROOMS_PER_SPACE)
    ),
  };
}

/** Includes every block that overlaps `interval`, and some that start after it. */
export function buildRoomBlocksQuery(
  firestore: Firestore,
  spaceId: string,
  { startsAt, endsAt }: TimeInterval
): ListQuery<RoomBlock> {
  // One more day covers a daylight-saving change.
  const endRange = { startsAt, endsAt: endsAt + (MAX_BLOCK_DAYS + 1) * DAY_MS };
  return {
    key: `roomBlocks.${spaceId}.${startsAt}.${endsAt}`,
    query: query(
      getCollection(firestore, 'roomBlocks'),
      where('spaceId', '==', spaceId),
      where('endsAt', '>', Timestamp.fromMillis(endRange.startsAt)),
      where('endsAt', '<', Timestamp.fromMillis(endRange.endsAt)),
      limitToSlotCount(endRange, MAX_ROOMS_PER_SPACE)
    ),
  };
}
