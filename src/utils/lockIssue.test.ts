import { buildLock, HOUR_MS } from '@soleira/domain';

import { findLockIssue } from './lockIssue';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const SILENT_SINCE = NOW - HOUR_MS;

function buildInstalledLock(fields) {
  const identity = { id: 'lock-1', spaceId: 'space-1', serial: 'SL12345678', bleId: 'ble-1' };
  return buildLock({
    ...identity,
    firmware: '1.0.0',
    createdAt: 0,
    setupCompletedAt: 0,
    ...fields,
  });
}

describe('findLockIssue', () => {
  it.each([
    [null, 'a lock that polls', { wifiConnected: true, lastPolledAt: NOW }],
    [null, 'a lock without Wi-Fi that no phone has reached lately', { lastSeenAt: SILENT_SINCE }],
    ['offline', 'a lock that stopped polling', { lastPolledAt: SILENT_SINCE }],
    ['jammed', 'a jammed lock that is also offline', { lastPolledAt: SILENT_SINCE, jammedAt: 1 }],
    ['setup_incomplete', 'a lock that was never saved', { setupCompletedAt: null }],
  ])('returns %s for %s', (expectedIssue, _description, fields) => {
    expect(findLockIssue(buildInstalledLock(fields), NOW)).toBe(expectedIssue);
  });
});
