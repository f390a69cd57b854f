import { createMeetingScenario, openEachDoor } from './meetingScenario';
import { insertGrant } from '../../../dev/fixtures/documents';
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

  it('is revoked when the booking is cancelled', async () => {
    const { server, member, booking, inviteGuest, listGuestGrants } = await createMeetingScenario();
    await inviteGuest();

    await server.callAs(member, 'cancelBooking', { bookingId: booking.id });

    expect(await listGuestGrants()).toMatchObject([{ status: 'revoked' }, { status: 'revoked' }]);
  });

  it('follows an extension of the booking', async () => {
    const { server, member, booking, inviteGuest, listGuestGrants } = await createMeetingScenario();
    const endsAt = parseClock('12:00');
    await inviteGuest();

    await server.callAs(member, 'extendBooking', { bookingId: booking.id, endsAt });

    expect(await listGuestGrants()).toMatchObject([{ endsAt }, { endsAt }]);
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
