import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@soleira/domain';

import { createLockScenario, waitForDocument } from '../../support/lockScenario';
import { expectRefusal, INITIAL_TIME } from '../../support/testServer';

async function createOnlineScenario(options) {
  const scenario = await createLockScenario({ hasWifi: true, ...options });
  await scenario.startSync();
  return scenario;
}

/** The lock makes only the polls that the test runs; its next one is held. */
async function createManualPollScenario() {
  const scenario = await createLockScenario({ hasWifi: true });
  const postRequest = await scenario.createSyncPoster();
  await scenario.simulator.pollOnce(postRequest);
  return { ...scenario, postRequest };
}

describe('openDoor', () => {
  it("returns opened once the lock's receipt is a confirmed event", async () => {
    const { member, grant, openOverInternet, listEvents } = await createOnlineScenario();

    expect(await openOverInternet(member, grant)).toEqual({ result: 'opened' });
    expect(await listEvents()).toMatchObject([
      { userId: member.userId, channel: 'internet', result: 'opened', confirmed: true },
    ]);
  });

  it('actuates once for concurrent calls with one requestId', async () => {
    const { member, grant, simulator, openOverInternet } = await createOnlineScenario();
    const requestId = randomUUID();

    await Promise.all([1, 2, 3].map(() => openOverInternet(member, grant, { requestId })));

    expect(simulator.actuations).toHaveLength(1);
  });

  it('repeats its result for the requestId that consumed a single-use key', async () => {
    const { insertGuest, openOverInternet } = await createOnlineScenario();
    const { guest, share } = await insertGuest({ type: 'single_use' });
    const requestId = randomUUID();
    await openOverInternet(guest, share, { requestId });

    expect(await openOverInternet(guest, share, { requestId })).toEqual({ result: 'opened' });
  });

  it('returns error when the bolt jams', async () => {
    const { member, grant, simulator, openOverInternet } = await createOnlineScenario();
    simulator.faults.isJammed = true;

    expect(await openOverInternet(member, grant)).toEqual({ result: 'error' });
  });

  it.each([
    ['permission-denied', 'grant_revoked', { status: 'revoked' }],
    ['permission-denied', 'grant_expired', { endsAt: INITIAL_TIME }],
    ['permission-denied', 'membership_suspended', { suspendedUserIds: [randomUUID()] }],
    ['failed-precondition', 'grant_not_started', { startsAt: INITIAL_TIME + 1 }],
  ])('refuses with %s %s and logs the denial', async (code, reason, shareFields) => {
    const { insertGuest, openOverInternet, listEvents } = await createLockScenario({
      hasWifi: true,
    });
    const { guest, share } = await insertGuest(shareFields);

    await expectRefusal(openOverInternet(guest, share), code, reason);
    expect(await listEvents()).toMatchObject([
      { userId: guest.userId, result: 'denied', confirmed: false },
    ]);
  });

  it('refuses a guest when the door disallows guests over the internet', async () => {
    const { insertGuest, openOverInternet } = await createLockScenario({
      hasWifi: true,
      doorFields: { allowsGuestInternetOpening: false },
    });
    const { guest, share } = await insertGuest();

    await expectRefusal(
      openOverInternet(guest, share),
      'failed-precondition',
      'internet_opening_disabled'
    );
  });

  it('refuses when the lock has not polled for 5 min', async () => {
    const { server, member, grant, openOverInternet } = await createLockScenario({ hasWifi: true });

    server.advanceTime(5 * MINUTE_MS);

    await expectRefusal(openOverInternet(member, grant), 'failed-precondition', 'lock_offline');
  });

  it('never delivers a request that arrives after its expiresAt', async () => {
    const { member, grant, simulator, openOverInternet } = await createOnlineScenario();
    const requestId = randomUUID();

    const lateResponse = await openOverInternet(member, grant, { expiresAt: INITIAL_TIME });
    await openOverInternet(member, grant, { requestId });

    expect(lateResponse).toEqual({ result: 'timeout' });
    expect(simulator.actuations).toMatchObject([{ attemptId: requestId }]);
  });

  it('does not open when the command takes 8 s to reach the lock, whatever expiresAt asked for', async () => {
    const { server, member, grant, simulator, postRequest, startSync, openOverInternet } =
      await createManualPollScenario();

    const opening = openOverInternet(member, grant, { expiresAt: INITIAL_TIME + HOUR_MS });
    await simulator.pollOnce((body) => postRequest(body).finally(() => server.advanceTime(8000)));
    await startSync();

    expect(await opening).toEqual({ result: 'timeout' });
    expect(simulator.actuations).toEqual([]);
  });

  it('logs a lost acknowledgement as a timeout, which the late receipt confirms without a second actuation', async () => {
    const { server, member, grant, simulator, openOverInternet, listEvents } =
      await createOnlineScenario();
    simulator.faults.dropsAcknowledgement = true;
    await openOverInternet(member, grant);
    const [timeoutEvent] = await listEvents();

    simulator.faults.dropsAcknowledgement = false;
    await waitForDocument(
      server.collections.accessEvents.doc(timeoutEvent.id),
      (event) => event.confirmed
    );

    expect(timeoutEvent).toMatchObject({ result: 'timeout', confirmed: false });
    expect(await listEvents()).toMatchObject([{ result: 'opened' }]);
    expect(simulator.actuations).toHaveLength(1);
  });
});
