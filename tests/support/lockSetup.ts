import { relayPairing } from '@soleira/lock-protocol/phone';

import { connectOverBluetooth, signal } from './lockConnection';
import { createLockScenario } from './lockScenario';
import { insertDoor } from '../../dev/fixtures/documents';
import { LockSimulator } from '../../dev/lockSimulator';

export const CALIBRATED_SETTINGS = { pulseMs: 800, direction: 'cw', standbyLight: 'dim' };

/** A lock scenario with a second door, which has no lock, and a new lock in pairing mode. */
export async function createSetupScenario(options) {
  const scenario = await createLockScenario(options);
  const { server, space, manager } = scenario;
  const newDoor = await insertDoor(server, space, { name: 'Second floor' });
  const newSimulator = new LockSimulator({ getTime: server.getTime });
  newSimulator.pressButton();

  const callAsManager = (name, request) => server.callAs(manager, name, request);

  function pairOverConnection(connection, { caller = manager, ...fields } = {}) {
    const submitOffer = (offer) =>
      server.callAs(caller, 'pairLock', { spaceId: space.id, offer, ...fields });
    return relayPairing(connection, submitOffer, signal);
  }

  return {
    ...scenario,
    newDoor,
    newSimulator,
    callAsManager,
    pairOverConnection,
    pairSimulator: async (simulator, fields) =>
      pairOverConnection(await connectOverBluetooth(simulator), fields),

    /** The steps after pairing: attaches the new lock, saves its settings and delivers them. */
    async finishSetup(lockId, attachFields = {}) {
      await callAsManager('attachLock', { lockId, doorId: newDoor.id, ...attachFields });
      const update = await callAsManager('updateLockSettings', { lockId, ...CALIBRATED_SETTINGS });
      await scenario.relayRecords(manager, update, newSimulator);
    },
  };
}
