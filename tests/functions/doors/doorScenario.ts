import { randomUUID } from 'node:crypto';

import { buildMemberGrant, HOUR_MS } from '@soleira/domain';

import { insertBooking } from '../../../dev/fixtures/bookings';
import { insertMember, insertRoom, insertSpace } from '../../../dev/fixtures/documents';
import { createTestServer } from '../../support/testServer';

/** A space with a manager, a member and a room that has no door yet. */
export async function createDoorScenario(spaceFields = {}) {
  const server = createTestServer();
  const space = await insertSpace(server, spaceFields);
  const [manager, member, room] = await Promise.all([
    insertMember(server, space, { role: 'manager' }),
    insertMember(server, space),
    insertRoom(server, space),
  ]);

  return {
    server,
    space,
    manager,
    member,
    room,
    createDoor(fields = {}) {
      const request = { requestId: randomUUID(), spaceId: space.id, name: 'Garden gate' };
      return server.callAs(manager, 'createDoor', { ...request, ...fields });
    },
    updateDoor: (door, fields) =>
      server.callAs(manager, 'updateDoor', { doorId: door.id, ...fields }),
    archiveDoor: (door) => server.callAs(manager, 'archiveDoor', { doorId: door.id }),

    /** Books one hour for the member, starting `hourOffset` hours from now. */
    insertMemberBooking(bookedRoom, hourOffset) {
      const startsAt = server.getTime() + hourOffset * HOUR_MS;
      return insertBooking(server, member, bookedRoom, { startsAt, endsAt: startsAt + HOUR_MS });
    },
    async insertGrants(door, grantCount) {
      const batch = server.firestore.batch();
      for (let index = 0; index < grantCount; index += 1) {
        const fields = { id: randomUUID(), createdBy: manager.userId, createdAt: server.getTime() };
        const grant = buildMemberGrant(member.membership, door, fields);
        batch.create(server.collections.grants.doc(grant.id), grant);
      }
      await batch.commit();
    },
    async listGrants({ userId }) {
      return (await server.listDocuments('grants')).filter((grant) => grant.userId === userId);
    },
  };
}
