import { isLockPolling, type Lock } from '@soleira/domain';
import { useState } from 'react';

import type { LockSession } from '../../services/lockSetup/lockSession';
import { deliverLockUpdate, type LockUpdate } from '../../services/lockSetup/stateDelivery';
import { useAction } from '../useAction';

export type LockRemoval = ReturnType<typeof useLockRemoval>;

/** Removes a lock on the server, then tells the lock, which accepts cached tokens until it knows. */
export function useLockRemoval(session: LockSession) {
  const { api, clock } = session.runtime;
  const [removal, setRemoval] = useState<{ lock: Lock; update: LockUpdate } | null>(null);
  const [isDelivered, setIsDelivered] = useState(false);

  const delivery = useAction(async (lock: Lock, update: LockUpdate) =>
    setIsDelivered(await deliverLockUpdate(session, lock, update))
  );
  const submission = useAction(async (lock: Lock) => {
    const update = await api.callFunction('removeLock', { lockId: lock.id });
    setRemoval({ lock, update });
    delivery.run(lock, update);
  });

  function getDeliveryStatus(lock: Lock) {
    // No token was ever issued for a lock without a door.
    if (isDelivered || lock.doorId === null) return 'delivered';
    if (isLockPolling(lock, clock.getTime())) return 'polling';
    return delivery.isPending ? 'delivering' : 'undelivered';
  }

  return {
    submission,
    /** Null until the server has removed the lock. */
    deliveryStatus: removal && getDeliveryStatus(removal.lock),
    retryDelivery: () => removal && delivery.run(removal.lock, removal.update),
  };
}
