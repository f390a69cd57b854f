import {
  createBookingScenario,
  insertMeetingGuest,
  parseClock,
  parseInterval,
} from './bookingScenario';
import { insertGrant } from '../../../dev/fixtures/documents';
import {
  buildDoorBookingGrants,
  listDoorBookingGrants,
} from '../../../functions/src/bookings/doorBookingGrants';
import { runTransaction } from '../../../functions/src/runtime/transaction';

describe('buildDoorBookingGrants', () => {
  it('builds a grant for each booking that has neither ended nor been cancelled', async () => {
    const { server, room, member, bookRoom } = await createBookingScenario();
    await bookRoom('08:00-09:00');
    const bookingId = await bookRoom('10:00-11:00');
    await server.callAs(member, 'cancelBooking', { bookingId: await bookRoom('14:00-15:00') });
    server.setTime(parseClock('10:15'));
    const door = { id: 'side-door', name: 'Side door', roomId: room.id };

    const grants = await runTransaction(server, (scope) => buildDoorBookingGrants(scope, door));

    expect(grants).toMatchObject([
      { doorId: door.id, userId: member.userId, bookingId, ...parseInterval('09:50-11:00') },
    ]);
  });
});

describe('listDoorBookingGrants', () => {
  it("lists the door's booker grants and their shares, but no membership grant", async () => {
    const scenario = await createBookingScenario();
    const { server, door, manager } = scenario;
    await scenario.bookRoom('10:00-11:00');
    const { bookerGrant, roomShare } = await insertMeetingGuest(scenario);
    await insertGrant(server, manager, door);

    const grants = await runTransaction(server, (scope) => listDoorBookingGrants(scope, door.id));

    expect(grants.map(({ id }) => id).sort()).toEqual([bookerGrant.id, roomShare.id].sort());
  });
});
