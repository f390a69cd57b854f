import { MINUTE_MS } from '@soleira/domain';

import { insertDoor, insertMember } from '../../../dev/fixtures/documents';
import { insertLock } from '../../../dev/fixtures/locks';
import { LockSimulator } from '../../../dev/lockSimulator';
import { openOverBluetooth } from '../../support/lockConnection';
import { createLockScenario } from '../../support/lockScenario';
import { INITIAL_TIME } from '../../support/testServer';

jest.mock('firebase-functions/logger');

async function createSyncScenario() {
  const scenario = await createLockScenario({ hasWifi: true });
  const postRequest = jest.fn(await scenario.createSyncPoster());

  /** The first poll after a restart is not held. */
  function pollImmediately() {
    scenario.simulator.restart();
    return scenario.simulator.pollOnce(postRequest);
  }
  return { ...scenario, postRequest, pollImmediately };
}

describe('syncLock', () => {
  it.each([
    ['an empty body', new Uint8Array(0)],
    ['arbitrary bytes', new Uint8Array(100).fill(1)],
  ])('responds 401 to %s', async (_label, body) => {
    const { postRequest } = await createSyncScenario();

    await expect(postRequest(body)).rejects.toThrow('status 401');
  });

  it('responds 401 to a lock with the wrong secret', async () => {
    const { lock, postRequest } = await createSyncScenario();
    const otherSimulator = new LockSimulator();
    otherSimulator.installClaim({ lockId: lock.id, lockSecret: new Uint8Array(32) });

    await expect(otherSimulator.pollOnce(postRequest)).rejects.toThrow('status 401');
  });

  it('responds 409 to a replayed request', async () => {
    const { server, postRequest, pollImmediately } = await createSyncScenario();
    await pollImmediately();
    server.advanceTime(2 * MINUTE_MS);
    await pollImmediately();

    await expect(postRequest(postRequest.mock.calls[0][0])).rejects.toThrow('status 409');
  });

  it.each([
    [2 * MINUTE_MS - 1, INITIAL_TIME],
    [2 * MINUTE_MS, INITIAL_TIME + 2 * MINUTE_MS],
  ])(
    'writes lastSeenAt at most every 2 min: a poll after %d ms',
    async (elapsedMs, expectedLastSeenAt) => {
      const { server, pollImmediately, readLock } = await createSyncScenario();

      server.advanceTime(elapsedMs);
      await pollImmediately();

      expect((await readLock()).lastSeenAt).toBe(expectedLastSeenAt);
    }
  );
});

describe('markOfflineLocks', () => {
  it('tells managers once of a lock that has not polled for 5 min', async () => {
    const { server, manager, lock } = await createSyncScenario();

    server.advanceTime(5 * MINUTE_MS);
    await server.runJob('markOfflineLocks');
    await server.runJob('markOfflineLocks');

    expect(await server.listDocuments('notifications')).toMatchObject([
      {
        userId: manager.userId,
        topic: 'lock_offline',
        refId: lock.id,
        title: 'Lock offline: Main entrance',
      },
    ]);
  });

  it('tells every active manager and no suspended one', async () => {
    const { server, space, manager } = await createSyncScenario();
    const secondManager = await insertMember(server, space, { role: 'manager' });
    await insertMember(server, space, { role: 'manager', status: 'suspended' });

    server.advanceTime(5 * MINUTE_MS);
    await server.runJob('markOfflineLocks');

    const recipientIds = (await server.listDocuments('notifications')).map(({ userId }) => userId);
    expect(recipientIds.sort()).toEqual([manager.userId, secondManager.userId].sort());
  });

  it('tells managers again when a lock that returned goes offline', async () => {
    const { server, pollImmediately } = await createSyncScenario();
    server.advanceTime(5 * MINUTE_MS);
    await server.runJob('markOfflineLocks');
    await pollImmediately();

    server.advanceTime(5 * MINUTE_MS);
    await server.runJob('markOfflineLocks');

    expect(await server.listDocuments('notifications')).toHaveLength(2);
  });

  it('tells managers of one lock when the transaction of another fails', async () => {
    const { server, space, lock } = await createSyncScenario();
    const deletedDoor = await insertDoor(server, space);
    await insertLock(server, deletedDoor, { hasWifi: true });
    await server.collections.doors.doc(deletedDoor.id).delete();
    server.advanceTime(5 * MINUTE_MS);

    await server.runJob('markOfflineLocks');

    expect(await server.listDocuments('notifications')).toMatchObject([{ refId: lock.id }]);
  });

  it('leaves a lock that polled within 5 min', async () => {
    const { server, readLock } = await createSyncScenario();

    server.advanceTime(5 * MINUTE_MS - 1);
    await server.runJob('markOfflineLocks');

    expect((await readLock()).wifiConnected).toBe(true);
  });

  it('advances the LockState when the lock goes offline and when it returns', async () => {
    const { server, member, fetchKey, pollImmediately } = await createSyncScenario();
    server.advanceTime(5 * MINUTE_MS);

    await server.runJob('markOfflineLocks');
    const offlineKey = await fetchKey(member);
    await pollImmediately();

    expect([offlineKey, await fetchKey(member)]).toMatchObject([
      { wifiConnected: false, stateVersion: 1 },
      { wifiConnected: true, stateVersion: 2 },
    ]);
  });
});

describe('jam alerts', () => {
  it.each([
    [1, [true, true]],
    [2, [true, false, true]],
  ])('sends %d for the jam sequence %j', async (expectedCount, jamStates) => {
    const { server, manager, member, simulator, fetchKey, uploadItems } =
      await createLockScenario();
    const key = await fetchKey(member);

    for (const isJammed of jamStates) {
      simulator.faults.isJammed = isJammed;
      await uploadItems(member, { receipts: [(await openOverBluetooth(simulator, key)).receipt] });
    }

    expect(await server.listDocuments('notifications')).toMatchObject(
      Array(expectedCount).fill({ userId: manager.userId, topic: 'lock_jammed' })
    );
  });
});
