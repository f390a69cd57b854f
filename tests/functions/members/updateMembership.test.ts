import { isActiveManager } from '@soleira/domain';

import { createMemberScenario, createShareChainScenario } from './memberScenario';
import { insertMember } from '../../../dev/fixtures/documents';
import { expectNoEffects } from '../../support/expectNoEffects';
import { expectRefusal } from '../../support/testServer';

const MANAGER_LOSSES = [{ role: 'member' }, { status: 'suspended' }, { status: 'removed' }];

describe('updateMembership', () => {
  it('changes the role and the credit plan', async () => {
    const { server, space, updateMember, readMembership } = await createMemberScenario();
    const member = await insertMember(server, space);

    await updateMember(member, { role: 'manager', usesCredits: true });

    expect(await readMembership(member)).toEqual({
      ...member.membership,
      role: 'manager',
      usesCredits: true,
    });
  });

  it('logs only the changed values, and no name', async () => {
    const { server, space, updateMember } = await createMemberScenario();
    const member = await insertMember(server, space);

    await updateMember(member, { role: 'manager', status: 'active', displayName: 'Ana Lima' });

    const entries = await server.listDocuments('auditEntries');
    expect(entries.map(({ changes }) => changes)).toEqual([{ role: 'manager', isRenamed: true }]);
  });

  it('writes nothing for a repeated request', async () => {
    const { server, member, updateMember } = await createShareChainScenario();
    await updateMember(member, { status: 'suspended' });

    await expectNoEffects(server, () => updateMember(member, { status: 'suspended' }));
  });

  it('ignores a balance in the request', async () => {
    const { manager, updateMember, readMembership } = await createMemberScenario();

    await updateMember(manager, { creditMinutes: 600 });

    expect(await readMembership(manager)).toMatchObject({ creditMinutes: 0 });
  });
});

describe('renaming a member', () => {
  it('updates the search fields', async () => {
    const { manager, updateMember, readMembership } = await createMemberScenario();

    await updateMember(manager, { displayName: 'Ana Lima' });

    const { sortName, searchTokens } = await readMembership(manager);
    expect([sortName, searchTokens.lima, searchTokens.souza]).toEqual([
      'ana lima',
      true,
      undefined,
    ]);
  });

  it("updates the member's grants and not their shares", async () => {
    const { member, grant, colleagueShare, updateMember, readGrant } =
      await createShareChainScenario();

    await updateMember(member, { displayName: 'Ana Lima' });

    expect(await readGrant(grant)).toMatchObject({ holderName: 'Ana Lima' });
    expect(await readGrant(colleagueShare)).toEqual(colleagueShare);
  });

  it('leaves the profile as it is', async () => {
    const { server, manager, updateMember } = await createMemberScenario();

    await updateMember(manager, { displayName: 'Ana Lima' });

    expect(await server.readDocument('users', manager.userId)).toMatchObject({
      displayName: 'Ana Souza',
    });
  });
});

describe('the last active manager', () => {
  it.each(MANAGER_LOSSES)('cannot be changed to %j', async (changes) => {
    const { server, space, manager, updateMember } = await createMemberScenario();
    await insertMember(server, space, { role: 'manager', status: 'suspended' });

    await expectRefusal(updateMember(manager, changes), 'failed-precondition', 'last_manager');
  });

  it.each(MANAGER_LOSSES)(
    'remains when two managers apply %j to each other at once',
    async (changes) => {
      const { server, space, manager, updateMember } = await createMemberScenario();
      const otherManager = await insertMember(server, space, { role: 'manager' });

      await Promise.allSettled([
        updateMember(otherManager, changes, manager),
        updateMember(manager, changes, otherManager),
      ]);

      expect((await server.listDocuments('memberships')).filter(isActiveManager)).toHaveLength(1);
    }
  );

  it('remains when two managers demote themselves at once', async () => {
    const { server, space, manager, updateMember } = await createMemberScenario();
    const managers = [manager, await insertMember(server, space, { role: 'manager' })];

    await Promise.allSettled(
      managers.map((caller) => updateMember(caller, { role: 'member' }, caller))
    );

    expect((await server.listDocuments('memberships')).filter(isActiveManager)).toHaveLength(1);
  });
});
