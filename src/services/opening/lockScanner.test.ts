import { createOpeningScenario } from '../../../tests/support/openingScenario';

async function startMockScan() {
  const { app, phone, simulator } = await createOpeningScenario();
  const stopScan = jest.fn();
  const startScan = jest.spyOn(phone.gateways.bluetooth, 'startScan').mockReturnValue(stopScan);
  const releaseScan = app.scanner.retainScan();
  const [listener] = startScan.mock.lastCall;
  return {
    phone,
    scanner: app.scanner,
    listener,
    startScan,
    stopScan,
    releaseScan,
    emitAdvertisement: (rssi, serviceData = simulator.getAdvertisement()) =>
      listener.onResult({ peripheralId: simulator.serial, rssi, serviceData }),
    listLocks: () => [...app.scanner.store.getState().detections.values()].map(({ lock }) => lock),
  };
}

describe('the shared scan', () => {
  it('is not restarted when one user replaces another', async () => {
    const { scanner, startScan, releaseScan } = await startMockScan();

    releaseScan();
    scanner.retainScan();

    expect(startScan).toHaveBeenCalledTimes(1);
  });

  it('stops 10 s after its last user', async () => {
    const { stopScan, releaseScan } = await startMockScan();

    releaseScan();
    jest.advanceTimersByTime(10_000);

    expect(stopScan).toHaveBeenCalledTimes(1);
  });

  it('stops in the background', async () => {
    const { phone, stopScan } = await startMockScan();

    phone.setState({ isInForeground: false });

    expect(stopScan).toHaveBeenCalledTimes(1);
  });

  it('defers a sixth start within 30 s', async () => {
    const { phone, startScan } = await startMockScan();
    for (let index = 0; index < 5; index += 1) {
      phone.setState({ isInForeground: false });
      phone.setState({ isInForeground: true });
    }

    jest.advanceTimersByTime(30_000);
    expect(startScan).toHaveBeenCalledTimes(5);
    jest.advanceTimersByTime(1000);
    expect(startScan).toHaveBeenCalledTimes(6);
  });

  it('restarts 5 s after an error', async () => {
    const { listener, startScan } = await startMockScan();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    listener.onError(new Error('Cannot start scanning operation'));
    jest.advanceTimersByTime(5000);

    expect(startScan).toHaveBeenCalledTimes(2);
  });
});

describe('detections', () => {
  it.each([
    [-89, true],
    [-90, false],
  ])('at %i dBm have isNearby %s', async (rssi, isNearby) => {
    const { emitAdvertisement, listLocks } = await startMockScan();

    emitAdvertisement(rssi);

    expect(listLocks()).toMatchObject([{ isNearby }]);
  });

  it('stay nearby after one weak advertisement', async () => {
    const { emitAdvertisement, listLocks } = await startMockScan();

    emitAdvertisement(-85);
    emitAdvertisement(-95);

    expect(listLocks()).toMatchObject([{ isNearby: true }]);
  });

  it('expire 10 s after the last advertisement', async () => {
    const { emitAdvertisement, listLocks } = await startMockScan();

    emitAdvertisement(-50);
    jest.advanceTimersByTime(10_000);

    expect(listLocks()).toEqual([]);
  });

  it('omit malformed service data', async () => {
    const { emitAdvertisement, listLocks } = await startMockScan();

    emitAdvertisement(-50, Uint8Array.of(1, 2));

    expect(listLocks()).toEqual([]);
  });
});
