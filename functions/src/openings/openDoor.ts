import {
  DAY_MS,
  DomainError,
  getGrantDenialReason,
  isInternetOpeningAllowed,
  isLockPolling,
  OPENING_TIMEOUT_MS,
  type AccessResult,
  type CallableRequest,
  type CallableResponse,
  type Door,
  type ErrorReason,
  type Grant,
  type Lock,
} from '@soleira/domain';
import type { LockDenialReason } from '@soleira/lock-protocol';

import { getCommandReference, type CommandOutcome, type LockCommand } from './lockCommands';
import { createUnconfirmedEvent, ignoreAlreadyExistsError } from './unconfirmedEvents';
import { findDocument, requireDocument } from '../firestore/documents';
import { waitForResult } from '../locks/waitForResult';
import type { CallerContext } from '../runtime/context';

const ERROR_REASONS_BY_DENIAL: Partial<Record<LockDenialReason, ErrorReason>> = {
  grant_used: 'grant_used',
  device_revoked: 'device_revoked',
  lock_removed: 'lock_not_installed',
};

interface Attempt {
  userId: string;
  attemptId: string;
  grant: Grant;
  receivedAt: number;
}

export async function openDoor(
  context: CallerContext,
  { requestId: attemptId, grantId, expiresAt }: CallableRequest<'openDoor'>
): Promise<CallableResponse<'openDoor'>> {
  const { userId } = context.caller;
  const receivedAt = context.getTime();
  const commandReference = getCommandReference(context, { userId, attemptId });
  const [grant, storedCommand] = await Promise.all([
    requireDocument(context, context.collections.grants.doc(grantId)),
    findDocument(context, commandReference),
  ]);
  if (grant.userId !== userId) {
    throw new DomainError('not_owner', `Grant ${grantId} does not belong to user ${userId}`);
  }
  if (storedCommand && storedCommand.grantId !== grantId) {
    const message = `requestId ${attemptId} was used for grant ${storedCommand.grantId}`;
    throw new DomainError('invalid_request', message, { field: 'requestId' });
  }

  const attempt = { userId, attemptId, grant, receivedAt };
  const command = storedCommand ?? (await authorizeCommand(context, attempt, expiresAt));
  const [outcome] = await Promise.all([
    command.outcome ?? waitForOutcome(context, command),
    storedCommand ?? commandReference.create(command).catch(ignoreAlreadyExistsError),
  ]);
  return reportOutcome(context, attempt, command.lockId, outcome);
}

async function authorizeCommand(
  context: CallerContext,
  attempt: Attempt,
  requestedExpiresAt: number
): Promise<LockCommand> {
  const { grant, attemptId, receivedAt } = attempt;
  const { doors, locks } = context.collections;
  const door = await requireDocument(context, doors.doc(grant.doorId));
  const lock = door.lockId && (await requireDocument(context, locks.doc(door.lockId)));

  if (!lock)
    throw createRefusal(getGrantDenialReason(grant, receivedAt) ?? 'lock_not_installed', grant);
  const reason = getRefusalReason(grant, door, lock, receivedAt);
  if (reason) {
    await logAttempt(context, attempt, lock.id, reason === 'lock_offline' ? 'error' : 'denied');
    throw createRefusal(reason, grant);
  }

  return {
    ...context.caller,
    id: getCommandReference(context, attempt).id,
    lockId: lock.id,
    attemptId,
    grantId: grant.id,
    grantRevision: grant.revision,
    isSingleUse: grant.type === 'single_use',
    expiresAt: Math.min(requestedExpiresAt, receivedAt + OPENING_TIMEOUT_MS),
    outcome: null,
    purgeAt: receivedAt + DAY_MS,
  };
}

function getRefusalReason(grant: Grant, door: Door, lock: Lock, now: number): ErrorReason | null {
  const denialReason = getGrantDenialReason(grant, now);
  if (denialReason) return denialReason;
  if (!isInternetOpeningAllowed(grant, door)) return 'internet_opening_disabled';
  return isLockPolling(lock, now) ? null : 'lock_offline';
}

function createRefusal(reason: ErrorReason, grant: Grant): DomainError {
  return new DomainError(reason, `Grant ${grant.id} cannot open door ${grant.doorId}: ${reason}`);
}

async function waitForOutcome(
  context: CallerContext,
  command: LockCommand
): Promise<CommandOutcome | null> {
  const timeoutMs = command.expiresAt - context.getTime();
  if (timeoutMs <= 0) return null;

  return waitForResult<CommandOutcome>(timeoutMs, (onOutcome, onError) => [
    getCommandReference(context, command).onSnapshot((snapshot) => {
      const outcome = snapshot.data()?.outcome;
      if (outcome) onOutcome(outcome);
    }, onError),
  ]);
}

/** An actuation is logged from its receipt; everything else is logged here. */
async function reportOutcome(
  context: CallerContext,
  attempt: Attempt,
  lockId: string,
  outcome: CommandOutcome | null
): Promise<CallableResponse<'openDoor'>> {
  if (outcome === 'opened') return { result: 'opened' };
  if (outcome === 'jammed') return { result: 'error' };
  if (outcome === null || outcome === 'command_expired') {
    await logAttempt(context, attempt, lockId, 'timeout');
    return { result: 'timeout' };
  }
  await logAttempt(context, attempt, lockId, 'denied');
  throw createRefusal(ERROR_REASONS_BY_DENIAL[outcome] ?? 'grant_changed', attempt.grant);
}

function logAttempt(
  context: CallerContext,
  { grant, attemptId, receivedAt }: Attempt,
  lockId: string,
  result: AccessResult
): Promise<void> {
  return createUnconfirmedEvent(context, grant, {
    attemptId,
    grantId: grant.id,
    lockId,
    channel: 'internet',
    result,
    at: receivedAt,
  });
}
