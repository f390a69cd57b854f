import { applyDueRenewal, buildPlanChange, getNextRenewalTime } from './allowance';
import { buildAdjustment, buildCharge, findCreditViolation } from './balance';
import { buildTestMembership, parseSaoPauloTime } from '../../../../tests/support/builders';

const NOW = parseSaoPauloTime('2027-03-15T12:00');
const APRIL_START = parseSaoPauloTime('2027-04-01T00:00');

describe('getNextRenewalTime', () => {
  it.each([
    ['America/Sao_Paulo', '2027-01-31T23:59-03:00', '2027-02-01T00:00-03:00'],
    ['America/Sao_Paulo', '2027-12-01T00:00-03:00', '2028-01-01T00:00-03:00'],
    ['Europe/Lisbon', '2027-03-15T12:00Z', '2027-04-01T00:00+01:00'],
    ['Asia/Kathmandu', '2027-03-15T12:00Z', '2027-04-01T00:00+05:45'],
  ])('in %s after %s is %s', (timezone, time, expected) => {
    expect(getNextRenewalTime(Date.parse(time), timezone)).toBe(Date.parse(expected));
  });
});

describe('a member with 100 non-expiring minutes and 40 left of an allowance of 120', () => {
  const membership = buildTestMembership({
    creditMinutes: 140,
    monthlyAllowanceMinutes: 120,
    allowanceMinutes: 40,
    allowanceRenewsAt: APRIL_START,
  });

  it('gets one allowance after three missed renewals', () => {
    expect(applyDueRenewal(membership, parseSaoPauloTime('2027-06-10T12:00'))).toMatchObject({
      creditMinutes: 220,
      allowanceRenewsAt: parseSaoPauloTime('2027-07-01T00:00'),
    });
  });

  it('can spend the next allowance before the job has run', () => {
    expect(findCreditViolation(membership, 220, APRIL_START)).toBeNull();
  });

  it.each([
    [30, -30],
    [60, -40],
  ])('charged %d has the allowance changed by %d', (chargeMinutes, expected) => {
    const charge = buildCharge('booking_charge', membership, chargeMinutes, NOW);

    expect(charge.allowanceDeltaMinutes).toBe(expected);
  });

  it.each([
    [60, 0],
    [-100, 0],
    [-110, -10],
  ])('adjusted by %d has the allowance changed by %d', (deltaMinutes, expected) => {
    expect(buildAdjustment(membership, deltaMinutes, NOW).allowanceDeltaMinutes).toBe(expected);
  });

  it.each([
    [180, 60],
    [100, -20],
    [30, -40],
  ])('moved to a plan of %d has the balance changed by %d', (monthlyMinutes, expected) => {
    expect(buildPlanChange(membership, monthlyMinutes, NOW).deltaMinutes).toBe(expected);
  });
});
