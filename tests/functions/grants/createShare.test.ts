import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@soleira/domain';

import { createSharingScenario, OFFICE_HOURS } from './sharingScenario';
import { insertBooking } from '../../../dev/fixtures/bookings';
import { insertDoor, insertRoom, insertShare } from '../../../dev/fixtures/documents';
import { expectRefusal, INITIAL_TIME } from '../../support/testServer';

jest.mock('firebase-functions/logger');

async function createExhaustedQuotaScenario() {
  const scenario = await createSharingScenario();
  for (let index = 0; index < 30; index += 1) await scenario.createShare();
  return scenario;
}

describe('createShare', () => {
  it("creates a pending share that hides the guest's name", async () => {
    const { member, guest, grant, createShare, readGrant } = await createSharingScenario();

    const grantId = await createShare({ type: 'single_use' });

    expect(await readGrant(grantId)).toMatchObject({
      status: 'pending',
      usesLeft: 1,
      userId: guest.userId,
      sharedBy: member.userId,
      parentGrantId: grant.id,
      holderName: '',
    });
  });

  it('tells the guest by Inbox item, push and SMS', async () => {
    const { server, guest, createShare, listUserDocuments } = await createSharingScenario();
    await server.callAs(guest, 'registerPushToken', { token: 'token-1', platform: 'ios' });

    const grantId = await createShare();

    const subject = { topic: 'invitation_received', refId: grantId };
    expect(await listUserDocuments('notifications', guest)).toMatchObject([subject]);
    expect(server.pushMessages).toMatchObject([{ token: 'token-1', data: subject }]);
    expect(server.smsMessages).toEqual([
      {
        phone: guest.phone,
        text: 'Soleira: Ana Souza sent you a key to Main entrance (Casa Paulista). To accept, sign in to the Soleira app with this number.',
      },
    ]);
  });

  it("writes in the guest's language", async () => {
    const { server, guest, createShare } = await createSharingScenario();
    await server.collections.users.doc(guest.userId).update({ locale: 'pt-BR' });

    await createShare();

    expect(server.smsMessages[0].text).toContain('enviou uma chave');
  });

  it('registers a new number, however it was typed', async () => {
    const { server, createShare, readGrant } = await createSharingScenario();

    const { userId } = await readGrant(await createShare({ inviteePhone: '(31) 8765-4321' }));

    expect(await server.readDocument('users', userId)).toMatchObject({
      phone: '+5531987654321',
      displayName: '',
    });
  });

  it("keeps a link in a door's name from working in the SMS", async () => {
    const doorFields = { name: 'Gate\nhttps://example.com' };
    const { server, createShare } = await createSharingScenario({ doorFields });

    await createShare();

    expect(server.smsMessages[0].text).toContain('a key to Gate https: //example. com (');
  });

  it('creates one grant and one SMS for simultaneous requests with one requestId', async () => {
    const { server, guest, createShare, listUserDocuments } = await createSharingScenario();
    const request = { requestId: randomUUID() };

    const [firstId, secondId] = await Promise.all([createShare(request), createShare(request)]);

    expect(secondId).toBe(firstId);
    expect(await listUserDocuments('grants', guest)).toHaveLength(1);
    expect(server.smsMessages).toHaveLength(1);
  });

  it.each(['smsSender', 'pushSender'])('succeeds once when %s fails', async (senderName) => {
    const { server, guest, createShare, listUserDocuments } = await createSharingScenario();
    await server.callAs(guest, 'registerPushToken', { token: 'token-1', platform: 'ios' });
    const send = jest.spyOn(server[senderName], 'send').mockRejectedValue(new Error('status 503'));

    await createShare();

    expect(await listUserDocuments('grants', guest)).toHaveLength(1);
    expect(send).toHaveBeenCalledTimes(1);
  });

  it("gives a share of a booking's key the booking's id and end", async () => {
    const { server, space, member, createShare, readGrant } = await createSharingScenario();
    const room = await insertRoom(server, space);
    const roomDoor = await insertDoor(server, space, { roomId: room.id });
    const interval = { startsAt: INITIAL_TIME + HOUR_MS, endsAt: INITIAL_TIME + 2 * HOUR_MS };
    const { booking } = await insertBooking(server, member, room, interval);

    const grantId = await createShare({ doorId: roomDoor.id, type: 'single_use' });

    expect(await readGrant(grantId)).toMatchObject({
      bookingId: booking.id,
      endsAt: booking.endsAt,
      isMeetingGuest: false,
    });
  });

  it.each([
    [{ type: 'permanent' }, 'permanent_share_not_allowed'],
    [{ type: 'period', endsAt: INITIAL_TIME + DAY_MS + 1 }, 'share_exceeds_period'],
    [
      { type: 'single_use', schedule: { ...OFFICE_HOURS, endMinute: 19 * 60 } },
      'share_exceeds_schedule',
    ],
  ])('refuses %j from a one-day share with office hours', async (fields, reason) => {
    const { createShare, insertColleague } = await createSharingScenario();
    const { colleague } = await insertColleague({
      type: 'period',
      endsAt: INITIAL_TIME + DAY_MS,
      schedule: OFFICE_HOURS,
    });

    await expectRefusal(createShare(fields, colleague), 'failed-precondition', reason);
  });

  it('refuses a guest who holds a permanent share', async () => {
    const { server, manager, guest, grant, createShare } = await createSharingScenario();
    await insertShare(server, grant, guest);

    await expectRefusal(
      createShare({ inviteePhone: manager.phone }, guest),
      'permission-denied',
      'not_member'
    );
  });

  it('refuses a manager who holds no grant for the door', async () => {
    const { manager, createShare } = await createSharingScenario();

    await expectRefusal(createShare({}, manager), 'permission-denied', 'no_shareable_grant');
  });

  it('refuses a suspended member', async () => {
    const { member, createShare, suspendMember } = await createSharingScenario();
    await suspendMember(member);

    await expectRefusal(createShare(), 'permission-denied', 'membership_suspended');
  });

  it('refuses a door that does not allow sharing', async () => {
    const { createShare } = await createSharingScenario({ doorFields: { allowsSharing: false } });

    await expectRefusal(createShare(), 'failed-precondition', 'sharing_disabled');
  });

  it("refuses the sharer's own number", async () => {
    const { member, createShare } = await createSharingScenario();

    await expectRefusal(
      createShare({ inviteePhone: member.phone }),
      'invalid-argument',
      'self_invitation'
    );
  });

  it.each([
    [{ inviteePhone: '(11) 3333-4444' }, 'landline_phone'],
    [{ type: 'membership' }, 'invalid_request'],
    [{ schedule: { ...OFFICE_HOURS, weekdays: [] } }, 'invalid_request'],
    [{ schedule: {} }, 'invalid_request'],
  ])('refuses %j as %s', async (fields, reason) => {
    const { createShare } = await createSharingScenario();

    await expectRefusal(createShare(fields), 'invalid-argument', reason);
  });

  it('refuses the 31st invitation in 24 h and says when to retry', async () => {
    const { server, createShare } = await createExhaustedQuotaScenario();

    server.advanceTime(23 * HOUR_MS);

    await expect(createShare()).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'invitation_limit_reached', retryAfterMs: HOUR_MS },
    });
  });

  it('allows invitations again after 24 h', async () => {
    const { server, createShare } = await createExhaustedQuotaScenario();
    server.advanceTime(DAY_MS);

    await createShare();

    expect(server.smsMessages).toHaveLength(31);
  });
});
