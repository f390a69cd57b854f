import { listLatestGuestInvitations, listPendingInvitations } from './invitations';
import { buildTestGrant } from '../../../../tests/support/builders';

const NOW = 1_000;

function buildGuestGrant(id, fields = {}) {
  return buildTestGrant({
    id,
    status: 'pending',
    bookingId: 'booking-1',
    isMeetingGuest: true,
    ...fields,
  });
}

function listGrantIds(invitations) {
  return invitations.map((invitation) => invitation.map(({ id }) => id));
}

describe('listPendingInvitations', () => {
  it("groups a meeting's grants apart from a share of the same booking", () => {
    const grants = [
      buildGuestGrant('room'),
      buildGuestGrant('share', { isMeetingGuest: false, createdAt: 1 }),
      buildGuestGrant('entrance'),
    ];

    expect(listGrantIds(listPendingInvitations(grants, NOW))).toEqual([
      ['share'],
      ['room', 'entrance'],
    ]);
  });

  it('omits an invitation at its endsAt', () => {
    expect(listPendingInvitations([buildGuestGrant('room', { endsAt: NOW })], NOW)).toEqual([]);
  });
});

describe('listLatestGuestInvitations', () => {
  it('omits the declined invitation of a guest who was invited again', () => {
    const grants = [
      buildGuestGrant('first', { status: 'declined' }),
      buildGuestGrant('second', { createdAt: 1 }),
    ];

    expect(listGrantIds(listLatestGuestInvitations(grants, NOW))).toEqual([['second']]);
  });

  it('starts with the live grant of a guest who lost another door', () => {
    const grants = [buildGuestGrant('entrance', { status: 'revoked' }), buildGuestGrant('room')];

    expect(listGrantIds(listLatestGuestInvitations(grants, NOW))).toEqual([['room', 'entrance']]);
  });
});
