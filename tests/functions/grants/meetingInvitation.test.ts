import { createMeetingScenario, openEachDoor } from './meetingScenario';
import { insertGrant, insertMembership, insertUser } from '../../../dev/fixtures/documents';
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

describe('a door that joins the room of a meeting', () => {
  /** The guest has a pending invitation, and the room's door has left the room. */
  async function createDetachedDoorScenario() {
    const scenario = await createMeetingScenario();
    const { server, manager, roomDoor, inviteGuest, listGuestGrants } = scenario;
    const updateDoor = (fields) =>
      server.callAs(manager, 'updateDoor', { doorId: roomDoor.id, ...fields });
    const listLiveGuestGrants = async () =>
      (await listGuestGrants()).filter(({ status }) => status !== 'revoked');
    await inviteGuest();
    await updateDoor({ roomId: null });
    const [entranceShare] = await listLiveGuestGrants();

    return {
      ...scenario,
      listLiveGuestGrants,
      acceptInvitation: () => scenario.respondInvitation(entranceShare.id, 'accept'),
      attachDoor: (fields) => updateDoor({ roomId: roomDoor.roomId, ...fields }),
    };
  }

  it.each([
    ['acceptInvitation', 'attachDoor'],
    ['attachDoor', 'acceptInvitation'],
  ])('opens for a guest when %s precedes %s', async (...actionNames) => {
    const scenario = await createDetachedDoorScenario();
    const { server, guest, fetchMeetingKeys } = scenario;

    for (const name of actionNames) await scenario[name]();
    server.setTime(parseClock('10:00'));

    expect(await openEachDoor(await fetchMeetingKeys(guest))).toEqual(['opened', 'opened']);
  });

  it('gives a guest no key if it does not allow sharing', async () => {
    const { door, attachDoor, listLiveGuestGrants } = await createDetachedDoorScenario();

    await attachDoor({ allowsSharing: false });

    expect(await listLiveGuestGrants()).toMatchObject([{ doorId: door.id }]);
  });

  it('gives no second key to a guest who holds it as an entrance', async () => {
    const { door, attachDoor, listLiveGuestGrants } = await createDetachedDoorScenario();

    await attachDoor({ doorId: door.id });

    expect(await listLiveGuestGrants()).toHaveLength(1);
  });

  it.each(['member', 'guest'])('issues no token while the %s is suspended', async (personName) => {
    const scenario = await createDetachedDoorScenario();
    const { server, space, manager, guest } = scenario;
    await insertMembership(server, space, guest);
    await scenario.acceptInvitation();
    const { userId } = scenario[personName];
    await server.callAs(manager, 'updateMembership', {
      spaceId: space.id,
      userId,
      status: 'suspended',
    });

    await scenario.attachDoor();
    server.setTime(parseClock('10:00'));

    expect((await server.callAs(guest, 'issueOpenTokens')).tokens).toEqual([]);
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
