import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';

import type { Locale } from './locale';
import type { TimeInterval } from './time';

const DATE_FNS_LOCALES = { en: enGB, 'pt-BR': ptBR };

const TIME_PATTERNS = {
  clock: { en: 'HH:mm', 'pt-BR': 'HH:mm' },
  weekday: { en: 'EEE', 'pt-BR': 'EEEEEE' },
  dayOfMonth: { en: 'd', 'pt-BR': 'd' },
  month: { en: 'MMMM', 'pt-BR': 'MMMM' },
  date: { en: 'd MMM', 'pt-BR': 'd MMM' },
  dateWithYear: { en: 'd MMM yyyy', 'pt-BR': 'd MMM yyyy' },
  dateWithWeekday: { en: 'EEE, d MMM', 'pt-BR': 'EEEEEE, d MMM' },
  longDate: { en: 'EEEE, d MMMM', 'pt-BR': "EEEE, d 'de' MMMM" },
} satisfies Record<string, Record<Locale, string>>;

export type TimeStyle = keyof typeof TIME_PATTERNS;

export interface TimeFormatOptions {
  locale: Locale;
  timezone: string;
}

export function formatTime(time: number, style: TimeStyle, options: TimeFormatOptions): string {
  const text = format(time, TIME_PATTERNS[style][options.locale], {
    locale: DATE_FNS_LOCALES[options.locale],
    in: tz(options.timezone),
  });
  // date-fns omits the accent from the short form of "sábado".
  return text.replace(/^sab\b/, 'sáb');
}

/** `14:00 – 15:30` */
export function formatClockRange(interval: TimeInterval, options: TimeFormatOptions): string {
  const start = formatTime(interval.startsAt, 'clock', options);
  return `${start} – ${formatTime(interval.endsAt, 'clock', options)}`;
}

/** `Tue, 12 Jan · 14:00 – 15:30` */
export function formatInterval(interval: TimeInterval, options: TimeFormatOptions): string {
  const date = formatTime(interval.startsAt, 'dateWithWeekday', options);
  return `${date} · ${formatClockRange(interval, options)}`;
}

/** `1 h 30 min`; the unit symbols are the same in every supported language. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `07:30` for 450. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
