import {
  insertDoor,
  insertGrant,
  insertMember,
  insertShare,
  insertSpace,
  insertUser,
} from '../../../dev/fixtures/documents';
import { createLockScenario } from '../../support/lockScenario';
import { createTestServer } from '../../support/testServer';

export const INVITEE_PHONE = '+5521987654321';

function createMemberActions({ server, space, manager, door }) {
  const spaceId = space.id;
  return {
    inviteMember: (fields = {}) =>
      server.callAs(manager, 'createMembership', {
        spaceId,
        phone: INVITEE_PHONE,
        displayName: 'Rita Alves',
        role: 'member',
        usesCredits: false,
        doorIds: [door.id],
        ...fields,
      }),
    updateMember: ({ userId }, changes, caller = manager) =>
      server.callAs(caller, 'updateMembership', { spaceId, userId, ...changes }),
    importFile: (content, fields = {}) =>
      server.callAs(manager, 'importMembers', {
        spaceId,
        fileName: 'members.csv',
        contentBase64: Buffer.from(content).toString('base64'),
        dryRun: false,
        ...fields,
      }),
    readMembership: ({ userId }) => server.readDocument('memberships', `${spaceId}_${userId}`),
    readGrant: ({ id }) => server.readDocument('grants', id),
  };
}

/** A space with a manager and a door. */
export async function createMemberScenario(spaceFields = {}) {
  const server = createTestServer();
  const space = await insertSpace(server, spaceFields);
  const [manager, door] = await Promise.all([
    insertMember(server, space, { role: 'manager' }),
    insertDoor(server, space),
  ]);
  const scenario = { server, space, manager, door };
  return { ...scenario, ...createMemberActions(scenario) };
}

/** A locked door that `member` shared with `colleague`, who shared it with `guest`. */
export async function createShareChainScenario() {
  const scenario = await createLockScenario();
  const { server, space, manager, door, grant } = scenario;
  const [colleague, guest] = await Promise.all([insertMember(server, space), insertUser(server)]);
  const colleagueShare = await insertShare(server, grant, colleague);
  const guestShare = await insertShare(server, colleagueShare, guest);
  await insertGrant(server, manager, door);

  return {
    ...scenario,
    ...createMemberActions(scenario),
    colleague,
    guest,
    colleagueShare,
    guestShare,
    countTokens: (...holders) =>
      Promise.all(
        holders.map(
          async (holder) => (await server.callAs(holder, 'issueOpenTokens')).tokens.length
        )
      ),
  };
}
