import { advanceLockState, buildInitialLockState, DAY_MS } from '@soleira/domain';

import { selectStateEntries } from './stateEntries';

/** Reduces `grantCount` grants at time 1000 and revokes one device at time 2000. */
function buildState(grantCount) {
  const reducedGrants = Array.from({ length: grantCount }, (_, index) => ({
    grantId: `grant-${index}`,
    minRevision: 1,
  }));
  const state = advanceLockState(
    buildInitialLockState('door-1', 'space-1'),
    { reducedGrants },
    1000
  );
  return advanceLockState(state, { revokedDeviceIds: ['device-1'] }, 2000);
}

describe('selectStateEntries', () => {
  it('keeps 500 entries', () => {
    const entries = selectStateEntries(buildState(499), 2000);

    expect([entries.minIssuedAt, entries.reducedGrants.length]).toEqual([0, 499]);
  });

  it('replaces the oldest of 501 entries with minIssuedAt', () => {
    expect(selectStateEntries(buildState(500), 2000)).toEqual({
      minIssuedAt: 1001,
      reducedGrants: [],
      revokedDeviceIds: ['device-1'],
    });
  });

  it('omits expired entries', () => {
    expect(selectStateEntries(buildState(500), 1000 + DAY_MS)).toEqual({
      minIssuedAt: 0,
      reducedGrants: [],
      revokedDeviceIds: ['device-1'],
    });
  });
});
