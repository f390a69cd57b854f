import { readReceipts } from '@soleira/lock-protocol/phone';

import { createClaim } from './lockDevice';
import { appendReceipt } from './receipts';
import {
  connectOverBluetooth,
  openOverBluetooth,
  signal,
} from '../../tests/support/lockConnection';
import { createPairedSimulator } from '../../tests/support/pairedSimulator';

async function createLockWithReceipts(receiptCount) {
  const { simulator, issueKey, issueAcknowledgement } = createPairedSimulator();
  for (let index = 0; index < receiptCount; index++) await openOverBluetooth(simulator, issueKey());
  const connection = await connectOverBluetooth(simulator);
  const readBatch = (cursor) =>
    readReceipts(
      connection,
      { receiptAcknowledgement: issueAcknowledgement(0), ...cursor },
      signal
    );
  return { readBatch, issueAcknowledgement };
}

describe('receipts', () => {
  it('returns at most 25 in a batch', async () => {
    const { readBatch } = await createLockWithReceipts(26);

    expect(await readBatch()).toMatchObject({ lastSequence: 25, hasMore: true });
  });

  it('continues after afterSequence', async () => {
    const { readBatch } = await createLockWithReceipts(26);

    expect(await readBatch({ afterSequence: 25 })).toMatchObject({
      receipts: [expect.any(String)],
      hasMore: false,
    });
  });

  it('still offers the receipts that another phone has read', async () => {
    const { readBatch } = await createLockWithReceipts(3);

    await readBatch({ afterSequence: 3 });

    expect((await readBatch()).receipts).toHaveLength(3);
  });

  it('skips acknowledged receipts for a phone with an older acknowledgement', async () => {
    const { readBatch, issueAcknowledgement } = await createLockWithReceipts(3);

    await readBatch({ receiptAcknowledgement: issueAcknowledgement(2) });

    expect((await readBatch()).receipts).toHaveLength(1);
  });

  it('refuses an acknowledgement that the server did not sign for this lock', async () => {
    const { readBatch } = await createLockWithReceipts(1);
    const receiptAcknowledgement = createPairedSimulator().issueAcknowledgement(1);

    await expect(readBatch({ receiptAcknowledgement })).rejects.toThrow('authentication_failed');
  });

  it('overwrites the oldest receipt beyond 2,000', () => {
    const claim = createClaim({});

    for (let index = 0; index < 2001; index++) appendReceipt(claim, {});

    expect([claim.receipts[0].sequence, claim.receipts.at(-1).sequence]).toEqual([2, 2001]);
  });
});
