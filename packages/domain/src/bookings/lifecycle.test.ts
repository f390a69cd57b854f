import { isInAccessWindow } from './access';
import { buildBooking } from './booking';
import { findExtensionViolation, isBookingUpcoming, listExtensionEnds } from './lifecycle';
import {
  buildTestMembership,
  buildTestSpace,
  parseSaoPauloTime,
} from '../../../../tests/support/builders';

function parseClock(clock) {
  return parseSaoPauloTime(`2027-03-02T${clock}`);
}

const space = buildTestSpace();
const booking = buildBooking(
  buildTestMembership(),
  { id: 'room-1', name: 'Ipê Room' },
  { id: 'booking-1', startsAt: parseClock('21:00'), endsAt: parseClock('22:00'), createdAt: 0 }
);

describe('a 21:00-22:00 booking', () => {
  it.each([
    ['21:30', true],
    ['22:00', false],
  ])('at %s is upcoming: %s', (clock, expected) => {
    expect(isBookingUpcoming(booking, parseClock(clock))).toBe(expected);
  });

  it.each([
    ['20:49:59', false],
    ['20:50:00', true],
    ['21:30:00', true],
    ['22:00:00', false],
  ])('at %s is in its access window: %s', (clock, expected) => {
    expect(isInAccessWindow(booking, parseClock(clock))).toBe(expected);
  });

  it('has no access window once cancelled', () => {
    expect(isInAccessWindow({ ...booking, status: 'cancelled' }, parseClock('21:30'))).toBe(false);
  });

  it.each([
    ['21:30', '21:10', 'invalid_extension'],
    ['22:15', '21:10', 'invalid_slot_time'],
    ['22:30', '22:00', 'booking_completed'],
  ])('extended to %s at %s violates %s', (end, clock, expected) => {
    expect(findExtensionViolation(space, booking, parseClock(end), parseClock(clock)).reason).toBe(
      expected
    );
  });

  it('can be extended up to the next taken slot', () => {
    const takenSlotStarts = new Set([
      parseClock('21:00'),
      parseClock('21:30'),
      parseClock('23:00'),
    ]);

    const ends = listExtensionEnds(space, booking, takenSlotStarts, parseClock('21:30'));

    expect(ends).toEqual([parseClock('22:30'), parseClock('23:00')]);
  });

  it('can be extended up to the end of the bookable hours', () => {
    const bookableHours = [{ weekday: 2, startMinute: 0, endMinute: 22 * 60 + 30 }];

    const ends = listExtensionEnds(
      { ...space, bookableHours },
      booking,
      new Set(),
      parseClock('21:30')
    );

    expect(ends).toEqual([parseClock('22:30')]);
  });

  it('can be extended up to a total of 8 hours', () => {
    const ends = listExtensionEnds(space, booking, new Set(), parseClock('21:30'));

    expect(ends.at(-1)).toBe(parseSaoPauloTime('2027-03-03T05:00'));
  });
});
