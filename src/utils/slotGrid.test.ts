import { getLocalDay } from '@soleira/domain';

import { countEarlySlots, listGridSlots } from './slotGrid';
import { buildTestSpace, parseSaoPauloTime } from '../../tests/support/builders';

const TUESDAY = '2027-03-02';

function listSlots(date, { now, takenSlotStarts = [], ...spaceFields } = {}) {
  const space = buildTestSpace(spaceFields);
  const day = getLocalDay(Date.parse(`${date}T12:00Z`), space.timezone);
  return listGridSlots(space, day, new Set(takenSlotStarts), now ?? day.startsAt - 1);
}

function buildTuesdayHours(startHour, endHour) {
  return { bookableHours: [{ weekday: 2, startMinute: startHour * 60, endMinute: endHour * 60 }] };
}

const listClocks = (slots) => slots.map(({ clock }) => clock);

describe('listGridSlots', () => {
  it('omits slots that have started', () => {
    const slots = listSlots(TUESDAY, { now: parseSaoPauloTime('2027-03-02T22:40') });

    expect(listClocks(slots)).toEqual(['23:00', '23:30']);
  });

  it('omits slots outside the bookable hours', () => {
    expect(listClocks(listSlots(TUESDAY, buildTuesdayHours(9, 10)))).toEqual(['09:00', '09:30']);
  });

  it('skips the missing hour when daylight saving starts', () => {
    const clocks = listClocks(listSlots('2027-03-28', { timezone: 'Europe/Lisbon' }));

    expect(clocks).toHaveLength(46);
    expect(clocks.slice(0, 4)).toEqual(['00:00', '00:30', '02:00', '02:30']);
  });

  it('marks the repeated hour when daylight saving ends', () => {
    const slots = listSlots('2027-10-31', { timezone: 'Europe/Lisbon' });

    expect(slots).toHaveLength(50);
    expect(slots.filter(({ isRepeated }) => isRepeated)).toMatchObject([
      { clock: '01:00', startsAt: Date.parse('2027-10-31T01:00Z') },
      { clock: '01:30', startsAt: Date.parse('2027-10-31T01:30Z') },
    ]);
  });

  it('keeps the second 01:00 free when the first is taken', () => {
    const takenSlotStarts = [Date.parse('2027-10-31T00:00Z')];

    const slots = listSlots('2027-10-31', { timezone: 'Europe/Lisbon', takenSlotStarts });

    expect(slots.filter(({ clock }) => clock === '01:00')).toMatchObject([
      { isTaken: true },
      { isTaken: false },
    ]);
  });
});

describe('countEarlySlots', () => {
  it('collapses an unrestricted day up to 08:00', () => {
    expect(countEarlySlots(listSlots(TUESDAY))).toBe(16);
  });

  it('collapses nothing when the space opens at 07:00', () => {
    expect(countEarlySlots(listSlots(TUESDAY, buildTuesdayHours(7, 20)))).toBe(0);
  });

  it('collapses nothing when every slot is early', () => {
    expect(countEarlySlots(listSlots(TUESDAY, buildTuesdayHours(0, 6)))).toBe(0);
  });
});
