import { applyDueRenewal } from './allowance';
import type { CreditChange } from './creditEntry';
import { DomainError } from '../common/DomainError';
import type { Membership } from '../members/membership';

/** The balance at `now`, whether or not the scheduled job has renewed the allowance. */
export function getBalanceMinutes(membership: Membership, now: number): number {
  return applyDueRenewal(membership, now).creditMinutes;
}

export function findCreditViolation(
  membership: Membership,
  chargeMinutes: number,
  now: number
): DomainError | null {
  const balanceMinutes = getBalanceMinutes(membership, now);
  if (chargeMinutes <= balanceMinutes) return null;
  return new DomainError(
    'insufficient_credits',
    `Not enough credits: chargeMinutes ${chargeMinutes} exceeds balanceMinutes ${balanceMinutes}`
  );
}

/** Spends the allowance first. Throws `insufficient_credits`. */
export function buildCharge(
  kind: 'booking_charge' | 'extension_charge',
  membership: Membership,
  chargeMinutes: number,
  now: number
): CreditChange {
  const violation = findCreditViolation(membership, chargeMinutes, now);
  if (violation) throw violation;

  const { allowanceMinutes } = applyDueRenewal(membership, now);
  return {
    kind,
    deltaMinutes: -chargeMinutes,
    allowanceDeltaMinutes: -Math.min(chargeMinutes, allowanceMinutes),
  };
}

/**
 * A deduction takes the non-expiring credits first, so it reverses an earlier addition exactly.
 * Throws `negative_balance`.
 */
export function buildAdjustment(
  membership: Membership,
  deltaMinutes: number,
  now: number
): CreditChange {
  const { creditMinutes, allowanceMinutes } = applyDueRenewal(membership, now);
  const balanceMinutes = creditMinutes + deltaMinutes;
  if (balanceMinutes < 0) {
    throw new DomainError(
      'negative_balance',
      `deltaMinutes must be at least ${-creditMinutes}, received ${deltaMinutes}`,
      { field: 'deltaMinutes' }
    );
  }
  const allowanceDeltaMinutes = Math.min(0, balanceMinutes - allowanceMinutes);
  return { kind: 'adjustment', deltaMinutes, allowanceDeltaMinutes };
}
