import { removeDuplicates } from '@soleira/domain';

import { createDoorScenario } from './doorScenario';
import { insertDoor, insertGrant } from '../../../dev/fixtures/documents';
import { insertLock } from '../../../dev/fixtures/locks';
import { GRANT_PAGE_SIZE } from '../../../functions/src/doors/doorGrantPages';
import { expectRefusal } from '../../support/testServer';

describe('archiveDoor', () => {
  it('keeps the document for the access log', async () => {
    const { server, space, archiveDoor } = await createDoorScenario();
    const door = await insertDoor(server, space);

    await archiveDoor(door);

    const archivedAt = server.getTime();
    expect(await server.readDocument('doors', door.id)).toEqual({ ...door, archivedAt });
  });

  it('revokes more grants than one transaction holds', async () => {
    const { server, space, archiveDoor, insertGrants } = await createDoorScenario();
    const door = await insertDoor(server, space);
    await insertGrants(door, GRANT_PAGE_SIZE + 1);

    await archiveDoor(door);

    const statuses = (await server.listDocuments('grants')).map(({ status }) => status);
    expect(removeDuplicates(statuses)).toEqual(['revoked']);
  });

  it("keeps other doors' grants active", async () => {
    const { server, space, member, archiveDoor, listGrants } = await createDoorScenario();
    await insertGrant(server, member, await insertDoor(server, space));

    await archiveDoor(await insertDoor(server, space));

    expect(await listGrants(member)).toMatchObject([{ status: 'active' }]);
  });

  it('logs one entry when repeated', async () => {
    const { server, space, archiveDoor } = await createDoorScenario();
    const door = await insertDoor(server, space);

    await archiveDoor(door);
    await archiveDoor(door);

    expect(await server.listDocuments('auditEntries')).toMatchObject([{ action: 'door_archived' }]);
  });

  it('refuses a door that has a lock', async () => {
    const { server, space, archiveDoor } = await createDoorScenario();
    const door = await insertDoor(server, space);
    await insertLock(server, door);

    await expectRefusal(archiveDoor(door), 'failed-precondition', 'door_has_lock');
  });
});
