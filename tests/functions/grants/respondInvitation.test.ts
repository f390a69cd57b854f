import { HOUR_MS } from '@soleira/domain';

import { createSharingScenario } from './sharingScenario';
import { insertMembership } from '../../../dev/fixtures/documents';
import { openOverBluetooth } from '../../support/lockConnection';
import { expectRefusal, INITIAL_TIME } from '../../support/testServer';

async function createInvitationScenario() {
  const scenario = await createSharingScenario();
  const grantId = await scenario.createShare({ type: 'period', endsAt: INITIAL_TIME + HOUR_MS });
  return { ...scenario, grantId };
}

describe('respondInvitation', () => {
  it('issues no token before the guest accepts', async () => {
    const { guest, fetchKey } = await createInvitationScenario();

    expect((await fetchKey(guest)).token).toBeUndefined();
  });

  it('lets the guest open the door after accepting', async () => {
    const { guest, grantId, simulator, respondInvitation, fetchKey } =
      await createInvitationScenario();

    await respondInvitation(grantId, 'accept');

    expect(await openOverBluetooth(simulator, await fetchKey(guest))).toMatchObject({
      status: 'opened',
    });
  });

  it.each([
    ['accept', { status: 'active', holderName: 'Gabriel Rocha', endedAt: null }],
    ['decline', { status: 'declined', holderName: '', endedAt: INITIAL_TIME }],
  ])('stores the response %s', async (response, expectedFields) => {
    const { grantId, respondInvitation, readGrant } = await createInvitationScenario();

    await respondInvitation(grantId, response);

    expect(await readGrant(grantId)).toMatchObject(expectedFields);
  });

  it.each([
    ['accept', 'invitation_accepted'],
    ['decline', 'invitation_declined'],
  ])('tells the sharer once of a repeated %s', async (response, topic) => {
    const { member, door, grantId, respondInvitation, listUserDocuments } =
      await createInvitationScenario();

    await respondInvitation(grantId, response);
    await respondInvitation(grantId, response);

    expect(await listUserDocuments('notifications', member)).toMatchObject([
      { topic, refId: door.id },
    ]);
  });

  it("marks the invitation's Inbox item read", async () => {
    const { guest, grantId, respondInvitation, listUserDocuments } =
      await createInvitationScenario();

    await respondInvitation(grantId, 'accept');

    expect(await listUserDocuments('notifications', guest)).toMatchObject([{ read: true }]);
  });

  it.each(['member', 'manager'])('refuses the %s, who is not the invitee', async (callerName) => {
    const scenario = await createInvitationScenario();

    const response = scenario.respondInvitation(scenario.grantId, 'accept', scenario[callerName]);

    await expectRefusal(response, 'permission-denied', 'not_owner');
  });

  it('refuses to accept a revoked invitation', async () => {
    const { server, member, grantId, respondInvitation } = await createInvitationScenario();
    await server.callAs(member, 'revokeGrant', { grantId });

    await expectRefusal(respondInvitation(grantId, 'accept'), 'permission-denied', 'grant_revoked');
  });

  it('refuses to accept a declined invitation', async () => {
    const { grantId, respondInvitation } = await createInvitationScenario();
    await respondInvitation(grantId, 'decline');

    await expectRefusal(
      respondInvitation(grantId, 'accept'),
      'permission-denied',
      'grant_declined'
    );
  });

  it('refuses to accept at endsAt, before the expiry job has run', async () => {
    const { server, grantId, respondInvitation } = await createInvitationScenario();
    server.advanceTime(HOUR_MS);

    await expectRefusal(respondInvitation(grantId, 'accept'), 'permission-denied', 'grant_expired');
  });

  it('refuses to decline an accepted invitation', async () => {
    const { grantId, respondInvitation } = await createInvitationScenario();
    await respondInvitation(grantId, 'accept');

    await expectRefusal(
      respondInvitation(grantId, 'decline'),
      'failed-precondition',
      'invitation_already_accepted'
    );
  });

  it('issues no token to a suspended member who accepts a share', async () => {
    const { server, space, guest, grantId, suspendMember, respondInvitation, fetchKey } =
      await createInvitationScenario();
    await suspendMember(await insertMembership(server, space, guest));

    await respondInvitation(grantId, 'accept');

    expect((await fetchKey(guest)).token).toBeUndefined();
  });
});
