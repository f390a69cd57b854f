import { randomUUID } from 'node:crypto';

import { DAY_MS, DEFAULT_LOCK_SETTINGS, SETUP_TOKEN_LIFETIME_MS } from '@soleira/domain';
import { decodeBase64, timeFormat } from '@soleira/lock-protocol';

import { runTestActuation } from './calibration';
import { createLockSession } from './lockSession';
import { generateRandomBytes } from '../../../functions/src/locks/randomBytes';
import { createPairedSimulator } from '../../../tests/support/pairedSimulator';

function createCalibrationScenario({ biometricResult = 'authenticated' } = {}) {
  const pairedLock = createPairedSimulator();
  const { simulator, credentials, getTime, signFields } = pairedLock;
  const callables = {
    issueSetupToken: jest.fn(() => ({
      ...pairedLock.issueSetupAccess(),
      expiresAt: getTime() + SETUP_TOKEN_LIFETIME_MS,
    })),
    signLockTime: ({ nonce }) => ({
      signedTime: signFields(timeFormat, { nonce: decodeBase64(nonce), serverTime: getTime() }),
    }),
  };
  const session = createLockSession({
    scanner: { findTransport: async () => simulator.createBluetoothTransport() },
    uploadQueue: { addLockRecords: jest.fn() },
    runtime: {
      api: { callFunction: async (name, request) => callables[name](request) },
      clock: { getTime },
      deviceSettings: { getState: () => ({ confirmEachOpening: true }) },
      gateways: {
        biometrics: { authenticateUser: async () => biometricResult },
        system: { generateRandomBytes, generateUuid: randomUUID },
      },
    },
  });
  const lock = { id: credentials.lockId, serial: simulator.serial, localAddress: null };
  const request = { settings: DEFAULT_LOCK_SETTINGS, promptMessage: 'Confirm' };

  return {
    ...pairedLock,
    callables,
    session,
    testLock: (signal = new AbortController().signal) =>
      runTestActuation(session, lock, request, signal),
  };
}

describe('runTestActuation', () => {
  it('sends nothing when the user cancels device authentication', async () => {
    const { simulator, testLock } = createCalibrationScenario({ biometricResult: 'cancelled' });

    expect(await testLock()).toBe('cancelled');
    expect(simulator.actuations).toEqual([]);
  });

  it('sends nothing when the signal aborts before the lock connects', async () => {
    const { simulator, testLock } = createCalibrationScenario();
    const controller = new AbortController();

    const result = testLock(controller.signal);
    controller.abort();

    expect(await result).toBe('cancelled');
    expect(simulator.actuations).toEqual([]);
  });

  it('queues the receipt of a jam', async () => {
    const { session, simulator, testLock } = createCalibrationScenario();
    simulator.faults.isJammed = true;

    await expect(testLock()).rejects.toMatchObject({ reason: 'jammed' });

    expect(session.uploadQueue.addLockRecords.mock.calls).toMatchObject([
      [{ receipts: [expect.any(String)] }],
    ]);
  });

  it('uses one set-up token for two tests', async () => {
    const { callables, testLock } = createCalibrationScenario();

    await testLock();
    await testLock();

    expect(callables.issueSetupToken).toHaveBeenCalledTimes(1);
  });

  it('renews an expired set-up token', async () => {
    const { advanceTime, testLock } = createCalibrationScenario();
    await testLock();

    advanceTime(SETUP_TOKEN_LIFETIME_MS);

    expect(await testLock()).toBe('opened');
  });

  it('corrects a lock clock that is a day ahead', async () => {
    const { simulator, testLock } = createCalibrationScenario();
    simulator.setClockOffset(DAY_MS);

    expect(await testLock()).toBe('opened');
  });
});
