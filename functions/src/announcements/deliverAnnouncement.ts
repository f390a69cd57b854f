import type { Announcement } from '@soleira/domain';

import { listActiveMemberships, listRecipients, RECIPIENT_PAGE_SIZE } from './recipients';
import { requireDocument } from '../firestore/documents';
import { addNotification, type NotificationContent } from '../messaging/notifyUser';
import type { ServerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

/**
 * Notifies the members that an announcement has not reached yet. Each page of notifications commits
 * together with the cursor, so a repeated or concurrent call notifies nobody twice.
 */
export async function deliverAnnouncement(
  context: ServerContext,
  announcementId: string
): Promise<Announcement> {
  let announcement: Announcement;
  do {
    announcement = await runTransaction(context, (scope) => deliverNextPage(scope, announcementId));
  } while (announcement.deliveredAt === null);
  return announcement;
}

async function deliverNextPage(
  scope: TransactionScope,
  announcementId: string
): Promise<Announcement> {
  const reference = scope.collections.announcements.doc(announcementId);
  const announcement = await requireDocument(scope, reference);
  if (announcement.deliveredAt !== null) return announcement;

  const { spaceId, title, body, lastMembershipId } = announcement;
  const memberships = await listActiveMemberships(scope, spaceId, lastMembershipId);
  const recipients = await listRecipients(scope, memberships);

  const content: NotificationContent = {
    spaceId,
    topic: 'announcement',
    refId: announcementId,
    getText: () => ({ title, body }),
  };
  for (const recipient of recipients) addNotification(scope, recipient, content);

  const updatedAnnouncement = {
    ...announcement,
    recipientCount: announcement.recipientCount + recipients.length,
    lastMembershipId: memberships.at(-1)?.id ?? lastMembershipId,
    deliveredAt: memberships.length < RECIPIENT_PAGE_SIZE ? scope.now : null,
  };
  scope.transaction.set(reference, updatedAnnouncement);
  return updatedAnnouncement;
}
