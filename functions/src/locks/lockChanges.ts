import { isDeepStrictEqual } from 'node:util';

import {
  addReceiptSequence,
  listChangedSettings,
  MINUTE_MS,
  type Lock,
  type ReceiptLog,
} from '@soleira/domain';
import type { Receipt, Report } from '@soleira/lock-protocol';

const CONTACT_WRITE_INTERVAL_MS = 2 * MINUTE_MS;

export interface LockContact {
  report: Report;
  /** True if the lock sent the report itself; false if a phone carried it. */
  isPoll: boolean;
}

/** Returns no changes for an outdated report, or for one that repeats a recent one. */
export function getContactChanges(
  lock: Lock,
  { report, isPoll }: LockContact,
  now: number
): Partial<Lock> {
  if (report.counter <= lock.reportCounter) return {};

  const reportedFields = {
    reportedStateVersion: report.stateVersion,
    oldestReceiptSequence: report.oldestSequence,
    firmware: report.firmware,
    wifiSsid: report.wifiSsid,
    localAddress: report.localAddress,
    wifiConnected: isPoll ? lock.removedAt === null : lock.wifiConnected,
  };
  const hasChanged =
    !isDeepStrictEqual({ ...lock, ...reportedFields }, lock) ||
    listChangedSettings(lock.reportedSettings, report.settings).length > 0;
  const contactAt = isPoll ? now : Math.min(report.at, now);
  const previousContactAt = (isPoll ? lock.lastPolledAt : lock.lastSeenAt) ?? 0;
  if (!hasChanged && contactAt - previousContactAt < CONTACT_WRITE_INTERVAL_MS) return {};

  return {
    ...reportedFields,
    reportedSettings: report.settings,
    reportCounter: report.counter,
    lastSeenAt: Math.max(lock.lastSeenAt ?? 0, contactAt),
    lastPolledAt: isPoll ? now : lock.lastPolledAt,
  };
}

/** `receipts` are new to the server and in order. */
export function getReceiptChanges(lock: Lock, receipts: Receipt[]): Partial<Lock> {
  if (receipts.length === 0) return {};

  let log: ReceiptLog = lock;
  let { jammedAt } = lock;
  for (const { sequence, outcome, grantId, at } of receipts) {
    if (sequence > log.lastReceiptSequence) {
      if (outcome === 'opened') jammedAt = null;
      // A jam in a manager's test is part of calibration, not a fault.
      else if (grantId !== null) jammedAt ??= at;
    }
    log = addReceiptSequence(log, sequence);
  }
  return { ...log, jammedAt };
}
