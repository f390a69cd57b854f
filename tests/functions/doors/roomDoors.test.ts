import { createDoorScenario } from './doorScenario';
import { insertDoor, insertRoom } from '../../../dev/fixtures/documents';

async function listBookedDoorIds({ member, insertMemberBooking, listGrants }, room) {
  await insertMemberBooking(room, 2);
  return (await listGrants(member)).map(({ doorId }) => doorId);
}

describe('a new booking', () => {
  it('has a key to a door that was created in its room', async () => {
    const scenario = await createDoorScenario();

    const { doorId } = await scenario.createDoor({ roomId: scenario.room.id });

    expect(await listBookedDoorIds(scenario, scenario.room)).toEqual([doorId]);
  });

  it('has a key to a door that moved into its room', async () => {
    const scenario = await createDoorScenario();
    const door = await insertDoor(scenario.server, scenario.space);

    await scenario.updateDoor(door, { roomId: scenario.room.id });

    expect(await listBookedDoorIds(scenario, scenario.room)).toEqual([door.id]);
  });

  it('has no key to a door that moved to another room', async () => {
    const scenario = await createDoorScenario();
    const { server, space, room } = scenario;
    const door = await insertDoor(server, space, { roomId: room.id });

    await scenario.updateDoor(door, { roomId: (await insertRoom(server, space)).id });

    expect(await listBookedDoorIds(scenario, room)).toEqual([]);
  });

  it('has no key to an archived door', async () => {
    const scenario = await createDoorScenario();
    const { server, space, room } = scenario;

    await scenario.archiveDoor(await insertDoor(server, space, { roomId: room.id }));

    expect(await listBookedDoorIds(scenario, room)).toEqual([]);
  });
});
