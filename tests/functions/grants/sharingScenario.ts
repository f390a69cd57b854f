import { randomUUID } from 'node:crypto';

import { insertMember, insertShare, insertUser } from '../../../dev/fixtures/documents';
import { createLockScenario } from '../../support/lockScenario';

export const OFFICE_HOURS = { weekdays: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 18 * 60 };

/** A lock scenario with a registered guest who holds nothing yet. */
export async function createSharingScenario(options = {}) {
  const scenario = await createLockScenario(options);
  const { server, space, member, door, grant } = scenario;
  const guest = await insertUser(server, { displayName: 'Gabriel Rocha' });

  return {
    ...scenario,
    guest,
    readGrant: (grantId) => server.readDocument('grants', grantId),

    async createShare(fields = {}, caller = member) {
      const request = {
        requestId: randomUUID(),
        doorId: door.id,
        inviteePhone: guest.phone,
        type: 'permanent',
        ...fields,
      };
      return (await server.callAs(caller, 'createShare', request)).grantId;
    },

    respondInvitation: (grantId, response, caller = guest) =>
      server.callAs(caller, 'respondInvitation', { grantId, response }),

    async listUserDocuments(collectionName, user) {
      const documents = await server.listDocuments(collectionName);
      return documents.filter(({ userId }) => userId === user.userId);
    },

    /** Another member, who holds the door only through a share of the first member's grant. */
    async insertColleague(shareFields = {}) {
      const colleague = await insertMember(server, space);
      return { colleague, share: await insertShare(server, grant, colleague, shareFields) };
    },

    suspendMember: ({ membership }) =>
      server.collections.memberships.doc(membership.id).update({ status: 'suspended' }),
  };
}
