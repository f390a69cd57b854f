import type { Grant, LockState } from '@soleira/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { watchLockStates } from '../../services/opening/openingQueries';
import type { OpeningServices } from '../../services/opening/openingServices';
import { useCredentialStatus } from '../useConnectivity';
import { useOwnGrants, useOwnMemberships } from '../useOwnAccess';

/** Every field that a token depends on. An extension changes `endsAt` but not `revision`. */
function serializeTokenInputs(grants: Grant[]): string {
  return JSON.stringify(
    grants.map(({ id, revision, startsAt, endsAt, schedule, suspendedUserIds }) => ({
      id,
      revision,
      startsAt,
      endsAt,
      schedule,
      suspendedUserIds,
    }))
  );
}

function useRefreshOnGrantChange({ syncScheduler }: OpeningServices, activeGrants: Grant[]): void {
  const tokenInputs = serializeTokenInputs(activeGrants);
  const previousTokenInputs = useRef(tokenInputs);

  useEffect(() => {
    if (tokenInputs !== previousTokenInputs.current) syncScheduler.requestSync();
    previousTokenInputs.current = tokenInputs;
  }, [syncScheduler, tokenInputs]);
}

/** Only an active member may read a space's LockStates; a guest gets them with each refresh. */
function useRefreshOnLockStateChange(
  { keys, syncScheduler }: OpeningServices,
  activeGrants: Grant[]
): void {
  const { firestore } = useRuntime();
  const canListen = useCredentialStatus() === 'present';
  const activeMemberships = useOwnMemberships().data?.filter(({ status }) => status === 'active');
  const spaceIdList = activeMemberships?.map(({ spaceId }) => spaceId).join();

  const handleStates = useEffectEvent((states: LockState[]) => {
    const { locks } = keys.store.getState();
    const hasNewerState = states.some(({ id, version }) => {
      const savedVersion = locks.find(({ doorId }) => doorId === id)?.stateVersion ?? 0;
      return version > savedVersion && activeGrants.some(({ doorId }) => doorId === id);
    });
    if (hasNewerState) syncScheduler.requestSync();
  });

  useEffect(() => {
    if (!canListen || !spaceIdList) return undefined;
    const unsubscribeFunctions = spaceIdList
      .split(',')
      .map((spaceId) => watchLockStates(firestore, spaceId, (states) => handleStates(states)));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [firestore, canListen, spaceIdList]);
}

export function useTokenRefresh(services: OpeningServices): void {
  const activeGrants = useOwnGrants().data?.filter(({ status }) => status === 'active') ?? [];
  useRefreshOnGrantChange(services, activeGrants);
  useRefreshOnLockStateChange(services, activeGrants);
}
