import { useStore } from 'zustand';

import { useAccount } from '../../context/AccountContext';
import { useOpeningServices } from '../../context/OpeningContext';
import { useRuntime } from '../../context/RuntimeContext';
import { buildRecentOpeningsQuery } from '../../services/opening/openingQueries';
import { mergeRecentOpenings, type RecentOpening } from '../../services/opening/recentOpenings';
import { useLiveList, type LiveData } from '../useLiveData';

/** The user's last attempts at a door, including those that are not uploaded yet. */
export function useRecentOpenings(doorId: string): LiveData<RecentOpening[]> {
  const { userId } = useAccount();
  const events = useLiveList(buildRecentOpeningsQuery(useRuntime().firestore, userId, doorId));
  const { uploads } = useStore(useOpeningServices().uploadQueue.store);

  const queuedEvents = uploads.flatMap(({ attempt }) =>
    attempt?.userId === userId && attempt.doorId === doorId ? attempt.event : []
  );
  const hasData = events.data !== undefined || queuedEvents.length > 0;
  return {
    ...events,
    data: hasData ? mergeRecentOpenings(events.data ?? [], queuedEvents) : undefined,
  };
}
