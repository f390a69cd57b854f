import type { Grant } from '@soleira/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useOpeningServices } from '../../context/OpeningContext';
import { listKeys } from '../../services/opening/keyList';
import { applyGrantEndings, selectKey } from '../../stores/keyStore';
import type { LiveData } from '../useLiveData';
import { useOwnGrants } from '../useOwnAccess';

/** The user's grants, with the uses and refusals that only this phone knows of so far. */
function useCurrentGrants(): LiveData<Grant[]> {
  const grants = useOwnGrants();
  const endings = useStore(useOpeningServices().keys.store, ({ grantEndings }) => grantEndings);
  const data = useMemo(
    () => grants.data?.map((grant) => applyGrantEndings(grant, endings)),
    [grants.data, endings]
  );
  return { ...grants, data };
}

export function useKeyList(now: number): LiveData<Grant[]> {
  const grants = useCurrentGrants();
  const data = useMemo(() => grants.data && listKeys(grants.data, now), [grants.data, now]);
  return { ...grants, data };
}

/** The data is null when the user does not hold the grant. */
export function useKey(grantId: string): LiveData<Grant | null> {
  const grants = useCurrentGrants();
  return { ...grants, data: grants.data && (grants.data.find(({ id }) => id === grantId) ?? null) };
}

/** The saved token and lock of `grant`. */
export function useSavedKey(grant: Grant) {
  return useStore(
    useOpeningServices().keys.store,
    useShallow((state) => selectKey(state, grant))
  );
}
