import { createBookingScenario, parseClock } from './bookingScenario';

async function readStatusAfterJob(server, bookingId, clock) {
  server.setTime(parseClock(clock));
  await server.runJob('completeBookings');
  return (await server.readDocument('bookings', bookingId)).status;
}

describe('completeBookings', () => {
  it.each([
    ['10:59:59', 'confirmed'],
    ['11:00:00', 'completed'],
  ])('at %s leaves a booking that ends at 11:00 %s', async (clock, expected) => {
    const { server, bookRoom } = await createBookingScenario();
    const bookingId = await bookRoom('10:00-11:00');

    expect(await readStatusAfterJob(server, bookingId, clock)).toBe(expected);
  });

  it('leaves a cancelled booking cancelled', async () => {
    const { server, member, bookRoom } = await createBookingScenario();
    const bookingId = await bookRoom('10:00-11:00');
    await server.callAs(member, 'cancelBooking', { bookingId });

    expect(await readStatusAfterJob(server, bookingId, '12:00')).toBe('cancelled');
  });
});
