import { randomUUID } from 'node:crypto';

import { expectRefusal } from '../../support/testServer';
import { createBookingScenario, parseClock, parseInterval } from '../bookings/bookingScenario';

async function setUpRoom() {
  const scenario = await createBookingScenario();
  const { server, room, manager } = scenario;

  function blockRoom(fields) {
    const request = { requestId: randomUUID(), roomId: room.id, reason: 'Painting', ...fields };
    return server.callAs(manager, 'blockRoom', request);
  }
  return { ...scenario, blockRoom };
}

describe('blockRoom', () => {
  it('makes a booking of its slots fail', async () => {
    const { blockRoom, bookRoom } = await setUpRoom();

    await blockRoom(parseInterval('10:00-12:00'));

    await expectRefusal(bookRoom('11:30-12:30'), 'already-exists', 'slot_taken');
  });

  it('cancels an overlapping booking with a refund, even after the cutoff', async () => {
    const { server, blockRoom, bookRoom } = await setUpRoom();
    const bookingId = await bookRoom('09:30-10:30');
    server.setTime(parseClock('09:00'));

    await blockRoom(parseInterval('10:00-12:00'));

    expect(await server.readDocument('bookings', bookingId)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'Painting',
      creditMinutesRefunded: 60,
    });
  });

  it('keeps only its own slots of a cancelled booking', async () => {
    const { blockRoom, bookRoom, listTakenClocks } = await setUpRoom();
    await bookRoom('09:00-12:00');

    await blockRoom(parseInterval('10:00-11:00'));

    expect(await listTakenClocks()).toEqual(['10:00', '10:30']);
  });

  it('does not cancel adjacent bookings', async () => {
    const { blockRoom, bookRoom } = await setUpRoom();
    await bookRoom('09:00-10:00');
    await bookRoom('12:00-13:00');

    expect(await blockRoom(parseInterval('10:00-12:00'))).toMatchObject({
      cancelledBookingCount: 0,
    });
  });

  it('can start in the slot in which a booking was ended early', async () => {
    const { server, member, blockRoom, bookRoom, listTakenClocks } = await setUpRoom();
    const bookingId = await bookRoom('10:00-12:00');
    server.setTime(parseClock('10:10'));
    await server.callAs(member, 'endBooking', { bookingId });

    await blockRoom(parseInterval('10:00-11:00'));

    expect(await listTakenClocks()).toEqual(['10:00', '10:30']);
  });

  it('leaves no simultaneous booking confirmed', async () => {
    const { server, blockRoom, bookRoom } = await setUpRoom();

    await Promise.allSettled([blockRoom(parseInterval('10:00-12:00')), bookRoom('10:00-11:00')]);

    const bookings = await server.listDocuments('bookings');
    expect(bookings.filter(({ status }) => status === 'confirmed')).toEqual([]);
  });

  it('takes every slot of 14 days', async () => {
    const { blockRoom, listTakenClocks } = await setUpRoom();

    await blockRoom({ startsAt: parseClock('10:00'), endsAt: parseClock('10:00', '2027-03-16') });

    expect(await listTakenClocks()).toHaveLength(14 * 48);
  });

  it('logs a repeated request once', async () => {
    const { server, blockRoom } = await setUpRoom();
    const request = { requestId: randomUUID(), ...parseInterval('10:00-12:00') };

    await blockRoom(request);
    await blockRoom(request);

    expect(await server.listDocuments('auditEntries')).toMatchObject([{ action: 'room_blocked' }]);
  });

  it('refuses an overlap with another block', async () => {
    const { blockRoom } = await setUpRoom();
    await blockRoom(parseInterval('10:00-12:00'));

    await expectRefusal(blockRoom(parseInterval('11:30-13:00')), 'already-exists', 'block_overlap');
  });
});

describe('unblockRoom', () => {
  it("frees the block's slots and no others", async () => {
    const { server, manager, blockRoom, listTakenClocks } = await setUpRoom();
    const { blockId } = await blockRoom(parseInterval('10:00-12:00'));
    await blockRoom(parseInterval('12:00-12:30'));

    await server.callAs(manager, 'unblockRoom', { blockId });

    expect(await listTakenClocks()).toEqual(['12:00']);
  });

  it('succeeds when repeated', async () => {
    const { server, manager, blockRoom } = await setUpRoom();
    const { blockId } = await blockRoom(parseInterval('10:00-12:00'));
    await server.callAs(manager, 'unblockRoom', { blockId });

    expect(await server.callAs(manager, 'unblockRoom', { blockId })).toEqual({});
  });
});
