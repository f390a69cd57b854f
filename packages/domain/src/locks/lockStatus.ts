import type { Lock } from './lock';
import { listChangedSettings, type LockSettings } from './lockSettings';
import { MINUTE_MS } from '../common/time';

export const LOCK_OFFLINE_TIMEOUT_MS = 5 * MINUTE_MS;

type LockStatus = 'setup_incomplete' | 'online' | 'offline' | 'bluetooth_only';

function isRecentContact(contactAt: number | null, now: number): boolean {
  return contactAt !== null && now - contactAt < LOCK_OFFLINE_TIMEOUT_MS;
}

/** True if a command over the internet can reach the lock. */
export function isLockPolling(lock: Lock, now: number): boolean {
  return lock.wifiConnected && isRecentContact(lock.lastPolledAt, now);
}

/** A lock that has never polled is `online` while a phone's contact is recent, and never `offline`. */
export function getLockStatus(lock: Lock, now: number): LockStatus {
  if (lock.setupCompletedAt === null) return 'setup_incomplete';
  if (lock.lastPolledAt !== null) return isLockPolling(lock, now) ? 'online' : 'offline';
  return isRecentContact(lock.lastSeenAt, now) ? 'online' : 'bluetooth_only';
}

/** The settings that a manager changed and the lock has not reported yet. */
export function listPendingSettings(lock: Lock): (keyof LockSettings)[] {
  return listChangedSettings(lock, lock.reportedSettings);
}
