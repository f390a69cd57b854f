import { LOCK_STATE_ENTRY_LIFETIME_MS, type LockState } from '@soleira/domain';
import { MAX_STATE_ENTRY_COUNT, type StateRecord } from '@soleira/lock-protocol';

export type StateEntries = Pick<StateRecord, 'minIssuedAt' | 'reducedGrants' | 'revokedDeviceIds'>;

/**
 * Selects the unexpired entries of `state`. If they do not fit in one record, the oldest give way to
 * `minIssuedAt`: the lock then refuses every token from before them, and their holders renew online.
 */
export function selectStateEntries(state: LockState, now: number): StateEntries {
  const expiryTimes = [...state.reducedGrants, ...state.revokedDevices]
    .map(({ expiresAt }) => expiresAt)
    .filter((expiresAt) => expiresAt > now)
    .sort((first, second) => second - first);
  const latestOmittedExpiry = expiryTimes[MAX_STATE_ENTRY_COUNT];
  const isSelected = ({ expiresAt }: { expiresAt: number }) =>
    expiresAt > (latestOmittedExpiry ?? now);

  return {
    minIssuedAt:
      latestOmittedExpiry === undefined
        ? 0
        : latestOmittedExpiry - LOCK_STATE_ENTRY_LIFETIME_MS + 1,
    reducedGrants: state.reducedGrants.filter(isSelected),
    revokedDeviceIds: state.revokedDevices.filter(isSelected).map(({ deviceId }) => deviceId),
  };
}
