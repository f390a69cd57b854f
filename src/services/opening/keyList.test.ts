import { DAY_MS, HOUR_MS } from '@soleira/domain';

import { findNearestKey, listKeys } from './keyList';
import { buildTestGrant } from '../../../tests/support/builders';

const NOW = Date.parse('2027-03-01T12:00:00Z');

describe('listKeys', () => {
  it.each([
    [true, { startsAt: NOW + DAY_MS }],
    [true, { status: 'used', endedAt: NOW - DAY_MS + 1 }],
    [false, { status: 'used', endedAt: NOW - DAY_MS }],
    [false, { status: 'revoked', endedAt: NOW }],
    [false, { status: 'pending' }],
    [false, { endsAt: NOW }],
  ])('listing is %s for %j', (isListed, fields) => {
    const grant = buildTestGrant(fields);

    expect(listKeys([grant], NOW).includes(grant)).toBe(isListed);
  });

  it('orders the numbers in door names by value', () => {
    const grants = ['Room 10', 'Room 2'].map((doorName) => buildTestGrant({ doorName }));

    expect(listKeys(grants, NOW).map(({ doorName }) => doorName)).toEqual(['Room 2', 'Room 10']);
  });

  it('lists only the next of several bookings of a room', () => {
    const laterKey = buildTestGrant({ bookingId: 'booking-2', startsAt: NOW + DAY_MS });
    const nextKey = buildTestGrant({ bookingId: 'booking-1', startsAt: NOW + HOUR_MS });

    expect(listKeys([laterKey, nextKey], NOW)).toEqual([nextKey]);
  });
});

describe('findNearestKey', () => {
  const locks = [
    { bleId: 'ble-1', doorId: 'door-1' },
    { bleId: 'ble-2', doorId: 'door-2' },
  ];
  const detectedLocks = locks.map(({ bleId }) => ({ bleId, isNearby: true }));

  it('skips a nearer door without a valid key', () => {
    const key = buildTestGrant({ doorId: 'door-2' });

    expect(findNearestKey([key], locks, detectedLocks)).toBe(key);
  });

  it('skips a door whose signal is too weak', () => {
    const weakLock = { bleId: 'ble-1', isNearby: false };

    expect(findNearestKey([buildTestGrant()], locks, [weakLock])).toBeUndefined();
  });

  it('prefers any other key of a door to a single-use key', () => {
    const keys = [buildTestGrant({ type: 'single_use' }), buildTestGrant({ type: 'period' })];

    expect(findNearestKey(keys, locks, detectedLocks).type).toBe('period');
  });
});
