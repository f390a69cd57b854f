import {
  calculateChargeMinutes,
  findCreditViolation,
  getBalanceMinutes,
  type DomainError,
  type Membership,
  type Room,
  type TimeInterval,
} from '@soleira/domain';

export interface CreditQuote {
  usesCredits: boolean;
  chargeMinutes: number;
  balanceMinutes: number;
  violation: DomainError | null;
}

/** What booking all of `intervals` costs this member, and whether the balance covers it. */
export function buildCreditQuote(
  membership: Membership,
  room: Room,
  intervals: TimeInterval[],
  now: number
): CreditQuote {
  const chargeMinutes = intervals.reduce(
    (total, interval) => total + calculateChargeMinutes(membership, room, interval),
    0
  );
  return {
    usesCredits: membership.usesCredits,
    chargeMinutes,
    balanceMinutes: getBalanceMinutes(membership, now),
    violation: findCreditViolation(membership, chargeMinutes, now),
  };
}
