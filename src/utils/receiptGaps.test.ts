import { countReceiptsMissingBefore, countRecoverableReceipts } from './receiptGaps';

const LOCK = {
  removedAt: null,
  oldestReceiptSequence: 1,
  receiptGaps: [
    { firstSequence: 2, lastSequence: 4 },
    { firstSequence: 7, lastSequence: 8 },
  ],
};

describe('countReceiptsMissingBefore', () => {
  it.each([
    [5, 3],
    [6, 0],
    [9, 2],
    [null, 0],
  ])('maps sequence %s to %i', (sequence, expected) => {
    expect(countReceiptsMissingBefore({ sequence }, LOCK)).toBe(expected);
  });
});

describe('countRecoverableReceipts', () => {
  it('omits the receipts that the lock has overwritten', () => {
    expect(countRecoverableReceipts({ ...LOCK, oldestReceiptSequence: 8 })).toBe(1);
  });

  it('returns 0 for a removed lock', () => {
    expect(countRecoverableReceipts({ ...LOCK, removedAt: 1 })).toBe(0);
  });
});
