import { createSharingScenario, OFFICE_HOURS } from './sharingScenario';
import { insertGrant, insertMember, insertSpace } from '../../../dev/fixtures/documents';
import { MEMBER_PAGE_SIZE } from '../../../functions/src/grants/grantDoorToMembers';
import { failTransaction } from '../../support/failTransaction';
import { expectRefusal, INITIAL_TIME } from '../../support/testServer';

/** Both the member and the manager already hold the door. */
async function createBulkGrantScenario(options = {}) {
  const scenario = await createSharingScenario(options);
  const { server, space, manager, door } = scenario;
  await insertGrant(server, manager, door);
  return {
    ...scenario,
    grantDoorToMembers: (caller = manager) =>
      server.callAs(caller, 'grantDoorToMembers', { doorId: door.id }),
    insertMembers: (memberCount) =>
      Promise.all(Array.from({ length: memberCount }, () => insertMember(server, space))),
  };
}

describe('grantDoorToMembers', () => {
  it('gives a member without the door a key that yields a token', async () => {
    const { server, space, grantDoorToMembers } = await createBulkGrantScenario();
    const newMember = await insertMember(server, space);

    await grantDoorToMembers();

    expect((await server.callAs(newMember, 'issueOpenTokens')).tokens).toHaveLength(1);
  });

  it("notifies a new holder in the holder's language", async () => {
    const { server, space, grantDoorToMembers } = await createBulkGrantScenario();
    const { userId } = await insertMember(server, space, { locale: 'pt-BR' });

    await grantDoorToMembers();

    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId, title: 'Você tem uma chave nova' },
    ]);
  });

  it('does not notify the caller of their own new key', async () => {
    const { server, space, grantDoorToMembers } = await createBulkGrantScenario();
    const otherManager = await insertMember(server, space, { role: 'manager' });

    expect(await grantDoorToMembers(otherManager)).toEqual({ grantCount: 1 });

    expect(await server.listDocuments('notifications')).toEqual([]);
  });

  it("keeps a holder's grant and its schedule", async () => {
    const { server, space, door, grantDoorToMembers, listUserDocuments } =
      await createBulkGrantScenario();
    const holder = await insertMember(server, space);
    const grant = await insertGrant(server, holder, door, { schedule: OFFICE_HOURS });

    await grantDoorToMembers();

    expect(await listUserDocuments('grants', holder)).toEqual([grant]);
  });

  it('gives their own key to a member who holds only a share', async () => {
    const { insertColleague, grantDoorToMembers } = await createBulkGrantScenario();
    await insertColleague();

    expect(await grantDoorToMembers()).toEqual({ grantCount: 1 });
  });

  it('gives a suspended member a suspended key', async () => {
    const { server, space, grantDoorToMembers, listUserDocuments } =
      await createBulkGrantScenario();
    const member = await insertMember(server, space, { status: 'suspended' });

    await grantDoorToMembers();

    expect(await listUserDocuments('grants', member)).toMatchObject([
      { suspendedUserIds: [member.userId] },
    ]);
  });

  it('skips removed members and the members of other spaces', async () => {
    const { server, space, grantDoorToMembers } = await createBulkGrantScenario();
    await insertMember(server, space, { status: 'removed' });
    await insertMember(server, await insertSpace(server));

    expect(await grantDoorToMembers()).toEqual({ grantCount: 0 });
  });

  it('logs the number of new holders', async () => {
    const { server, insertMembers, grantDoorToMembers } = await createBulkGrantScenario();
    await insertMembers(2);

    await grantDoorToMembers();

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'door_granted', changes: { memberCount: 2 } },
    ]);
  });

  it('leaves each member one grant when called again after a failure', async () => {
    const { server, insertMembers, grantDoorToMembers } = await createBulkGrantScenario();
    await insertMembers(MEMBER_PAGE_SIZE + 5);
    failTransaction(server, 1);
    await expectRefusal(grantDoorToMembers(), 'unavailable', 'server_busy');

    await grantDoorToMembers();

    const listUserIds = async (collectionName) =>
      (await server.listDocuments(collectionName)).map(({ userId }) => userId).sort();
    expect(await listUserIds('grants')).toEqual(await listUserIds('memberships'));
  });

  it('refuses an archived door', async () => {
    const { grantDoorToMembers } = await createBulkGrantScenario({
      doorFields: { archivedAt: INITIAL_TIME },
    });

    await expectRefusal(grantDoorToMembers(), 'failed-precondition', 'door_archived');
  });
});
