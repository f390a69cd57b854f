import { countMissingReceipts, type AccessEvent, type Lock } from '@soleira/domain';

/** The size of the gap that ends directly before the receipt of `event`; 0 if there is none. */
export function countReceiptsMissingBefore({ sequence }: AccessEvent, lock: Lock): number {
  const receiptGaps = lock.receiptGaps.filter(({ lastSequence }) => lastSequence + 1 === sequence);
  return countMissingReceipts({ ...lock, receiptGaps });
}

/** The missing receipts that an installed lock has not overwritten, and can still deliver. */
export function countRecoverableReceipts(lock: Lock): number {
  if (lock.removedAt !== null) return 0;
  const receiptGaps = lock.receiptGaps
    .filter(({ lastSequence }) => lastSequence >= lock.oldestReceiptSequence)
    .map((gap) => ({
      ...gap,
      firstSequence: Math.max(gap.firstSequence, lock.oldestReceiptSequence),
    }));
  return countMissingReceipts({ ...lock, receiptGaps });
}
