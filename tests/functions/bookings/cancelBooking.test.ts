import { createBookingScenario, insertMeetingGuest, parseClock } from './bookingScenario';
import { expectRefusal } from '../../support/testServer';

async function setUpBooking() {
  const scenario = await createBookingScenario();
  const bookingId = await scenario.bookRoom('10:00-11:00');
  scenario.server.advanceTime(1000);
  const cancelAs = (caller, reason) =>
    scenario.server.callAs(caller, 'cancelBooking', { bookingId, reason });
  return { ...scenario, bookingId, cancelAs };
}

describe('cancelBooking by the booker', () => {
  it.each([
    ['08:00:00', 60],
    ['08:00:01', 0],
  ])('of a 10:00 booking at %s refunds %d minutes', async (clock, refundedMinutes) => {
    const { server, member, cancelAs, readBalance } = await setUpBooking();
    server.setTime(parseClock(clock));

    expect(await cancelAs(member)).toEqual({ refundedMinutes });
    expect(await readBalance()).toBe(540 + refundedMinutes);
  });

  it("refunds what was charged after the room's rate has changed", async () => {
    const { server, room, manager, member, cancelAs } = await setUpBooking();
    await server.callAs(manager, 'updateRoom', { roomId: room.id, creditsPerHour: 5 });

    expect(await cancelAs(member)).toEqual({ refundedMinutes: 60 });
  });

  it("leaves the next booker's slots taken when repeated", async () => {
    const { manager, member, cancelAs, bookRoom, listTakenClocks } = await setUpBooking();
    await cancelAs(member);
    await bookRoom('10:00-11:00', { caller: manager });

    await cancelAs(member);

    expect(await listTakenClocks()).toEqual(['10:00', '10:30']);
  });

  it("revokes the booker's and the guests' grants only", async () => {
    const scenario = await setUpBooking();
    const { bookerGrant, roomShare, entranceShare } = await insertMeetingGuest(scenario);

    await scenario.cancelAs(scenario.member);

    const grants = await scenario.server.listDocuments('grants');
    const revokedIds = grants.filter(({ status }) => status === 'revoked').map(({ id }) => id);
    expect(revokedIds.sort()).toEqual([bookerGrant.id, roomShare.id, entranceShare.id].sort());
  });

  it("adds the grant to the door's LockState", async () => {
    const { server, door, member, cancelAs, listUserDocuments } = await setUpBooking();
    const [grant] = await listUserDocuments('grants');

    await cancelAs(member);

    expect(await server.readDocument('lockStates', door.id)).toMatchObject({
      reducedGrants: [{ grantId: grant.id, minRevision: 1 }],
    });
  });

  it('notifies a guest with two grants once', async () => {
    const scenario = await setUpBooking();
    const { guest } = await insertMeetingGuest(scenario);

    await scenario.cancelAs(scenario.member);

    expect(await scenario.listUserDocuments('notifications', guest)).toMatchObject([
      { topic: 'key_revoked', title: 'Meeting cancelled' },
    ]);
    expect(scenario.server.smsMessages).toEqual([]);
  });

  it('sends an SMS to a guest with no signed-in device', async () => {
    const scenario = await setUpBooking();
    const { guest } = await insertMeetingGuest(scenario);
    await scenario.server.collections.devices.doc(guest.deviceId).delete();

    await scenario.cancelAs(scenario.member);

    expect(scenario.server.smsMessages).toEqual([
      { phone: guest.phone, text: expect.stringContaining('Casa Paulista: Meeting cancelled') },
    ]);
  });

  it.each([
    ['10:00', 'booking_started'],
    ['11:00', 'booking_completed'],
  ])('at %s is refused with %s', async (clock, reason) => {
    const { server, member, cancelAs } = await setUpBooking();
    server.setTime(parseClock(clock));

    await expectRefusal(cancelAs(member), 'failed-precondition', reason);
  });
});

describe('cancelBooking by someone else', () => {
  it('refunds in full when a manager cancels after the start', async () => {
    const { server, manager, cancelAs, readBalance } = await setUpBooking();
    server.setTime(parseClock('10:20'));

    await cancelAs(manager);

    expect(await readBalance()).toBe(600);
  });

  it("notifies the booker of the manager's reason", async () => {
    const { manager, cancelAs, listUserDocuments } = await setUpBooking();

    await cancelAs(manager, 'Water leak');

    expect((await listUserDocuments('notifications')).at(-1)).toMatchObject({
      title: 'Booking cancelled by your space',
      body: 'Ipê Room · Tue, 2 Mar · 10:00 – 11:00\nReason: Water leak\n1 h of credit refunded.',
    });
  });

  it("logs the manager's action", async () => {
    const { server, manager, member, cancelAs } = await setUpBooking();

    await cancelAs(manager, 'Water leak');

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'booking_cancelled', actorId: manager.userId, targetUserId: member.userId },
    ]);
  });
});
