import type { Membership, Room, Space } from '@soleira/domain';

import type { LoadState } from '../useLiveData';
import { useOwnMembership } from '../useOwnAccess';
import { useRooms, useSpace } from '../useSpaceData';

/** A room with everything that the booking rules need. */
export interface RoomWithRules {
  room: Room;
  space: Space;
  membership: Membership;
}

/** `unavailable` is an archived room, or a space that the user has left. */
export type UnbookableRoomState =
  { status: 'suspended' } | { status: 'unavailable' } | { status: 'loading'; loadState: LoadState };

export function useRoomWithRules(
  spaceId: string,
  roomId: string
): ({ status: 'ready' } & RoomWithRules) | UnbookableRoomState {
  const membership = useOwnMembership(spaceId);
  const space = useSpace(spaceId);
  const rooms = useRooms(spaceId);

  if (!membership) return { status: 'unavailable' };
  if (membership.status === 'suspended') return { status: 'suspended' };
  if (!space.data) return { status: 'loading', loadState: space };
  if (!rooms.data) return { status: 'loading', loadState: rooms };

  const room = rooms.data.find(({ id }) => id === roomId);
  return room
    ? { status: 'ready', room, space: space.data, membership }
    : { status: 'unavailable' };
}
