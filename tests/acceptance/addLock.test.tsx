import { screen, waitFor } from '@testing-library/react-native';

import { insertDoor, insertRoom, insertSpace } from '../../dev/fixtures/documents';
import { insertLock } from '../../dev/fixtures/locks';
import { LockSimulator, SAMPLE_WIFI_NETWORK } from '../../dev/lockSimulator';
import { requireLockCredentials } from '../../functions/src/locks/lockSecrets';
import { listExposedSecrets } from '../support/exposedSecrets';
import {
  createManagedSite,
  finishPairedLockSetup,
  openLocksBesideNewLock,
  pairScannedLock,
  pollServer,
  saveNewLock,
  selectPulse,
  submitDoorName,
  submitWifiNetwork,
} from '../support/lockScreens';
import { enterText, press, waitForDocuments } from '../support/testPhone';
import { emulator } from '../support/testProject';

afterEach(() => jest.restoreAllMocks());

async function selectTransport(name) {
  await press('Add lock');
  await screen.findByText('Pair the lock');
  await press(name, 'radio');
}

async function expectOneInstalledLock({ listActiveLocks, listDocuments, simulator }) {
  const { lockId } = simulator.getStatus();
  expect(await listActiveLocks()).toMatchObject([
    { id: lockId, setupCompletedAt: expect.any(Number) },
  ]);
  expect(await listDocuments('doors')).toMatchObject([{ lockId }]);
}

describe('adding a lock', () => {
  it('adds a lock found by a Bluetooth scan to a room', async () => {
    const site = await openLocksBesideNewLock();
    const room = await insertRoom(emulator, site.space, { name: 'Studio' });
    await site.phone.setState({ qrText: null });

    await press('Add lock');
    await press('Bluetooth', 'radio');
    await press(new RegExp(`^Lock ending in ${site.simulator.serial.slice(-4)}`));
    await press('Pair');
    await press(/^Room/);
    await press('Studio', 'radio');
    await press('Continue');
    await press('Skip');
    await saveNewLock();

    expect(await site.listDocuments('doors')).toMatchObject([
      { name: 'Studio', roomId: room.id, lockId: site.simulator.getStatus().lockId },
    ]);
  });

  it('takes a typed serial when the camera is denied', async () => {
    const site = await openLocksBesideNewLock({
      permissions: { camera: 'undetermined' },
      permissionResponse: 'denied',
    });

    await press('Add lock');
    await press('Use the camera');
    await enterText('Serial number', ` sl-${site.simulator.serial.slice(2)} `);
    await press('Continue');
    await press('Pair');
    await finishPairedLockSetup();

    await expectOneInstalledLock(site);
  });

  it('keeps a typed serial after going back from the pairing step', async () => {
    await openLocksBesideNewLock({ permissions: { camera: 'denied' } });
    await press('Add lock');
    await enterText('Serial number', 'SL1234567');
    await press('Continue');
    await screen.findByText('Pair the lock');

    await press('Back');

    expect(await screen.findByLabelText('Serial number')).toHaveDisplayValue('SL1234567');
  });

  it('works over Wi-Fi alone, on a phone that reaches either the lock or the internet', async () => {
    const { phone, lockSite, simulator } = await openLocksBesideNewLock({ isBluetoothOn: false });
    const setOnAccessPoint = (isAirplaneMode) => phone.setState({ isAirplaneMode });
    jest.spyOn(phone.gateways.localNetwork, 'postText').mockImplementation(async (request) => {
      const isReachable = (request.address === '192.168.4.1') === phone.getState().isAirplaneMode;
      if (!isReachable) throw new Error(`No route to ${request.address}`);
      return lockSite.postLocalRequest(request);
    });

    await selectTransport('The lock’s Wi-Fi');
    await setOnAccessPoint(true);
    await press('Pair');
    await screen.findByText(/^The lock answered\. Now switch/);
    await setOnAccessPoint(false);
    await screen.findByText(/in Wi-Fi settings and come back/);
    await setOnAccessPoint(true);
    await screen.findByText(/^This step needs internet/);
    await setOnAccessPoint(false);
    await submitDoorName('Garden gate');
    await screen.findByText(/^We can’t reach the lock/);
    await setOnAccessPoint(true);
    await press(/We can’t reach the lock/);
    await submitWifiNetwork(SAMPLE_WIFI_NETWORK);
    await selectPulse(800);
    await press('Test the lock');
    await screen.findByText('The lock opened with these settings.');
    await setOnAccessPoint(false);
    await saveNewLock();
    // The first poll sets the lock's clock, and the second fetches its settings.
    await pollServer(simulator);
    await pollServer(simulator);

    expect(simulator.getStatus()).toMatchObject({
      wifiSsid: 'Casa Paulista',
      settings: { pulseMs: 800 },
    });
  });

  it('tests the lock with the settings on the screen', async () => {
    const { simulator } = await openLocksBesideNewLock();
    await pairScannedLock();
    await submitDoorName('Garden gate');
    await press('Skip');

    await press('Longer pulse');
    await press('Counterclockwise', 'radio');
    await press('Test the lock');

    expect(await screen.findByText('The lock opened with these settings.')).toBeVisible();
    expect(simulator.actuations).toMatchObject([{ settings: { pulseMs: 1100, direction: 'ccw' } }]);
  });

  it('keeps the Wi-Fi password and the lock secret out of requests, responses, logs and storage', async () => {
    const records = [];
    const sendRequest = globalThis.fetch;
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = await sendRequest(url, options);
      records.push(options.body, await response.clone().text());
      return response;
    });
    const consoleSpies = ['log', 'info', 'warn', 'error'].map((level) =>
      jest.spyOn(console, level)
    );
    const { phone, simulator, listDocuments, querySpace } = await openLocksBesideNewLock({
      isBluetoothOn: false,
    });
    const localRequestSpy = jest.spyOn(phone.gateways.localNetwork, 'postText');

    await selectTransport('The lock’s Wi-Fi');
    await press('Pair');
    await submitDoorName('Garden gate');
    await submitWifiNetwork(SAMPLE_WIFI_NETWORK);
    await saveNewLock();
    await pollServer(simulator);
    await waitForDocuments(querySpace('locks').where('wifiSsid', '==', SAMPLE_WIFI_NETWORK.ssid));

    records.push(
      ...consoleSpies.flatMap(({ mock }) => mock.calls.flat().map(String)),
      ...localRequestSpy.mock.calls.map(([request]) => request),
      ...(await phone.gateways.storage.readEntries('')).values(),
      ...(await Promise.all(Object.keys(emulator.collections).map(listDocuments)))
    );
    const { lockSecret } = await requireLockCredentials(emulator, simulator.getStatus().lockId);
    const { ssid, password } = SAMPLE_WIFI_NETWORK;
    // The SSID is not secret; finding it shows that the search works.
    expect(listExposedSecrets(records, { ssid, password, lockSecret })).toEqual(['ssid']);
  });
});

describe('an error while adding a lock', () => {
  it('names a foreign QR code', async () => {
    const site = await createManagedSite({ qrText: 'https://example.com/menu' });
    await site.openManagerScreen(/^Locks/);

    await press('Add lock');

    expect(await screen.findByText(/^That QR code isn’t from a Soleira lock/)).toBeVisible();
  });

  it('names a lock that is not in pairing mode', async () => {
    const site = await createManagedSite();
    await site.addSimulator(new LockSimulator());
    await site.openManagerScreen(/^Locks/);

    await pairScannedLock();

    expect(await screen.findByText(/^This lock isn’t in pairing mode/)).toBeVisible();
  });

  it("names another space's lock", async () => {
    const site = await createManagedSite();
    const otherDoor = await insertDoor(emulator, await insertSpace(emulator));
    const { simulator } = await insertLock(emulator, otherDoor);
    simulator.pressButton();
    await site.addSimulator(simulator);
    await site.openManagerScreen(/^Locks/);

    await pairScannedLock();

    expect(await screen.findByText(/^This lock is registered somewhere else/)).toBeVisible();
  });

  it('names a wrong Wi-Fi password and keeps it for correction', async () => {
    await openLocksBesideNewLock();
    await pairScannedLock();
    await submitDoorName('Garden gate');

    await submitWifiNetwork({ ...SAMPLE_WIFI_NETWORK, password: 'Cafezinho' });

    expect(await screen.findByText(/^Wrong Wi-Fi password/)).toBeVisible();
    expect(screen.getByLabelText('Wi-Fi password')).toHaveDisplayValue('Cafezinho');
  });

  it('names a Wi-Fi network over which the lock does not reach the server', async () => {
    await openLocksBesideNewLock();
    await pairScannedLock();
    await submitDoorName('Garden gate');

    await submitWifiNetwork(SAMPLE_WIFI_NETWORK);
    await saveNewLock();

    expect(
      await screen.findByText(/^The lock joined Casa Paulista but hasn’t reached/)
    ).toBeVisible();
  });
});

describe('an interrupted set-up', () => {
  const STEPS = [
    { title: 'Choose its door', openStep: pairScannedLock },
    { title: 'Connect to Wi-Fi', openStep: () => submitDoorName('Garden gate') },
    { title: 'Calibrate', openStep: () => press('Skip') },
    { title: 'Check and save', openStep: () => press('Continue') },
  ];

  async function advanceToStep(targetTitle) {
    for (const { title, openStep } of STEPS) {
      await openStep();
      await screen.findByRole('heading', { name: title });
      if (title === targetTitle) return;
    }
  }

  async function restartAndResume({ simulator, openManagerScreen }) {
    simulator.restart();
    await openManagerScreen(/Finish setting up/);
    await press('Pair');
  }

  it.each(['Bluetooth', 'The lock’s Wi-Fi'])(
    'restarts after the lock lost power before its confirmation arrived, over: %s',
    async (transportName) => {
      const site = await openLocksBesideNewLock();
      const sendRequest = globalThis.fetch;
      const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
        if (url.endsWith('/pairLock')) {
          site.simulator.restart();
          site.simulator.pressButton();
        }
        return sendRequest(url, options);
      });
      await selectTransport(transportName);
      await press('Pair');
      await screen.findByText(/^The lock stopped answering/);
      fetchSpy.mockRestore();

      await press('Pair');
      await finishPairedLockSetup();

      await expectOneInstalledLock(site);
    }
  );

  it('resumes at the door step if the lock has no door yet', async () => {
    const site = await openLocksBesideNewLock();
    await advanceToStep('Choose its door');

    await restartAndResume(site);
    await finishPairedLockSetup();

    await expectOneInstalledLock(site);
  });

  it.each(['Connect to Wi-Fi', 'Calibrate', 'Check and save'])(
    'resumes with the same door after a restart at "%s"',
    async (title) => {
      const site = await openLocksBesideNewLock();
      await advanceToStep(title);

      await restartAndResume(site);
      await press('Skip');
      await saveNewLock();

      await expectOneInstalledLock(site);
    }
  );

  it('offers to finish later when the manager goes back from the Wi-Fi step', async () => {
    await openLocksBesideNewLock();
    await advanceToStep('Connect to Wi-Fi');

    await press('Back');
    await press('Leave');

    expect(await screen.findByText('Finish set-up')).toBeVisible();
  });

  it('releases the lock when it is discarded', async () => {
    const { simulator, listActiveLocks } = await openLocksBesideNewLock();
    await advanceToStep('Choose its door');

    await press('Discard set-up');
    await screen.findByText('Discard this set-up?');
    await press('Discard set-up');

    await waitFor(() => expect(simulator.getStatus().isPairing).toBe(true));
    expect(await listActiveLocks()).toEqual([]);
  });
});
