import { insertMembership } from '../../../dev/fixtures/documents';
import { insertSampleSpace } from '../../../dev/fixtures/sampleCalls';
import { buildValidCall } from '../../support/buildValidCall';
import { expectNoEffects } from '../../support/expectNoEffects';
import { createTestServer, expectRefusal } from '../../support/testServer';

/** `manager` manages this space too, so only a comparison of the spaces can refuse its ids. */
async function insertForeignSpace(server, manager) {
  const sample = await insertSampleSpace(server);
  await insertMembership(server, sample.space, manager, { role: 'manager' });
  const photoCall = await buildValidCall(sample, 'removeRoomPhoto');
  return {
    userId: sample.member.userId,
    doorId: sample.door.id,
    roomId: sample.room.id,
    lockId: sample.lock.id,
    grantId: sample.grant.id,
    photoUrl: photoCall.request.photoUrl,
  };
}

async function setUpCall(name) {
  const server = createTestServer();
  const sample = await insertSampleSpace(server);
  const foreign = await insertForeignSpace(server, sample.manager);
  const { caller, request } = await buildValidCall(sample, name);
  const sendRequest = (fields) => server.callAs(caller, name, { ...request, ...fields });
  return { server, foreign, request, sendRequest };
}

describe('an id from another space', () => {
  it.each([
    ['updateMembership', 'userId'],
    ['adjustCredits', 'userId'],
    ['setMonthlyAllowance', 'userId'],
    ['grantDoor', 'userId'],
    ['createDoor', 'roomId'],
    ['updateDoor', 'roomId'],
    ['attachLock', 'doorId'],
    ['attachLock', 'lockId'],
  ])('is refused by %s as %s', async (name, field) => {
    const { server, foreign, sendRequest } = await setUpCall(name);

    await expectNoEffects(server, () =>
      expectRefusal(sendRequest({ [field]: foreign[field] }), 'not-found', 'not_found')
    );
  });

  it.each(['createMembership', 'importMembers'])('is refused by %s in doorIds', async (name) => {
    const { server, foreign, request, sendRequest } = await setUpCall(name);
    const doorIds = [...request.doorIds, foreign.doorId];

    await expectNoEffects(server, () =>
      expectRefusal(sendRequest({ doorIds }), 'not-found', 'not_found')
    );
  });

  it('is refused by reorderRoomPhotos in photoUrls', async () => {
    const { server, foreign, request, sendRequest } = await setUpCall('reorderRoomPhotos');
    const photoUrls = [request.photoUrls[0], foreign.photoUrl];

    await expectNoEffects(server, () =>
      expectRefusal(sendRequest({ photoUrls }), 'failed-precondition', 'room_photos_changed')
    );
  });

  it.each([[['grantId']], [['lockId']], [['grantId', 'lockId']]])(
    'is rejected by uploadAccessEvents in %j',
    async (fields) => {
      const { foreign, request, sendRequest } = await setUpCall('uploadAccessEvents');
      const foreignIds = Object.fromEntries(fields.map((field) => [field, foreign[field]]));

      const { events } = await sendRequest({
        events: [{ ...request.events[0], ...foreignIds }, ...request.events],
      });

      expect(events).toEqual(['rejected', 'stored']);
    }
  );

  it('makes removeRoomPhoto delete nothing', async () => {
    const { server, foreign, sendRequest } = await setUpCall('removeRoomPhoto');

    await expectNoEffects(server, () => sendRequest({ photoUrl: foreign.photoUrl }));
  });

  it.each(['pairLock', 'attachLock'])('makes %s replace no lock', async (name) => {
    const { server, foreign, sendRequest } = await setUpCall(name);

    await sendRequest({ replacesLockId: foreign.lockId });

    expect(await server.readDocument('locks', foreign.lockId)).toMatchObject({ removedAt: null });
  });

  it('gets no name or number from getPeople', async () => {
    const { foreign, sendRequest } = await setUpCall('getPeople');

    const { people } = await sendRequest({ userIds: [foreign.userId] });

    expect(people).toEqual([{ userId: foreign.userId, name: '', phone: '' }]);
  });
});
