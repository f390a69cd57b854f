import { inferLocaleFromPhone, type Membership } from '@soleira/domain';
import { FieldPath } from 'firebase-admin/firestore';

import { queryDocuments } from '../firestore/documents';
import { loadDevicesByUserId } from '../messaging/loadDevicesByUserId';
import type { Recipient } from '../messaging/notifyUser';
import type { ServerContext } from '../runtime/context';

export const RECIPIENT_PAGE_SIZE = 300;

/** Reads one page outside any transaction, so delivery does not lock the members' balances. */
export function listActiveMemberships(
  { firestore, collections }: ServerContext,
  spaceId: string,
  afterMembershipId: string | null
): Promise<Membership[]> {
  const query = collections.memberships
    .where('spaceId', '==', spaceId)
    .where('status', '==', 'active')
    .orderBy(FieldPath.documentId())
    .limit(RECIPIENT_PAGE_SIZE);
  return queryDocuments(
    { firestore },
    afterMembershipId ? query.startAfter(afterMembershipId) : query
  );
}

/** Reads no user document: an announcement has one text, so the exact locale does not matter. */
export async function listRecipients(
  context: ServerContext,
  memberships: Membership[]
): Promise<Recipient[]> {
  const userIds = memberships.map(({ userId }) => userId);
  const devicesByUserId = await loadDevicesByUserId(context, userIds);

  return memberships.map(({ userId, phone }) => ({
    userId,
    locale: inferLocaleFromPhone(phone),
    devices: devicesByUserId.get(userId) ?? [],
  }));
}
