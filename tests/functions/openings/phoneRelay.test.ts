import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { MINUTE_MS } from '@soleira/domain';

import { createHeadlessPhone } from '../../../dev/fakes/createHeadlessPhone';
import { insertGrant, insertMember } from '../../../dev/fixtures/documents';
import { createLocalLockSite } from '../../../dev/lockSite/createLocalLockSite';
import { parseSaoPauloTime } from '../../support/builders';
import { registerCleanup } from '../../support/cleanup';
import { createLockScenario, waitForDocument } from '../../support/lockScenario';

/** A new member with a key, whose phone runs the app's opening services and has synced once. */
async function addKeyHolder({ server, space, door, simulator }, grantFields = {}) {
  const member = await insertMember(server, space);
  const grant = await insertGrant(server, member, door, grantFields);
  const phone = createHeadlessPhone({
    lockSite: createLocalLockSite([{ simulator, distance: 'at_door' }]),
    callFunction: (name, request) => server.callAs(member, name, request),
  });
  registerCleanup(phone.terminateApp);
  const app = await phone.startApp(member.userId);
  await app.sync.syncAll();

  return {
    ...member,
    app,
    grant,
    disconnectPhone: () => phone.setState({ isAirplaneMode: true }),
    async openDoorAndSync() {
      const outcome = await app.openDoor({ grant, promptMessage: 'Confirm' });
      await waitForImmediate();
      await app.sync.syncAll();
      return outcome;
    },
  };
}

describe('a lock without Wi-Fi', () => {
  it('refuses a revoked phone that stays offline once a synced phone has opened it', async () => {
    const scenario = await createLockScenario();
    const revokedHolder = await addKeyHolder(scenario);
    revokedHolder.disconnectPhone();
    await scenario.revokeGrant(revokedHolder.grant);
    expect(await revokedHolder.openDoorAndSync()).toMatchObject({ status: 'opened' });

    await (await addKeyHolder(scenario)).openDoorAndSync();

    expect(await revokedHolder.openDoorAndSync()).toMatchObject({ reason: 'grant_changed' });
  });

  it('logs the opening of a phone that never reconnects, once, through other phones', async () => {
    const scenario = await createLockScenario();
    const [offlineHolder, ...otherHolders] = await Promise.all(
      [1, 2, 3].map(() => addKeyHolder(scenario))
    );
    offlineHolder.disconnectPhone();
    await offlineHolder.openDoorAndSync();

    for (const holder of otherHolders) await holder.openDoorAndSync();

    const events = await scenario.listEvents();
    expect(events.filter(({ userId }) => userId === offlineHolder.userId)).toMatchObject([
      { grantId: offlineHolder.grant.id, result: 'opened', confirmed: true },
    ]);
  });

  it('opens for a 10:00 booker at 09:50 although its clock was 5 min slow', async () => {
    const scenario = await createLockScenario();
    const startsAt = parseSaoPauloTime('2027-03-01T09:50');
    const endsAt = parseSaoPauloTime('2027-03-01T11:00');
    const booker = await addKeyHolder(scenario, { type: 'period', startsAt, endsAt });
    scenario.server.setTime(startsAt);
    booker.app.clock.setServerTime(startsAt);
    scenario.simulator.setClockOffset(-5 * MINUTE_MS);

    expect(await booker.openDoorAndSync()).toMatchObject({ status: 'opened' });
    expect(scenario.simulator.getStatus().clockOffsetMs).toBe(0);
  });

  it('has a fast clock corrected after an opening by an online phone', async () => {
    const scenario = await createLockScenario();
    const holder = await addKeyHolder(scenario);
    scenario.simulator.setClockOffset(5 * MINUTE_MS);

    await holder.openDoorAndSync();
    await waitForDocument(
      scenario.server.collections.locks.doc(scenario.lock.id),
      (lock) => lock.reportCounter > 0
    );

    expect(scenario.simulator.getStatus().clockOffsetMs).toBe(0);
  });
});
