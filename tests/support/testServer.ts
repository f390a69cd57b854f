import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';

import { bodyParsers } from './bodyParsers';
import { registerCleanup } from './cleanup';
import { createDevServerDependencies } from '../../dev/functions/dependencies';
import { createFunctions } from '../../functions/src/createFunctions';
import { createServerContext } from '../../functions/src/runtime/context';

/** Monday, 09:00 in São Paulo. */
export const INITIAL_TIME = Date.parse('2027-03-01T12:00:00Z');

/**
 * Runs the real functions in this process on an empty emulator project, with a clock that the test
 * sets. The result is also a `ServerContext`, so fixtures accept it.
 */
export function createTestServer(dependencyOverrides = {}) {
  const projectId = `demo-${randomUUID()}`;
  const app = initializeApp({ projectId }, projectId);
  const smsMessages = [];
  const pushMessages = [];
  let time = INITIAL_TIME;

  const dependencies = {
    ...createDevServerDependencies(app),
    smsSender: {
      assertConfigured: () => undefined,
      send: async (message) => void smsMessages.push(message),
    },
    pushSender: { send: async (message) => void pushMessages.push(message) },
    getTime: () => time,
    ...dependencyOverrides,
  };
  const context = createServerContext(dependencies);
  const functions = createFunctions(dependencies);
  registerCleanup(() => deleteApp(app));

  return {
    ...context,
    functions,
    smsMessages,
    pushMessages,
    setTime(nextTime) {
      time = nextTime;
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
    /** Calls through the real wrapper; `caller` is null for a signed-out request. */
    callAs(caller, name, data = {}) {
      const auth = caller
        ? { uid: caller.userId, token: { deviceId: caller.deviceId } }
        : undefined;
      return functions[name].run({ auth, data });
    },
    runJob: (name) => functions[name].run({}),
    async readDocument(collectionName, id) {
      return (await context.collections[collectionName].doc(id).get()).data();
    },
    async listDocuments(collectionName) {
      return (await context.collections[collectionName].get()).docs.map((document) =>
        document.data()
      );
    },
    serveHttpFunction: (name) => serveHttpFunction(functions[name]),
  };
}

/** Serves `httpFunction` on loopback and returns its URL. */
async function serveHttpFunction(httpFunction) {
  const httpServer = express().use(bodyParsers, httpFunction).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  registerCleanup(() => httpServer.close().closeAllConnections());
  return `http://127.0.0.1:${httpServer.address().port}`;
}

export function expectRefusal(promise, code, reason) {
  return expect(promise).rejects.toMatchObject({ code, details: { reason } });
}
