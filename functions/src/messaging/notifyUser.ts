import { randomUUID } from 'node:crypto';

import {
  NOTIFICATION_KINDS_BY_TOPIC,
  type Device,
  type Locale,
  type NotificationTopic,
} from '@soleira/domain';

import { loadDevicesByUserId } from './loadDevicesByUserId';
import { findDocument, findDocumentsByIds, queryDocuments } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

const MAX_PUSH_DEVICES_PER_USER = 10;

export interface Recipient {
  userId: string;
  locale: Locale;
  devices: Device[];
}

export interface NotificationContent {
  spaceId: string;
  topic: NotificationTopic;
  refId: string;
  getText(locale: Locale): { title: string; body: string };
}

/**
 * Returns undefined for a deleted account. Reads outside any transaction, so it takes no locks and
 * may follow a transaction's writes.
 */
export async function findRecipient(
  { firestore, collections }: ServerContext,
  userId: string
): Promise<Recipient | undefined> {
  const deviceQuery = collections.devices
    .where('userId', '==', userId)
    .where('revokedAt', '==', null)
    .orderBy('createdAt', 'desc')
    .limit(MAX_PUSH_DEVICES_PER_USER);
  const [user, devices] = await Promise.all([
    findDocument({ firestore }, collections.users.doc(userId)),
    queryDocuments({ firestore }, deviceQuery),
  ]);
  return user && { userId, locale: user.locale, devices };
}

/** Like `findRecipient`, without a request per user. */
export async function findRecipients(
  context: ServerContext,
  userIds: string[]
): Promise<Recipient[]> {
  const { firestore, collections } = context;
  const [users, devicesByUserId] = await Promise.all([
    findDocumentsByIds({ firestore }, collections.users, userIds),
    loadDevicesByUserId(context, userIds),
  ]);
  return users.map(({ id: userId, locale }) => ({
    userId,
    locale,
    devices: devicesByUserId.get(userId) ?? [],
  }));
}

/** Writes the Inbox item in the transaction and queues a push for each of the recipient's devices. */
export function addNotification(
  scope: TransactionScope,
  recipient: Recipient,
  content: NotificationContent
): void {
  const { spaceId, topic, refId } = content;
  const notificationId = randomUUID();
  const text = content.getText(recipient.locale);

  scope.transaction.create(scope.collections.notifications.doc(notificationId), {
    id: notificationId,
    userId: recipient.userId,
    spaceId,
    kind: NOTIFICATION_KINDS_BY_TOPIC[topic],
    topic,
    ...text,
    refId,
    read: false,
    createdAt: scope.now,
  });

  const data = { notificationId, spaceId, topic, refId };
  for (const { pushToken: token, pushPlatform: platform } of recipient.devices) {
    if (token && platform) scope.outbox.pushMessages.push({ token, platform, ...text, data });
  }
}

export async function notifyUser(
  scope: TransactionScope,
  userId: string,
  content: NotificationContent
): Promise<void> {
  const recipient = await findRecipient(scope, userId);
  if (recipient) addNotification(scope, recipient, content);
}
