import type { Announcement } from '@soleira/domain';

import { useRuntime } from '../../context/RuntimeContext';
import { buildAnnouncementsQuery } from '../../services/announcementService';
import { usePagedList, type PagedList } from '../usePagedList';

export function useAnnouncements(spaceId: string): PagedList<Announcement> {
  return usePagedList(buildAnnouncementsQuery(useRuntime().firestore, spaceId));
}
