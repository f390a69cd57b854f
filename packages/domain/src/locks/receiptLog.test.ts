import fc from 'fast-check';

import {
  addReceiptSequence,
  countMissingReceipts,
  getAcknowledgedSequence,
  hasReceipt,
} from './receiptLog';

function buildLog(sequences) {
  return sequences.reduce(addReceiptSequence, { lastReceiptSequence: 0, receiptGaps: [] });
}

describe('receipt log', () => {
  it('has exactly the sequences that were added, in any order', () => {
    const allSequences = Array.from({ length: 20 }, (_, index) => index + 1);
    const property = fc.property(fc.array(fc.constantFrom(...allSequences)), (sequences) => {
      const log = buildLog(sequences);

      expect(new Set(allSequences.filter((sequence) => hasReceipt(log, sequence)))).toEqual(
        new Set(sequences)
      );
    });

    fc.assert(property, { seed: 20270301 });
  });

  it('counts the receipts in every gap', () => {
    expect(countMissingReceipts(buildLog([1, 4, 6]))).toBe(3);
  });

  it.each([
    [1, 1],
    [3, 1],
    [4, 4],
    [6, 6],
  ])(
    'with receipts 1, 4 and 6 and a buffer that starts at %d, acknowledges %d',
    (oldestReceiptSequence, expectedSequence) => {
      expect(getAcknowledgedSequence({ ...buildLog([1, 4, 6]), oldestReceiptSequence })).toBe(
        expectedSequence
      );
    }
  );
});
