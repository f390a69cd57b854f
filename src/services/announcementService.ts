import { announcementSchema, type Announcement } from '@soleira/domain';
import { orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';

export function buildAnnouncementsQuery(
  firestore: Firestore,
  spaceId: string
): ListQuery<Announcement> {
  return {
    key: `announcements.${spaceId}`,
    query: query(
      getCollection(firestore, 'announcements'),
      where('spaceId', '==', spaceId),
      orderBy('createdAt', 'desc')
    ),
    schema: announcementSchema,
  };
}
