import { createBookingScenario, insertMeetingGuest, parseClock } from './bookingScenario';
import { expectRefusal } from '../../support/testServer';

async function setUpBooking() {
  const scenario = await createBookingScenario();
  const bookingId = await scenario.bookRoom('14:00-16:00');

  function endAt(clock) {
    scenario.server.setTime(parseClock(clock));
    return scenario.server.callAs(scenario.member, 'endBooking', { bookingId });
  }
  return { ...scenario, bookingId, endAt };
}

describe('endBooking of 14:00-16:00', () => {
  it.each(['14:40', '15:00'])('at %s frees the slots from 15:00', async (clock) => {
    const { endAt, listTakenClocks } = await setUpBooking();

    await endAt(clock);

    expect(await listTakenClocks()).toEqual(['14:00', '14:30']);
  });

  it('completes the booking at the time of the first request', async () => {
    const { server, bookingId, endAt } = await setUpBooking();

    await endAt('14:40');
    await endAt('14:41');

    expect(await server.readDocument('bookings', bookingId)).toMatchObject({
      status: 'completed',
      endsAt: parseClock('14:40'),
    });
  });

  it('refunds nothing', async () => {
    const { endAt, readBalance } = await setUpBooking();

    await endAt('14:40');

    expect(await readBalance()).toBe(480);
  });

  it("ends the booker's and the guests' grants with a new revision", async () => {
    const scenario = await setUpBooking();
    await insertMeetingGuest(scenario);

    await scenario.endAt('14:40');

    const grants = await scenario.server.listDocuments('grants');
    const expected = { endsAt: parseClock('14:40'), revision: 1, reducedInStateVersion: 1 };
    expect(grants.filter((grant) => grant.bookingId)).toMatchObject(Array(3).fill(expected));
  });

  it('notifies a guest with two grants once', async () => {
    const scenario = await setUpBooking();
    const { guest } = await insertMeetingGuest(scenario);

    await scenario.endAt('14:40');

    expect(await scenario.listUserDocuments('notifications', guest)).toMatchObject([
      { title: 'Meeting ended early' },
    ]);
  });

  it('is refused before the start', async () => {
    const { endAt } = await setUpBooking();

    await expectRefusal(endAt('13:59'), 'failed-precondition', 'booking_not_started');
  });
});
