import type { WeeklySchedule } from './schedule';
import { removeDuplicates } from '../common/arrays';
import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '../common/time';

/** A window lasts at most 24 h, so it can overlap only those that start on these days. */
const ADJACENT_DAY_OFFSETS = [0, -1, 1];

/** A null schedule covers the whole week. */
export function isScheduleWithin(
  schedule: WeeklySchedule | null,
  limit: WeeklySchedule | null
): boolean {
  if (limit === null) return true;
  if (schedule === null) return false;
  const coveredMinutes = listOverlaps(schedule, limit)
    .map(countWeeklyMinutes)
    .reduce((total, minutes) => total + minutes, 0);
  return coveredMinutes === countWeeklyMinutes(schedule);
}

/**
 * Returns the hours that both schedules cover, or null if there are none. A schedule has one window
 * a day, so when the overlap has several parts, only the longest is kept.
 */
export function intersectSchedules(
  first: WeeklySchedule,
  second: WeeklySchedule
): WeeklySchedule | null {
  if (isScheduleWithin(first, second)) return first;
  if (isScheduleWithin(second, first)) return second;
  const [longestOverlap] = listOverlaps(first, second).sort(
    (left, right) => countWeeklyMinutes(right) - countWeeklyMinutes(left)
  );
  return longestOverlap ?? null;
}

/** The disjoint parts of `schedule` that `limit` covers. */
function listOverlaps(schedule: WeeklySchedule, limit: WeeklySchedule): WeeklySchedule[] {
  return ADJACENT_DAY_OFFSETS.flatMap((dayOffset) => {
    const offsetMinutes = dayOffset * MINUTES_PER_DAY;
    const startMinute = Math.max(schedule.startMinute, limit.startMinute + offsetMinutes);
    const endMinute = Math.min(getWindowEnd(schedule), getWindowEnd(limit) + offsetMinutes);
    const weekdays = schedule.weekdays.filter((weekday) =>
      limit.weekdays.includes(shiftWeekday(weekday, dayOffset))
    );
    if (startMinute >= endMinute || weekdays.length === 0) return [];

    const startDayOffset = Math.floor(startMinute / MINUTES_PER_DAY);
    return {
      weekdays: weekdays.map((weekday) => shiftWeekday(weekday, startDayOffset)),
      startMinute: startMinute % MINUTES_PER_DAY,
      endMinute: endMinute % MINUTES_PER_DAY,
    };
  });
}

/** In minutes from the midnight before the window starts. */
function getWindowEnd({ startMinute, endMinute }: WeeklySchedule): number {
  return endMinute > startMinute ? endMinute : endMinute + MINUTES_PER_DAY;
}

function countWeeklyMinutes(schedule: WeeklySchedule): number {
  const windowMinutes = getWindowEnd(schedule) - schedule.startMinute;
  return removeDuplicates(schedule.weekdays).length * windowMinutes;
}

function shiftWeekday(weekday: number, dayOffset: number): number {
  return (weekday + dayOffset + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
