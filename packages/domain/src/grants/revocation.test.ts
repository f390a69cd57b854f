import { getRevocationDelivery } from './revocation';
import { buildTestGrant, parseSaoPauloTime } from '../../../../tests/support/builders';
import { DAY_MS, HOUR_MS } from '../common/time';

const revokedAt = parseSaoPauloTime('2027-03-02T10:00');

function buildRevokedGrant(fields = {}) {
  return buildTestGrant({
    status: 'revoked',
    reducedAt: revokedAt,
    reducedInStateVersion: 3,
    ...fields,
  });
}

describe('getRevocationDelivery', () => {
  it('is delivered once the lock has applied the version', () => {
    expect(getRevocationDelivery(buildRevokedGrant(), 3, revokedAt)).toEqual({
      status: 'delivered',
    });
  });

  it.each([
    ['24 h after the revocation', null, revokedAt + DAY_MS],
    ["the grant's earlier end", revokedAt + HOUR_MS, revokedAt + HOUR_MS],
  ])('is pending until %s', (_label, endsAt, offlineAccessEndsAt) => {
    const delivery = getRevocationDelivery(buildRevokedGrant({ endsAt }), 2, revokedAt);

    expect(delivery).toEqual({ status: 'pending', offlineAccessEndsAt });
  });

  it.each([
    ['every token has expired', { reducedAt: revokedAt - DAY_MS }],
    ['the invitation was never accepted', { reducedInStateVersion: null }],
    ['the grant starts after every token expires', { startsAt: revokedAt + DAY_MS }],
  ])('is null when %s', (_label, fields) => {
    expect(getRevocationDelivery(buildRevokedGrant(fields), 2, revokedAt)).toBeNull();
  });
});
