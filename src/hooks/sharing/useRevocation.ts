import { getRevocationDelivery, type Grant, type RevocationDelivery } from '@soleira/domain';
import { useState } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { buildLockStateQuery } from '../../services/grantService';
import { useAction } from '../useAction';
import { useLiveDocument } from '../useLiveData';
import { useNow } from '../useNow';

export function useRevocation(grantId: string) {
  const { api } = useRuntime();
  const [isRevoked, setIsRevoked] = useState(false);

  const submission = useAction(async () => {
    await api.callFunction('revokeGrant', { grantId });
    setIsRevoked(true);
  });

  return { submission, isRevoked };
}

/** While the door's LockState is unknown, the revocation counts as not delivered. */
export function useRevocationDelivery(grant: Grant): RevocationDelivery | null {
  const lockState = useLiveDocument(buildLockStateQuery(useRuntime().firestore, grant.doorId));
  return getRevocationDelivery(grant, lockState.data?.appliedVersion ?? 0, useNow());
}
