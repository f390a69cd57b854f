import { randomUUID } from 'node:crypto';

import { getLockStatus, MINUTE_MS } from '@soleira/domain';
import { encodeBase64, encodeMessage, pairingOfferCodec } from '@soleira/lock-protocol';
import { configureWifi, relayPairing, testActuation } from '@soleira/lock-protocol/phone';

import { insertMember, insertSpace } from '../../../dev/fixtures/documents';
import { SAMPLE_WIFI_NETWORK } from '../../../dev/lockSimulator';
import { requireLockCredentials } from '../../../functions/src/locks/lockSecrets';
import { listExposedSecrets } from '../../support/exposedSecrets';
import { connectOverBluetooth, connectOverLocalHttp, signal } from '../../support/lockConnection';
import { waitForDocument } from '../../support/lockScenario';
import { CALIBRATED_SETTINGS, createSetupScenario } from '../../support/lockSetup';
import { expectRefusal } from '../../support/testServer';

async function runWholeSetup(
  { newSimulator, pairOverConnection, finishSetup },
  connectToSimulator = connectOverBluetooth
) {
  const connection = await connectToSimulator(newSimulator);
  const { lockId, setupAccess } = await pairOverConnection(connection);
  await configureWifi(connection, setupAccess, SAMPLE_WIFI_NETWORK, signal);
  await testActuation(
    connection,
    setupAccess,
    { attemptId: randomUUID(), settings: CALIBRATED_SETTINGS },
    signal
  );
  await finishSetup(lockId);
  return lockId;
}

async function insertOtherSpace(server) {
  const space = await insertSpace(server);
  return { spaceId: space.id, caller: await insertMember(server, space, { role: 'manager' }) };
}

describe('adding a lock', () => {
  it.each([
    ['Bluetooth', connectOverBluetooth],
    ['the local network', connectOverLocalHttp],
  ])('over %s leaves it online with the saved settings', async (_label, connectToSimulator) => {
    const scenario = await createSetupScenario();

    const lock = await scenario.server.readDocument(
      'locks',
      await runWholeSetup(scenario, connectToSimulator)
    );

    expect(lock).toMatchObject({ ...CALIBRATED_SETTINGS, reportedSettings: CALIBRATED_SETTINGS });
    expect(getLockStatus(lock, scenario.server.getTime())).toBe('online');
  });

  it('makes it poll once it has Wi-Fi, before it has a door', async () => {
    const { server, newSimulator, pairOverConnection, startSync } = await createSetupScenario();
    await startSync(newSimulator);
    const connection = await connectOverBluetooth(newSimulator);
    const { lockId, setupAccess } = await pairOverConnection(connection);

    await configureWifi(connection, setupAccess, SAMPLE_WIFI_NETWORK, signal);

    const lock = await waitForDocument(
      server.collections.locks.doc(lockId),
      ({ wifiConnected }) => wifiConnected
    );
    expect(lock.localAddress).toBe(newSimulator.getStatus().localAddress);
  });

  it('logs the test actuation against the manager', async () => {
    const scenario = await createSetupScenario();

    await runWholeSetup(scenario);

    expect(await scenario.listEvents()).toMatchObject([
      {
        userId: scenario.manager.userId,
        doorId: scenario.newDoor.id,
        grantId: null,
        confirmed: true,
      },
    ]);
  });

  it('writes an audit entry for each step', async () => {
    const scenario = await createSetupScenario();

    await runWholeSetup(scenario);

    const entries = await scenario.server.listDocuments('auditEntries');
    expect(entries.map(({ action }) => action).sort()).toEqual([
      'lock_added',
      'lock_setup_started',
      'lock_updated',
    ]);
  });

  it('puts neither the Wi-Fi password nor the secret in a callable payload or a readable document', async () => {
    const scenario = await createSetupScenario();
    const { server } = scenario;
    const { mock } = jest.spyOn(server, 'callAs');

    const { lockSecret } = await requireLockCredentials(server, await runWholeSetup(scenario));

    const responses = await Promise.all(mock.results.map(({ value }) => value));
    const documents = await Promise.all(Object.keys(server.collections).map(server.listDocuments));
    const records = [mock.calls, responses, documents];
    expect(listExposedSecrets(records, { ...SAMPLE_WIFI_NETWORK, lockSecret })).toEqual(['ssid']);
  });
});

describe('an interrupted set-up', () => {
  it('restarts when the confirmation never reached the lock', async () => {
    const { server, space, newSimulator, callAsManager, pairSimulator } =
      await createSetupScenario();
    const submitAndDisconnect = (offer) =>
      callAsManager('pairLock', { spaceId: space.id, offer }).finally(() => connection.close());
    const connection = await connectOverBluetooth(newSimulator);
    await expect(relayPairing(connection, submitAndDisconnect, signal)).rejects.toMatchObject({
      code: 'disconnected',
    });

    const { lockId } = await pairSimulator(newSimulator);

    const locks = await server.listDocuments('locks');
    expect(
      locks.filter((lock) => lock.serial === newSimulator.serial && !lock.removedAt)
    ).toMatchObject([{ id: lockId }]);
  });

  it('resumes with the same lock and door', async () => {
    const { newDoor, newSimulator, callAsManager, pairSimulator } = await createSetupScenario();
    const { lockId } = await pairSimulator(newSimulator);
    await callAsManager('attachLock', { lockId, doorId: newDoor.id });

    newSimulator.restart();

    expect(await pairSimulator(newSimulator)).toMatchObject({ lockId, doorId: newDoor.id });
  });

  it('frees its door when it restarts after a reset', async () => {
    const { server, newDoor, newSimulator, callAsManager, pairSimulator } =
      await createSetupScenario();
    const { lockId } = await pairSimulator(newSimulator);
    await callAsManager('attachLock', { lockId, doorId: newDoor.id });

    newSimulator.reset();
    newSimulator.pressButton();
    await pairSimulator(newSimulator);

    expect((await server.readDocument('doors', newDoor.id)).lockId).toBeNull();
  });
});

describe('pairLock', () => {
  it('refuses a lock whose button was pressed 5 min ago', async () => {
    const { server, newSimulator, pairSimulator } = await createSetupScenario();

    server.advanceTime(5 * MINUTE_MS);

    await expectRefusal(
      pairSimulator(newSimulator),
      'failed-precondition',
      'lock_not_in_pairing_mode'
    );
  });

  it("refuses another space's lock", async () => {
    const { server, simulator, pairSimulator } = await createSetupScenario();
    simulator.pressButton();

    await expectRefusal(
      pairSimulator(simulator, await insertOtherSpace(server)),
      'failed-precondition',
      'lock_claimed'
    );
  });

  it('refuses a lock that the space has already added', async () => {
    const { simulator, pairSimulator } = await createSetupScenario();

    await expectRefusal(pairSimulator(simulator), 'already-exists', 'duplicate_serial');
  });

  it('pairs a reset lock only as its own replacement', async () => {
    const { lock, simulator, pairSimulator } = await createSetupScenario();
    simulator.reset();
    simulator.pressButton();

    await expectRefusal(pairSimulator(simulator), 'already-exists', 'duplicate_serial');
    expect(await pairSimulator(simulator, { replacesLockId: lock.id })).toMatchObject({
      status: 'paired',
    });
  });

  it('pairs a removed lock that never received its removal', async () => {
    const { server, lock, simulator, callAsManager, pairSimulator } = await createSetupScenario();
    await callAsManager('removeLock', { lockId: lock.id });
    simulator.pressButton();

    const { lockId } = await pairSimulator(simulator, await insertOtherSpace(server));

    expect(simulator.getStatus().lockId).toBe(lockId);
  });

  it('refuses a lock other than the scanned one', async () => {
    const { newSimulator, pairSimulator } = await createSetupScenario();

    await expectRefusal(
      pairSimulator(newSimulator, { expectedSerial: 'SL00000000' }),
      'failed-precondition',
      'serial_mismatch'
    );
  });

  it.each([
    ['text that is not base64', '%'],
    [
      'a low-order public key',
      encodeBase64(
        encodeMessage(pairingOfferCodec, {
          type: 'ready',
          serial: 'SL00000000',
          firmware: '1.0.0',
          publicKey: new Uint8Array(32),
        })
      ),
    ],
  ])('refuses an offer of %s', async (_label, offer) => {
    const { space, callAsManager } = await createSetupScenario();

    await expectRefusal(
      callAsManager('pairLock', { spaceId: space.id, offer }),
      'invalid-argument',
      'invalid_pairing_offer'
    );
  });

  it('leaves the lock unclaimed by a confirmation that the server did not sign', async () => {
    const { newSimulator } = await createSetupScenario();
    const submitOffer = async () => ({
      status: 'paired',
      lockId: randomUUID(),
      confirmation: encodeBase64(new Uint8Array(55)),
    });

    await expect(
      relayPairing(await connectOverBluetooth(newSimulator), submitOffer, signal)
    ).rejects.toThrow('authentication_failed');
    expect(newSimulator.getStatus().lockId).toBeNull();
  });
});
