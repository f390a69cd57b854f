import { planMeetingShares, type Booking } from '@soleira/domain';

import { useOwnGrants } from '../useOwnAccess';
import { useDoors } from '../useSpaceData';

/** The doors that a guest who is invited at `now` gets; undefined while they load. */
export function useMeetingDoorNames(booking: Booking, now: number): string[] | undefined {
  const doors = useDoors(booking.spaceId).data;
  const grants = useOwnGrants().data;
  if (!doors || !grants) return undefined;
  return planMeetingShares(booking, doors, grants, now).map(({ parent }) => parent.doorName);
}
