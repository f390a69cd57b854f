import { randomUUID } from 'node:crypto';

import { OPENING_TIMEOUT_MS } from '@soleira/domain';
import { deliverLockState, readReceipts } from '@soleira/lock-protocol/phone';

import { registerCleanup } from './cleanup';
import { connectOverBluetooth, signal } from './lockConnection';
import { createTestServer } from './testServer';
import {
  insertDoor,
  insertGrant,
  insertMember,
  insertShare,
  insertSpace,
  insertUser,
} from '../../dev/fixtures/documents';
import { insertLock } from '../../dev/fixtures/locks';
import { postSyncRequest } from '../../dev/lockSimulator/syncLoop';
import { revokeGrants } from '../../functions/src/grants/reduceGrants';
import { runTransaction } from '../../functions/src/runtime/transaction';

/** A space with a manager, a door with a simulated lock, and a member who holds a grant for it. */
export async function createLockScenario({
  hasWifi = false,
  doorFields = {},
  spaceFields = {},
} = {}) {
  const server = createTestServer();
  const space = await insertSpace(server, spaceFields);
  const [manager, member, door] = await Promise.all([
    insertMember(server, space, { role: 'manager' }),
    insertMember(server, space),
    insertDoor(server, space, doorFields),
  ]);
  const [grant, { lock, simulator }] = await Promise.all([
    insertGrant(server, member, door),
    insertLock(server, door, { hasWifi }),
  ]);

  const uploadItems = (caller, items) =>
    server.callAs(caller, 'uploadAccessEvents', { events: [], receipts: [], ...items });

  return {
    server,
    space,
    manager,
    member,
    door,
    grant,
    lock,
    simulator,
    uploadItems,
    readLock: () => server.readDocument('locks', lock.id),
    listEvents: () => server.listDocuments('accessEvents'),
    revokeGrant: (target) => runTransaction(server, (scope) => revokeGrants(scope, [target])),

    async insertGuest(shareFields = {}) {
      const guest = await insertUser(server);
      return { guest, share: await insertShare(server, grant, guest, shareFields) };
    },

    /** The caller's first token, together with the information about its lock. */
    async fetchKey(caller) {
      const { tokens, locks } = await server.callAs(caller, 'issueOpenTokens');
      return { ...locks[0], token: tokens[0] };
    },

    /** What a phone does after an opening: delivers the state and uploads one batch of receipts. */
    async relayRecords(caller, lockInfo, targetSimulator = simulator) {
      const connection = await connectOverBluetooth(targetSimulator);
      await deliverLockState(connection, lockInfo, signal);
      const { receipts, report } = await readReceipts(connection, lockInfo, signal);
      connection.close();
      return uploadItems(caller, { receipts, reports: [report] });
    },

    openOverInternet: (caller, { id: grantId }, fields = {}) =>
      server.callAs(caller, 'openDoor', {
        requestId: randomUUID(),
        grantId,
        expiresAt: server.getTime() + OPENING_TIMEOUT_MS,
        ...fields,
      }),

    async startSync(targetSimulator = simulator) {
      const { mock } = jest.spyOn(server.functions, 'syncLock');
      // Runs after `stopSync`. The SDK still opens the stream of a listener that was just removed,
      // so one more round trip keeps that work inside the test.
      registerCleanup(async () => {
        await Promise.all(mock.results.map(({ value }) => value));
        await server.readDocument('locks', lock.id);
      });
      targetSimulator.startSync(await server.serveHttpFunction('syncLock'));
      registerCleanup(() => targetSimulator.stopSync());
    },

    /** Returns the argument of `simulator.pollOnce`. */
    async createSyncPoster() {
      const url = await server.serveHttpFunction('syncLock');
      return (body) => postSyncRequest(url, body);
    },
  };
}

/** Resolves with the first version of the document for which `predicate` is true. */
export function waitForDocument(reference, predicate) {
  return new Promise((resolve, reject) => {
    const unsubscribe = reference.onSnapshot((snapshot) => {
      if (snapshot.exists && predicate(snapshot.data())) resolve(snapshot.data());
    }, reject);
    registerCleanup(unsubscribe);
  });
}
