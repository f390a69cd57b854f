import { createSharingScenario } from './sharingScenario';
import { insertGrant, insertShare } from '../../../dev/fixtures/documents';
import { openOverBluetooth } from '../../support/lockConnection';
import { expectRefusal } from '../../support/testServer';

async function createRevocationScenario() {
  const scenario = await createSharingScenario();
  const { server, guest } = scenario;
  const { colleague, share } = await scenario.insertColleague();
  return {
    ...scenario,
    colleague,
    share,
    invitation: await insertShare(server, share, guest, { status: 'pending' }),
    revokeAs: (caller, { id: grantId }) => server.callAs(caller, 'revokeGrant', { grantId }),
  };
}

describe('revokeGrant', () => {
  it('cascades through every level, pending invitations included', async () => {
    const { server, manager, grant, revokeAs } = await createRevocationScenario();

    await revokeAs(manager, grant);

    const statuses = (await server.listDocuments('grants')).map(({ status }) => status);
    expect(statuses).toEqual(['revoked', 'revoked', 'revoked']);
  });

  it("keeps the holder's other grant for the door", async () => {
    const { server, member, colleague, door, share, revokeAs, readGrant } =
      await createRevocationScenario();
    const ownGrant = await insertGrant(server, colleague, door);

    await revokeAs(member, share);

    expect(await readGrant(ownGrant.id)).toEqual(ownGrant);
  });

  it("makes the lock refuse a descendant's cached token", async () => {
    const { server, manager, colleague, door, grant, simulator, revokeAs, fetchKey, relayRecords } =
      await createRevocationScenario();
    await insertGrant(server, manager, door);
    const cachedKey = await fetchKey(colleague);

    await revokeAs(manager, grant);
    await relayRecords(manager, await fetchKey(manager));

    expect(await openOverBluetooth(simulator, cachedKey)).toMatchObject({
      reason: 'grant_reduced',
    });
  });

  it('keeps a pending invitation, which has no token, out of the LockState', async () => {
    const { server, member, door, share, revokeAs } = await createRevocationScenario();

    await revokeAs(member, share);

    const { reducedGrants } = await server.readDocument('lockStates', door.id);
    expect(reducedGrants).toMatchObject([{ grantId: share.id }]);
  });

  it('tells each holder once, also when repeated', async () => {
    const { member, colleague, guest, share, revokeAs, listUserDocuments } =
      await createRevocationScenario();

    await revokeAs(member, share);
    await revokeAs(member, share);

    expect(await listUserDocuments('notifications', colleague)).toMatchObject([
      { title: 'Your key was revoked' },
    ]);
    expect(await listUserDocuments('notifications', guest)).toMatchObject([
      { title: 'An invitation was withdrawn' },
    ]);
  });

  it("logs a manager's revocation", async () => {
    const { server, manager, colleague, share, revokeAs } = await createRevocationScenario();

    await revokeAs(manager, share);

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'grant_revoked', actorId: manager.userId, targetUserId: colleague.userId },
    ]);
  });

  it('lets a suspended member revoke their share', async () => {
    const { member, share, suspendMember, revokeAs, readGrant } = await createRevocationScenario();
    await suspendMember(member);

    await revokeAs(member, share);

    expect(await readGrant(share.id)).toMatchObject({ status: 'revoked' });
  });

  it('refuses a member who did not share the grant', async () => {
    const { colleague, grant, revokeAs } = await createRevocationScenario();

    await expectRefusal(revokeAs(colleague, grant), 'permission-denied', 'not_manager');
  });

  it('leaves no live share when the member is sharing at the same time', async () => {
    const { server, manager, grant, createShare, revokeAs } = await createRevocationScenario();

    const shareRequests = Promise.allSettled([createShare(), createShare()]);
    await revokeAs(manager, grant);
    await shareRequests;

    const grants = await server.listDocuments('grants');
    expect(grants.filter(({ status }) => status !== 'revoked')).toEqual([]);
  });
});
