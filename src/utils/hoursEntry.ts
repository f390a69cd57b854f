import { MAX_CREDIT_MINUTES } from '@soleira/domain';

/** At most two decimals, so `1.000` is never read as one hour. */
const DECIMAL_HOURS_PATTERN = /^(\d+|\d*[.,]\d{1,2}) ?h?$/i;
const HOURS_AND_MINUTES_PATTERN = /^(\d+) ?[:h] ?([0-5]\d)(?: ?min)?$/i;

/** The minutes of credit in `2`, `1,5`, `1.5`, `1:30` or `1h30`; null if invalid or too many. */
export function parseHoursEntry(text: string): number | null {
  const minutes = convertToMinutes(text.trim());
  return minutes !== null && minutes <= MAX_CREDIT_MINUTES ? minutes : null;
}

/** The text that `parseHoursEntry` reads back as `minutes`. */
export function formatHoursEntry(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return minutes % 60 === 0 ? `${hours}` : `${hours}:${String(minutes % 60).padStart(2, '0')}`;
}

function convertToMinutes(text: string): number | null {
  const [, decimalHours] = DECIMAL_HOURS_PATTERN.exec(text) ?? [];
  if (decimalHours) return Math.round(Number(decimalHours.replace(',', '.')) * 60);

  const [, hours, minutes] = HOURS_AND_MINUTES_PATTERN.exec(text) ?? [];
  return hours ? Number(hours) * 60 + Number(minutes) : null;
}
