import { isActiveManager, isGrantLive, removeDuplicates } from '@soleira/domain';

import { setUpAccount } from './accountScenario';
import {
  insertMember,
  insertMembership,
  insertSpace,
  insertUser,
} from '../../../dev/fixtures/documents';
import { failTransaction } from '../../support/failTransaction';
import { listAllDocuments } from '../../support/listAllDocuments';
import { createTestServer, expectRefusal } from '../../support/testServer';

/** Either name in any case, the number, or one of the number's search tokens. */
const IDENTITY_PATTERN = /zuleica|wojtyla|98765-?4321|"4321"/i;

/** The names of the collections with a document whose id or content identifies the user. */
async function listIdentifyingCollections(server) {
  const documents = (await listAllDocuments(server)).filter((document) =>
    IDENTITY_PATTERN.test(JSON.stringify([document.id, document.data()]))
  );
  return removeDuplicates(documents.map((document) => document.ref.parent.id)).sort();
}

async function listUserDocuments(server, collectionName, user) {
  return (await server.listDocuments(collectionName)).filter(
    ({ userId }) => userId === user.userId
  );
}

async function setUpDeletedAccount() {
  const scenario = await setUpAccount();
  await scenario.server.callAs(scenario.user, 'deleteAccount');
  return scenario;
}

describe('deleteAccount', () => {
  it('leaves neither the name nor the number in any collection', async () => {
    const { server, user } = await setUpAccount();
    expect(await listIdentifyingCollections(server)).toEqual([
      'devices',
      'grants',
      'memberships',
      'userPhones',
      'users',
    ]);

    await server.callAs(user, 'deleteAccount');

    expect(await listIdentifyingCollections(server)).toEqual([]);
  });

  it("removes the user's number as a space's reception number", async () => {
    const { server, user, homeSite } = await setUpAccount();
    await homeSite.callAs(user, 'updateSpace', { receptionPhone: user.phone });

    await server.callAs(user, 'deleteAccount');

    expect(await listIdentifyingCollections(server)).toEqual([]);
  });

  it('deletes the photo', async () => {
    const { server } = await setUpDeletedAccount();

    expect((await server.firestore.collection('photos').get()).size).toBe(0);
  });

  it('deletes the Auth user', async () => {
    const { server, user } = await setUpDeletedAccount();

    await expect(server.auth.getUser(user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it.each(['devices', 'notifications'])("deletes the user's %s and no one else's", async (name) => {
    const { server, user, homeSite } = await setUpDeletedAccount();

    expect(await listUserDocuments(server, name, user)).toEqual([]);
    expect(await listUserDocuments(server, name, homeSite.manager)).toHaveLength(1);
  });

  it('revokes the keys that the user held and shared', async () => {
    const { server, user } = await setUpDeletedAccount();

    const grants = await server.listDocuments('grants');
    const liveGrants = grants.filter((grant) => isGrantLive(grant, server.getTime()));
    expect(liveGrants.flatMap(({ chainUserIds }) => chainUserIds)).not.toContain(user.userId);
  });

  it("leaves the key from which the user's guest key derived", async () => {
    const { server, hostSite } = await setUpDeletedAccount();

    const { managerGrant } = hostSite;
    expect(await server.readDocument('grants', managerGrant.id)).toEqual(managerGrant);
  });

  it('adds the revoked keys to the LockStates', async () => {
    const { server, grantId, sentShareId, receivedShareId } = await setUpDeletedAccount();

    const lockStates = await server.listDocuments('lockStates');
    const reducedGrants = lockStates.flatMap((state) => state.reducedGrants);
    expect(reducedGrants.map((entry) => entry.grantId)).toEqual(
      expect.arrayContaining([grantId, sentShareId, receivedShareId])
    );
  });

  it('cancels upcoming bookings and frees their slots', async () => {
    const { server, user, homeSite } = await setUpDeletedAccount();

    const slots = await server.listDocuments('bookingSlots');
    expect(await listUserDocuments(server, 'bookings', user)).toMatchObject([
      { status: 'cancelled' },
    ]);
    expect(slots.map(({ spaceId }) => spaceId)).not.toContain(homeSite.space.id);
  });

  it('keeps the access log under the anonymous id', async () => {
    const { server, user } = await setUpDeletedAccount();

    expect(await listUserDocuments(server, 'accessEvents', user)).toHaveLength(1);
  });

  it('gives the number a new id when a space registers it again', async () => {
    const { homeSite, user } = await setUpDeletedAccount();

    const { userId } = await homeSite.callAsManager('createMembership', {
      phone: user.phone,
      displayName: user.displayName,
      role: 'member',
      usesCredits: false,
      doorIds: [],
    });

    expect(userId).not.toBe(user.userId);
  });

  it('deletes a user who has no access', async () => {
    const server = createTestServer();

    await server.callAs(await insertUser(server), 'deleteAccount');

    expect(await server.listDocuments('users')).toEqual([]);
  });
});

describe('deleteAccount by a manager', () => {
  async function setUpLastManager() {
    const { server, user } = await setUpAccount();
    const otherSpace = await insertSpace(server, { name: 'Hub Manaus' });
    await insertMembership(server, otherSpace, user, { role: 'manager' });
    return { server, user, otherSpace };
  }

  it('names the space that would be left without a manager', async () => {
    const { server, user } = await setUpLastManager();

    await expect(server.callAs(user, 'deleteAccount')).rejects.toMatchObject({
      details: { reason: 'last_manager', spaceName: 'Hub Manaus' },
    });
  });

  it('changes no membership when it refuses the last manager', async () => {
    const { server, user } = await setUpLastManager();
    const memberships = await server.listDocuments('memberships');

    await expectRefusal(
      server.callAs(user, 'deleteAccount'),
      'failed-precondition',
      'last_manager'
    );

    expect(await server.listDocuments('memberships')).toEqual(memberships);
  });

  it('succeeds once the last manager has handed over', async () => {
    const { server, user, otherSpace } = await setUpLastManager();
    const { userId } = await insertMember(server, otherSpace);
    await server.callAs(user, 'updateMembership', {
      spaceId: otherSpace.id,
      userId,
      role: 'manager',
    });

    expect(await server.callAs(user, 'deleteAccount')).toEqual({});
  });

  it('leaves one manager when the only two delete their accounts at once', async () => {
    const { server, user, homeSite } = await setUpAccount();

    await Promise.allSettled(
      [user, homeSite.manager].map((caller) => server.callAs(caller, 'deleteAccount'))
    );

    const managers = (await server.listDocuments('memberships')).filter(isActiveManager);
    expect(managers.filter(({ spaceId }) => spaceId === homeSite.space.id)).toHaveLength(1);
  });
});

describe('deleteAccount after an interruption', () => {
  it.each([0, 1, 2, 3, 4, 5, 6, 7])('completes when transaction %i had failed', async (index) => {
    const { server, user } = await setUpAccount();
    failTransaction(server, index);
    await expect(server.callAs(user, 'deleteAccount')).rejects.toThrow('Injected failure');

    await server.callAs(user, 'deleteAccount');

    expect(await listIdentifyingCollections(server)).toEqual([]);
  });

  it('erases an invitation that arrived during the first attempt', async () => {
    const { server, user, hostSite } = await setUpAccount();
    jest
      .spyOn(server.auth, 'deleteUser')
      .mockImplementationOnce(() =>
        hostSite.callAsManager('createShare', { inviteePhone: user.phone, type: 'permanent' })
      );
    await expectRefusal(server.callAs(user, 'deleteAccount'), 'unavailable', 'server_busy');

    await server.callAs(user, 'deleteAccount');

    expect(await listIdentifyingCollections(server)).toEqual([]);
  });
});
