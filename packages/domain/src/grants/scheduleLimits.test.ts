import fc from 'fast-check';

import { intersectSchedules, isScheduleWithin } from './scheduleLimits';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 2_000 };
const HOURS_PER_WEEK = 7 * 24;

function buildSchedule(weekdays, startHour, endHour) {
  return { weekdays, startMinute: startHour * 60, endMinute: endHour * 60 };
}

/** The reference model: every hour of the week that `schedule` covers. */
function listWeekHours({ weekdays, startMinute, endMinute }) {
  const hourCount = ((endMinute - startMinute) / 60 + 24) % 24 || 24;
  return weekdays.flatMap((weekday) =>
    Array.from(
      { length: hourCount },
      (_, index) => (weekday * 24 + startMinute / 60 + index) % HOURS_PER_WEEK
    )
  );
}

function listCommonHours(first, second) {
  const secondHours = listWeekHours(second);
  return listWeekHours(first).filter((hour) => secondHours.includes(hour));
}

const hourArbitrary = fc.integer({ min: 0, max: 23 });
const scheduleArbitrary = fc
  .tuple(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }), hourArbitrary, hourArbitrary)
  .map((parts) => buildSchedule(...parts));

function assertForSchedulePairs(assertion) {
  fc.assert(fc.property(scheduleArbitrary, scheduleArbitrary, assertion), PROPERTY_OPTIONS);
}

describe('isScheduleWithin', () => {
  it('accepts a night that spans two whole days across the end of the week', () => {
    expect(isScheduleWithin(buildSchedule([6], 22, 2), buildSchedule([6, 0], 0, 0))).toBe(true);
  });

  it('refuses no schedule under a limit', () => {
    expect(isScheduleWithin(null, buildSchedule([1], 9, 18))).toBe(false);
  });

  it('ignores a repeated weekday', () => {
    expect(isScheduleWithin(buildSchedule([1, 1], 9, 10), buildSchedule([1], 9, 18))).toBe(true);
  });

  it('agrees with a comparison of every hour of the week', () => {
    assertForSchedulePairs((schedule, limit) => {
      const expected = listCommonHours(schedule, limit).length === listWeekHours(schedule).length;

      expect(isScheduleWithin(schedule, limit)).toBe(expected);
    });
  });
});

describe('intersectSchedules', () => {
  it('moves the part of a night after midnight to the next weekday', () => {
    const overlap = intersectSchedules(buildSchedule([2], 22, 2), buildSchedule([3], 1, 9));

    expect(overlap).toEqual(buildSchedule([3], 1, 2));
  });

  it('keeps the longer of two separate parts', () => {
    const overlap = intersectSchedules(buildSchedule([2], 17, 12), buildSchedule([2, 3], 9, 18));

    expect(overlap).toEqual(buildSchedule([3], 9, 12));
  });

  it('returns only hours that both schedules cover', () => {
    assertForSchedulePairs((first, second) => {
      const overlap = intersectSchedules(first, second);
      const overlapHours = overlap ? listWeekHours(overlap) : [];

      expect(listCommonHours(first, second)).toEqual(expect.arrayContaining(overlapHours));
    });
  });

  it('returns null exactly when the schedules have no common hour', () => {
    assertForSchedulePairs((first, second) => {
      const areDisjoint = listCommonHours(first, second).length === 0;

      expect(intersectSchedules(first, second) === null).toBe(areDisjoint);
    });
  });
});
