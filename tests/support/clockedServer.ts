import { once } from 'node:events';

import express from 'express';

import { bodyParsers } from './bodyParsers';
import { registerCleanup } from './cleanup';
import { emulator } from './testProject';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulatorConfig';
import { createFunctions } from '../../functions/src/createFunctions';

// The Functions SDK logs a debug line for every request.
jest.mock('firebase-functions/logger', () => ({
  ...jest.requireActual('firebase-functions/logger'),
  debug: () => undefined,
}));

/**
 * Serves the real functions from this process with a running clock that starts at `initialTime`,
 * which the Functions emulator cannot do. Pass `ports` to `createTestPhone`. The result is also a
 * `ServerContext`, so fixtures accept it.
 */
export async function startClockedServer(initialTime) {
  const offsetMs = initialTime - Date.now();
  const context = { ...emulator, getTime: () => Date.now() + offsetMs };
  const functions = createFunctions(context);
  const droppedResponseNames = new Set();
  const invocations = [];

  function handleRequest(request, response) {
    const { name } = request.params;
    if (droppedResponseNames.delete(name)) response.send = () => response.destroy().emit('finish');
    invocations.push(functions[name](request, response));
  }

  const httpServer = express()
    .post('/:projectId/:region/:name', bodyParsers, handleRequest)
    .listen(0, LOOPBACK_HOST);
  await once(httpServer, 'listening');
  registerCleanup(async () => {
    await once(httpServer.close(), 'close');
    await Promise.all(invocations);
  });

  return {
    ...context,
    ports: { ...EMULATOR_PORTS, functions: httpServer.address().port },

    /** The next call of `name` takes effect, but its caller sees a broken connection. */
    dropNextResponse: (name) => droppedResponseNames.add(name),

    /** Moves the clocks of the server, the phones and the simulated locks together. */
    advanceTimeTo(time) {
      const durationMs = time - context.getTime();
      const getPreviousTime = Date.now;
      Date.now = () => getPreviousTime() + durationMs;
      registerCleanup(() => (Date.now = getPreviousTime));
    },
  };
}
