import { randomUUID } from 'node:crypto';

import { createBookingScenario, parseInterval } from './bookingScenario';
import { insertDoor, insertRoom } from '../../../dev/fixtures/documents';
import { expectRefusal } from '../../support/testServer';

describe('createBooking', () => {
  it('stores a confirmed booking', async () => {
    const { server, member, bookRoom } = await createBookingScenario();

    const bookingId = await bookRoom('10:00-11:00');

    expect(await server.readDocument('bookings', bookingId)).toMatchObject({
      ...parseInterval('10:00-11:00'),
      userId: member.userId,
      status: 'confirmed',
      creditMinutesCharged: 60,
    });
  });

  it.each([
    [1, 540],
    [3, 420],
    [0, 600],
  ])('at rate %d leaves %d of 600 minutes after one hour', async (creditsPerHour, expected) => {
    const { bookRoom, readBalance } = await createBookingScenario({
      roomFields: { creditsPerHour },
    });

    await bookRoom('10:00-11:00');

    expect(await readBalance()).toBe(expected);
  });

  it('records the room and the time in the ledger', async () => {
    const { bookRoom, listUserDocuments } = await createBookingScenario();

    const bookingId = await bookRoom('10:00-11:00');

    expect((await listUserDocuments('creditEntries')).at(-1)).toMatchObject({
      kind: 'booking_charge',
      deltaMinutes: -60,
      balanceMinutes: 540,
      bookingId,
      roomName: 'Ipê Room',
      bookingStartsAt: parseInterval('10:00-11:00').startsAt,
    });
  });

  it('charges 0 to a member without usesCredits', async () => {
    const { server, manager, bookRoom } = await createBookingScenario();

    const bookingId = await bookRoom('10:00-11:00', { caller: manager });

    expect((await server.readDocument('bookings', bookingId)).creditMinutesCharged).toBe(0);
  });

  it('grants access from 10 minutes before the start until the end', async () => {
    const { bookRoom, listUserDocuments } = await createBookingScenario();

    const bookingId = await bookRoom('10:00-11:00');

    expect(await listUserDocuments('grants')).toMatchObject([
      { bookingId, type: 'period', status: 'active', ...parseInterval('09:50-11:00') },
    ]);
  });

  it("grants each of the room's unarchived doors and no other", async () => {
    const { server, space, room, bookRoom, listUserDocuments } = await createBookingScenario();
    await insertDoor(server, space, { name: 'Side door', roomId: room.id });
    await insertDoor(server, space, { name: 'Archived door', roomId: room.id, archivedAt: 0 });
    await insertDoor(server, space, { name: 'Main entrance' });

    await bookRoom('10:00-11:00');

    const doorNames = (await listUserDocuments('grants')).map((grant) => grant.doorName);
    expect(doorNames.sort()).toEqual(['Ipê door', 'Side door']);
  });

  it('writes slots that identify neither the booker nor the booking', async () => {
    const { server, bookRoom } = await createBookingScenario();

    await bookRoom('10:00-10:30');

    const [slot] = await server.listDocuments('bookingSlots');
    expect(Object.keys(slot).sort()).toEqual(['expiresAt', 'id', 'roomId', 'spaceId', 'startsAt']);
  });

  it.each([
    ['en', 'Booking confirmed', 'Ipê Room · Tue, 2 Mar · 10:00 – 11:00'],
    ['pt-BR', 'Reserva confirmada', 'Ipê Room · ter, 2 mar · 10:00 – 11:00'],
  ])('adds an Inbox item in locale %s', async (locale, title, body) => {
    const { insertPayingMember, bookRoom, listUserDocuments } = await createBookingScenario();
    const caller = await insertPayingMember({ locale });

    const refId = await bookRoom('10:00-11:00', { caller });

    expect(await listUserDocuments('notifications', caller)).toMatchObject([
      { refId, title, body },
    ]);
  });

  it('returns the first result for a request repeated after the start', async () => {
    const { server, requestBooking } = await createBookingScenario();
    const request = { requestId: randomUUID(), ...parseInterval('10:00-11:00') };
    const firstResponse = await requestBooking(request);
    server.setTime(request.startsAt);

    expect(await requestBooking(request)).toEqual(firstResponse);
  });

  it('accepts a booking that starts when another ends', async () => {
    const { bookRoom, listTakenClocks } = await createBookingScenario();
    await bookRoom('10:00-11:00');

    await bookRoom('11:00-11:30');

    expect(await listTakenClocks()).toEqual(['10:00', '10:30', '11:00']);
  });

  it('accepts the same time in another room', async () => {
    const { server, space, bookRoom, requestBooking } = await createBookingScenario();
    const otherRoom = await insertRoom(server, space);
    await bookRoom('10:00-11:00');

    await requestBooking({ roomId: otherRoom.id, ...parseInterval('10:00-11:00') });

    expect(await server.listDocuments('bookings')).toHaveLength(2);
  });

  it('refuses a partial overlap with "Slot just taken"', async () => {
    const { manager, bookRoom } = await createBookingScenario();
    await bookRoom('10:00-11:00', { caller: manager });

    await expect(bookRoom('09:00-10:30')).rejects.toMatchObject({
      code: 'already-exists',
      message: expect.stringMatching(/^Slot just taken/),
      details: { reason: 'slot_taken' },
    });
  });

  it('refuses 90 minutes with a balance of 60', async () => {
    const { bookRoom } = await createBookingScenario({ creditMinutes: 60 });

    await expectRefusal(bookRoom('10:00-11:30'), 'failed-precondition', 'insufficient_credits');
  });

  it.each([
    ['invalid_duration', '10:00-18:30', '2027-03-02'],
    ['invalid_slot_time', '10:15-11:15', '2027-03-02'],
    ['booking_in_past', '09:00-10:00', '2027-03-01'],
    ['booking_beyond_horizon', '09:30-10:00', '2027-04-30'],
  ])('refuses with %s the interval %s on %s', async (reason, clockRange, date) => {
    const { bookRoom } = await createBookingScenario();

    await expectRefusal(bookRoom(clockRange, { date }), 'invalid-argument', reason);
  });

  it.each(['2027-10-31T00:00Z', '2027-10-31T01:00Z'])(
    'keeps %s, one of the two times at which Lisbon shows 01:00',
    async (isoTime) => {
      const spaceFields = { timezone: 'Europe/Lisbon' };
      const { server, requestBooking } = await createBookingScenario({ spaceFields });
      server.setTime(Date.parse('2027-10-30T12:00Z'));
      const interval = { startsAt: Date.parse(isoTime), endsAt: Date.parse('2027-10-31T03:00Z') };

      const { bookingId } = await requestBooking(interval);

      expect(await server.readDocument('bookings', bookingId)).toMatchObject(interval);
    }
  );

  it('refuses a time outside the bookable hours', async () => {
    const bookableHours = [{ weekday: 2, startMinute: 9 * 60, endMinute: 18 * 60 }];
    const { bookRoom } = await createBookingScenario({ spaceFields: { bookableHours } });

    await expectRefusal(bookRoom('17:30-18:30'), 'failed-precondition', 'outside_bookable_hours');
  });

  it('refuses an archived room', async () => {
    const { bookRoom } = await createBookingScenario({ roomFields: { archivedAt: 0 } });

    await expectRefusal(bookRoom('10:00-11:00'), 'failed-precondition', 'room_archived');
  });
});
