import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useOwnMemberships } from '../useOwnAccess';

/** Firestore ends a refused listener for good, but a restored member may read the space again. */
export function useListenerRecovery(): void {
  const { liveData } = useAccount();
  const memberships = useOwnMemberships().data;

  useEffect(() => {
    if (memberships) liveData.restartFailedListeners();
  }, [liveData, memberships]);
}
