import type { Grant } from './grant';
import type { WeeklySchedule } from './schedule';
import { intersectSchedules, isScheduleWithin } from './scheduleLimits';
import { findNextValidTime, isGrantLive } from './validity';

interface ShareRestriction {
  share: Grant;
  /** Null when no valid time remains, so the share must be revoked. */
  remainingSchedule: WeeklySchedule | null;
}

/** Lists those of `descendants`, at any depth, that exceed the new `schedule` of their ancestor. */
export function listShareRestrictions(
  parentGrantId: string,
  schedule: WeeklySchedule,
  descendants: Grant[],
  now: number
): ShareRestriction[] {
  const liveShares = descendants.filter((share) => isGrantLive(share, now));
  const exceedingChildren = liveShares.filter(
    (share) => share.parentGrantId === parentGrantId && !isScheduleWithin(share.schedule, schedule)
  );

  return exceedingChildren.flatMap((child): ShareRestriction[] => {
    const overlap = intersectSchedules(child.schedule ?? schedule, schedule);
    if (overlap && findNextValidTime({ ...child, schedule: overlap }, now) !== null) {
      return [
        { share: child, remainingSchedule: overlap },
        ...listShareRestrictions(child.id, overlap, liveShares, now),
      ];
    }
    const derivedShares = liveShares.filter((share) => share.ancestorGrantIds.includes(child.id));
    return [child, ...derivedShares].map((share) => ({ share, remainingSchedule: null }));
  });
}
