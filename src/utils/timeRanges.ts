import {
  formatInterval,
  formatTime,
  getLocalDay,
  removeDuplicates,
  type TimeFormatOptions,
  type TimeInterval,
} from '@soleira/domain';

import { capitalizeText } from './text';

/** The whole local days from that of `firstTime` to that of `lastTime`. */
export function buildDayRange(firstTime: number, lastTime: number, timezone: string): TimeInterval {
  return {
    startsAt: getLocalDay(firstTime, timezone).startsAt,
    endsAt: getLocalDay(lastTime, timezone).endsAt,
  };
}

/** `1 Mar 2027 – 31 Mar 2027`, or one date for a single day. */
function formatDayRange({ startsAt, endsAt }: TimeInterval, options: TimeFormatOptions): string {
  const dates = [startsAt, endsAt - 1].map((time) => formatTime(time, 'dateWithYear', options));
  return removeDuplicates(dates).join(' – ');
}

/** Like `formatInterval`, for an interval that may last several days. */
export function formatLongInterval(interval: TimeInterval, options: TimeFormatOptions): string {
  const { startsAt, endsAt } = interval;
  const days = buildDayRange(startsAt, endsAt - 1, options.timezone);
  if (days.startsAt === startsAt && days.endsAt === endsAt) return formatDayRange(days, options);
  if (endsAt <= getLocalDay(startsAt, options.timezone).endsAt) {
    return capitalizeText(formatInterval(interval, options));
  }
  return [startsAt, endsAt]
    .map((time) => `${formatTime(time, 'date', options)}, ${formatTime(time, 'clock', options)}`)
    .join(' – ');
}
