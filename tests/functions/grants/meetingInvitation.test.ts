import { createMeetingScenario, openEachDoor } from './meetingScenario';
import { insertGrant, insertUser } from '../../../dev/fixtures/documents';
import { parseClock } from '../bookings/bookingScenario';

/** The guest accepts and fetches tokens on the day before the meeting, then stays offline. */
async function createOfflineGuestScenario() {
  const scenario = await createMeetingScenario();
  scenario.server.setTime(parseClock('18:00', '2027-03-01'));
  await scenario.respondInvitation(await scenario.inviteGuest(), 'accept');
  return { ...scenario, cachedKeys: await scenario.fetchMeetingKeys(scenario.guest) };
}

describe('a meeting invitation', () => {
  it.each([
    ['accept', 'active'],
    ['decline', 'declined'],
  ])('applies one %s to every door', async (response, status) => {
    const { inviteGuest, respondInvitation, listGuestGrants } = await createMeetingScenario();

    await respondInvitation(await inviteGuest(), response);

    expect(await listGuestGrants()).toMatchObject([{ status }, { status }]);
  });

  it('is revoked whole', async () => {
    const { server, member, inviteGuest, listGuestGrants } = await createMeetingScenario();

    await server.callAs(member, 'revokeGrant', { grantId: await inviteGuest() });

    expect(await listGuestGrants()).toMatchObject([{ status: 'revoked' }, { status: 'revoked' }]);
  });

  it.each([
    ['09:49', 'outside_window'],
    ['09:50', 'opened'],
  ])('at %s gives an offline guest %s at the entrance and the room', async (clock, expected) => {
    const { server, cachedKeys } = await createOfflineGuestScenario();

    server.setTime(parseClock(clock));

    expect(await openEachDoor(cachedKeys)).toEqual([expected, expected]);
  });

  it('is refused by locks that know that the booking ended early', async () => {
    const { server, member, roomDoor, booking, cachedKeys, fetchMeetingKeys, relayRecords } =
      await createOfflineGuestScenario();
    await insertGrant(server, member, roomDoor);
    server.setTime(parseClock('10:20'));

    await server.callAs(member, 'endBooking', { bookingId: booking.id });
    for (const key of await fetchMeetingKeys(member))
      await relayRecords(member, key, key.simulator);

    expect(await openEachDoor(cachedKeys)).toEqual(['grant_reduced', 'grant_reduced']);
  });
});

describe.each([
  ['extendBooking', '10:20', { endsAt: parseClock('12:00') }, { endsAt: parseClock('12:00') }],
  ['endBooking', '10:20', {}, { endsAt: parseClock('10:20') }],
  ['cancelBooking', '09:00', {}, { status: 'revoked' }],
])('%s with an accepted and a pending guest', (callableName, clock, fields, expectedFields) => {
  /** Returns each guest's documents of `collectionName` after the change. */
  async function changeBooking(collectionName) {
    const { server, member, guest, booking, inviteGuest, respondInvitation, listUserDocuments } =
      await createMeetingScenario();
    const pendingGuest = await insertUser(server);
    await respondInvitation(await inviteGuest(), 'accept');
    await inviteGuest({ inviteePhone: pendingGuest.phone });
    server.setTime(parseClock(clock));
    await server.callAs(member, callableName, { bookingId: booking.id, ...fields });
    return Promise.all(
      [guest, pendingGuest].map((user) => listUserDocuments(collectionName, user))
    );
  }

  it('changes both keys of each guest', async () => {
    const grantsPerGuest = await changeBooking('grants');

    expect(grantsPerGuest.flat()).toMatchObject(Array(4).fill(expectedFields));
  });

  it('notifies each guest once', async () => {
    const notificationsPerGuest = await changeBooking('notifications');

    const changeCounts = notificationsPerGuest.map(
      (notifications) => notifications.filter(({ topic }) => topic.startsWith('key_')).length
    );
    expect(changeCounts).toEqual([1, 1]);
  });
});
