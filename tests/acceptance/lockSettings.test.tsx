import { screen, waitFor } from '@testing-library/react-native';

import { insertGrant } from '../../dev/fixtures/documents';
import { SAMPLE_WIFI_NETWORK } from '../../dev/lockSimulator';
import {
  createManagedSite,
  pollServer,
  saveNewLock,
  selectPulse,
  submitWifiNetwork,
} from '../support/lockScreens';
import { press, waitForDocuments } from '../support/testPhone';
import { emulator } from '../support/testProject';

async function openLockSettings({ distance = 'at_door', ...lockOptions } = {}) {
  const site = await createManagedSite();
  const installation = await site.addInstalledLock(lockOptions);
  const siteLock = Object.assign(site.lockSite.getLock(installation.lock.serial), { distance });
  await site.openManagerScreen(/^Locks/);
  await press(/^Garden gate/);
  return { ...site, ...installation, siteLock };
}

async function removeLock() {
  await press('Remove lock');
  await screen.findByText('Remove this lock?');
  await press('Remove lock');
}

describe('lock settings', () => {
  it('shows a change as pending until a lock on Wi-Fi reports it', async () => {
    const { simulator } = await openLockSettings({ hasWifi: true });
    await pollServer(simulator);
    await selectPulse(1500);
    await press('Save');
    await screen.findByText('Pending');

    await pollServer(simulator);
    expect(simulator.getStatus().settings.pulseMs).toBe(1500);
    expect(screen.getByText('Pending')).toBeVisible();
    // The next poll carries the report. After a restart the server does not hold it.
    simulator.restart();
    await pollServer(simulator);

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  });

  it('delivers a pending change when a lock without Wi-Fi comes into range', async () => {
    const { simulator, siteLock } = await openLockSettings({ distance: 'out_of_range' });
    await press('Off', 'radio');
    await press('Save');
    await screen.findByText(/^The lock is out of reach/);

    siteLock.distance = 'at_door';

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
    expect(simulator.getStatus().settings.standbyLight).toBe('off');
  });

  it('disables the actions that need the server while offline', async () => {
    const { phone } = await openLockSettings();
    await selectPulse(1500);

    await phone.setState({ isAirplaneMode: true });

    for (const name of [
      'Save',
      'Test the lock',
      /^Connect to Wi-Fi/,
      /^Replace lock/,
      'Remove lock',
    ]) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  it('names a jam during a test', async () => {
    const { simulator } = await openLockSettings();
    simulator.faults.isJammed = true;

    await press('Test the lock');

    expect(await screen.findByText(/^The bolt jammed/)).toBeVisible();
  });

  it('changes the Wi-Fi over the local network, out of Bluetooth range', async () => {
    const guestNetwork = { ssid: 'Visitantes', password: 'pão de queijo' };
    const { simulator } = await openLockSettings({
      hasWifi: true,
      wifiNetworks: [SAMPLE_WIFI_NETWORK, guestNetwork],
      distance: 'out_of_range',
    });

    await press(/^Change Wi-Fi/);
    await submitWifiNetwork(guestNetwork);

    expect(await screen.findByText('Lock settings')).toBeVisible();
    expect(simulator.getStatus().wifiSsid).toBe('Visitantes');
  });
});

describe('removing a lock', () => {
  it('says that a lock in range accepts no keys', async () => {
    const { listActiveLocks } = await openLockSettings();

    await removeLock();

    expect(await screen.findByText('The lock accepts no keys now.')).toBeVisible();
    expect(await listActiveLocks()).toEqual([]);
  });

  it('warns that saved keys still open a lock out of range', async () => {
    await openLockSettings({ distance: 'out_of_range' });

    await removeLock();

    expect(await screen.findByText(/can open it for up to 24 hours/)).toBeVisible();
  });
});

describe('replacing a lock', () => {
  it("keeps the door's grants and history", async () => {
    const site = await createManagedSite();
    const { door, lock } = await site.addInstalledLock();
    const grant = await insertGrant(emulator, site.manager, door);
    async function openDoorWithLock(lockId) {
      await site.phone.startAppAs(site.manager);
      await press('Open Garden gate');
      await waitForDocuments(site.querySpace('accessEvents').where('lockId', '==', lockId));
    }
    await openDoorWithLock(lock.id);
    site.lockSite.getLock(lock.serial).distance = 'out_of_range';
    const replacement = await site.addLockInPairingMode();

    await site.openManagerScreen(/^Locks/);
    await press(/^Garden gate/);
    await press(/^Replace lock/);
    await press('Pair');
    await press('Replace lock');
    await press('Skip');
    await saveNewLock();
    await openDoorWithLock(replacement.getStatus().lockId);

    const opening = { doorId: door.id, grantId: grant.id, result: 'opened' };
    expect(await site.listDocuments('accessEvents')).toMatchObject([opening, opening]);
  });

  it('accepts the same lock after a reset', async () => {
    const { door, simulator, listActiveLocks } = await openLockSettings();
    simulator.reset();
    simulator.pressButton();

    await press(/^Replace lock/);
    await press('Pair');
    await screen.findByText('Choose its door');
    await press('Continue');
    await press('Skip');
    await saveNewLock();

    expect(await listActiveLocks()).toMatchObject([
      { id: simulator.getStatus().lockId, doorId: door.id },
    ]);
  });
});
