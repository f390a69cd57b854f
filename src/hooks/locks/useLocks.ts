import type { Lock } from '@soleira/domain';
import { useMemo } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { buildLocksQuery } from '../../services/lockService';
import { sortByName } from '../../utils/text';
import { useLiveList, type LiveData } from '../useLiveData';
import { useDoors } from '../useSpaceData';

export interface NamedLock extends Lock {
  /** The door's name, or the serial of a lock that has no door yet. */
  name: string;
}

/** The locks of a space that the user manages, by name. */
export function useLocks(spaceId: string): LiveData<NamedLock[]> {
  const locks = useLiveList(buildLocksQuery(useRuntime().firestore, spaceId));
  const doors = useDoors(spaceId);

  const data = useMemo(() => {
    if (!locks.data || !doors.data) return undefined;
    const namesByDoorId = new Map(doors.data.map(({ id, name }) => [id, name]));
    const getName = ({ doorId, serial }: Lock) => (doorId && namesByDoorId.get(doorId)) ?? serial;
    return sortByName(locks.data.map((lock) => ({ ...lock, name: getName(lock) })));
  }, [locks.data, doors.data]);

  return { ...(doors.error ? doors : locks), data };
}

/** The data is null for a lock that was removed. */
export function useLock(spaceId: string, lockId: string): LiveData<NamedLock | null> {
  const locks = useLocks(spaceId);
  return { ...locks, data: locks.data && (locks.data.find(({ id }) => id === lockId) ?? null) };
}
