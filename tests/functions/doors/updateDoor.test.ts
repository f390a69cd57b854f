import { removeDuplicates } from '@soleira/domain';

import { createDoorScenario } from './doorScenario';
import {
  insertDoor,
  insertGrant,
  insertRoom,
  insertShare,
  insertUser,
} from '../../../dev/fixtures/documents';
import { GRANT_PAGE_SIZE } from '../../../functions/src/doors/doorGrantPages';
import { expectRefusal } from '../../support/testServer';

async function createRoomDoorScenario(doorFields = {}) {
  const scenario = await createDoorScenario();
  const { server, space, room } = scenario;
  return { ...scenario, door: await insertDoor(server, space, { roomId: room.id, ...doorFields }) };
}

async function listGrantDoorNames(server) {
  return removeDuplicates((await server.listDocuments('grants')).map(({ doorName }) => doorName));
}

describe('updateDoor', () => {
  it('changes only the fields of the request', async () => {
    const { server, door, updateDoor } = await createRoomDoorScenario({ isEntrance: true });

    await updateDoor(door, { allowsSharing: false });

    expect(await server.readDocument('doors', door.id)).toEqual({ ...door, allowsSharing: false });
  });

  it('logs only the values that differ', async () => {
    const { server, door, updateDoor } = await createRoomDoorScenario();

    await updateDoor(door, { name: door.name, isEntrance: true });

    const entries = await server.listDocuments('auditEntries');
    expect(entries.map(({ changes }) => changes)).toEqual([{ isEntrance: true }]);
  });

  it('advances the LockState when guests lose internet opening', async () => {
    const { server, door, updateDoor } = await createRoomDoorScenario();

    await updateDoor(door, { allowsGuestInternetOpening: false });

    expect(await server.readDocument('lockStates', door.id)).toMatchObject({ version: 1 });
  });

  it('refuses an empty name', async () => {
    const { door, updateDoor } = await createRoomDoorScenario();

    await expectRefusal(updateDoor(door, { name: ' ' }), 'invalid-argument', 'invalid_request');
  });

  it('refuses an archived door', async () => {
    const { door, updateDoor } = await createRoomDoorScenario({ archivedAt: 0 });

    await expectRefusal(updateDoor(door, { name: 'Gate' }), 'failed-precondition', 'door_archived');
  });
});

describe('renaming a door', () => {
  it('renames more grants than one transaction holds', async () => {
    const { server, door, updateDoor, insertGrants } = await createRoomDoorScenario();
    await insertGrants(door, GRANT_PAGE_SIZE + 1);

    await updateDoor(door, { name: 'Street door' });

    expect(await listGrantDoorNames(server)).toEqual(['Street door']);
  });

  it('finishes an interrupted rename when repeated', async () => {
    const { server, member, door, updateDoor } = await createRoomDoorScenario({ name: 'New' });
    await insertGrant(server, member, door, { doorName: 'Old' });

    await updateDoor(door, { name: 'New' });

    expect(await listGrantDoorNames(server)).toEqual(['New']);
  });

  it("leaves other doors' grants unchanged", async () => {
    const { server, space, member, door, updateDoor } = await createRoomDoorScenario();
    await insertGrant(server, member, await insertDoor(server, space, { name: 'Garage' }));

    await updateDoor(door, { name: 'Street door' });

    expect(await listGrantDoorNames(server)).toEqual(['Garage']);
  });
});

describe("changing a door's room", () => {
  it("revokes the previous room's booking grants and their shares", async () => {
    const { server, room, door, updateDoor, insertMemberBooking } = await createRoomDoorScenario();
    const { grants } = await insertMemberBooking(room, 2);
    await insertShare(server, grants[0], await insertUser(server), { type: 'period' });

    await updateDoor(door, { roomId: null });

    const revokedGrant = { status: 'revoked', revision: 1 };
    expect(await server.listDocuments('grants')).toMatchObject([revokedGrant, revokedGrant]);
  });

  it("gives a grant to the next room's upcoming bookings", async () => {
    const { server, space, member, door, updateDoor, insertMemberBooking, listGrants } =
      await createRoomDoorScenario();
    const nextRoom = await insertRoom(server, space);
    const { booking } = await insertMemberBooking(nextRoom, 2);

    await updateDoor(door, { roomId: nextRoom.id });

    expect(await listGrants(member)).toMatchObject([
      { doorId: door.id, bookingId: booking.id, status: 'active' },
    ]);
  });

  it('keeps membership grants active', async () => {
    const { server, member, door, updateDoor, listGrants } = await createRoomDoorScenario();
    await insertGrant(server, member, door);

    await updateDoor(door, { roomId: null });

    expect(await listGrants(member)).toMatchObject([{ status: 'active' }]);
  });

  it('advances the LockState once when internet opening changes too', async () => {
    const { server, room, door, updateDoor, insertMemberBooking } = await createRoomDoorScenario();
    await insertMemberBooking(room, 2);

    await updateDoor(door, { roomId: null, allowsGuestInternetOpening: false });

    expect(await server.readDocument('lockStates', door.id)).toMatchObject({ version: 1 });
  });
});
