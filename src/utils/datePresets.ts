import { tz } from '@date-fns/tz';
import { addLocalDays, getLocalDay } from '@soleira/domain';
import { startOfMonth } from 'date-fns/startOfMonth';

import { buildDayRange } from './timeRanges';

export const DATE_PRESET_NAMES = ['today', 'last7Days', 'thisMonth', 'lastMonth'] as const;

/** Ranges of whole days in `timezone`. */
export function buildDatePresets(now: number, timezone: string) {
  const getMonthStart = (time: number) => startOfMonth(time, { in: tz(timezone) }).getTime();
  const lastMonthEnd = getMonthStart(now) - 1;
  return {
    today: getLocalDay(now, timezone),
    last7Days: buildDayRange(addLocalDays(now, -6, timezone), now, timezone),
    thisMonth: buildDayRange(getMonthStart(now), now, timezone),
    lastMonth: buildDayRange(getMonthStart(lastMonthEnd), lastMonthEnd, timezone),
  };
}
