import { getGrantDenialReason } from '@soleira/domain';
import {
  getTokenTimeDenial,
  openLock,
  planClockCorrection,
  type ActuationResult,
  type LockConnection,
  type LockDenialReason,
  type LockTransport,
} from '@soleira/lock-protocol/phone';

import { logAttempt, type AttemptContext } from './attemptContext';
import { connectWithRetry } from './connectWithRetry';
import { maintainLock, tryCorrectClock } from './lockMaintenance';
import type { Attempt, OpeningFailure, OpeningOutcome } from './outcome';
import { runWithAbortTimeout } from './runWithAbortTimeout';

const channel = 'ble';

function explainDenial(
  reason: LockDenialReason,
  { grant, token }: Attempt,
  now: number
): OpeningFailure {
  switch (reason) {
    case 'token_expired':
    case 'outside_window':
      return (
        getGrantDenialReason(grant, now) ??
        (getTokenTimeDenial(token, now) ? 'token_expired' : 'lock_clock_wrong')
      );
    case 'token_outdated':
      return 'token_expired';
    case 'grant_reduced':
      return 'grant_changed';
    case 'command_expired':
      return 'connection_failed';
    case 'command_not_permitted':
      return 'unexpected';
    default:
      return reason;
  }
}

/** `result` is null when no authenticated response arrived: the lock may or may not have opened. */
function recordResult(
  context: AttemptContext,
  attempt: Attempt,
  result: ActuationResult | null
): OpeningOutcome {
  if (!result) {
    logAttempt(context, attempt, { channel, result: 'timeout' });
    return { status: 'failed', reason: 'no_acknowledgement', channel };
  }
  if (result.status === 'denied') {
    logAttempt(context, attempt, { channel, result: 'denied' });
    if (result.reason === 'grant_reduced') context.keys.removeToken(attempt.grant.id);
    return {
      status: 'failed',
      reason: explainDenial(result.reason, attempt, context.clock.getTime()),
      channel,
    };
  }

  const isOpened = result.status === 'opened';
  logAttempt(context, attempt, {
    channel,
    result: isOpened ? 'opened' : 'error',
    receipt: result.receipt,
  });
  return isOpened ? { status: 'opened', channel } : { status: 'failed', reason: 'jammed', channel };
}

export function createBluetoothChannel(context: AttemptContext) {
  /** The connections that stay open for maintenance after their result was returned. */
  const connectionsByLockId = new Map<string, LockConnection>();

  async function sendOpenCommand(
    connection: LockConnection,
    attempt: Attempt,
    deviceKey: string
  ): Promise<OpeningOutcome> {
    const { attemptId, token, lock } = attempt;
    const clockPlan = context.isOnline()
      ? planClockCorrection(connection, token, context.clock.getTime())
      : 'none';
    const result = await runWithAbortTimeout(attempt.getRemainingMs(), async (signal) => {
      if (clockPlan === 'before_command') await tryCorrectClock(context, connection, lock, signal);
      return openLock(connection, { token, deviceKey, attemptId }, signal).catch(() => null);
    });
    const outcome = recordResult(context, attempt, result);

    connectionsByLockId.set(lock.lockId, connection);
    void maintainLock(context, connection, lock, clockPlan === 'after_command').finally(
      connection.close
    );
    return outcome;
  }

  return {
    /** Ends the maintenance after a previous opening, so that the lock advertises again. */
    releaseLock: (lockId: string) => connectionsByLockId.get(lockId)?.close(),

    /** Returns null if no connection was made within `connectTimeoutMs`; no command was sent then. */
    async openDoor(
      attempt: Attempt,
      transport: LockTransport,
      connectTimeoutMs: number
    ): Promise<OpeningOutcome | null> {
      const deviceKey = await context.keys.readDeviceKey(attempt.token);
      if (!deviceKey) return { status: 'failed', reason: 'token_missing' };

      const connection = await runWithAbortTimeout(connectTimeoutMs, (signal) =>
        connectWithRetry(transport, context.gateways.system.generateRandomBytes, signal)
      ).catch(() => null);
      return connection && sendOpenCommand(connection, attempt, deviceKey);
    },
  };
}
