import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { CreditChange, CreditEntryKind } from './creditEntry';
import type { Membership } from '../members/membership';

/** The start of the next month in `timezone`. */
export function getNextRenewalTime(now: number, timezone: string): number {
  return startOfMonth(addMonths(now, 1, { in: tz(timezone) })).getTime();
}

/** The changes of a renewal that is due at `now`. Missed months yield a single allowance. */
export function listRenewalChanges(membership: Membership, now: number): CreditChange[] {
  if (membership.allowanceRenewsAt === null || now < membership.allowanceRenewsAt) return [];
  return [
    buildAllowanceChange('allowance_expired', -membership.allowanceMinutes),
    buildAllowanceChange('allowance_granted', getRenewalMinutes(membership)),
  ];
}

/** The membership at `now`, whether or not the scheduled job has renewed its allowance. */
export function applyDueRenewal(membership: Membership, now: number): Membership {
  return listRenewalChanges(membership, now).reduce(
    (current, change) => applyCreditChange(current, change, now),
    membership
  );
}

/** Also schedules the next renewal, so a due renewal must be applied first. */
export function applyCreditChange(
  membership: Membership,
  change: CreditChange,
  now: number
): Membership {
  const allowanceMinutes = membership.allowanceMinutes + change.allowanceDeltaMinutes;
  const needsRenewal = allowanceMinutes > 0 || getRenewalMinutes(membership) > 0;
  return {
    ...membership,
    creditMinutes: membership.creditMinutes + change.deltaMinutes,
    allowanceMinutes,
    allowanceRenewsAt: needsRenewal ? getNextRenewalTime(now, membership.timezone) : null,
  };
}

/**
 * A first allowance is granted in full at once. A different amount changes this month's remainder
 * by the difference, down to 0.
 */
export function buildPlanChange(
  membership: Membership,
  monthlyAllowanceMinutes: number,
  now: number
): CreditChange {
  const current = applyDueRenewal(membership, now);
  if (current.allowanceRenewsAt === null) {
    return buildAllowanceChange('allowance_granted', monthlyAllowanceMinutes);
  }
  const differenceMinutes = monthlyAllowanceMinutes - current.monthlyAllowanceMinutes;
  return buildAllowanceChange(
    'allowance_changed',
    Math.max(differenceMinutes, -current.allowanceMinutes)
  );
}

function getRenewalMinutes(membership: Membership): number {
  return membership.status === 'removed' ? 0 : membership.monthlyAllowanceMinutes;
}

function buildAllowanceChange(kind: CreditEntryKind, deltaMinutes: number): CreditChange {
  return { kind, deltaMinutes, allowanceDeltaMinutes: deltaMinutes };
}
