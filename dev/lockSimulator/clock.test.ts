import { DAY_MS, MINUTE_MS } from '@soleira/domain';
import { decodeBase64, timeFormat } from '@soleira/lock-protocol';
import { correctLockClock, planClockCorrection } from '@soleira/lock-protocol/phone';

import {
  connectOverBluetooth,
  openOverBluetooth,
  signal,
} from '../../tests/support/lockConnection';
import { createPairedSimulator, START_TIME } from '../../tests/support/pairedSimulator';

async function connectToSkewedLock(clockOffsetMs) {
  const paired = createPairedSimulator();
  paired.simulator.setClockOffset(clockOffsetMs);
  const signTime = async (nonce) => ({
    signedTime: paired.signFields(timeFormat, {
      nonce: decodeBase64(nonce),
      serverTime: paired.getTime(),
    }),
  });
  return { ...paired, signTime, connection: await connectOverBluetooth(paired.simulator) };
}

describe("the lock's clock", () => {
  it('takes a time that the server signed for its nonce', async () => {
    const { simulator, connection, signTime } = await connectToSkewedLock(DAY_MS);

    await correctLockClock(connection, signTime, signal);

    expect(simulator.getStatus().clockOffsetMs).toBe(0);
  });

  it('refuses a time that arrives after 3 s', async () => {
    const { connection, signTime, advanceTime } = await connectToSkewedLock(DAY_MS);
    const signWithDelay = (nonce) => signTime(nonce).finally(() => advanceTime(3001));

    await expect(correctLockClock(connection, signWithDelay, signal)).rejects.toThrow(
      'stale_request'
    );
  });

  it('refuses a time that was signed for another nonce', async () => {
    const { connection, signTime } = await connectToSkewedLock(DAY_MS);
    const signOtherNonce = () => signTime('AAAAAAAAAAAAAAAAAAAAAA==');

    await expect(correctLockClock(connection, signOtherNonce, signal)).rejects.toThrow(
      'stale_request'
    );
  });

  it('advances to the issuedAt of a verified token', async () => {
    const { simulator, issueKey } = await connectToSkewedLock(-DAY_MS);

    await openOverBluetooth(simulator, issueKey());

    expect(simulator.getStatus().clockOffsetMs).toBe(0);
  });
});

describe('planClockCorrection', () => {
  it.each([
    [0, 'none'],
    [-DAY_MS, 'none'],
    [5 * MINUTE_MS, 'after_command'],
    [DAY_MS, 'before_command'],
  ])('for an offset of %d ms and a new token returns %s', async (clockOffsetMs, expectedPlan) => {
    const { connection, issueKey } = await connectToSkewedLock(clockOffsetMs);

    expect(planClockCorrection(connection, issueKey().token, START_TIME)).toBe(expectedPlan);
  });
});
