import { getLockSettings, isLockPolling, type Lock, type LockSettings } from '@soleira/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import type { LockSession } from '../../services/lockSetup/lockSession';
import { deliverLockUpdate, type LockUpdate } from '../../services/lockSetup/stateDelivery';
import { logError } from '../../utils/logError';
import { useLockScan } from '../opening/useLockScan';
import { useAction } from '../useAction';

/**
 * Saves settings on the server. A lock that polls fetches them itself; the phone carries them to any
 * other in the background: at once, and again when an unreachable lock comes into Bluetooth range.
 */
export function useSettingsSubmission(session: LockSession, lock: Lock, onSaved: () => void) {
  const { api, clock } = session.runtime;
  const [undeliveredUpdate, setUndeliveredUpdate] = useState<LockUpdate | null>(null);
  const isLockUnreachable = undeliveredUpdate !== null;
  const isNearby = useLockScan(isLockUnreachable).locks.some(
    (detectedLock) => detectedLock.bleId === lock.bleId && detectedLock.isNearby
  );

  function saveSettings(settings: LockSettings): Promise<LockUpdate> {
    return api.callFunction('updateLockSettings', { lockId: lock.id, ...settings });
  }

  async function deliverUpdate(update: LockUpdate): Promise<void> {
    const isDelivered = await deliverLockUpdate(session, lock, update);
    setUndeliveredUpdate(isDelivered ? null : update);
  }

  const submission = useAction(async (settings: LockSettings) => {
    const update = await saveSettings(settings);
    setUndeliveredUpdate(null);
    if (!isLockPolling(lock, clock.getTime())) deliverUpdate(update).catch(logError);
    onSaved();
  });

  // Saving the stored settings again changes nothing and returns them signed.
  const delivery = useAction(async () =>
    deliverUpdate(undeliveredUpdate ?? (await saveSettings(getLockSettings(lock))))
  );

  const retryDelivery = useEffectEvent(() => delivery.run());
  useEffect(() => {
    if (isLockUnreachable && isNearby) retryDelivery();
  }, [isLockUnreachable, isNearby]);

  return {
    submission,
    /** Carries pending settings to the lock. It needs internet unless `isLockUnreachable`. */
    delivery,
    isLockUnreachable,
  };
}
