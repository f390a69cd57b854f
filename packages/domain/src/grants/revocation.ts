import type { Grant } from './grant';
import { listValidWindows } from './validity';
import { OPEN_TOKEN_LIFETIME_MS } from '../locks/lockState';

export type RevocationDelivery =
  { status: 'delivered' } | { status: 'pending'; offlineAccessEndsAt: number };

/**
 * Says whether the lock, whose LockState is at `appliedVersion`, refuses the tokens issued before
 * `grant` was revoked. Null when no such token can be valid from `now` on.
 */
export function getRevocationDelivery(
  grant: Grant,
  appliedVersion: number,
  now: number
): RevocationDelivery | null {
  const { status, reducedAt, reducedInStateVersion } = grant;
  if (status !== 'revoked' || reducedAt === null || reducedInStateVersion === null) return null;

  // A token may predate the current schedule, so only the grant's period bounds it.
  const [offlineAccess] = listValidWindows(
    { ...grant, schedule: null },
    { startsAt: now, endsAt: reducedAt + OPEN_TOKEN_LIFETIME_MS }
  );
  if (!offlineAccess) return null;
  if (appliedVersion >= reducedInStateVersion) return { status: 'delivered' };
  return { status: 'pending', offlineAccessEndsAt: offlineAccess.endsAt };
}
