import { addBookingCharge, calculateRefund } from './cost';
import { parseSaoPauloTime } from '../../../../tests/support/builders';

const unchargedBooking = {
  startsAt: parseSaoPauloTime('2027-04-20T10:00'),
  timezone: 'America/Sao_Paulo',
  creditMinutesCharged: 0,
  allowanceCharges: [],
};

function chargeAllowance(booking, minutes, localTime) {
  const charge = { deltaMinutes: -minutes, allowanceDeltaMinutes: -minutes };
  return addBookingCharge(booking, charge, parseSaoPauloTime(localTime));
}

describe('calculateRefund', () => {
  it.each([
    ['booker', '08:00:00.000', 60],
    ['booker', '08:00:00.001', 0],
    ['manager', '10:30:00.000', 60],
  ])('of a 10:00 booking cancelled by the %s at %s is %d', (initiator, clock, expected) => {
    const booking = { ...unchargedBooking, creditMinutesCharged: 60 };

    const refund = calculateRefund(booking, initiator, parseSaoPauloTime(`2027-04-20T${clock}`));

    expect(refund.refundMinutes).toBe(expected);
  });

  it("returns only this month's allowance for a booking paid in two months", () => {
    const marchBooking = chargeAllowance(unchargedBooking, 60, '2027-03-25T12:00');
    const extendedBooking = chargeAllowance(marchBooking, 30, '2027-04-02T12:00');

    const refund = calculateRefund(
      extendedBooking,
      'booker',
      parseSaoPauloTime('2027-04-03T12:00')
    );

    expect(refund).toEqual({
      refundMinutes: 30,
      allowanceMinutes: 30,
      expiredAllowanceMinutes: 60,
    });
  });
});
