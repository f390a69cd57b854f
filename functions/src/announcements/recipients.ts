import {
  groupItems,
  inferLocaleFromPhone,
  splitIntoChunks,
  type Device,
  type Membership,
} from '@soleira/domain';
import { FieldPath } from 'firebase-admin/firestore';

import { queryDocuments } from '../firestore/documents';
import type { Recipient } from '../messaging/notifyUser';
import type { ServerContext } from '../runtime/context';

export const RECIPIENT_PAGE_SIZE = 300;
/** Firestore's limit for the values of an `in` filter. */
const USERS_PER_DEVICE_QUERY = 30;
const MAX_DEVICES_PER_QUERY = 1000;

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
  const deviceLists = await Promise.all(
    splitIntoChunks(userIds, USERS_PER_DEVICE_QUERY).map((chunk) =>
      listSignedInDevices(context, chunk)
    )
  );
  const devicesByUserId = groupItems(deviceLists.flat(), (device) => device.userId);

  return memberships.map(({ userId, phone }) => ({
    userId,
    locale: inferLocaleFromPhone(phone),
    devices: devicesByUserId.get(userId) ?? [],
  }));
}

function listSignedInDevices(
  { firestore, collections }: ServerContext,
  userIds: string[]
): Promise<Device[]> {
  const query = collections.devices
    .where('userId', 'in', userIds)
    .where('revokedAt', '==', null)
    .limit(MAX_DEVICES_PER_QUERY);
  return queryDocuments({ firestore }, query);
}
