import { randomUUID } from 'node:crypto';

import { archiveRoom } from '../../../functions/src/rooms/archiveRoom';
import { createBookingScenario, parseClock, parseInterval } from '../bookings/bookingScenario';

async function setUpRoom(options) {
  const scenario = await createBookingScenario(options);
  const archiveAs = (caller) =>
    scenario.server.callAs(caller, 'archiveRoom', { roomId: scenario.room.id });
  return { ...scenario, archiveAs };
}

/** Calls the handler with a clock that throws when the second transaction starts. */
function archiveFirstPage({ server, room, manager }) {
  const getTime = jest
    .fn(() => {
      throw new Error('Interrupted');
    })
    .mockImplementationOnce(server.getTime);
  const result = archiveRoom({ ...server, getTime, caller: manager }, { roomId: room.id });
  return expect(result).rejects.toThrow('Interrupted');
}

describe('archiveRoom', () => {
  it('marks the room as archived', async () => {
    const { server, room, manager, archiveAs } = await setUpRoom();

    await archiveAs(manager);

    expect((await server.readDocument('rooms', room.id)).archivedAt).toBe(server.getTime());
  });

  it('refunds upcoming bookings and no past one', async () => {
    const { server, manager, bookRoom, archiveAs, readBalance } = await setUpRoom();
    await bookRoom('08:00-08:30');
    await bookRoom('10:00-11:00');
    await bookRoom('14:00-15:00');
    server.setTime(parseClock('09:45'));

    expect(await archiveAs(manager)).toEqual({ cancelledBookingCount: 2 });
    expect(await readBalance()).toBe(570);
  });

  it('notifies the booker', async () => {
    const { manager, bookRoom, archiveAs, listUserDocuments } = await setUpRoom();
    const refId = await bookRoom('10:00-11:00');

    await archiveAs(manager);

    expect(await listUserDocuments('notifications')).toContainEqual(
      expect.objectContaining({ topic: 'booking_cancelled', refId })
    );
  });

  it("detaches the room's doors", async () => {
    const { server, door, manager, archiveAs } = await setUpRoom();

    await archiveAs(manager);

    expect((await server.readDocument('doors', door.id)).roomId).toBeNull();
  });

  it('logs a repeated request once', async () => {
    const { server, manager, archiveAs } = await setUpRoom();

    await archiveAs(manager);
    await archiveAs(manager);

    expect(await server.listDocuments('auditEntries')).toMatchObject([{ action: 'room_archived' }]);
  });

  it('refunds the rest of 54 bookings when called again after an interruption', async () => {
    const scenario = await setUpRoom({ creditMinutes: 2000 });
    for (const hour of [10, 11, 12, 13, 14, 15]) {
      await scenario.server.callAs(scenario.member, 'createWeeklyBookings', {
        requestId: randomUUID(),
        roomId: scenario.room.id,
        ...parseInterval(`${hour}:00-${hour}:30`),
        weekOffsets: [0, 1, 2, 3, 4, 5, 6, 7, 8],
      });
    }
    await archiveFirstPage(scenario);

    expect(await scenario.archiveAs(scenario.manager)).toEqual({ cancelledBookingCount: 29 });
    expect(await scenario.readBalance()).toBe(2000);
  });
});
