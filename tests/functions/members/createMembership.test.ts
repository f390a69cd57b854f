import { createMemberScenario, INVITEE_PHONE } from './memberScenario';
import { insertMember, insertUser } from '../../../dev/fixtures/documents';
import { expectRefusal } from '../../support/testServer';

describe('createMembership', () => {
  it('stores the name, role and normalized number', async () => {
    const { inviteMember, readMembership } = await createMemberScenario();

    const invitee = await inviteMember({
      phone: '(21) 98765-4321',
      displayName: ' Rita  Alves',
      role: 'manager',
    });

    expect(await readMembership(invitee)).toMatchObject({
      displayName: 'Rita Alves',
      phone: '+5521987654321',
      role: 'manager',
      status: 'active',
    });
  });

  it('grants each chosen door once', async () => {
    const { server, door, inviteMember } = await createMemberScenario();

    const { userId } = await inviteMember({ doorIds: [door.id, door.id] });

    expect(await server.listDocuments('grants')).toMatchObject([
      { userId, doorId: door.id, type: 'membership', status: 'active' },
    ]);
  });

  it("texts the invitee in the language of the number's country", async () => {
    const { server, inviteMember } = await createMemberScenario();

    await inviteMember();

    expect(server.smsMessages).toEqual([
      { phone: INVITEE_PHONE, text: expect.stringContaining('Casa Paulista liberou seu acesso') },
    ]);
  });

  it('starts the monthly allowance with a ledger entry', async () => {
    const { server, inviteMember, readMembership } = await createMemberScenario();

    const invitee = await inviteMember({ usesCredits: true, monthlyAllowanceMinutes: 600 });

    expect(await readMembership(invitee)).toMatchObject({
      creditMinutes: 600,
      allowanceRenewsAt: Date.parse('2027-04-01T03:00:00Z'),
    });
    expect(await server.listDocuments('creditEntries')).toMatchObject([
      { kind: 'allowance_granted', deltaMinutes: 600 },
    ]);
  });

  it('logs the invitation without the name or number', async () => {
    const { server, manager, inviteMember } = await createMemberScenario();

    const { userId } = await inviteMember();

    const entries = await server.listDocuments('auditEntries');
    expect(entries).toMatchObject([
      { action: 'member_added', actorId: manager.userId, targetUserId: userId },
    ]);
    expect(JSON.stringify(entries)).not.toMatch(/Rita|987654321/);
  });

  it('creates one member for two simultaneous invitations', async () => {
    const { server, inviteMember } = await createMemberScenario();

    await Promise.allSettled([inviteMember(), inviteMember()]);

    expect(await server.listDocuments('grants')).toHaveLength(1);
    expect(server.smsMessages).toHaveLength(1);
  });

  it.each(['active', 'suspended'])('refuses the number of a member who is %s', async (status) => {
    const { server, space, inviteMember } = await createMemberScenario();
    await insertMember(server, space, { phone: INVITEE_PHONE, status });

    await expectRefusal(inviteMember(), 'already-exists', 'already_member');
  });

  it('refuses a landline', async () => {
    const { inviteMember } = await createMemberScenario();

    await expectRefusal(
      inviteMember({ phone: '(11) 3333-4444' }),
      'invalid-argument',
      'landline_phone'
    );
  });

  it('refuses credits in a residential space', async () => {
    const { inviteMember } = await createMemberScenario({ kind: 'residential' });

    await expectRefusal(
      inviteMember({ usesCredits: true }),
      'failed-precondition',
      'residential_space'
    );
  });
});

describe('inviting a number that has a profile', () => {
  const PROFILE = { phone: INVITEE_PHONE, displayName: 'Private Name' };

  it('leaves the profile as it is', async () => {
    const { server, inviteMember } = await createMemberScenario();
    const user = await insertUser(server, PROFILE);
    const expectedProfile = await server.readDocument('users', user.userId);

    const { userId } = await inviteMember();

    expect(await server.readDocument('users', userId)).toEqual(expectedProfile);
  });

  it("reveals the profile's name in nothing that the manager can read", async () => {
    const { server, inviteMember } = await createMemberScenario();
    await insertUser(server, PROFILE);

    const response = await inviteMember();

    const documents = await Promise.all(
      ['memberships', 'grants', 'auditEntries'].map(server.listDocuments)
    );
    expect(JSON.stringify([response, documents])).not.toMatch(/private/i);
  });
});
