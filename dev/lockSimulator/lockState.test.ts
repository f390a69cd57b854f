import { randomUUID } from 'node:crypto';

import { deliverLockState } from '@soleira/lock-protocol/phone';

import {
  connectOverBluetooth,
  openOverBluetooth,
  signal,
} from '../../tests/support/lockConnection';
import { createPairedSimulator, START_TIME } from '../../tests/support/pairedSimulator';

async function deliverState(simulator, state) {
  await deliverLockState(await connectOverBluetooth(simulator, { mtu: 23 }), state, signal);
}

describe('LockState', () => {
  it('applies 500 entries at MTU 23', async () => {
    const { simulator, issueKey, issueState } = createPairedSimulator();
    const reducedGrants = Array.from({ length: 500 }, () => ({
      grantId: randomUUID(),
      minRevision: 1,
    }));

    await deliverState(simulator, issueState(1, { reducedGrants }));

    const key = issueKey({ grantId: reducedGrants[499].grantId });
    expect(await openOverBluetooth(simulator, key)).toMatchObject({ reason: 'grant_reduced' });
  });

  it('accepts a token of the revision that the state requires', async () => {
    const { simulator, issueKey, issueState } = createPairedSimulator();
    const key = issueKey({ grantRevision: 1 });

    await deliverState(
      simulator,
      issueState(1, { reducedGrants: [{ grantId: key.token.grantId, minRevision: 1 }] })
    );

    expect(await openOverBluetooth(simulator, key)).toMatchObject({ status: 'opened' });
  });

  it('denies a token issued before minIssuedAt', async () => {
    const { simulator, issueKey, issueState } = createPairedSimulator();

    await deliverState(simulator, issueState(1, { minIssuedAt: START_TIME + 1 }));

    expect(await openOverBluetooth(simulator, issueKey())).toMatchObject({
      reason: 'token_outdated',
    });
  });

  it('keeps the higher version when a phone delivers an older one', async () => {
    const { simulator, issueState } = createPairedSimulator();
    await deliverState(simulator, issueState(2));

    await deliverState(simulator, { ...issueState(1), stateVersion: 3 });

    expect(simulator.getStatus().stateVersion).toBe(2);
  });

  it("refuses another lock's state", async () => {
    const { simulator } = createPairedSimulator();

    await expect(
      deliverState(simulator, createPairedSimulator().issueState(1))
    ).rejects.toMatchObject({ code: 'request_refused' });
  });
});
