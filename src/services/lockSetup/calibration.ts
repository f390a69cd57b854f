import type { LockSettings } from '@soleira/domain';
import { testActuation } from '@soleira/lock-protocol/phone';

import type { LockTarget } from './lockConnection';
import { createDenialError, type LockSession } from './lockSession';
import { LockSetupError } from './LockSetupError';
import { confirmOpening } from '../opening/confirmOpening';

/** Opens the door once with `settings`. Nothing is sent once `cancelSignal` has aborted. */
export async function runTestActuation(
  session: LockSession,
  lock: LockTarget,
  { settings, promptMessage }: { settings: LockSettings; promptMessage: string },
  cancelSignal: AbortSignal
): Promise<'opened' | 'cancelled'> {
  const confirmation = await confirmOpening(session.runtime, promptMessage);
  if (confirmation === 'cancelled') return 'cancelled';
  if (confirmation !== 'authenticated') {
    throw new LockSetupError(
      `confirmation_${confirmation}`,
      `Device authentication ended with result ${confirmation}`
    );
  }

  const attemptId = session.runtime.gateways.system.generateUuid();
  const result = await session.runSetupCommand(lock, async (connection, setupAccess, signal) =>
    cancelSignal.aborted
      ? null
      : testActuation(connection, setupAccess, { attemptId, settings }, signal)
  );
  if (result === null) return 'cancelled';
  if (result.status === 'denied') throw createDenialError(result);

  const records = { lockId: lock.id, receipts: [result.receipt], report: null };
  await session.uploadQueue.addLockRecords(records);
  if (result.status === 'jammed') throw new LockSetupError('jammed', `Lock ${lock.id} jammed`);
  return 'opened';
}
