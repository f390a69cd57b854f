import {
  getGrantDenialReason,
  type Grant,
  type GrantDenialReason,
  type LockInfo,
  type OpenToken,
} from '@soleira/domain';
import { getTokenTimeDenial } from '@soleira/lock-protocol/phone';

import type { AttemptContext } from './attemptContext';
import type { OpeningFailure } from './outcome';
import { selectKey } from '../../stores/keyStore';
import { withTimeout } from '../../utils/withTimeout';

const REFRESH_TIMEOUT_MS = 8_000;

/** Leaves out the denials that depend on the time: the lock or the server decides those. */
export function getStoredDenialReason(grant: Grant): GrantDenialReason | null {
  return getGrantDenialReason(
    { ...grant, startsAt: null, endsAt: null, schedule: null },
    grant.createdAt
  );
}

function needsNewToken(token: OpenToken | undefined, grant: Grant, now: number): boolean {
  if (!token || token.grantRevision < grant.revision) return true;
  return getTokenTimeDenial(token, now) !== null && getGrantDenialReason(grant, now) === null;
}

async function tryRefreshTokens({ sync, canSendCalls }: AttemptContext): Promise<boolean> {
  if (!canSendCalls()) return false;
  return withTimeout('refreshTokens', REFRESH_TIMEOUT_MS, sync.refreshTokens()).then(
    canSendCalls,
    () => false
  );
}

/** Waits for the network only if the saved token cannot open the door. */
export async function resolveKey(
  context: AttemptContext,
  grant: Grant
): Promise<{ token: OpenToken; lock: LockInfo } | { failure: OpeningFailure }> {
  const { keys, clock } = context;
  const savedToken = selectKey(keys.store.getState(), grant).token;
  const isRefreshed =
    needsNewToken(savedToken, grant, clock.getTime()) && (await tryRefreshTokens(context));

  const { token, lock } = selectKey(keys.store.getState(), grant);
  if (token && lock) return { token, lock };

  const denialReason = getGrantDenialReason(grant, clock.getTime());
  if (denialReason) return { failure: denialReason };
  if (!isRefreshed) return { failure: 'token_missing' };
  return { failure: lock || savedToken ? 'grant_changed' : 'lock_not_installed' };
}
