import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import type { PushSender, SmsSender } from '../../functions/src/messaging/senders';

export const SMS_COLLECTION = 'devSmsMessages';
export const PUSH_COLLECTION = 'devPushMessages';

export function createFakeSmsSender(firestore: Firestore): SmsSender {
  return {
    assertConfigured: () => undefined,
    async send(message) {
      await firestore.collection(SMS_COLLECTION).add({ ...message, sentAt: Timestamp.now() });
    },
  };
}

export function createFakePushSender(firestore: Firestore): PushSender {
  return {
    async send(message) {
      await firestore.collection(PUSH_COLLECTION).add({ ...message, sentAt: Timestamp.now() });
    },
  };
}
