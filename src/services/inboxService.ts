import { notificationSchema, type Notification } from '@soleira/domain';
import {
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import { withTimeout } from '../utils/withTimeout';
import { getCollection } from './backend/collections';
import type { DocumentQuery, ListQuery } from './backend/liveSources';

const WRITE_BATCH_SIZE = 200;
const WRITE_TIMEOUT_MS = 20_000;

function createUserQuery(firestore: Firestore, userId: string): Query<Notification> {
  return query(getCollection(firestore, 'notifications'), where('userId', '==', userId));
}

export function buildNotificationsQuery(
  firestore: Firestore,
  userId: string
): ListQuery<Notification> {
  return {
    key: 'notifications',
    query: query(createUserQuery(firestore, userId), orderBy('createdAt', 'desc')),
    schema: notificationSchema,
  };
}

export function buildUnreadNotificationsQuery(
  firestore: Firestore,
  userId: string,
  maxCount: number
): ListQuery<Notification> {
  return {
    key: `unreadNotifications.${maxCount}`,
    query: query(createUserQuery(firestore, userId), where('read', '==', false), limit(maxCount)),
    schema: notificationSchema,
  };
}

export function buildNotificationQuery(
  firestore: Firestore,
  notificationId: string
): DocumentQuery<Notification> {
  return { reference: doc(getCollection(firestore, 'notifications'), notificationId) };
}

export function markNotificationRead(firestore: Firestore, notificationId: string): Promise<void> {
  return updateDoc(buildNotificationQuery(firestore, notificationId).reference, { read: true });
}

/** Includes the notifications that the Inbox has not loaded. */
export async function markAllNotificationsRead(
  firestore: Firestore,
  userId: string
): Promise<void> {
  let markedCount: number;
  do {
    markedCount = await withTimeout(
      'markBatchRead',
      WRITE_TIMEOUT_MS,
      markBatchRead(firestore, userId)
    );
  } while (markedCount === WRITE_BATCH_SIZE);
}

async function markBatchRead(firestore: Firestore, userId: string): Promise<number> {
  const unreadQuery = buildUnreadNotificationsQuery(firestore, userId, WRITE_BATCH_SIZE).query;
  const { docs } = await getDocsFromServer(unreadQuery);
  const batch = writeBatch(firestore);
  for (const { ref } of docs) batch.update(ref, { read: true });
  await batch.commit();
  return docs.length;
}
