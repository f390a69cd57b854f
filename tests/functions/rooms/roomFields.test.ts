import { randomUUID } from 'node:crypto';

import { insertRoom } from '../../../dev/fixtures/documents';
import { expectRefusal } from '../../support/testServer';
import { createBookingScenario } from '../bookings/bookingScenario';

const ROOM_FIELDS = { name: 'Jatobá Room', capacity: 20, resources: ['TV'], creditsPerHour: 2 };

async function setUpRoom(options) {
  const scenario = await createBookingScenario(options);
  const { server, space, room, manager } = scenario;
  const request = { requestId: randomUUID(), spaceId: space.id, ...ROOM_FIELDS };
  return {
    ...scenario,
    createRoom: (fields) => server.callAs(manager, 'createRoom', { ...request, ...fields }),
    updateRoom: (fields) => server.callAs(manager, 'updateRoom', { roomId: room.id, ...fields }),
  };
}

describe('createRoom', () => {
  it('stores the room', async () => {
    const { server, space, createRoom } = await setUpRoom();

    const { roomId } = await createRoom();

    expect(await server.readDocument('rooms', roomId)).toMatchObject({
      ...ROOM_FIELDS,
      spaceId: space.id,
      archivedAt: null,
    });
  });

  it('logs a repeated request once', async () => {
    const { server, createRoom } = await setUpRoom();

    await createRoom();
    const { roomId } = await createRoom();

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'room_created', targetId: roomId },
    ]);
  });

  it('merges resources that differ in spacing, letter case or accents', async () => {
    const { server, createRoom } = await setUpRoom();

    const { roomId } = await createRoom({ resources: [' Café', 'TV', 'cafe ', 'tv'] });

    expect((await server.readDocument('rooms', roomId)).resources).toEqual(['Café', 'TV']);
  });

  it('refuses a 101st room', async () => {
    const { server, space, createRoom } = await setUpRoom();
    await Promise.all(Array.from({ length: 99 }, () => insertRoom(server, space)));

    await expectRefusal(createRoom(), 'failed-precondition', 'room_limit');
  });

  it('refuses a residential space', async () => {
    const { createRoom } = await setUpRoom({ spaceFields: { kind: 'residential' } });

    await expectRefusal(createRoom(), 'failed-precondition', 'residential_space');
  });
});

describe('updateRoom', () => {
  it('changes only the given fields', async () => {
    const { server, room, updateRoom } = await setUpRoom();
    const storedRoom = await server.readDocument('rooms', room.id);

    await updateRoom({ capacity: 12 });

    expect(await server.readDocument('rooms', room.id)).toEqual({ ...storedRoom, capacity: 12 });
  });

  it('logs only the values that changed', async () => {
    const { server, room, updateRoom } = await setUpRoom();

    await updateRoom({ name: room.name, resources: room.resources, capacity: 12 });

    const [entry] = await server.listDocuments('auditEntries');
    expect(entry.changes).toEqual({ capacity: 12 });
  });

  it('renames upcoming bookings', async () => {
    const { server, bookRoom, updateRoom } = await setUpRoom();
    const bookingId = await bookRoom('10:00-11:00');

    await updateRoom({ name: 'Boardroom' });

    expect((await server.readDocument('bookings', bookingId)).roomName).toBe('Boardroom');
  });
});
