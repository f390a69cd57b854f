import { listPendingSettings } from '@soleira/domain';

import { openOverBluetooth } from '../../support/lockConnection';
import { waitForDocument } from '../../support/lockScenario';
import { CALIBRATED_SETTINGS, createSetupScenario } from '../../support/lockSetup';
import { expectRefusal } from '../../support/testServer';

const REMOVED_DENIAL = { status: 'denied', reason: 'lock_removed' };

describe('updateLockSettings', () => {
  it('leaves a change pending until a phone has visited the lock', async () => {
    const { member, lock, callAsManager, fetchKey, relayRecords, readLock } =
      await createSetupScenario();
    await callAsManager('updateLockSettings', { lockId: lock.id, ...CALIBRATED_SETTINGS });
    expect(listPendingSettings(await readLock())).toEqual(['pulseMs', 'standbyLight']);

    await relayRecords(member, await fetchKey(member));

    expect(listPendingSettings(await readLock())).toEqual([]);
  });

  it('reaches a lock on Wi-Fi without a phone', async () => {
    const { server, door, lock, simulator, callAsManager, startSync } = await createSetupScenario({
      hasWifi: true,
    });
    await startSync();

    await callAsManager('updateLockSettings', { lockId: lock.id, ...CALIBRATED_SETTINGS });
    await waitForDocument(
      server.collections.lockStates.doc(door.id),
      ({ appliedVersion }) => appliedVersion === 1
    );

    expect(simulator.getStatus().settings).toEqual(CALIBRATED_SETTINGS);
  });

  it.each([199, 5001])('refuses a pulseMs of %d', async (pulseMs) => {
    const { lock, callAsManager } = await createSetupScenario();

    const result = callAsManager('updateLockSettings', {
      ...CALIBRATED_SETTINGS,
      lockId: lock.id,
      pulseMs,
    });

    await expectRefusal(result, 'invalid-argument', 'invalid_request');
  });
});

describe('attachLock', () => {
  it("lets the door's existing grants open a replacement", async () => {
    const { member, door, lock, newSimulator, pairSimulator, finishSetup, fetchKey } =
      await createSetupScenario();
    const { lockId } = await pairSimulator(newSimulator);

    await finishSetup(lockId, { doorId: door.id, replacesLockId: lock.id });

    expect((await openOverBluetooth(newSimulator, await fetchKey(member))).status).toBe('opened');
  });

  it("adds a replaced lock's late receipt to the door's history", async () => {
    const { member, door, lock, simulator, newSimulator, ...scenario } =
      await createSetupScenario();
    const { receipt } = await openOverBluetooth(simulator, await scenario.fetchKey(member));
    const { lockId } = await scenario.pairSimulator(newSimulator);
    await scenario.finishSetup(lockId, { doorId: door.id, replacesLockId: lock.id });

    await scenario.uploadItems(member, { receipts: [receipt] });

    expect(await scenario.listEvents()).toMatchObject([{ doorId: door.id, lockId: lock.id }]);
  });

  it('refuses a door that has a lock, without replacesLockId', async () => {
    const { door, newSimulator, callAsManager, pairSimulator } = await createSetupScenario();
    const { lockId } = await pairSimulator(newSimulator);

    await expectRefusal(
      callAsManager('attachLock', { lockId, doorId: door.id }),
      'failed-precondition',
      'door_has_other_lock'
    );
  });

  it('refuses to move a lock to another door', async () => {
    const { lock, newDoor, callAsManager } = await createSetupScenario();

    await expectRefusal(
      callAsManager('attachLock', { lockId: lock.id, doorId: newDoor.id }),
      'failed-precondition',
      'lock_already_attached'
    );
  });
});

describe('removeLock', () => {
  it('ends the issue of tokens for the lock', async () => {
    const { server, member, lock, callAsManager } = await createSetupScenario();

    await callAsManager('removeLock', { lockId: lock.id });

    expect(await server.callAs(member, 'issueOpenTokens')).toMatchObject({ tokens: [], locks: [] });
  });

  it("makes the lock deny cached tokens once the manager's phone delivers the removal", async () => {
    const { manager, member, lock, simulator, callAsManager, fetchKey, relayRecords } =
      await createSetupScenario();
    const cachedKey = await fetchKey(member);

    await relayRecords(manager, await callAsManager('removeLock', { lockId: lock.id }));

    expect(await openOverBluetooth(simulator, cachedKey)).toEqual(REMOVED_DENIAL);
  });

  it('makes a lock on Wi-Fi deny cached tokens after its next poll', async () => {
    const { member, lock, simulator, callAsManager, fetchKey, createSyncPoster } =
      await createSetupScenario({ hasWifi: true });
    const cachedKey = await fetchKey(member);

    await callAsManager('removeLock', { lockId: lock.id });
    await simulator.pollOnce(await createSyncPoster());

    expect(await openOverBluetooth(simulator, cachedKey)).toEqual(REMOVED_DENIAL);
  });

  it("keeps a removed lock's report out of the door's appliedVersion", async () => {
    const { server, manager, door, lock, callAsManager, relayRecords } =
      await createSetupScenario();

    await relayRecords(manager, await callAsManager('removeLock', { lockId: lock.id }));

    expect(await server.readDocument('lockStates', door.id)).toMatchObject({
      version: 1,
      appliedVersion: 0,
    });
  });

  it('writes one audit entry when it is repeated', async () => {
    const { server, lock, callAsManager } = await createSetupScenario();

    await callAsManager('removeLock', { lockId: lock.id });
    await callAsManager('removeLock', { lockId: lock.id });

    expect(await server.listDocuments('auditEntries')).toMatchObject([
      { action: 'lock_removed', targetName: 'Main entrance' },
    ]);
  });
});
