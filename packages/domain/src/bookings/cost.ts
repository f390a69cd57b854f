import type { Booking } from './booking';
import type { CancellationInitiator } from './lifecycle';
import { getDurationMinutes } from './slots';
import { HOUR_MS, type TimeInterval } from '../common/time';
import { getNextRenewalTime } from '../credits/allowance';
import type { CreditChange } from '../credits/creditEntry';
import type { Membership } from '../members/membership';
import type { Room } from '../rooms/room';

const REFUND_CUTOFF_MS = 2 * HOUR_MS;

interface Refund {
  refundMinutes: number;
  /** The part of `refundMinutes` that returns as this month's allowance. */
  allowanceMinutes: number;
  /** Paid from an earlier month's allowance, and for that reason not in `refundMinutes`. */
  expiredAllowanceMinutes: number;
}

export function calculateCostMinutes(durationMinutes: number, creditsPerHour: number): number {
  return durationMinutes * creditsPerHour;
}

/** What this member pays for `interval`: the cost, or 0 on a plan without credits. */
export function calculateChargeMinutes(
  membership: Pick<Membership, 'usesCredits'>,
  room: Pick<Room, 'creditsPerHour'>,
  interval: TimeInterval
): number {
  if (!membership.usesCredits) return 0;
  return calculateCostMinutes(getDurationMinutes(interval), room.creditsPerHour);
}

/** Returns `booking` with `charge` added to what a cancellation can refund. */
export function addBookingCharge(booking: Booking, charge: CreditChange, now: number): Booking {
  const allowanceCharges = [...booking.allowanceCharges];
  if (charge.allowanceDeltaMinutes < 0) {
    allowanceCharges.push({
      minutes: -charge.allowanceDeltaMinutes,
      expiresAt: getNextRenewalTime(now, booking.timezone),
    });
  }
  const creditMinutesCharged = booking.creditMinutesCharged - charge.deltaMinutes;
  return { ...booking, creditMinutesCharged, allowanceCharges };
}

/** The cutoff is inclusive: cancelling at exactly this time refunds. */
export function getRefundCutoff(interval: TimeInterval): number {
  return interval.startsAt - REFUND_CUTOFF_MS;
}

/**
 * A manager's cancellation refunds everything. The booker's does not return expired allowance:
 * otherwise booking ahead and cancelling would carry unused allowance from month to month.
 */
export function calculateRefund(
  booking: Booking,
  initiator: CancellationInitiator,
  cancelledAt: number
): Refund {
  if (initiator === 'booker' && cancelledAt > getRefundCutoff(booking)) {
    return { refundMinutes: 0, allowanceMinutes: 0, expiredAllowanceMinutes: 0 };
  }
  const expiredCharges = booking.allowanceCharges.filter(
    ({ expiresAt }) => initiator === 'booker' && expiresAt <= cancelledAt
  );
  const expiredAllowanceMinutes = sumMinutes(expiredCharges);
  return {
    refundMinutes: booking.creditMinutesCharged - expiredAllowanceMinutes,
    allowanceMinutes: sumMinutes(booking.allowanceCharges) - expiredAllowanceMinutes,
    expiredAllowanceMinutes,
  };
}

function sumMinutes(charges: Booking['allowanceCharges']): number {
  return charges.reduce((total, { minutes }) => total + minutes, 0);
}
