import { deriveBleId } from '@soleira/lock-protocol/phone';

import { buildTestGrant } from './builders';
import { registerCleanup } from './cleanup';
import { createPairedSimulator, START_TIME } from './pairedSimulator';
import { createHeadlessPhone } from '../../dev/fakes/createHeadlessPhone';
import { createLocalLockSite } from '../../dev/lockSite/createLocalLockSite';

/** A headless phone that has synced one key, next to its lock. Uses fake timers and mock callables. */
export async function createOpeningScenario({
  distance = 'at_door',
  grantFields = {},
  tokenClaims = {},
  lockFields = {},
  allowsInternetOpening = true,
  ...phoneState
} = {}) {
  jest.useFakeTimers({ now: START_TIME });
  registerCleanup(() => jest.useRealTimers());

  const pairedLock = createPairedSimulator();
  const { simulator } = pairedLock;
  const { token, deviceKey } = pairedLock.issueKey(tokenClaims);
  const grant = buildTestGrant({ id: token.grantId, userId: token.userId, ...grantFields });
  const lock = {
    lockId: token.lockId,
    doorId: grant.doorId,
    spaceId: grant.spaceId,
    bleId: deriveBleId(simulator.serial),
    deviceKey,
    wifiConnected: false,
    stateVersion: 0,
    signedState: null,
    acknowledgedSequence: 0,
    receiptAcknowledgement: pairedLock.issueAcknowledgement(0),
    receptionPhone: null,
    ...lockFields,
  };
  const tokenResponse = { tokens: [{ ...token, allowsInternetOpening }], locks: [lock] };
  const callables = {
    issueOpenTokens: jest.fn(async () => ({ ...tokenResponse, serverTime: Date.now() })),
    uploadAccessEvents: jest.fn(async () => ({ locks: [] })),
    openDoor: jest.fn(async () => ({ result: 'opened' })),
  };

  const siteLock = { simulator, distance };
  const lockSite = createLocalLockSite([siteLock]);
  const callFunction = (name, request) => callables[name](request);
  const phone = createHeadlessPhone({ lockSite, callFunction, ...phoneState });
  registerCleanup(phone.terminateApp);

  async function startApp(userId = grant.userId) {
    const startedApp = await phone.startApp(userId);
    await jest.advanceTimersByTimeAsync(0);
    return startedApp;
  }
  const app = await startApp();

  return {
    ...pairedLock,
    app,
    phone,
    grant,
    lock,
    siteLock,
    lockSite,
    callables,
    tokenResponse,
    startApp,
    listUploadedItems: (field) =>
      callables.uploadAccessEvents.mock.calls.flatMap(([request]) => request[field]),

    /** Runs timers until the outcome is known, and adds the time that this took as `durationMs`. */
    async openDoor(targetApp = app) {
      const startedAt = Date.now();
      let result;
      void targetApp.openDoor({ grant, promptMessage: 'Confirm' }).then((outcome) => {
        result = { ...outcome, durationMs: Date.now() - startedAt };
      });
      await jest.advanceTimersByTimeAsync(0);
      while (!result) await jest.advanceTimersToNextTimerAsync();
      return result;
    },
  };
}
