import { act, screen, waitFor } from '@testing-library/react-native';

import { SETTINGS_URL } from '../../dev/fakes/fakeSystem';
import { insertMember, insertSpace } from '../../dev/fixtures/documents';
import * as keyRowModule from '../../src/screens/Keys/components/KeyRow';
import { createKeyScenario } from '../support/keyScenario';
import { createTestPhone, enterText, press } from '../support/testPhone';
import { emulator } from '../support/testProject';

describe('Keys', () => {
  it('shows "No keys yet" to a member without a grant', async () => {
    await createTestPhone().startAppAs(await insertMember(emulator, await insertSpace(emulator)));

    expect(await screen.findByText('No keys yet')).toBeVisible();
  });

  it('puts the door with the strongest signal on top', async () => {
    const { insertKey, startApp } = await createKeyScenario({ distance: 'near' });
    await insertKey('Terrace', { distance: 'at_door' });

    await startApp();

    expect(await screen.findByRole('button', { name: 'Open Terrace' })).toBeVisible();
  });

  it('searches a long list, ignoring case and accents', async () => {
    const { insertKey, startApp } = await createKeyScenario();
    const doorNames = ['Depósito', 'Garage', 'Kitchen', 'Roof', 'Studio', 'Terrace'];
    await Promise.all(doorNames.map((name) => insertKey(name)));
    await startApp();

    await press('Search keys');
    await enterText('Search keys', 'deposito');

    expect(await screen.findByText('Depósito')).toBeVisible();
    expect(screen.queryByText('Garage')).toBeNull();
  });
});

describe('an advertisement', () => {
  afterEach(() => keyRowModule.KeyRow.mockRestore());

  /** Returns a function that emits advertisements of the terrace and lists the rows that rendered. */
  async function startWithTerraceAt(distance) {
    const renderRow = jest.spyOn(keyRowModule, 'KeyRow');
    const { phone, insertKey, startApp } = await createKeyScenario();
    const terrace = await insertKey('Terrace', { distance });
    const garage = await insertKey('Garage', { distance: 'out_of_range' });
    const startScan = jest.spyOn(phone.gateways.bluetooth, 'startScan');
    await startApp();
    await screen.findByRole('button', { name: 'Open Main entrance' });

    function emitAdvertisement({ simulator }, rssi) {
      const [{ onResult }] = startScan.mock.lastCall;
      const serviceData = simulator.getAdvertisement();
      act(() => onResult({ peripheralId: simulator.serial, rssi, serviceData }));
    }

    return function emitAdvertisements(rssiValues) {
      // This render includes any pending update from the clock or Firestore.
      emitAdvertisement(garage, -85);
      renderRow.mockClear();
      rssiValues.forEach((rssi) => emitAdvertisement(terrace, rssi));
      return renderRow.mock.calls.map(([{ grant }]) => grant.doorName);
    };
  }

  it('renders no row when it changes no badge', async () => {
    const emitAdvertisements = await startWithTerraceAt('near');

    expect(emitAdvertisements([-40, -40, -40, -40, -40, -88, -95, -60])).toEqual([]);
  });

  it('renders only the row whose badge it changes', async () => {
    const emitAdvertisements = await startWithTerraceAt('out_of_range');

    expect(emitAdvertisements([-75])).toEqual(['Terrace']);
  });
});

describe('permissions', () => {
  async function startWithPermissions(permissions) {
    const scenario = await createKeyScenario({ phoneState: { permissions } });
    await scenario.startApp();
    return scenario;
  }

  it('are explained and requested one at a time, and then the nearest door appears', async () => {
    await startWithPermissions({ bluetooth: 'undetermined', location: 'undetermined' });

    await press('Set up Bluetooth');
    await press('Show nearby doors');

    expect(await screen.findByRole('button', { name: 'Open Main entrance' })).toBeVisible();
  });

  it('link to the system settings when Bluetooth is denied', async () => {
    const { phone } = await startWithPermissions({ bluetooth: 'denied' });

    await press('Open settings');

    expect(screen.getByText('Bluetooth isn’t allowed')).toBeVisible();
    expect(phone.getState().openedUrls).toEqual([SETTINGS_URL]);
  });

  it('give a manual scan and no badge when location is denied', async () => {
    const { simulator } = await startWithPermissions({ location: 'denied' });

    await press(/^Scan for doors/);
    await press('Open Main entrance');

    await waitFor(() => expect(simulator.actuations).toHaveLength(1));
    expect(screen.queryByText('Nearby')).toBeNull();
  });
});
