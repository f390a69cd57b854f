import { deviceSchema, MINUTE_MS, type Device } from '@soleira/domain';
import { orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';
import type { Runtime } from './runtime';
import { endSession } from './sessionService';
import type { Account } from '../stores/account';

const DELETION_TIMEOUT_MS = 2 * MINUTE_MS;

export function buildSignedInDevicesQuery(firestore: Firestore, userId: string): ListQuery<Device> {
  return {
    key: 'signedInDevices',
    query: query(
      getCollection(firestore, 'devices'),
      where('userId', '==', userId),
      where('revokedAt', '==', null),
      orderBy('createdAt', 'desc')
    ),
    schema: deviceSchema,
  };
}

export async function deleteAccount(runtime: Runtime, account: Account): Promise<void> {
  await runtime.api.callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
  await endSession(runtime, account);
}
