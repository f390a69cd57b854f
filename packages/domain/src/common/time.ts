import { TZDate, tz, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;

/** Half-open: includes `startsAt`, excludes `endsAt`. */
export interface TimeInterval {
  startsAt: number;
  endsAt: number;
}

export function containsTime(interval: TimeInterval, time: number): boolean {
  return interval.startsAt <= time && time < interval.endsAt;
}

export function intersectIntervals(first: TimeInterval, second: TimeInterval): TimeInterval | null {
  const startsAt = Math.max(first.startsAt, second.startsAt);
  const endsAt = Math.min(first.endsAt, second.endsAt);
  return startsAt < endsAt ? { startsAt, endsAt } : null;
}

/** Keeps the wall-clock time in `timezone` across daylight-saving changes. */
export function addLocalDays(time: number, dayCount: number, timezone: string): number {
  return addDays(time, dayCount, { in: tz(timezone) }).getTime();
}

/** The calendar day in `timezone` that contains `time`; 23 or 25 h long on a change day. */
export function getLocalDay(time: number, timezone: string): TimeInterval {
  const dayStart = startOfDay(time, { in: tz(timezone) });
  return { startsAt: dayStart.getTime(), endsAt: startOfDay(addDays(dayStart, 1)).getTime() };
}

/** The instant at which the wall clock shows `minuteOfDay` on the local day of `time`. */
export function setLocalMinute(time: number, minuteOfDay: number, timezone: string): number {
  const day = new TZDate(time, timezone);
  return new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    0,
    minuteOfDay,
    timezone
  ).getTime();
}

/** 0 is Sunday. */
export function getLocalWeekday(time: number, timezone: string): number {
  return new TZDate(time, timezone).getDay();
}

/** A Date whose UTC fields show the wall clock of `timezone` at `time`. */
export function toWallClock(time: number, timezone: string): Date {
  return new Date(time + tzOffset(timezone, new Date(time)) * MINUTE_MS);
}
