import {
  DomainError,
  errorCodes,
  type ErrorReason,
  type LockInfo,
  type OpenToken,
} from '@soleira/domain';

import { logAttempt, type AttemptContext } from './attemptContext';
import type { Attempt, OpeningFailure, OpeningOutcome } from './outcome';

const channel = 'internet';

/** The command expires this long before the phone stops waiting, so that its result can arrive. */
const RESPONSE_MARGIN_MS = 500;

const FAILURES_BY_ERROR_REASON: Partial<Record<ErrorReason, OpeningFailure>> = {
  grant_pending: 'grant_pending',
  grant_declined: 'grant_declined',
  grant_used: 'grant_used',
  grant_expired: 'grant_expired',
  grant_revoked: 'grant_revoked',
  grant_not_started: 'grant_not_started',
  grant_outside_schedule: 'grant_outside_schedule',
  grant_changed: 'grant_changed',
  membership_suspended: 'membership_suspended',
  device_revoked: 'device_revoked',
  lock_offline: 'lock_offline',
  lock_not_installed: 'lock_not_installed',
  internet_opening_disabled: 'internet_opening_disabled',
  not_signed_in: 'server_unreachable',
  server_busy: 'server_unreachable',
  server_unreachable: 'server_unreachable',
};

export function supportsInternetOpening(token: OpenToken, lock: LockInfo): boolean {
  return lock.wifiConnected && token.allowsInternetOpening;
}

/** The server logs every attempt that it answers; the phone logs only one that got no answer. */
function recordRefusal(
  context: AttemptContext,
  attempt: Attempt,
  { reason }: DomainError
): OpeningOutcome {
  const errorCode = errorCodes[reason];
  if (errorCode === 'unavailable') logAttempt(context, attempt, { channel, result: 'timeout' });
  if (errorCode === 'permission-denied' && reason !== 'grant_used') {
    const status = reason === 'grant_expired' ? 'expired' : 'revoked';
    context.keys.endGrant(attempt.grant, status, context.clock.getTime());
  }
  return { status: 'failed', reason: FAILURES_BY_ERROR_REASON[reason] ?? 'unexpected', channel };
}

export async function openOverInternet(
  context: AttemptContext,
  attempt: Attempt
): Promise<OpeningOutcome> {
  const timeoutMs = attempt.getRemainingMs();
  const request = {
    requestId: attempt.attemptId,
    grantId: attempt.grant.id,
    expiresAt: context.clock.getTime() + timeoutMs - RESPONSE_MARGIN_MS,
  };
  try {
    const { result } = await context.api.callFunction('openDoor', request, { timeoutMs });
    if (result === 'opened') return { status: 'opened', channel };
    return {
      status: 'failed',
      reason: result === 'timeout' ? 'no_acknowledgement' : 'jammed',
      channel,
    };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return recordRefusal(context, attempt, error);
  }
}
