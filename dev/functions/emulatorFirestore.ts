import type { App } from 'firebase-admin/app';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

import { createFirestore } from '../../functions/src/firestore/createFirestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

function rethrowAsRetryable(error: unknown): never {
  const isClosed = error instanceof Error && error.message.includes(CLOSED_TRANSACTION_MESSAGE);
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/**
 * The SDK retries a transaction that was aborted during a read by matching Firestore's error message.
 * The emulator's message differs, so without this a lock conflict would fail the call.
 */
export function createEmulatorFirestore(app: App): Firestore {
  const firestore = createFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (execute, options) =>
    runTransaction((transaction) => execute(transaction).catch(rethrowAsRetryable), options);
  return firestore;
}
