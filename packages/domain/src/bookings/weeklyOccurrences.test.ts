import { getOccurrenceStatus, listWeeklyOccurrences } from './weeklyOccurrences';
import { buildTestSpace } from '../../../../tests/support/builders';
import { DAY_MS } from '../common/time';
import { formatInterval } from '../common/timeFormat';

const timezone = 'Europe/Lisbon';

function buildInterval(date) {
  return { startsAt: Date.parse(`${date}T10:00Z`), endsAt: Date.parse(`${date}T11:00Z`) };
}

describe('listWeeklyOccurrences', () => {
  it.each([
    ['2027-03-23', ['Tue, 23 Mar · 10:00 – 11:00', 'Tue, 30 Mar · 10:00 – 11:00']],
    ['2027-10-26', ['Tue, 26 Oct · 11:00 – 12:00', 'Tue, 2 Nov · 11:00 – 12:00']],
  ])('keeps the wall-clock time across the daylight-saving change after %s', (date, expected) => {
    const first = buildInterval(date);

    const occurrences = listWeeklyOccurrences(first, timezone, first.startsAt - DAY_MS);

    const labels = occurrences.map((interval) =>
      formatInterval(interval, { locale: 'en', timezone })
    );
    expect(labels.slice(0, 2)).toEqual(expected);
  });

  it.each([
    [1, 9],
    [53, 2],
    [54, 1],
  ])('for a first booking in %d days lists %d occurrences', (dayCount, expectedCount) => {
    const first = buildInterval('2027-06-01');

    const occurrences = listWeeklyOccurrences(first, timezone, first.startsAt - dayCount * DAY_MS);

    expect(occurrences).toHaveLength(expectedCount);
  });

  it('omits the first occurrence once it has started', () => {
    const first = buildInterval('2027-06-01');

    expect(listWeeklyOccurrences(first, timezone, first.startsAt)[0].weekOffset).toBe(1);
  });
});

describe('getOccurrenceStatus', () => {
  it.each([
    ['free', null, '2027-03-02T11:00Z'],
    ['taken', null, '2027-03-02T10:30Z'],
    ['closed', [], '2027-03-02T11:00Z'],
  ])(
    'of 10:00-11:00 UTC is %s with hours %j and %s taken',
    (expected, bookableHours, takenTime) => {
      const space = buildTestSpace({ bookableHours });
      const takenSlotStarts = new Set([Date.parse(takenTime)]);

      expect(getOccurrenceStatus(space, buildInterval('2027-03-02'), takenSlotStarts)).toBe(
        expected
      );
    }
  );
});
