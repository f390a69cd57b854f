import { getRoomAvailability, listBookingDays, listDaySlots } from './availability';
import { findBookingViolation } from './limits';
import { buildTestSpace, parseSaoPauloTime } from '../../../../tests/support/builders';
import { DAY_MS, getLocalDay } from '../common/time';
import { formatTime } from '../common/timeFormat';

const TUESDAY_HOURS = [{ weekday: 2, startMinute: 9 * 60, endMinute: 11 * 60 }];

function parseTuesdayClock(clock) {
  return parseSaoPauloTime(`2027-03-02T${clock}`);
}

function buildGrid(timezone, date) {
  const space = buildTestSpace({ timezone });
  const day = getLocalDay(Date.parse(`${date}T08:00Z`), timezone);
  const now = day.startsAt - DAY_MS;
  const slots = listDaySlots(space, day, new Set(), now);
  const clocks = slots.map(({ startsAt }) =>
    formatTime(startsAt, 'clock', { locale: 'en', timezone })
  );
  return { space, now, slots, clocks };
}

describe('listDaySlots', () => {
  describe.each([
    ['America/Sao_Paulo', '2027-03-02', 48, '00:00 00:30 01:00 01:30 02:00 02:30'],
    ['Europe/Lisbon', '2027-03-28', 46, '00:00 00:30 02:00 02:30 03:00 03:30'],
    ['Europe/Lisbon', '2027-10-31', 50, '00:00 00:30 01:00 01:30 01:00 01:30'],
    ['America/Santiago', '2027-09-05', 46, '01:00 01:30 02:00 02:30 03:00 03:30'],
    ['America/Santiago', '2027-04-03', 50, '00:00 00:30 01:00 01:30 02:00 02:30'],
    ['Australia/Lord_Howe', '2027-10-03', 47, '00:00 00:30 01:00 01:30 02:30 03:00'],
    ['America/St_Johns', '2027-03-02', 48, '00:00 00:30 01:00 01:30 02:00 02:30'],
    ['Asia/Kathmandu', '2027-03-02', 48, '00:00 00:30 01:00 01:30 02:00 02:30'],
  ])('in %s on %s', (timezone, date, slotCount, firstClocks) => {
    it(`lists ${slotCount} slots up to 23:30`, () => {
      expect(buildGrid(timezone, date).clocks.slice(slotCount - 1)).toEqual(['23:30']);
    });

    it(`starts with ${firstClocks}`, () => {
      expect(buildGrid(timezone, date).clocks.slice(0, 6).join(' ')).toBe(firstClocks);
    });

    it('lists only slots that the booking rules accept', () => {
      const { space, now, slots } = buildGrid(timezone, date);

      expect(slots.filter((slot) => findBookingViolation(space, slot, now))).toEqual([]);
    });
  });

  it('gives each slot from 08:30 to 11:00 its status', () => {
    const space = buildTestSpace({ bookableHours: TUESDAY_HOURS });
    const now = parseTuesdayClock('09:00');
    const takenSlotStarts = new Set([parseTuesdayClock('10:00')]);

    const slots = listDaySlots(space, getLocalDay(now, space.timezone), takenSlotStarts, now);

    const statuses = slots.slice(17, 23).map(({ status }) => status);
    expect(statuses).toEqual(['closed', 'past', 'free', 'taken', 'free', 'closed']);
  });
});

describe('listBookingDays', () => {
  it("lists the space's current day and the next 60", () => {
    const days = listBookingDays(parseTuesdayClock('21:30'), 'America/Sao_Paulo');

    expect(days).toHaveLength(61);
    expect(days[0].startsAt).toBe(parseTuesdayClock('00:00'));
  });

  // Santiago changes its clocks at midnight.
  it.each([
    ['Europe/Lisbon', '2027-03-01'],
    ['Europe/Lisbon', '2027-10-01'],
    ['America/Santiago', '2027-03-15'],
    ['America/Santiago', '2027-08-15'],
  ])('follows the daylight-saving change in %s after %s', (timezone, date) => {
    const days = listBookingDays(Date.parse(date), timezone);

    expect(days).toEqual(days.map(({ startsAt }) => getLocalDay(startsAt, timezone)));
    expect(days.filter(({ startsAt, endsAt }) => endsAt - startsAt !== DAY_MS)).toHaveLength(1);
  });
});

describe('getRoomAvailability with hours on Tuesday 09:00-11:00', () => {
  it.each([
    ['09:10', ['10:00'], { status: 'free', freeUntil: parseTuesdayClock('10:00') }],
    ['09:10', [], { status: 'free', freeUntil: parseTuesdayClock('11:00') }],
    ['09:10', ['09:00', '09:30'], { status: 'taken', freeAt: parseTuesdayClock('10:00') }],
    ['07:00', ['09:00'], { status: 'closed', freeAt: parseTuesdayClock('09:30') }],
    ['11:00', [], { status: 'closed', freeAt: null }],
  ])('at %s with taken slots %j', (clock, takenClocks, expected) => {
    const space = buildTestSpace({ bookableHours: TUESDAY_HOURS });
    const takenSlotStarts = new Set(takenClocks.map(parseTuesdayClock));

    expect(getRoomAvailability(space, takenSlotStarts, parseTuesdayClock(clock))).toEqual(expected);
  });
});
