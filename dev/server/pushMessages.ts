import { queryDocuments } from '../../functions/src/firestore/documents';
import { notifyUser } from '../../functions/src/messaging/notifyUser';
import type { ServerContext } from '../../functions/src/runtime/context';
import { runTransaction } from '../../functions/src/runtime/transaction';
import { PUSH_COLLECTION } from '../functions/fakeSenders';

const MAX_LISTED_MESSAGES = 5;

/** The newest message is first. */
export async function listPushMessages({ firestore }: ServerContext, token: string) {
  const { docs } = await firestore
    .collection(PUSH_COLLECTION)
    .where('token', '==', token)
    .orderBy('sentAt', 'desc')
    .limit(MAX_LISTED_MESSAGES)
    .get();
  return docs.map((message) => message.data());
}

/** Sends nothing unless a signed-in device has registered `token`. */
export function sendTestPushMessage(context: ServerContext, token: string): Promise<void> {
  return runTransaction(context, async (scope) => {
    const deviceQuery = scope.collections.devices.where('pushToken', '==', token);
    const [device] = await queryDocuments(scope, deviceQuery);
    if (!device) return;

    await notifyUser(scope, device.userId, {
      spaceId: 'test',
      topic: 'announcement',
      refId: 'test',
      getText: () => ({ title: 'Test message', body: 'Sent from the dev panel.' }),
    });
  });
}
