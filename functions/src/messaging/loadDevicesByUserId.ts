import { groupItems, splitIntoChunks, type Device } from '@soleira/domain';

import { queryDocuments } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';

/** Firestore's limit for the values of an `in` filter. */
const MAX_IN_FILTER_VALUES = 30;
const MAX_DEVICES_PER_QUERY = 1000;

/** Reads the signed-in devices of many users, outside any transaction. */
export async function loadDevicesByUserId(
  { firestore, collections }: ServerContext,
  userIds: string[]
): Promise<Map<string, Device[]>> {
  const query = collections.devices.where('revokedAt', '==', null).limit(MAX_DEVICES_PER_QUERY);
  const deviceLists = await Promise.all(
    splitIntoChunks(userIds, MAX_IN_FILTER_VALUES).map((chunk) =>
      queryDocuments({ firestore }, query.where('userId', 'in', chunk))
    )
  );
  return groupItems(deviceLists.flat(), (device) => device.userId);
}
