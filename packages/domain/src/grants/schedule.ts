import { object, type InferType } from 'yup';

import { createListField, integerField } from '../common/fields';
import {
  addLocalDays,
  getLocalDay,
  getLocalWeekday,
  intersectIntervals,
  MINUTES_PER_DAY,
  setLocalMinute,
  type TimeInterval,
} from '../common/time';

/** Wall-clock hours in the space's zone. `endMinute <= startMinute` ends on the next day. */
export const weeklyScheduleSchema = object({
  /** The days on which a window starts; 0 is Sunday. */
  weekdays: createListField(integerField.min(0).max(6)).min(1).max(7),
  startMinute: integerField.min(0).lessThan(MINUTES_PER_DAY),
  endMinute: integerField.min(0).lessThan(MINUTES_PER_DAY),
});
export type WeeklySchedule = InferType<typeof weeklyScheduleSchema>;

/** The parts of `range` that `schedule` covers, in order. */
export function listScheduleWindows(
  schedule: WeeklySchedule,
  timezone: string,
  range: TimeInterval
): TimeInterval[] {
  const isOvernight = schedule.endMinute <= schedule.startMinute;
  const windows: TimeInterval[] = [];
  // An overnight window of the previous day can reach into the range.
  let day = getLocalDay(addLocalDays(range.startsAt, -1, timezone), timezone);

  while (day.startsAt < range.endsAt) {
    if (schedule.weekdays.includes(getLocalWeekday(day.startsAt, timezone))) {
      const window = intersectIntervals(range, {
        startsAt: setLocalMinute(day.startsAt, schedule.startMinute, timezone),
        endsAt: setLocalMinute(
          isOvernight ? day.endsAt : day.startsAt,
          schedule.endMinute,
          timezone
        ),
      });
      if (window) windows.push(window);
    }
    day = getLocalDay(day.endsAt, timezone);
  }
  return windows;
}
