import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from './context';
import { createOutbox, deliverOutbox, type Outbox } from '../messaging/outbox';

export type TransactionScope<Context extends ServerContext = ServerContext> = Context & {
  transaction: Transaction;
  /** Messages that are sent once, and only if the transaction commits. */
  outbox: Outbox;
  now: number;
};

/** `execute` may run several times, and must finish its reads before its first write. */
export async function runTransaction<Context extends ServerContext, Result>(
  context: Context,
  execute: (scope: TransactionScope<Context>) => Promise<Result>
): Promise<Result> {
  const committed = await context.firestore.runTransaction(async (transaction) => {
    const outbox = createOutbox();
    const result = await execute({ ...context, transaction, outbox, now: context.getTime() });
    return { result, outbox };
  });
  await deliverOutbox(context, committed.outbox);
  return committed.result;
}
