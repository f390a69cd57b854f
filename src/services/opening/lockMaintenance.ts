import { DomainError, MAX_UPLOAD_ITEM_COUNT, type LockInfo } from '@soleira/domain';
import {
  correctLockClock,
  deliverLockState,
  LockProtocolError,
  readReceipts,
  type LockConnection,
} from '@soleira/lock-protocol/phone';

import type { AttemptContext } from './attemptContext';
import { runWithAbortTimeout } from './runWithAbortTimeout';
import { logError } from '../../utils/logError';

/** Bounds how long the next person's phone can find the lock busy. */
const MAINTENANCE_TIMEOUT_MS = 6_000;
/** The lock refuses a signed time that arrives later. */
const SIGN_TIME_TIMEOUT_MS = 3_000;
const MAX_BATCH_COUNT = 4;

/** A lost link or network is normal here: the user is walking away, and the next phone repeats it. */
function logUnexpectedError(error: unknown): void {
  if (!(error instanceof LockProtocolError || error instanceof DomainError)) logError(error);
}

/** Never rejects. */
export function tryCorrectClock(
  { api }: AttemptContext,
  connection: LockConnection,
  { lockId }: LockInfo,
  signal: AbortSignal
): Promise<void> {
  const signTime = (nonce: string) =>
    api.callFunction('signLockTime', { lockId, nonce }, { timeoutMs: SIGN_TIME_TIMEOUT_MS });
  return correctLockClock(connection, signTime, signal).catch(logUnexpectedError);
}

/** Queues the batches that were read, also when the link fails after the first. */
async function collectReceipts(
  { uploadQueue }: AttemptContext,
  connection: LockConnection,
  { lockId, receiptAcknowledgement }: LockInfo,
  signal: AbortSignal
): Promise<void> {
  let batch = await readReceipts(connection, { receiptAcknowledgement }, signal);
  const receipts = [...batch.receipts];
  try {
    for (let batchCount = 1; batch.hasMore && batchCount < MAX_BATCH_COUNT; batchCount += 1) {
      batch = await readReceipts(
        connection,
        { receiptAcknowledgement, afterSequence: batch.lastSequence },
        signal
      );
      receipts.push(...batch.receipts);
    }
  } finally {
    await uploadQueue.addLockRecords({
      lockId,
      receipts: receipts.slice(0, MAX_UPLOAD_ITEM_COUNT),
      report: batch.report,
    });
  }
}

/** Keeps a lock without Wi-Fi current: its state, its clock and its receipts. Never rejects. */
export function maintainLock(
  context: AttemptContext,
  connection: LockConnection,
  lock: LockInfo,
  needsClockCorrection: boolean
): Promise<void> {
  return runWithAbortTimeout(MAINTENANCE_TIMEOUT_MS, async (signal) => {
    await deliverLockState(connection, lock, signal).catch(logUnexpectedError);
    if (needsClockCorrection) await tryCorrectClock(context, connection, lock, signal);
    await collectReceipts(context, connection, lock, signal).catch(logUnexpectedError);
  });
}
