import type { Lock } from './lock';

/** A buffer of 2,000 receipts cannot hold more gaps, so only overwritten ranges are dropped. */
const MAX_GAP_COUNT = 1000;

/** Which of a lock's receipts the server has. */
export type ReceiptLog = Pick<Lock, 'lastReceiptSequence' | 'receiptGaps'>;
type ReceiptGap = Lock['receiptGaps'][number];

function containsSequence(gap: ReceiptGap, sequence: number): boolean {
  return gap.firstSequence <= sequence && sequence <= gap.lastSequence;
}

export function hasReceipt(log: ReceiptLog, sequence: number): boolean {
  const isInGap = log.receiptGaps.some((gap) => containsSequence(gap, sequence));
  return sequence <= log.lastReceiptSequence && !isInGap;
}

export function addReceiptSequence(log: ReceiptLog, sequence: number): ReceiptLog {
  const skippedRange = { firstSequence: log.lastReceiptSequence + 1, lastSequence: sequence - 1 };
  const remainingGaps = log.receiptGaps.flatMap((gap) =>
    containsSequence(gap, sequence)
      ? [
          { ...gap, lastSequence: sequence - 1 },
          { ...gap, firstSequence: sequence + 1 },
        ]
      : [gap]
  );
  return {
    lastReceiptSequence: Math.max(log.lastReceiptSequence, sequence),
    receiptGaps: [...remainingGaps, skippedRange]
      .filter((gap) => gap.firstSequence <= gap.lastSequence)
      .slice(-MAX_GAP_COUNT),
  };
}

/** The sequence before the first receipt that the server lacks and the lock may still have. */
export function getAcknowledgedSequence(
  lock: ReceiptLog & Pick<Lock, 'oldestReceiptSequence'>
): number {
  const gap = lock.receiptGaps.find(
    ({ lastSequence }) => lastSequence >= lock.oldestReceiptSequence
  );
  return gap ? gap.firstSequence - 1 : lock.lastReceiptSequence;
}

/** The number of actuations that are known to be absent from the access log. */
export function countMissingReceipts(log: ReceiptLog): number {
  return log.receiptGaps.reduce(
    (count, gap) => count + gap.lastSequence - gap.firstSequence + 1,
    0
  );
}
