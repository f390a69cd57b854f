import { createSharingScenario, OFFICE_HOURS } from './sharingScenario';
import { insertMember } from '../../../dev/fixtures/documents';
import { expectRefusal, INITIAL_TIME } from '../../support/testServer';

async function createDoorGrantScenario({ memberFields = {}, doorFields = {} } = {}) {
  const scenario = await createSharingScenario({ doorFields });
  const { server, space, manager, door } = scenario;
  const newMember = await insertMember(server, space, memberFields);

  async function grantDoor(fields = {}) {
    const request = { doorId: door.id, userId: newMember.userId, ...fields };
    return (await server.callAs(manager, 'grantDoor', request)).grantId;
  }
  return { ...scenario, newMember, grantDoor };
}

describe('grantDoor', () => {
  it('gives the member an active grant with the schedule', async () => {
    const { newMember, grantDoor, readGrant } = await createDoorGrantScenario();

    const grantId = await grantDoor({ schedule: OFFICE_HOURS });

    expect(await readGrant(grantId)).toMatchObject({
      userId: newMember.userId,
      type: 'membership',
      status: 'active',
      schedule: OFFICE_HOURS,
    });
  });

  it('writes one grant, notification and audit entry when repeated', async () => {
    const { server, newMember, grantDoor, listUserDocuments } = await createDoorGrantScenario();

    await grantDoor();
    const grantId = await grantDoor();

    expect(await listUserDocuments('grants', newMember)).toMatchObject([{ id: grantId }]);
    expect(await listUserDocuments('notifications', newMember)).toMatchObject([
      { topic: 'key_granted', refId: grantId },
    ]);
    expect(await server.listDocuments('auditEntries')).toMatchObject([{ action: 'grant_created' }]);
  });

  it.each([
    ['keeps', undefined, OFFICE_HOURS],
    ['clears', null, null],
  ])(
    "%s an existing grant's schedule when the request's is %s",
    async (_label, schedule, expectedSchedule) => {
      const { grantDoor, readGrant } = await createDoorGrantScenario();
      const grantId = await grantDoor({ schedule: OFFICE_HOURS });

      await grantDoor({ schedule });

      expect((await readGrant(grantId)).schedule).toEqual(expectedSchedule);
    }
  );

  it('issues no token for the grant of a suspended member', async () => {
    const { newMember, grantDoor, fetchKey } = await createDoorGrantScenario({
      memberFields: { status: 'suspended' },
    });

    await grantDoor();

    expect((await fetchKey(newMember)).token).toBeUndefined();
  });

  it('refuses a removed member', async () => {
    const { grantDoor } = await createDoorGrantScenario({ memberFields: { status: 'removed' } });

    await expectRefusal(grantDoor(), 'not-found', 'not_found');
  });

  it('refuses an archived door', async () => {
    const { grantDoor } = await createDoorGrantScenario({
      doorFields: { archivedAt: INITIAL_TIME },
    });

    await expectRefusal(grantDoor(), 'failed-precondition', 'door_archived');
  });
});
