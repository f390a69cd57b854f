import { getLockStatus, type Lock } from '@soleira/domain';

export type LockIssue = 'setup_incomplete' | 'jammed' | 'offline';

/** Returns the most urgent reason why `lock` needs a manager's attention, or null. */
export function findLockIssue(lock: Lock, now: number): LockIssue | null {
  const status = getLockStatus(lock, now);
  if (status === 'setup_incomplete') return status;
  if (lock.jammedAt !== null) return 'jammed';
  return status === 'offline' ? status : null;
}
