import {
  findNextValidTime,
  getGrantDenialReason,
  hasGrantEndedRecently,
  listValidWindows,
} from './validity';
import { buildTestGrant, parseSaoPauloTime } from '../../../../tests/support/builders';

const now = parseSaoPauloTime('2027-03-02T10:00');
const tuesdayNight = { weekdays: [2], startMinute: 22 * 60, endMinute: 2 * 60 };

describe('getGrantDenialReason', () => {
  it.each([
    [{}, null],
    [{ startsAt: now }, null],
    [{ startsAt: now + 1 }, 'grant_not_started'],
    [{ endsAt: now + 1 }, null],
    [{ endsAt: now }, 'grant_expired'],
    [{ usesLeft: 1 }, null],
    [{ usesLeft: 0 }, 'grant_used'],
    [{ status: 'pending' }, 'grant_pending'],
    [{ status: 'revoked', endsAt: now }, 'grant_revoked'],
    [{ suspendedUserIds: ['user-2'] }, 'membership_suspended'],
  ])('for a grant with %j returns %s', (fields, expectedReason) => {
    expect(getGrantDenialReason(buildTestGrant(fields), now)).toBe(expectedReason);
  });

  it.each([
    ['Tuesday 01:00', '2027-03-02T01:00', 'grant_outside_schedule'],
    ['Tuesday 22:00', '2027-03-02T22:00', null],
    ['Wednesday 01:00', '2027-03-03T01:00', null],
    ['Wednesday 02:00', '2027-03-03T02:00', 'grant_outside_schedule'],
  ])('applies a Tuesday 22:00–02:00 schedule on %s', (_label, localTime, expectedReason) => {
    const grant = buildTestGrant({ schedule: tuesdayNight });

    expect(getGrantDenialReason(grant, parseSaoPauloTime(localTime))).toBe(expectedReason);
  });
});

describe('listValidWindows', () => {
  it('follows the wall clock on a daylight-saving change day', () => {
    const schedule = { weekdays: [0], startMinute: 9 * 60, endMinute: 10 * 60 };
    const grant = buildTestGrant({ schedule, timezone: 'Europe/Lisbon' });

    const windows = listValidWindows(grant, {
      startsAt: Date.parse('2027-03-27T12:00Z'),
      endsAt: Date.parse('2027-03-28T12:00Z'),
    });

    expect(windows).toEqual([
      { startsAt: Date.parse('2027-03-28T08:00Z'), endsAt: Date.parse('2027-03-28T09:00Z') },
    ]);
  });
});

describe('findNextValidTime', () => {
  it('returns the start of the next scheduled window', () => {
    const grant = buildTestGrant({ schedule: tuesdayNight });

    expect(findNextValidTime(grant, now)).toBe(parseSaoPauloTime('2027-03-02T22:00'));
  });

  it('returns null when the grant ends before its next window', () => {
    const grant = buildTestGrant({ schedule: tuesdayNight, endsAt: now + 1 });

    expect(findNextValidTime(grant, now)).toBeNull();
  });
});

describe('hasGrantEndedRecently', () => {
  it.each([
    ['2027-03-01T10:01', true],
    ['2027-03-01T10:00', false],
  ])('for a grant used at %s returns %s a day later', (localTime, expected) => {
    const grant = buildTestGrant({ status: 'used', endedAt: parseSaoPauloTime(localTime) });

    expect(hasGrantEndedRecently(grant, now)).toBe(expected);
  });
});
