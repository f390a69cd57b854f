import { hasTakenSlot, type TakenSlotStarts } from './availability';
import { BOOKING_HORIZON_DAYS, findHoursViolation, isWithinBookingHorizon } from './limits';
import type { SpaceHours } from './slots';
import { addLocalDays, DAYS_PER_WEEK, type TimeInterval } from '../common/time';

export const MAX_WEEKLY_OCCURRENCES = Math.floor(BOOKING_HORIZON_DAYS / DAYS_PER_WEEK) + 1;

export interface WeeklyOccurrence extends TimeInterval {
  /** Weeks after the first occurrence. */
  weekOffset: number;
}

export type OccurrenceStatus = 'free' | 'taken' | 'closed';

/** Keeps the wall-clock start and the duration across daylight-saving changes. */
export function getWeeklyInterval(
  first: TimeInterval,
  weekOffset: number,
  timezone: string
): TimeInterval {
  const startsAt = addLocalDays(first.startsAt, weekOffset * DAYS_PER_WEEK, timezone);
  return { startsAt, endsAt: startsAt + (first.endsAt - first.startsAt) };
}

/** Of `first` and its weekly repeats, those that start after `now` and within the booking horizon. */
export function listWeeklyOccurrences(
  first: TimeInterval,
  timezone: string,
  now: number
): WeeklyOccurrence[] {
  return Array.from({ length: MAX_WEEKLY_OCCURRENCES }, (_, weekOffset) => ({
    weekOffset,
    ...getWeeklyInterval(first, weekOffset, timezone),
  })).filter(({ startsAt }) => startsAt > now && isWithinBookingHorizon(startsAt, now));
}

export function getOccurrenceStatus(
  space: SpaceHours,
  occurrence: TimeInterval,
  takenSlotStarts: TakenSlotStarts
): OccurrenceStatus {
  if (findHoursViolation(space, occurrence)) return 'closed';
  return hasTakenSlot(occurrence, takenSlotStarts) ? 'taken' : 'free';
}
