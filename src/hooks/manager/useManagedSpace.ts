import { useRuntime } from '../../context/RuntimeContext';
import { useOwnMembership } from '../useOwnAccess';
import { useTimeFormatter } from '../useTimeFormatter';

/** The fallbacks apply only after the user's removal, when every read of the space is refused. */
export function useManagedSpace(spaceId: string) {
  const { clock, gateways } = useRuntime();
  const membership = useOwnMembership(spaceId);
  const timezone = membership?.timezone ?? gateways.system.getTimezone();
  const spaceName = membership?.spaceName ?? '';
  const { appendZoneLabel } = useTimeFormatter(timezone);
  return {
    timezone,
    spaceName,
    spaceKind: membership?.spaceKind ?? 'coworking',
    /** For a screen with times: `spaceName`, with the time zone if it differs from the phone's. */
    caption: appendZoneLabel(spaceName, clock.getTime()),
  };
}
