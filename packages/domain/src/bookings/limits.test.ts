import { findBookingViolation } from './limits';
import { buildTestSpace, parseSaoPauloTime } from '../../../../tests/support/builders';

/** A Monday. */
const NOW = parseSaoPauloTime('2027-03-01T09:00');

function findReason(start, end, spaceFields) {
  const interval = { startsAt: parseSaoPauloTime(start), endsAt: parseSaoPauloTime(end) };
  return findBookingViolation(buildTestSpace(spaceFields), interval, NOW)?.reason ?? null;
}

describe('findBookingViolation', () => {
  it.each([
    ['30 minutes', '2027-03-02T10:00', '2027-03-02T10:30', null],
    ['8 hours across midnight', '2027-03-02T20:00', '2027-03-03T04:00', null],
    ['a start in exactly 60 days', '2027-04-30T09:00', '2027-04-30T10:00', null],
    ['0 minutes', '2027-03-02T10:00', '2027-03-02T10:00', 'invalid_duration'],
    ['an end before the start', '2027-03-02T10:00', '2027-03-02T09:00', 'invalid_duration'],
    ['8.5 hours', '2027-03-02T10:00', '2027-03-02T18:30', 'invalid_duration'],
    ['45 minutes', '2027-03-02T10:00', '2027-03-02T10:45', 'invalid_slot_time'],
    ['a start 1 ms off a slot', '2027-03-02T10:00:00.001', '2027-03-02T11:00', 'invalid_slot_time'],
    ['a start at the current time', '2027-03-01T09:00', '2027-03-01T10:00', 'booking_in_past'],
    ['a start after 60 days', '2027-04-30T09:30', '2027-04-30T10:00', 'booking_beyond_horizon'],
  ])('checks %s', (_label, start, end, expected) => {
    expect(findReason(start, end)).toBe(expected);
  });

  it.each([
    ['10:00', '11:00', null],
    ['10:15', '11:15', 'invalid_slot_time'],
  ])('in a zone at +05:45 gives %s to %s the reason %s', (start, end, expected) => {
    const space = buildTestSpace({ timezone: 'Asia/Kathmandu' });
    const [startsAt, endsAt] = [start, end].map((clock) => Date.parse(`2027-03-02T${clock}+05:45`));

    expect(findBookingViolation(space, { startsAt, endsAt }, NOW)?.reason ?? null).toBe(expected);
  });

  describe('with hours on Tuesday 18:00-24:00 and Wednesday 00:00-02:00', () => {
    const bookableHours = [
      { weekday: 2, startMinute: 18 * 60, endMinute: 24 * 60 },
      { weekday: 3, startMinute: 0, endMinute: 2 * 60 },
    ];

    it.each([
      ['2027-03-02T18:00', '2027-03-03T02:00', null],
      ['2027-03-02T17:30', '2027-03-02T18:30', 'outside_bookable_hours'],
      ['2027-03-03T01:30', '2027-03-03T02:30', 'outside_bookable_hours'],
      ['2027-03-04T18:00', '2027-03-04T19:00', 'outside_bookable_hours'],
    ])('gives %s to %s the reason %s', (start, end, expected) => {
      expect(findReason(start, end, { bookableHours })).toBe(expected);
    });
  });
});
