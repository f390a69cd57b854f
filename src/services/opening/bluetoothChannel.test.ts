import { DAY_MS, HOUR_MS } from '@soleira/domain';
import { createFrameParser } from '@soleira/lock-protocol';

import { createOpeningScenario } from '../../../tests/support/openingScenario';
import { START_TIME } from '../../../tests/support/pairedSimulator';

const SINGLE_USE_KEY = {
  grantFields: { type: 'single_use', usesLeft: 1 },
  tokenClaims: { isSingleUse: true },
};

async function createOfflineScenario(options) {
  const scenario = await createOpeningScenario(options);
  scenario.phone.setState({ isAirplaneMode: true });
  return scenario;
}

/** A transport whose writes never complete after the phone's first message. */
function createSingleRequestTransport(simulator, mtu) {
  const parsePacket = createFrameParser();
  let requestCount = 0;
  return {
    async connect(listener, signal) {
      const link = await simulator.createBluetoothTransport({ mtu }).connect(listener, signal);
      function write(packet) {
        if (requestCount === 1) return new Promise(() => {});
        requestCount += parsePacket(packet).length;
        return link.write(packet);
      }
      return { ...link, write };
    },
  };
}

it.each([23, 185])('opens after one request and one response at MTU %i', async (mtu) => {
  const { lockSite, simulator, openDoor } = await createOpeningScenario();
  lockSite.createBluetoothTransport = () => createSingleRequestTransport(simulator, mtu);

  expect(await openDoor()).toMatchObject({ status: 'opened', durationMs: 0 });
});

it('does not wait for a network that hangs', async () => {
  const { callables, startApp, openDoor } = await createOpeningScenario();
  Object.values(callables).forEach((callable) => callable.mockReturnValue(new Promise(() => {})));

  expect(await openDoor(await startApp())).toMatchObject({ status: 'opened', durationMs: 0 });
});

it.each([
  [2, { status: 'opened' }],
  [3, { reason: 'connection_failed' }],
])('after %i failed connections gives %j', async (failureCount, expectedOutcome) => {
  const { lockSite, simulator, openDoor } = await createOpeningScenario();
  const connect = jest.fn(simulator.createBluetoothTransport().connect);
  for (let index = 0; index < failureCount; index += 1)
    connect.mockRejectedValueOnce(new Error('133'));
  lockSite.createBluetoothTransport = () => ({ connect });

  expect(await openDoor()).toMatchObject(expectedOutcome);
});

it('reports a lost acknowledgement after 8 s', async () => {
  const { simulator, openDoor } = await createOpeningScenario();
  simulator.faults.dropsAcknowledgement = true;

  expect(await openDoor()).toMatchObject({ reason: 'no_acknowledgement', durationMs: 8000 });
});

it('refuses a used single-use key after a restart, before any sync', async () => {
  const { startApp, openDoor } = await createOfflineScenario(SINGLE_USE_KEY);
  await openDoor();

  expect(await openDoor(await startApp())).toMatchObject({ reason: 'grant_used' });
});

describe("the reason for a lock's denial", () => {
  it('is token_expired when the grant outlasts the token', async () => {
    const { advanceTime, openDoor } = await createOfflineScenario();
    advanceTime(DAY_MS);
    jest.setSystemTime(START_TIME + DAY_MS);

    expect(await openDoor()).toMatchObject({ reason: 'token_expired' });
  });

  it.each([
    ['grant_not_started', { startsAt: START_TIME + HOUR_MS, endsAt: START_TIME + DAY_MS }],
    ['grant_expired', { startsAt: START_TIME - HOUR_MS, endsAt: START_TIME }],
  ])('is %s outside the period %j', async (reason, period) => {
    const options = { grantFields: period, tokenClaims: { validWindows: [period] } };
    const { openDoor } = await createOfflineScenario(options);

    expect(await openDoor()).toMatchObject({ reason });
  });

  it("is lock_clock_wrong when only the lock's clock is past the expiry", async () => {
    const { simulator, openDoor } = await createOfflineScenario();
    simulator.setClockOffset(2 * DAY_MS);

    expect(await openDoor()).toMatchObject({ reason: 'lock_clock_wrong' });
  });
});

it("opens although the phone's clock is past the end of the grant", async () => {
  const { openDoor } = await createOfflineScenario({
    grantFields: { endsAt: START_TIME + DAY_MS },
  });
  jest.setSystemTime(START_TIME + 2 * DAY_MS);

  expect(await openDoor()).toMatchObject({ status: 'opened' });
});

it('logs a denial', async () => {
  const period = { startsAt: START_TIME + HOUR_MS, endsAt: START_TIME + DAY_MS };
  const options = { grantFields: period, tokenClaims: { validWindows: [period] } };
  const { openDoor, listUploadedItems } = await createOpeningScenario(options);

  await openDoor();

  expect(listUploadedItems('events')).toMatchObject([{ channel: 'ble', result: 'denied' }]);
});
