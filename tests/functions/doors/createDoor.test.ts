import { MAX_DOORS_PER_SPACE, MAX_NAME_LENGTH } from '@soleira/domain';

import { createDoorScenario } from './doorScenario';
import { insertDoor, insertRoom } from '../../../dev/fixtures/documents';
import { expectRefusal } from '../../support/testServer';

function insertDoors({ server, space }, doorCount, fields) {
  return Promise.all(Array.from({ length: doorCount }, () => insertDoor(server, space, fields)));
}

describe('createDoor', () => {
  it('allows sharing and internet opening by guests by default', async () => {
    const { server, createDoor } = await createDoorScenario();

    const { doorId } = await createDoor();

    expect(await server.readDocument('doors', doorId)).toMatchObject({
      allowsSharing: true,
      allowsGuestInternetOpening: true,
    });
  });

  it('gives the manager a membership grant', async () => {
    const { manager, createDoor, listGrants } = await createDoorScenario();

    const { doorId } = await createDoor();

    expect(await listGrants(manager)).toMatchObject([
      { doorId, doorName: 'Garden gate', type: 'membership', status: 'active' },
    ]);
  });

  it('creates the initial LockState', async () => {
    const { server, createDoor } = await createDoorScenario();

    const { doorId } = await createDoor();

    expect(await server.readDocument('lockStates', doorId)).toMatchObject({ version: 0 });
  });

  it("gives a grant to the room's upcoming bookings only", async () => {
    const { member, room, createDoor, insertMemberBooking, listGrants } =
      await createDoorScenario();
    await insertMemberBooking(room, -2);
    const { booking } = await insertMemberBooking(room, 2);

    const { doorId } = await createDoor({ roomId: room.id });

    expect(await listGrants(member)).toMatchObject([{ doorId, bookingId: booking.id }]);
  });

  it('logs the action', async () => {
    const { server, manager, createDoor } = await createDoorScenario();

    await createDoor();

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'door_created', actorId: manager.userId, targetName: 'Garden gate' },
    ]);
  });

  it('creates one door for a repeated requestId', async () => {
    const { server, createDoor } = await createDoorScenario();

    await createDoor({ requestId: 'request-1' });
    await createDoor({ requestId: 'request-1' });

    expect(await server.listDocuments('doors')).toHaveLength(1);
  });

  it.each([
    ['blank', ' \n '],
    ['too long', 'a'.repeat(MAX_NAME_LENGTH + 1)],
  ])('refuses a name that is %s', async (_description, name) => {
    const { createDoor } = await createDoorScenario();

    await expectRefusal(createDoor({ name }), 'invalid-argument', 'invalid_request');
  });

  it('refuses an archived room', async () => {
    const { server, space, createDoor } = await createDoorScenario();
    const room = await insertRoom(server, space, { archivedAt: server.getTime() });

    await expectRefusal(createDoor({ roomId: room.id }), 'failed-precondition', 'room_archived');
  });

  it('refuses a room in a residential space', async () => {
    const { room, createDoor } = await createDoorScenario({ kind: 'residential' });

    const creation = createDoor({ roomId: room.id });

    await expectRefusal(creation, 'failed-precondition', 'residential_space');
  });

  it('refuses a door beyond the limit', async () => {
    const scenario = await createDoorScenario();
    await insertDoors(scenario, MAX_DOORS_PER_SPACE);

    await expectRefusal(scenario.createDoor(), 'failed-precondition', 'door_limit');
  });

  it('does not count archived doors towards the limit', async () => {
    const scenario = await createDoorScenario();
    await insertDoors(scenario, MAX_DOORS_PER_SPACE, { archivedAt: 0 });

    expect(await scenario.createDoor()).toEqual({ doorId: expect.any(String) });
  });
});
