import { createOpeningScenario } from '../../../tests/support/openingScenario';

const WIFI_LOCK = { lockFields: { wifiConnected: true } };

describe('channel choice', () => {
  it('uses Bluetooth in range, although the lock is on Wi-Fi', async () => {
    const { openDoor } = await createOpeningScenario(WIFI_LOCK);

    expect(await openDoor()).toEqual({ status: 'opened', channel: 'ble', durationMs: 0 });
  });

  it('uses the internet after 3 s with a signal below -90 dBm', async () => {
    const { openDoor } = await createOpeningScenario({ ...WIFI_LOCK, distance: 'far' });

    expect(await openDoor()).toEqual({ status: 'opened', channel: 'internet', durationMs: 3000 });
  });

  it('adds no wait when the shared scan already has 3 s of results', async () => {
    const { app, openDoor } = await createOpeningScenario({ ...WIFI_LOCK, distance: 'far' });
    app.scanner.retainScan();
    await jest.advanceTimersByTimeAsync(3000);

    expect(await openDoor()).toMatchObject({ channel: 'internet', durationMs: 0 });
  });

  it('uses the internet at once when Bluetooth is off', async () => {
    const { openDoor } = await createOpeningScenario({ ...WIFI_LOCK, isBluetoothOn: false });

    expect(await openDoor()).toMatchObject({ channel: 'internet', durationMs: 0 });
  });

  it('uses the internet when no Bluetooth connection succeeds', async () => {
    const { lockSite, openDoor } = await createOpeningScenario(WIFI_LOCK);
    lockSite.createBluetoothTransport = () => ({ connect: () => Promise.reject(new Error('133')) });

    expect(await openDoor()).toMatchObject({ status: 'opened', channel: 'internet' });
  });

  it('tries the internet out of range although Firestore has not reconnected', async () => {
    const options = { ...WIFI_LOCK, distance: 'out_of_range', isFirestoreReachable: false };
    const { openDoor } = await createOpeningScenario(options);

    expect(await openDoor()).toMatchObject({ status: 'opened', channel: 'internet' });
  });

  it('does not try the internet in airplane mode', async () => {
    const { phone, openDoor } = await createOpeningScenario({ ...WIFI_LOCK, distance: 'far' });
    phone.setState({ isAirplaneMode: true });

    expect(await openDoor()).toMatchObject({ reason: 'out_of_range' });
  });

  it('does not repeat an unacknowledged Bluetooth command over the internet', async () => {
    const { simulator, callables, openDoor } = await createOpeningScenario(WIFI_LOCK);
    simulator.faults.dropsAcknowledgement = true;

    await openDoor();

    expect(callables.openDoor).not.toHaveBeenCalled();
  });

  it.each([
    ['out_of_range', { distance: 'out_of_range' }],
    ['out_of_range', { ...WIFI_LOCK, distance: 'far', allowsInternetOpening: false }],
    ['bluetooth_off', { isBluetoothOn: false }],
    ['bluetooth_denied', { permissions: { bluetooth: 'denied' } }],
  ])('fails with %s given %j', async (reason, options) => {
    const { openDoor } = await createOpeningScenario(options);

    expect(await openDoor()).toMatchObject({ status: 'failed', reason });
  });

  it('asks for the Bluetooth permission on the first tap and then opens', async () => {
    const { openDoor } = await createOpeningScenario({
      permissions: { bluetooth: 'undetermined' },
    });

    expect(await openDoor()).toMatchObject({ status: 'opened', channel: 'ble' });
  });
});

describe('with confirmEachOpening', () => {
  it.each([
    ['authenticated', { status: 'opened' }, 1],
    ['cancelled', { status: 'cancelled' }, 0],
    ['failed', { reason: 'authentication_failed' }, 0],
    ['unavailable', { reason: 'authentication_unavailable' }, 0],
  ])('a check that is %s gives %j and %i actuations', async (biometricResult, outcome, count) => {
    const { app, simulator, openDoor } = await createOpeningScenario({ biometricResult });
    app.deviceSettings.setState({ confirmEachOpening: true });

    expect(await openDoor()).toMatchObject(outcome);
    expect(simulator.actuations).toHaveLength(count);
  });

  it('makes no call after a cancelled check for an internet opening', async () => {
    const options = { ...WIFI_LOCK, distance: 'out_of_range', biometricResult: 'cancelled' };
    const { app, callables, openDoor } = await createOpeningScenario(options);
    app.deviceSettings.setState({ confirmEachOpening: true });

    await openDoor();

    expect(callables.openDoor).not.toHaveBeenCalled();
    expect(callables.uploadAccessEvents).not.toHaveBeenCalled();
  });
});

it('actuates once for concurrent calls at one door', async () => {
  const { simulator, openDoor } = await createOpeningScenario();

  await Promise.all([openDoor(), openDoor(), openDoor()]);

  expect(simulator.actuations).toHaveLength(1);
});
