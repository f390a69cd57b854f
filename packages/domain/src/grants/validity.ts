import type { Grant, GrantStatus } from './grant';
import { listScheduleWindows } from './schedule';
import type { ErrorCode } from '../common/DomainError';
import { DAY_MS, intersectIntervals, type TimeInterval } from '../common/time';

export const ENDED_GRANT_VISIBILITY_MS = DAY_MS;
/** A weekly schedule has a window in any span of this length. */
const SCHEDULE_LOOKAHEAD_MS = 8 * DAY_MS;

export const grantDenialErrorCodes = {
  grant_pending: 'permission-denied',
  grant_declined: 'permission-denied',
  grant_used: 'permission-denied',
  grant_expired: 'permission-denied',
  grant_revoked: 'permission-denied',
  grant_not_started: 'failed-precondition',
  grant_outside_schedule: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
export type GrantDenialReason = keyof typeof grantDenialErrorCodes | 'membership_suspended';

/** The status at `now`, whether or not the scheduled job has marked the grant `expired`. */
export function getEffectiveStatus(grant: Grant, now: number): GrantStatus {
  const isStoredAsLive = grant.status === 'pending' || grant.status === 'active';
  const hasEnded = grant.endsAt !== null && grant.endsAt <= now;
  return isStoredAsLive && hasEnded ? 'expired' : grant.status;
}

export function isGrantLive(grant: Grant, now: number): boolean {
  const status = getEffectiveStatus(grant, now);
  return status === 'pending' || status === 'active';
}

export function hasGrantEndedRecently(grant: Grant, now: number): boolean {
  const endedAt = grant.endedAt ?? grant.endsAt;
  return !isGrantLive(grant, now) && endedAt !== null && now - endedAt < ENDED_GRANT_VISIBILITY_MS;
}

/** Returns why `grant` does not open its door at `now`, or null if it does. */
export function getGrantDenialReason(grant: Grant, now: number): GrantDenialReason | null {
  const status = getEffectiveStatus(grant, now);
  if (status !== 'active') return `grant_${status}`;
  if (grant.usesLeft === 0) return 'grant_used';
  if (grant.suspendedUserIds.length > 0) return 'membership_suspended';
  if (grant.startsAt !== null && now < grant.startsAt) return 'grant_not_started';

  const isInSchedule = listValidWindows(grant, { startsAt: now, endsAt: now + 1 }).length > 0;
  return isInSchedule ? null : 'grant_outside_schedule';
}

/** The parts of `range` inside the grant's start, end and schedule. Ignores its status. */
export function listValidWindows(grant: Grant, range: TimeInterval): TimeInterval[] {
  const period = intersectIntervals(range, {
    startsAt: grant.startsAt ?? -Infinity,
    endsAt: grant.endsAt ?? Infinity,
  });
  if (!period) return [];
  return grant.schedule ? listScheduleWindows(grant.schedule, grant.timezone, period) : [period];
}

/** The earliest time from `now` on that is inside the grant's start, end and schedule. */
export function findNextValidTime(grant: Grant, now: number): number | null {
  const startsAt = Math.max(now, grant.startsAt ?? now);
  const [window] = listValidWindows(grant, { startsAt, endsAt: startsAt + SCHEDULE_LOOKAHEAD_MS });
  return window?.startsAt ?? null;
}
