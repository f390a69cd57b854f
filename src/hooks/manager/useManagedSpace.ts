import { useRuntime } from '../../context/RuntimeContext';
import { useOwnMembership } from '../useOwnAccess';
import { useTimeFormatter } from '../useTimeFormatter';

/** The fallbacks apply only after the user's removal, when every read of the space is refused. */
export function useManagedSpace(spaceId: string) {
  const { clock, gateways } = useRuntime();
  const membership = useOwnMembership(spaceId);
  const timezone = membership?.timezone ?? gateways.system.getTimezone();
  const { appendZoneLabel } = useTimeFormatter(timezone);
  return {
    timezone,
    spaceKind: membership?.spaceKind ?? 'coworking',
    /** The space's name, with its time zone if that differs from the phone's. */
    caption: appendZoneLabel(membership?.spaceName ?? '', clock.getTime()),
  };
}
