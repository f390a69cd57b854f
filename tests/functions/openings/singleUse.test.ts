import { HOUR_MS } from '@soleira/domain';

import { insertDevice } from '../../../dev/fixtures/documents';
import { openOverBluetooth } from '../../support/lockConnection';
import { createLockScenario } from '../../support/lockScenario';
import { expectRefusal, INITIAL_TIME } from '../../support/testServer';

const USED_DENIAL = { status: 'denied', reason: 'grant_used' };

async function createSingleUseScenario() {
  const scenario = await createLockScenario({ hasWifi: true });
  const { guest, share } = await scenario.insertGuest({ type: 'single_use' });
  return { ...scenario, guest, share, key: await scenario.fetchKey(guest) };
}

describe('a single-use key', () => {
  it('becomes used, as of the opening, when its receipt arrives', async () => {
    const { server, simulator, guest, share, key, uploadItems } = await createSingleUseScenario();
    const { receipt } = await openOverBluetooth(simulator, key);

    server.advanceTime(HOUR_MS);
    await uploadItems(guest, { receipts: [receipt] });

    expect(await server.readDocument('grants', share.id)).toMatchObject({
      status: 'used',
      usesLeft: 0,
      endedAt: INITIAL_TIME,
    });
  });

  it('is denied on a second phone', async () => {
    const { server, simulator, guest, key, fetchKey } = await createSingleUseScenario();
    const secondKey = await fetchKey(await insertDevice(server, guest.userId));

    await openOverBluetooth(simulator, key);

    expect(await openOverBluetooth(simulator, secondKey)).toEqual(USED_DENIAL);
  });

  it('is denied with a reissued token', async () => {
    const { simulator, guest, key, fetchKey } = await createSingleUseScenario();

    await openOverBluetooth(simulator, key);

    expect(await openOverBluetooth(simulator, await fetchKey(guest))).toEqual(USED_DENIAL);
  });

  it('is denied after the lock restarts', async () => {
    const { simulator, key } = await createSingleUseScenario();
    await openOverBluetooth(simulator, key);

    simulator.restart();

    expect(await openOverBluetooth(simulator, key)).toEqual(USED_DENIAL);
  });

  it('is denied over Bluetooth after an opening over the internet', async () => {
    const { simulator, guest, share, key, startSync, openOverInternet } =
      await createSingleUseScenario();
    await startSync();

    await openOverInternet(guest, share);

    expect(await openOverBluetooth(simulator, key)).toEqual(USED_DENIAL);
  });

  it('is denied over the internet when Bluetooth used it while the command was in transit', async () => {
    const { simulator, guest, share, key, startSync, createSyncPoster, openOverInternet } =
      await createSingleUseScenario();
    const postRequest = await createSyncPoster();
    await simulator.pollOnce(postRequest);

    const refusal = expectRefusal(
      openOverInternet(guest, share),
      'permission-denied',
      'grant_used'
    );
    await simulator.pollOnce((body) =>
      postRequest(body).finally(() => openOverBluetooth(simulator, key))
    );
    await startSync();

    await refusal;
    expect(simulator.actuations).toMatchObject([{ channel: 'ble' }]);
  });

  it('stays unused when the bolt jams', async () => {
    const { simulator, guest, key, fetchKey, uploadItems } = await createSingleUseScenario();
    simulator.faults.isJammed = true;
    const jammedResult = await openOverBluetooth(simulator, key);
    await uploadItems(guest, { receipts: [jammedResult.receipt] });

    simulator.faults.isJammed = false;
    const nextResult = await openOverBluetooth(simulator, await fetchKey(guest));

    expect([jammedResult.status, nextResult.status]).toEqual(['jammed', 'opened']);
  });
});
