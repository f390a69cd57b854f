import { wasAccessWithdrawn } from './withdrawal';
import { buildTestGrant } from '../../../../tests/support/builders';

describe('wasAccessWithdrawn at time 100', () => {
  it.each([
    [false, 'never reduced', {}],
    [true, 'revoked before', { status: 'revoked', reducedAt: 50, endedAt: 50 }],
    [false, 'revoked afterwards', { status: 'revoked', reducedAt: 150, endedAt: 150 }],
    [true, 'suspended before', { suspendedUserIds: ['user-1'], reducedAt: 50 }],
    [true, 'shortened to end before', { endsAt: 80, reducedAt: 50 }],
    [
      false,
      'shortened to end afterwards',
      { status: 'expired', endsAt: 120, endedAt: 120, reducedAt: 50 },
    ],
  ])('is %s for a grant that was %s', (expected, _label, fields) => {
    expect(wasAccessWithdrawn(buildTestGrant(fields), 100)).toBe(expected);
  });
});
