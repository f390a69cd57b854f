import { useLocale } from './useLocale';
import { useRuntime } from '../context/RuntimeContext';
import { createTimeFormatter, type TimeFormatter } from '../services/timeFormatter';

export function useTimeFormatter(timezone: string): TimeFormatter {
  return createTimeFormatter(useRuntime(), useLocale(), timezone);
}

/** For times that belong to no single space, such as those in the Inbox. */
export function usePhoneTimeFormatter(): TimeFormatter {
  return useTimeFormatter(useRuntime().gateways.system.getTimezone());
}
