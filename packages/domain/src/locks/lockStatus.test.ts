import { buildLock } from './lock';
import { getLockStatus, listPendingSettings } from './lockStatus';
import { MINUTE_MS } from '../common/time';

const NOW = 10 * MINUTE_MS;

describe('getLockStatus', () => {
  it.each([
    ['setup_incomplete', { setupCompletedAt: null }],
    ['online', { wifiConnected: true, lastPolledAt: NOW - 5 * MINUTE_MS + 1 }],
    ['offline', { wifiConnected: true, lastPolledAt: NOW - 5 * MINUTE_MS, lastSeenAt: NOW }],
    ['online', { lastSeenAt: NOW - MINUTE_MS }],
    ['bluetooth_only', { lastSeenAt: NOW - 5 * MINUTE_MS }],
  ])('returns %s for %o', (expectedStatus, fields) => {
    expect(getLockStatus(buildLock({ setupCompletedAt: 0, ...fields }), NOW)).toBe(expectedStatus);
  });
});

describe('listPendingSettings', () => {
  it('lists the settings that differ from the reported ones', () => {
    expect(listPendingSettings(buildLock({ pulseMs: 800, standbyLight: 'dim' }))).toEqual([
      'pulseMs',
      'standbyLight',
    ]);
  });
});
