import { DATA_EXPORT_PAGE_SIZE } from '@soleira/domain';

import { setUpAccount } from './accountScenario';
import { insertUser } from '../../../dev/fixtures/documents';
import { createPhotoUpload } from '../../../dev/fixtures/photos';
import { buildDataExport } from '../../../src/services/dataExportService';
import { createTestServer, expectRefusal } from '../../support/testServer';

async function exportText(server, user) {
  const api = { callFunction: (name, request) => server.callAs(user, name, request) };
  return (await buildDataExport(api, server.getTime())).text;
}

/** A user with one more notification than a page holds. */
async function setUpLongInbox() {
  const server = createTestServer();
  const user = await insertUser(server);
  const titles = Array.from({ length: DATA_EXPORT_PAGE_SIZE + 1 }, (_, index) => `Notice ${index}`);
  const batch = server.firestore.batch();
  for (const [index, title] of titles.entries()) {
    const notification = { userId: user.userId, title, createdAt: server.getTime() + index };
    batch.create(server.collections.notifications.doc(), notification);
  }
  await batch.commit();
  return { server, user, titles };
}

describe('data export', () => {
  it('holds the profile with its photo', async () => {
    const { server, user } = await setUpAccount();

    expect(JSON.parse(await exportText(server, user)).profile).toEqual({
      id: user.userId,
      displayName: 'Zuleica Wojtyla',
      phone: '+5511987654321',
      locale: 'pt-BR',
      createdAt: '2027-03-01T12:00:00.000Z',
      photoJpegBase64: (await createPhotoUpload()).fullBase64,
    });
  });

  it("holds the user's records of every kind", async () => {
    const { server, user, grantId, sentShareId } = await setUpAccount();

    expect(JSON.parse(await exportText(server, user))).toMatchObject({
      memberships: { length: 2 },
      devices: expect.arrayContaining([expect.objectContaining({ name: 'iPhone de Zuleica' })]),
      keys: { length: 5 },
      sharedKeys: expect.arrayContaining([expect.objectContaining({ id: sentShareId })]),
      bookings: [{ roomName: 'Ipê Room', startsAt: '2027-03-02T12:00:00.000Z' }],
      creditEntries: { length: 2 },
      openings: [{ grantId, result: 'opened', at: '2027-03-01T12:00:00.000Z' }],
      notifications: expect.arrayContaining([expect.objectContaining({ body: 'On Friday.' })]),
      changesByManagers: expect.arrayContaining([
        expect.objectContaining({ changes: { status: 'removed' } }),
      ]),
      actionsAsManager: [{ action: 'announcement_sent' }],
      sentAnnouncements: [{ title: 'Lift maintenance', body: 'On Friday.' }],
    });
  });

  it("holds no other person's id, name or number", async () => {
    const { server, user, guest, homeSite, hostSite } = await setUpAccount();
    const privateValues = [guest, homeSite.manager, hostSite.manager].flatMap((person) => [
      person.userId,
      person.displayName,
      person.phone,
    ]);

    const text = await exportText(server, user);

    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });

  it('holds no push token', async () => {
    const { server, user } = await setUpAccount();

    expect(await exportText(server, user)).not.toContain('push-token');
  });

  it('returns at most one page of a section per response', async () => {
    const { server, user } = await setUpLongInbox();

    const { firstPages } = await server.callAs(user, 'startDataExport');

    const { records } = firstPages.find(({ section }) => section === 'notifications');
    expect(records).toHaveLength(DATA_EXPORT_PAGE_SIZE);
  });

  it('joins the pages of a section, oldest record first', async () => {
    const { server, user, titles } = await setUpLongInbox();

    const { notifications } = JSON.parse(await exportText(server, user));

    expect(notifications.map(({ title }) => title)).toEqual(titles);
  });

  it('refuses an unknown section', async () => {
    const server = createTestServer();
    const cursor = { section: 'locks', lastDocumentId: 'a' };

    const result = server.callAs(await insertUser(server), 'continueDataExport', cursor);

    await expectRefusal(result, 'invalid-argument', 'invalid_request');
  });
});
