import { HOUR_MS } from '@soleira/domain';

import { createMemberScenario, createShareChainScenario } from './memberScenario';
import { insertBooking, insertCredits } from '../../../dev/fixtures/bookings';
import {
  insertMember,
  insertMembership,
  insertRoom,
  insertShare,
  insertSpace,
  insertUser,
} from '../../../dev/fixtures/documents';
import { failTransaction } from '../../support/failTransaction';
import { expectRefusal } from '../../support/testServer';
import { parseInterval } from '../bookings/bookingScenario';

const REMOVAL = { status: 'removed' };

/** A member with 120 minutes, of which a booking that starts in one hour took 60. */
async function createBookedScenario() {
  const scenario = await createMemberScenario();
  const { server, space } = scenario;
  const member = await insertMember(server, space, { usesCredits: true });
  await insertCredits(server, member, 120);
  const startsAt = server.getTime() + HOUR_MS;
  await insertBooking(server, member, await insertRoom(server, space), {
    startsAt,
    endsAt: startsAt + HOUR_MS,
  });
  return { ...scenario, member };
}

describe('removing a member', () => {
  it('revokes their grant and every share derived from it, pending ones included', async () => {
    const { server, member, grant, colleagueShare, guestShare, updateMember, readGrant } =
      await createShareChainScenario();
    const invitation = await insertShare(server, colleagueShare, await insertUser(server), {
      status: 'pending',
    });

    await updateMember(member, REMOVAL);

    const grants = await Promise.all(
      [grant, colleagueShare, guestShare, invitation].map(readGrant)
    );
    expect(grants.map(({ status }) => status)).toEqual([
      'revoked',
      'revoked',
      'revoked',
      'revoked',
    ]);
  });

  it("revokes a share that they hold, and not the sharer's grant", async () => {
    const { member, colleague, guest, updateMember, countTokens } =
      await createShareChainScenario();

    await updateMember(colleague, REMOVAL);

    expect(await countTokens(member, colleague, guest)).toEqual([1, 0, 0]);
  });

  it('notifies each person who loses a key, once', async () => {
    const { server, member, colleague, guest, updateMember } = await createShareChainScenario();

    await updateMember(member, REMOVAL);

    const notifications = await server.listDocuments('notifications');
    expect(notifications.map(({ userId, topic }) => [userId, topic]).sort()).toEqual(
      [member, colleague, guest].map(({ userId }) => [userId, 'key_revoked']).sort()
    );
  });

  it('cancels and refunds their upcoming booking', async () => {
    const { server, member, updateMember, readMembership } = await createBookedScenario();

    await updateMember(member, REMOVAL);

    expect(await server.listDocuments('bookings')).toMatchObject([{ status: 'cancelled' }]);
    expect(await readMembership(member)).toMatchObject({ creditMinutes: 120 });
  });

  it("cancels neither another member's booking nor theirs in another space", async () => {
    const { server, space, manager, member, updateMember } = await createBookedScenario();
    const otherSpace = await insertSpace(server);
    const otherMember = await insertMembership(server, otherSpace, member);
    const interval = parseInterval('10:00-11:00');
    await insertBooking(server, otherMember, await insertRoom(server, otherSpace), interval);
    await insertBooking(server, manager, await insertRoom(server, space), interval);

    await updateMember(member, REMOVAL);

    const bookings = await server.listDocuments('bookings');
    expect(bookings.filter(({ status }) => status === 'cancelled')).toMatchObject([
      { userId: member.userId, spaceId: space.id },
    ]);
  });

  it('completes with one refund when run again after a failure', async () => {
    const { server, member, updateMember, readMembership } = await createBookedScenario();
    failTransaction(server, 1);
    await expectRefusal(updateMember(member, REMOVAL), 'unavailable', 'server_busy');

    await updateMember(member, REMOVAL);

    expect(await readMembership(member)).toMatchObject({ status: 'removed', creditMinutes: 120 });
  });

  it('cannot be undone by a status change', async () => {
    const { server, space, updateMember } = await createMemberScenario();
    const member = await insertMember(server, space, REMOVAL);

    await expectRefusal(
      updateMember(member, { status: 'active' }),
      'failed-precondition',
      'member_removed'
    );
  });
});

describe('a member who deletes their account', () => {
  it('has the holders of their shares notified', async () => {
    const { server, colleague, guest } = await createShareChainScenario();

    await server.callAs(colleague, 'deleteAccount');

    expect(await server.listDocuments('notifications')).toMatchObject([
      { userId: guest.userId, topic: 'key_revoked' },
    ]);
  });
});

describe('inviting a removed member again', () => {
  it('gives them a key and leaves their earlier shares revoked', async () => {
    const { member, colleague, guest, updateMember, inviteMember, countTokens } =
      await createShareChainScenario();
    await updateMember(member, REMOVAL);

    await inviteMember({ phone: member.phone });

    expect(await countTokens(member, colleague, guest)).toEqual([1, 0, 0]);
  });

  it('keeps the balance that their ledger sums to', async () => {
    const { member, updateMember, inviteMember, readMembership } = await createBookedScenario();
    await updateMember(member, REMOVAL);

    await inviteMember({ phone: member.phone, usesCredits: true });

    expect(await readMembership(member)).toMatchObject({ status: 'active', creditMinutes: 120 });
  });

  it("does not grant the month's allowance twice", async () => {
    const { updateMember, inviteMember, readMembership } = await createMemberScenario();
    const plan = { usesCredits: true, monthlyAllowanceMinutes: 600 };
    await updateMember(await inviteMember(plan), REMOVAL);

    const invitee = await inviteMember(plan);

    expect(await readMembership(invitee)).toMatchObject({ creditMinutes: 600 });
  });
});
