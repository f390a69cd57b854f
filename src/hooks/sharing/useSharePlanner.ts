import {
  DomainError,
  planShare,
  type Door,
  type SharePlanResult,
  type ShareRequest,
} from '@soleira/domain';

import type { LiveData } from '../useLiveData';
import { useNow } from '../useNow';
import { useOwnGrants } from '../useOwnAccess';
import { useDoors } from '../useSpaceData';

export interface SharePlanner {
  door: Door;
  /** The plan of a single-use share, which any grant that can be shared allows. */
  defaultResult: SharePlanResult;
  planRequest: (request: ShareRequest) => SharePlanResult;
}

/** Applies the server's sharing rule to the user's own grants for a door. */
export function useSharePlanner(spaceId: string, doorId: string): LiveData<SharePlanner> {
  const now = useNow();
  const { data: doors, ...doorState } = useDoors(spaceId);
  const { data: grants, ...grantState } = useOwnGrants();
  if (!doors) return { ...doorState, data: undefined };
  if (!grants) return { ...grantState, data: undefined };

  const door = doors.find(({ id }) => id === doorId);
  if (!door) {
    const error = new DomainError('not_found', `Space ${spaceId} has no door ${doorId}`);
    return { ...doorState, error, data: undefined };
  }
  const planRequest = (request: ShareRequest) => planShare(door, grants, request, now);
  return {
    ...doorState,
    data: { door, defaultResult: planRequest({ type: 'single_use' }), planRequest },
  };
}
