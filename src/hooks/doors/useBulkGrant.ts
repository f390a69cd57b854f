import { MINUTE_MS } from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../useAction';

const CALL_OPTIONS = { timeoutMs: 2 * MINUTE_MS };

/** Gives the door to every member of its space. */
export function useBulkGrant(doorId: string, onGranted: (grantCount: number) => void) {
  const { api } = useRuntime();
  return useAction(async () => {
    const { grantCount } = await api.callFunction('grantDoorToMembers', { doorId }, CALL_OPTIONS);
    onGranted(grantCount);
  });
}
