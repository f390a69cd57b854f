import { tzOffset } from '@date-fns/tz';
import {
  DAY_MS,
  formatClockRange,
  formatInterval,
  formatTime,
  getLocalDay,
  type Locale,
  type TimeInterval,
  type TimeStyle,
} from '@soleira/domain';

import type { Runtime } from './runtime';
import { getTimezoneCity } from '../utils/getTimezoneCity';
import { capitalizeText } from '../utils/text';

const MAX_DAYS_WITHOUT_YEAR = 182;

export type TimeFormatter = ReturnType<typeof createTimeFormatter>;

/** Formats times in the space's `timezone`, whatever the phone's. */
export function createTimeFormatter(
  { clock, gateways, i18n }: Runtime,
  locale: Locale,
  timezone: string
) {
  const t = i18n.getFixedT(locale, 'common');
  const options = { locale, timezone };
  const zoneLabel = t('time.zone', { city: getTimezoneCity(timezone) });

  /** `today`, `tomorrow`, `yesterday`, or the date in `style`. */
  function formatDay(time: number, style: TimeStyle = 'date'): string {
    const getDayStart = (instant: number) => getLocalDay(instant, timezone).startsAt;
    const dayOffset = Math.round((getDayStart(time) - getDayStart(clock.getTime())) / DAY_MS);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === 1) return t('time.tomorrow');
    if (dayOffset === -1) return t('time.yesterday');
    return formatTime(
      time,
      Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? 'dateWithYear' : style,
      options
    );
  }

  /** Appends the zone's name to `text` when the phone's clock shows another time at `time`. */
  function appendZoneLabel(text: string, time: number): string {
    const date = new Date(time);
    const matchesPhone = tzOffset(timezone, date) === tzOffset(gateways.system.getTimezone(), date);
    return matchesPhone ? text : `${text} (${zoneLabel})`;
  }

  return {
    zoneLabel,
    appendZoneLabel,
    formatDay: (time: number, style?: TimeStyle) => capitalizeText(formatDay(time, style)),
    formatTime: (time: number, style: TimeStyle) => formatTime(time, style, options),
    /** `14:00 – 15:30` */
    formatClockRange: (interval: TimeInterval) =>
      appendZoneLabel(formatClockRange(interval, options), interval.startsAt),
    /** `Tue, 12 Jan · 14:00 – 15:30` */
    formatInterval: (interval: TimeInterval) =>
      appendZoneLabel(capitalizeText(formatInterval(interval, options)), interval.startsAt),
    /** `today, 08:42`, for use inside a sentence; `capitalizeText` makes it a label. */
    formatDayAndTime: (time: number) =>
      appendZoneLabel(`${formatDay(time)}, ${formatTime(time, 'clock', options)}`, time),
  };
}
