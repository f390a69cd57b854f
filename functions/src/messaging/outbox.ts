import { splitIntoChunks } from '@soleira/domain';
import * as logger from 'firebase-functions/logger';

import type { PushMessage, PushSender, SmsMessage, SmsSender } from './senders';

const MAX_CONCURRENT_SENDS = 50;

export interface Outbox {
  smsMessages: SmsMessage[];
  pushMessages: PushMessage[];
}

export function createOutbox(): Outbox {
  return { smsMessages: [], pushMessages: [] };
}

/** Never rejects: a failed message must not fail or repeat the action that caused it. */
export async function deliverOutbox(
  senders: { smsSender: SmsSender; pushSender: PushSender },
  outbox: Outbox
): Promise<void> {
  await Promise.all([
    sendMessages('SMS', senders.smsSender, outbox.smsMessages),
    sendMessages('Push', senders.pushSender, outbox.pushMessages),
  ]);
}

async function sendMessages<Message>(
  channelName: string,
  sender: { send(message: Message): Promise<void> },
  messages: Message[]
): Promise<void> {
  for (const chunk of splitIntoChunks(messages, MAX_CONCURRENT_SENDS)) {
    const results = await Promise.allSettled(chunk.map((message) => sender.send(message)));
    for (const result of results) {
      if (result.status === 'rejected')
        logger.error(`${channelName} delivery failed`, result.reason);
    }
  }
}
