import type { LockSettings } from '@soleira/domain';

import { useLockAction } from './useLockAction';
import type { LockTarget } from '../../services/lockSetup/lockConnection';
import type { LockSession } from '../../services/lockSetup/lockSession';
import { deliverLockUpdate } from '../../services/lockSetup/stateDelivery';

/** Saves a new lock. Settings that do not reach it show as pending on its settings screen. */
export function useSetupCompletion(
  session: LockSession,
  lock: LockTarget,
  onCompleted: () => void
) {
  return useLockAction(lock.serial, async (signal, settings: LockSettings) => {
    const request = { lockId: lock.id, ...settings };
    const update = await session.runtime.api.callFunction('updateLockSettings', request);
    await deliverLockUpdate(session, lock, update);
    if (!signal.aborted) onCompleted();
  });
}
