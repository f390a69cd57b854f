import { MINUTE_MS, type LockSetupAccess } from '@soleira/domain';
import {
  correctLockClock,
  type LockConnection,
  type LockDenial,
} from '@soleira/lock-protocol/phone';

import { connectToPairedLock, type LockSetupServices, type LockTarget } from './lockConnection';
import { classifyExchangeError, LockSetupError } from './LockSetupError';
import { runWithAbortTimeout } from '../opening/runWithAbortTimeout';

/** Joining a Wi-Fi network is the slowest command. */
const EXCHANGE_TIMEOUT_MS = 30_000;
const SETUP_ACCESS_RENEWAL_MARGIN_MS = MINUTE_MS;

type Exchange<Result> = (connection: LockConnection, signal: AbortSignal) => Promise<Result>;
type SetupCommand<Result> = (
  connection: LockConnection,
  setupAccess: LockSetupAccess,
  signal: AbortSignal
) => Promise<Result>;

export type LockSession = ReturnType<typeof createLockSession>;

/** One screen's exchanges with paired locks. It keeps their set-up tokens, in memory only. */
export function createLockSession(services: LockSetupServices) {
  const { api, clock } = services.runtime;
  const setupAccessByLockId = new Map<string, LockSetupAccess>();
  let lastExchange: Promise<unknown> = Promise.resolve();

  async function getSetupAccess(lockId: string): Promise<LockSetupAccess> {
    let setupAccess = setupAccessByLockId.get(lockId);
    if (!setupAccess || setupAccess.expiresAt - clock.getTime() < SETUP_ACCESS_RENEWAL_MARGIN_MS) {
      setupAccess = await api.callFunction('issueSetupToken', { lockId });
      setupAccessByLockId.set(lockId, setupAccess);
    }
    return setupAccess;
  }

  /** Runs `exchange` on its own connection, after the session's earlier exchanges have ended. */
  function runExchange<Result>(lock: LockTarget, exchange: Exchange<Result>): Promise<Result> {
    async function connectAndExchange(): Promise<Result> {
      const connection = await connectToPairedLock(services, lock);
      try {
        return await runWithAbortTimeout(EXCHANGE_TIMEOUT_MS, (signal) =>
          exchange(connection, signal)
        );
      } catch (error) {
        throw classifyExchangeError(error);
      } finally {
        connection.close();
      }
    }
    const result = lastExchange.then(connectAndExchange, connectAndExchange);
    lastExchange = result;
    return result;
  }

  /** Gets the token before connecting, so a retry on the lock's access point needs no internet. */
  async function runSetupCommand<Result>(lock: LockTarget, command: SetupCommand<Result>) {
    const setupAccess = await getSetupAccess(lock.id);
    const signTime = (nonce: string) =>
      api.callFunction('signLockTime', { lockId: lock.id, nonce });
    return runExchange(lock, async (connection, signal) => {
      const isLockClockAhead = connection.greeting.lockTime >= setupAccess.expiresAt;
      if (isLockClockAhead) await correctLockClock(connection, signTime, signal);
      return command(connection, setupAccess, signal);
    });
  }

  return { ...services, setupAccessByLockId, runExchange, runSetupCommand };
}

export function createDenialError({ reason }: LockDenial): LockSetupError {
  return new LockSetupError('refused', `The lock denied the set-up command with reason ${reason}`);
}
