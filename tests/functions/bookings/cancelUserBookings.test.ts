import { createBookingScenario, parseInterval } from './bookingScenario';
import { insertBooking } from '../../../dev/fixtures/bookings';
import { insertMembership, insertRoom, insertSpace } from '../../../dev/fixtures/documents';
import { cancelUserBookings } from '../../../functions/src/bookings/cancelUserBookings';

async function setUpTwoSpaces() {
  const scenario = await createBookingScenario();
  const { server, manager, member, bookRoom } = scenario;
  const otherSpace = await insertSpace(server);
  const { booking: otherSpaceBooking } = await insertBooking(
    server,
    await insertMembership(server, otherSpace, member),
    await insertRoom(server, otherSpace),
    parseInterval('10:00-11:00')
  );
  const bookingId = await bookRoom('10:00-11:00');
  await bookRoom('12:00-13:00', { caller: manager });

  async function listCancelledIds() {
    const bookings = await server.listDocuments('bookings');
    return bookings
      .filter(({ status }) => status === 'cancelled')
      .map(({ id }) => id)
      .sort();
  }
  return { ...scenario, bookingId, otherSpaceBooking, listCancelledIds };
}

describe('cancelUserBookings', () => {
  it("with spaceId cancels only that user's bookings in that space", async () => {
    const { server, space, manager, member, bookingId, listCancelledIds } = await setUpTwoSpaces();

    await cancelUserBookings(
      { ...server, caller: manager },
      { userId: member.userId, spaceId: space.id }
    );

    expect(await listCancelledIds()).toEqual([bookingId]);
  });

  it("without spaceId cancels that user's bookings in every space", async () => {
    const { server, member, bookingId, otherSpaceBooking, listCancelledIds } =
      await setUpTwoSpaces();

    await cancelUserBookings({ ...server, caller: member }, { userId: member.userId });

    expect(await listCancelledIds()).toEqual([bookingId, otherSpaceBooking.id].sort());
  });
});
