import { useRuntime } from '../../context/RuntimeContext';
import { useTimeFormatter, type TimeFormatter } from '../useTimeFormatter';

/** The Inbox mixes spaces, so it shows arrival times in the phone's zone. */
export function usePhoneTimeFormatter(): TimeFormatter {
  return useTimeFormatter(useRuntime().gateways.system.getTimezone());
}
