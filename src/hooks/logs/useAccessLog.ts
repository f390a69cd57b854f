import { removeDuplicates, type AccessEvent } from '@soleira/domain';
import { useMemo } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import {
  buildAccessEventsQuery,
  buildAllDoorsQuery,
  buildAllLocksQuery,
  type AccessLogFilters,
} from '../../services/logService';
import { countReceiptsMissingBefore, countRecoverableReceipts } from '../../utils/receiptGaps';
import { sortByName } from '../../utils/text';
import { usePeople } from '../manager/usePeople';
import { useLiveList } from '../useLiveData';
import { usePagedList, type PagedList } from '../usePagedList';

export interface AccessLogEntry extends AccessEvent {
  doorName: string;
  /** The receipts of the same lock that are missing directly before this event. */
  missingReceiptCount: number;
}

export function useAccessLog(spaceId: string, filters: AccessLogFilters) {
  const { firestore } = useRuntime();
  const events = usePagedList(buildAccessEventsQuery(firestore, spaceId, filters));
  const doors = useLiveList(buildAllDoorsQuery(firestore, spaceId)).data;
  const locks = useLiveList(buildAllLocksQuery(firestore, spaceId)).data;

  const data = useMemo(() => {
    const doorNames = new Map(doors?.map(({ id, name }) => [id, name]));
    const locksById = new Map(locks?.map((lock) => [lock.id, lock]));
    return events.data?.map((event) => {
      const lock = locksById.get(event.lockId);
      return {
        ...event,
        doorName: doorNames.get(event.doorId) ?? '',
        missingReceiptCount: lock ? countReceiptsMissingBefore(event, lock) : 0,
      };
    });
  }, [events.data, doors, locks]);
  const entries: PagedList<AccessLogEntry> = { ...events, data };

  const userIds = useMemo(() => {
    const eventUserIds = events.data?.flatMap(({ userId, sharedBy }) => [userId, sharedBy]) ?? [];
    return [filters.userId, ...eventUserIds].filter((userId) => userId !== null);
  }, [events.data, filters.userId]);
  const people = usePeople(spaceId, userIds);
  const guestEvents = events.data?.filter(({ sharedBy }) => sharedBy !== null) ?? [];
  const locksWithBacklog = (locks ?? [])
    .filter(({ doorId }) => filters.doorId === null || doorId === filters.doorId)
    .filter((lock) => countRecoverableReceipts(lock) > 0);

  return {
    entries,
    people,
    doors: sortByName(doors ?? []),
    guestIds: removeDuplicates(guestEvents.map(({ userId }) => userId)),
    receiptBacklog: {
      count: locksWithBacklog.reduce((count, lock) => count + countRecoverableReceipts(lock), 0),
      doorNames: locksWithBacklog
        .map(({ doorId }) => doors?.find(({ id }) => id === doorId)?.name)
        .join(', '),
    },
  };
}
