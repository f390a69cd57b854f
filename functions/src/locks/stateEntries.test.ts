import { advanceLockState, buildInitialLockState, DAY_MS, MINUTE_MS } from '@soleira/domain';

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

describe('advanceLockState', () => {
  it('stores the latest 1,000 reductions', () => {
    const { reducedGrants } = buildState(20_000);

    expect([reducedGrants.length, reducedGrants.at(-1).grantId]).toEqual([1000, 'grant-19999']);
  });
});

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

  it('covers with minIssuedAt the entries that the document dropped', () => {
    expect(selectStateEntries(buildState(20_000), 2000).minIssuedAt).toBe(1001);
  });

  it('keeps an entry for the lifetime of a token issued while it was being committed', () => {
    const tokenExpiresAt = 1000 + MINUTE_MS + DAY_MS;

    expect(selectStateEntries(buildState(1), tokenExpiresAt).reducedGrants).toHaveLength(1);
  });

  it('omits expired entries', () => {
    expect(selectStateEntries(buildState(500), 1000 + DAY_MS + 5 * MINUTE_MS)).toEqual({
      minIssuedAt: 0,
      reducedGrants: [],
      revokedDeviceIds: ['device-1'],
    });
  });
});
