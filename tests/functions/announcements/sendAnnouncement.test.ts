import { setUpAnnouncement } from './announcementScenario';
import { insertMember, insertSpace } from '../../../dev/fixtures/documents';
import { expectRefusal } from '../../support/testServer';

describe('sendAnnouncement', () => {
  it('puts the text in the Inbox with a reference to the announcement', async () => {
    const { server, sendAnnouncement } = await setUpAnnouncement({ memberCount: 1 });

    await sendAnnouncement({ title: ' Lift\nmaintenance ', body: ' Friday:\n<b>stairs</b> \n' });

    const [announcement] = await server.listDocuments('announcements');
    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        kind: 'announcement',
        topic: 'announcement',
        title: 'Lift maintenance',
        body: 'Friday:\n<b>stairs</b>',
        refId: announcement.id,
        read: false,
      },
    ]);
  });

  it('notifies only the active members of the space', async () => {
    const { server, space, userIds, sendAnnouncement, listNotifiedUserIds } =
      await setUpAnnouncement();
    await insertMember(server, space, { status: 'suspended' });
    await insertMember(server, space, { status: 'removed' });
    await insertMember(server, await insertSpace(server));

    expect(await sendAnnouncement()).toEqual({ recipientCount: 3 });
    expect(await listNotifiedUserIds()).toEqual(userIds);
  });

  it('sends no push to a signed-out device', async () => {
    const { server, space, pushTokens, sendAnnouncement, listPushedTokens } =
      await setUpAnnouncement();
    const member = await insertMember(server, space);
    await server.callAs(member, 'registerPushToken', { token: 'lost-phone', platform: 'ios' });
    await server.callAs(member, 'signOutDevice', { deviceId: member.deviceId });

    await sendAnnouncement();

    expect(listPushedTokens()).toEqual(pushTokens);
  });

  it('writes one audit entry for a repeated request', async () => {
    const { server, manager, sendAnnouncement } = await setUpAnnouncement();

    await sendAnnouncement();
    await sendAnnouncement();

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'announcement_sent', actorId: manager.userId, targetName: 'Lift maintenance' },
    ]);
  });

  it.each([
    ['a blank title', { title: ' \n' }],
    ['a title of 81 characters', { title: 'a'.repeat(81) }],
    ['a blank body', { body: ' \n' }],
    ['a body of 1,001 characters', { body: 'a'.repeat(1001) }],
    ['a body that is not text', { body: {} }],
  ])('refuses %s', async (_description, fields) => {
    const { sendAnnouncement } = await setUpAnnouncement();

    await expectRefusal(sendAnnouncement(fields), 'invalid-argument', 'invalid_request');
  });
});
