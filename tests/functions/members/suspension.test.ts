import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@soleira/domain';

import { createShareChainScenario, INVITEE_PHONE } from './memberScenario';
import {
  insertDoor,
  insertGrant,
  insertMembership,
  insertRoom,
  insertSpace,
} from '../../../dev/fixtures/documents';
import { openOverBluetooth } from '../../support/lockConnection';
import { expectRefusal } from '../../support/testServer';

const SUSPENSION = { status: 'suspended' };
const RESTORATION = { status: 'active' };

async function createSuspendedScenario() {
  const scenario = await createShareChainScenario();
  await scenario.updateMember(scenario.member, SUSPENSION);
  return scenario;
}

function expectSuspensionRefusal(promise) {
  return expectRefusal(promise, 'permission-denied', 'membership_suspended');
}

function shareDoor({ server, door }, sharer, inviteePhone) {
  const request = { requestId: randomUUID(), doorId: door.id, inviteePhone, type: 'permanent' };
  return server.callAs(sharer, 'createShare', request);
}

describe('suspending a member', () => {
  it('stops the tokens of every key derived from theirs, and of no other', async () => {
    const { member, colleague, guest, manager, countTokens } = await createSuspendedScenario();

    expect(await countTokens(member, colleague, guest, manager)).toEqual([0, 0, 0, 1]);
  });

  it('refuses an internet opening with a share of a share', async () => {
    const { guest, guestShare, openOverInternet } = await createSuspendedScenario();

    await expectSuspensionRefusal(openOverInternet(guest, guestShare));
  });

  it('makes the lock refuse the cached token of a share of a share', async () => {
    const { manager, member, guest, simulator, fetchKey, relayRecords, updateMember } =
      await createShareChainScenario();
    const cachedKey = await fetchKey(guest);

    await updateMember(member, SUSPENSION);
    await relayRecords(manager, await fetchKey(manager));

    expect(await openOverBluetooth(simulator, cachedKey)).toEqual({
      status: 'denied',
      reason: 'grant_reduced',
    });
  });

  it('refuses their bookings', async () => {
    const { server, space, member } = await createSuspendedScenario();
    const room = await insertRoom(server, space);
    const startsAt = server.getTime() + HOUR_MS;
    const request = {
      requestId: randomUUID(),
      roomId: room.id,
      startsAt,
      endsAt: startsAt + HOUR_MS,
    };

    await expectSuspensionRefusal(server.callAs(member, 'createBooking', request));
  });

  it('refuses their shares', async () => {
    const scenario = await createSuspendedScenario();

    await expectSuspensionRefusal(shareDoor(scenario, scenario.member, INVITEE_PHONE));
  });

  it('covers a key that they accept afterwards', async () => {
    const scenario = await createSuspendedScenario();
    const { server, manager, member, countTokens } = scenario;
    const { grantId } = await shareDoor(scenario, manager, member.phone);

    await server.callAs(member, 'respondInvitation', { grantId, response: 'accept' });

    expect(await countTokens(member)).toEqual([0]);
  });

  it("ends a manager's rights", async () => {
    const { member, updateMember } = await createShareChainScenario();

    await updateMember(member, { role: 'manager', ...SUSPENSION });

    await expectRefusal(
      updateMember(member, RESTORATION, member),
      'permission-denied',
      'not_manager'
    );
  });

  it('leaves their keys in another space as they are', async () => {
    const { server, member, updateMember, readGrant } = await createShareChainScenario();
    const otherSpace = await insertSpace(server);
    const otherMember = await insertMembership(server, otherSpace, member);
    const otherGrant = await insertGrant(server, otherMember, await insertDoor(server, otherSpace));

    await updateMember(member, SUSPENSION);

    expect(await readGrant(otherGrant)).toEqual(otherGrant);
  });
});

describe('restoring a member', () => {
  it('resumes the tokens of every key derived from theirs', async () => {
    const { member, colleague, guest, updateMember, countTokens } = await createSuspendedScenario();

    await updateMember(member, RESTORATION);

    expect(await countTokens(member, colleague, guest)).toEqual([1, 1, 1]);
  });

  it('opens a lock that knows only of the suspension', async () => {
    const { manager, member, guest, simulator, fetchKey, relayRecords, updateMember } =
      await createSuspendedScenario();
    await relayRecords(manager, await fetchKey(manager));

    await updateMember(member, RESTORATION);

    expect(await openOverBluetooth(simulator, await fetchKey(guest))).toMatchObject({
      status: 'opened',
    });
  });

  it('keeps a key suspended while another holder in its chain is', async () => {
    const { member, colleague, guest, updateMember, countTokens } = await createSuspendedScenario();
    await updateMember(colleague, SUSPENSION);

    await updateMember(member, RESTORATION);

    expect(await countTokens(member, colleague, guest)).toEqual([1, 0, 0]);
  });

  it('does not reactivate a share that was revoked during the suspension', async () => {
    const { member, guest, guestShare, revokeGrant, updateMember, countTokens } =
      await createSuspendedScenario();
    await revokeGrant(guestShare);

    await updateMember(member, RESTORATION);

    expect(await countTokens(guest)).toEqual([0]);
  });
});
