import type { Grant } from '../grants/grant';
import { getGrantDenialReason } from '../grants/validity';

/** True if a revocation, suspension or shortening before `time` left `grant` invalid at `time`. */
export function wasAccessWithdrawn(grant: Grant, time: number): boolean {
  if (grant.reducedAt === null || grant.reducedAt >= time) return false;
  const hasEndedSince = grant.endedAt !== null && grant.endedAt > time;
  return (
    getGrantDenialReason(hasEndedSince ? { ...grant, status: 'active' } : grant, time) !== null
  );
}
