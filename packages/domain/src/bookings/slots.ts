import { DAY_MS, MINUTE_MS, toWallClock, type TimeInterval } from '../common/time';
import type { Space } from '../spaces/space';

export const SLOT_MINUTES = 30;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

export type SpaceHours = Pick<Space, 'timezone' | 'bookableHours'>;

export function getDurationMinutes(interval: TimeInterval): number {
  return Math.round((interval.endsAt - interval.startsAt) / MINUTE_MS);
}

/** The start of the slot that contains `time`. Slots start at :00 and :30 in `timezone`. */
export function getSlotStart(time: number, timezone: string): number {
  return time - (toWallClock(time, timezone).getTime() % SLOT_MS);
}

/** The start of each slot that `interval` touches; `interval.startsAt` must be a slot start. */
export function listSlotStarts({ startsAt, endsAt }: TimeInterval): number[] {
  const slotCount = Math.ceil((endsAt - startsAt) / SLOT_MS);
  return Array.from({ length: slotCount }, (_, slotIndex) => startsAt + slotIndex * SLOT_MS);
}

export function isSlotInBookableHours(space: SpaceHours, slotStart: number): boolean {
  if (space.bookableHours === null) return true;

  const wallClock = toWallClock(slotStart, space.timezone);
  const minuteOfDay = wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
  return space.bookableHours.some(
    ({ weekday, startMinute, endMinute }) =>
      weekday === wallClock.getUTCDay() &&
      startMinute <= minuteOfDay &&
      minuteOfDay + SLOT_MINUTES <= endMinute
  );
}

export function isLocalMidnight(time: number, timezone: string): boolean {
  return toWallClock(time, timezone).getTime() % DAY_MS === 0;
}
