import {
  countMeetingGuests,
  findGuestLimitViolation,
  getMaxGuestCount,
  listLatestGuestInvitations,
  type Booking,
} from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { buildMeetingGrantsQuery } from '../../services/grantService';
import { useLiveList } from '../useLiveData';
import { useRooms } from '../useSpaceData';

export function useMeetingGuests(booking: Booking, now: number) {
  const grants = useLiveList(
    buildMeetingGrantsQuery(useRuntime().firestore, booking.id, booking.userId)
  );
  const room = useRooms(booking.spaceId).data?.find(({ id }) => id === booking.roomId);
  const guestCount = countMeetingGuests(grants.data ?? [], now);
  const invitations = grants.data && listLatestGuestInvitations(grants.data, now);

  return {
    guests: {
      ...grants,
      data: invitations?.map((invitation) => ({ id: invitation[0].userId, invitation })),
    },
    /** Undefined while the room loads. */
    seats: room && { guestCount, maxGuestCount: getMaxGuestCount(room) },
    /** Why no further guest can be invited. */
    violation: room ? findGuestLimitViolation(booking, room, guestCount, now) : null,
  };
}
