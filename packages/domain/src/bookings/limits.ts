import {
  getDurationMinutes,
  getSlotStart,
  isSlotInBookableHours,
  listSlotStarts,
  SLOT_MINUTES,
  type SpaceHours,
} from './slots';
import { DomainError } from '../common/DomainError';
import { DAY_MS, type TimeInterval } from '../common/time';

export const MAX_BOOKING_MINUTES = 8 * 60;
export const BOOKING_HORIZON_DAYS = 60;

/** The horizon is inclusive and applies to a booking's start. */
export function isWithinBookingHorizon(startsAt: number, now: number): boolean {
  return startsAt - now <= BOOKING_HORIZON_DAYS * DAY_MS;
}

/** Returns the first rule that a new booking violates, or null. Ignores credits and conflicts. */
export function findBookingViolation(
  space: SpaceHours,
  interval: TimeInterval,
  now: number
): DomainError | null {
  return (
    findDurationViolation(interval) ??
    findAlignmentViolation(interval, space.timezone) ??
    findStartViolation(interval.startsAt, now) ??
    findHoursViolation(space, interval)
  );
}

export function findDurationViolation(interval: TimeInterval): DomainError | null {
  const durationMinutes = getDurationMinutes(interval);
  if (durationMinutes >= SLOT_MINUTES && durationMinutes <= MAX_BOOKING_MINUTES) return null;
  return new DomainError(
    'invalid_duration',
    `durationMinutes must be between ${SLOT_MINUTES} and ${MAX_BOOKING_MINUTES}, received ${durationMinutes}`,
    { field: 'endsAt' }
  );
}

export function findAlignmentViolation(
  interval: TimeInterval,
  timezone: string
): DomainError | null {
  const field = (['startsAt', 'endsAt'] as const).find(
    (name) => getSlotStart(interval[name], timezone) !== interval[name]
  );
  if (!field) return null;
  return new DomainError(
    'invalid_slot_time',
    `${field} must be at minute 0 or 30 in ${timezone}, received ${interval[field]}`,
    { field }
  );
}

export function findHoursViolation(space: SpaceHours, interval: TimeInterval): DomainError | null {
  const closedSlotStart = listSlotStarts(interval).find(
    (slotStart) => !isSlotInBookableHours(space, slotStart)
  );
  if (closedSlotStart === undefined) return null;
  return new DomainError(
    'outside_bookable_hours',
    `The slot at ${closedSlotStart} is outside the space's bookableHours`
  );
}

function findStartViolation(startsAt: number, now: number): DomainError | null {
  if (startsAt <= now) {
    const message = `startsAt must be after ${now}, received ${startsAt}`;
    return new DomainError('booking_in_past', message, { field: 'startsAt' });
  }
  if (!isWithinBookingHorizon(startsAt, now)) {
    const message = `startsAt must be within ${BOOKING_HORIZON_DAYS} days of ${now}, received ${startsAt}`;
    return new DomainError('booking_beyond_horizon', message, { field: 'startsAt' });
  }
  return null;
}
