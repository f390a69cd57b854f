import { assertMessageType, type LockConnection } from './connectToLock';
import { decodeBase64, encodeBase64 } from '../encoding/text';

export interface StateDelivery {
  stateVersion: number;
  /** Null when the server knows that the lock has `stateVersion`. */
  signedState: string | null;
}

interface ReceiptBatch {
  receipts: string[];
  /** The lock's sealed report of its state version and settings. */
  report: string;
  /** The `afterSequence` of the next batch. */
  lastSequence: number;
  hasMore: boolean;
}

/** Sends nothing if the greeting showed that the lock is current. */
export async function deliverLockState(
  connection: LockConnection,
  { stateVersion, signedState }: StateDelivery,
  signal: AbortSignal
): Promise<void> {
  if (signedState === null || stateVersion <= connection.greeting.stateVersion) return;
  const request = { type: 'setState', signedState: decodeBase64(signedState) } as const;
  assertMessageType(await connection.sendRequest(request, signal), 'accepted');
}

/**
 * Reads the oldest receipts that the server has not acknowledged. `afterSequence` skips those that
 * this phone already holds; unlike the acknowledgement, it changes nothing on the lock.
 */
export async function readReceipts(
  connection: LockConnection,
  cursor: { receiptAcknowledgement: string; afterSequence?: number },
  signal: AbortSignal
): Promise<ReceiptBatch> {
  const response = await connection.sendRequest(
    {
      type: 'readReceipts',
      acknowledgement: decodeBase64(cursor.receiptAcknowledgement),
      afterSequence: cursor.afterSequence ?? 0,
    },
    signal
  );
  assertMessageType(response, 'receipts');
  return {
    receipts: response.receipts.map(encodeBase64),
    report: encodeBase64(response.report),
    lastSequence: response.lastSequence,
    hasMore: response.hasMore,
  };
}
