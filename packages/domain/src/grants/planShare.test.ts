import fc from 'fast-check';

import { buildShareGrant, SHARE_TYPES } from './grant';
import { planShare } from './planShare';
import { listShareRestrictions } from './restrictShares';
import { listValidWindows } from './validity';
import { buildTestGrant, parseSaoPauloTime } from '../../../../tests/support/builders';
import { DAY_MS, HOUR_MS } from '../common/time';
import { buildDoor } from '../doors/door';

/** A Tuesday. */
const now = parseSaoPauloTime('2027-03-02T10:00');
const door = buildDoor({ id: 'door-1', spaceId: 'space-1', name: 'Main entrance', createdAt: 0 });
const officeHours = { weekdays: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 18 * 60 };
const saturday = { startsAt: now + 4 * DAY_MS, endsAt: now + 4 * DAY_MS + HOUR_MS };
const saturdayPeriod = { type: 'period', ...saturday };

describe('planShare', () => {
  it.each([
    ['no_shareable_grant', { type: 'single_use', usesLeft: 1 }, { type: 'single_use' }],
    ['no_shareable_grant', { status: 'pending' }, { type: 'single_use' }],
    ['no_shareable_grant', { type: 'period', endsAt: now }, { type: 'single_use' }],
    ['no_shareable_grant', { suspendedUserIds: ['user-2'] }, { type: 'single_use' }],
    ['no_shareable_grant', { doorId: 'door-2' }, { type: 'single_use' }],
    ['permanent_share_not_allowed', saturdayPeriod, { type: 'permanent' }],
    ['share_exceeds_period', saturdayPeriod, { ...saturdayPeriod, endsAt: saturday.endsAt + 1 }],
    [
      'share_exceeds_period',
      saturdayPeriod,
      { ...saturdayPeriod, startsAt: saturday.startsAt - 1 },
    ],
    [
      'share_exceeds_schedule',
      { schedule: officeHours },
      { type: 'permanent', schedule: { ...officeHours, weekdays: [6] } },
    ],
    ['share_never_valid', { schedule: officeHours }, saturdayPeriod],
    ['invalid_share_period', {}, { type: 'period' }],
    ['invalid_share_period', {}, { type: 'period', endsAt: now }],
    ['invalid_share_period', {}, { ...saturdayPeriod, endsAt: saturday.startsAt }],
    ['invalid_request', {}, { type: 'permanent', endsAt: saturday.endsAt }],
  ])('returns %s for a parent with %j and the request %j', (reason, parentFields, request) => {
    const { violation } = planShare(door, [buildTestGrant(parentFields)], request, now);

    expect(violation.reason).toBe(reason);
  });

  it('inherits the limits that the request omits', () => {
    const limits = { startsAt: now, endsAt: now + DAY_MS, schedule: officeHours };
    const parent = buildTestGrant({ type: 'period', ...limits });

    const { plan } = planShare(door, [parent], { type: 'single_use' }, now);

    expect(plan.terms).toEqual({ type: 'single_use', ...limits });
  });

  it("moves a start in the past up to the parent's", () => {
    const parent = buildTestGrant({ type: 'period', startsAt: now - 1, endsAt: now + DAY_MS });
    const request = { type: 'period', startsAt: now - HOUR_MS, endsAt: now + HOUR_MS };

    expect(planShare(door, [parent], request, now).plan.terms.startsAt).toBe(now - 1);
  });

  it.each([
    ['booking', saturdayPeriod],
    ['office-hours', { type: 'permanent' }],
    ['office-hours', { type: 'single_use' }],
  ])('selects the %s grant for the request %j', (expectedId, request) => {
    const grants = [
      buildTestGrant({ id: 'booking', ...saturdayPeriod }),
      buildTestGrant({ id: 'office-hours', schedule: officeHours }),
    ];

    expect(planShare(door, grants, request, now).plan.parent.id).toBe(expectedId);
  });

  it('prefers a membership grant to an equal share', () => {
    const grants = [
      buildTestGrant({ id: 'share', type: 'permanent', ancestorGrantIds: ['grant-2'] }),
      buildTestGrant({ id: 'membership' }),
    ];

    expect(planShare(door, grants, { type: 'permanent' }, now).plan.parent.id).toBe('membership');
  });
});

describe('a chain of shares', () => {
  const minuteArbitrary = fc.integer({ min: 0, max: 23 }).map((hour) => hour * 60);
  const scheduleArbitrary = fc.record({
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    startMinute: minuteArbitrary,
    endMinute: minuteArbitrary,
  });
  const timeArbitrary = fc.integer({ min: -24, max: 200 }).map((hours) => now + hours * HOUR_MS);
  const requestsArbitrary = fc.array(
    fc.record({
      type: fc.constantFrom(...SHARE_TYPES),
      startsAt: fc.option(timeArbitrary, { freq: 2 }),
      endsAt: fc.option(timeArbitrary, { freq: 2 }),
      schedule: fc.option(scheduleArbitrary, { freq: 2 }),
    }),
    { minLength: 12, maxLength: 12 }
  );

  /** Each request that is allowed shares the last grant of the chain. */
  function buildChain(requests) {
    const chain = [buildTestGrant()];
    for (const [index, request] of requests.entries()) {
      const { plan } = planShare(door, chain.slice(-1), request, now);
      const fields = { id: `share-${index}`, userId: `guest-${index}`, status: 'active' };
      if (plan) chain.push(buildShareGrant(plan.parent, { ...plan.terms, ...fields }));
    }
    return chain;
  }

  function listValidHours(grant) {
    return listValidWindows(grant, { startsAt: now, endsAt: now + 10 * DAY_MS }).flatMap(
      ({ startsAt, endsAt }) =>
        Array.from(
          { length: (endsAt - startsAt) / HOUR_MS },
          (_, index) => startsAt + index * HOUR_MS
        )
    );
  }

  function listExceedingHours(chain) {
    const hoursPerGrant = chain.map(listValidHours);
    return hoursPerGrant
      .slice(1)
      .flatMap((hours, parentIndex) =>
        hours.filter((hour) => !hoursPerGrant[parentIndex].includes(hour))
      );
  }

  it('has no share that is valid when its parent is not', () => {
    const property = fc.property(requestsArbitrary, (requests) => {
      expect(listExceedingHours(buildChain(requests))).toEqual([]);
    });

    fc.assert(property, { seed: 7 });
  });

  it('has no such share after its first grant gets a schedule', () => {
    const property = fc.property(requestsArbitrary, scheduleArbitrary, (requests, schedule) => {
      const [root, ...shares] = buildChain(requests);
      const restrictions = listShareRestrictions(root.id, schedule, shares, now);
      const remainingShares = shares.flatMap((share) => {
        const restriction = restrictions.find((entry) => entry.share === share);
        if (!restriction) return share;
        return restriction.remainingSchedule
          ? { ...share, schedule: restriction.remainingSchedule }
          : [];
      });

      expect(listExceedingHours([{ ...root, schedule }, ...remainingShares])).toEqual([]);
    });

    fc.assert(property, { seed: 7 });
  });
});
