import { createBookingScenario, insertMeetingGuest, parseClock } from './bookingScenario';
import { insertShare, insertUser } from '../../../dev/fixtures/documents';
import { expectRefusal } from '../../support/testServer';

async function setUpBooking(options) {
  const scenario = await createBookingScenario(options);
  const { server, member } = scenario;
  const bookingId = await scenario.bookRoom('10:00-11:00');
  server.setTime(parseClock('10:50'));
  return {
    ...scenario,
    bookingId,
    extendTo: (clock) =>
      server.callAs(member, 'extendBooking', { bookingId, endsAt: parseClock(clock) }),
    readGrantEnd: async (grant) => (await server.readDocument('grants', grant.id)).endsAt,
  };
}

describe('extendBooking', () => {
  it('takes the added slots', async () => {
    const { extendTo, listTakenClocks } = await setUpBooking();

    await extendTo('12:00');

    expect(await listTakenClocks()).toEqual(['10:00', '10:30', '11:00', '11:30']);
  });

  it('charges the added time once when repeated', async () => {
    const { extendTo, readBalance } = await setUpBooking();

    await extendTo('11:30');
    await extendTo('11:30');

    expect(await readBalance()).toBe(510);
  });

  it("extends the booker's and the meeting guest's grants", async () => {
    const scenario = await setUpBooking();
    const { bookerGrant, roomShare, entranceShare } = await insertMeetingGuest(scenario);

    await scenario.extendTo('12:00');

    const ends = await Promise.all(
      [bookerGrant, roomShare, entranceShare].map(scenario.readGrantEnd)
    );
    expect(ends).toEqual(Array(3).fill(parseClock('12:00')));
  });

  it("limits a guest's entrance grant to the end of its parent", async () => {
    const scenario = await setUpBooking();
    const parentFields = { type: 'period', endsAt: parseClock('11:30') };
    const { entranceShare } = await insertMeetingGuest(scenario, parentFields);

    await scenario.extendTo('12:00');

    expect(await scenario.readGrantEnd(entranceShare)).toBe(parseClock('11:30'));
  });

  it('keeps the end of an ordinary share', async () => {
    const { server, extendTo, readGrantEnd, listUserDocuments } = await setUpBooking();
    const [bookerGrant] = await listUserDocuments('grants');
    const share = await insertShare(server, bookerGrant, await insertUser(server), {
      type: 'period',
    });

    await extendTo('12:00');

    expect(await readGrantEnd(share)).toBe(parseClock('11:00'));
  });

  it('notifies a guest with two grants once', async () => {
    const scenario = await setUpBooking();
    const { guest } = await insertMeetingGuest(scenario);

    await scenario.extendTo('12:00');

    expect(await scenario.listUserDocuments('notifications', guest)).toMatchObject([
      { title: 'Meeting extended', body: expect.stringContaining('10:00 – 12:00') },
    ]);
  });

  it('refuses a taken slot', async () => {
    const { manager, bookRoom, extendTo } = await setUpBooking();
    await bookRoom('11:30-12:30', { caller: manager });

    await expectRefusal(extendTo('12:00'), 'already-exists', 'slot_taken');
  });

  it('refuses a charge above the balance', async () => {
    const { extendTo } = await setUpBooking({ creditMinutes: 60 });

    await expectRefusal(extendTo('11:30'), 'failed-precondition', 'insufficient_credits');
  });

  it('refuses a total above 8 hours', async () => {
    const { extendTo } = await setUpBooking();

    await expectRefusal(extendTo('18:30'), 'invalid-argument', 'invalid_duration');
  });

  it('refuses a suspended member', async () => {
    const { extendTo, updateMembership } = await setUpBooking();
    await updateMembership({ status: 'suspended' });

    await expectRefusal(extendTo('11:30'), 'permission-denied', 'membership_suspended');
  });
});
