import { formatQrPayload } from '@soleira/lock-protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listSpaceDocuments } from './listSpaceDocuments';
import { navigateToManagerArea } from './managerArea';
import { createTestPhone, enterText, getSyncUrl, press } from './testPhone';
import { emulator } from './testProject';
import { insertDoor, insertMember, insertSpace } from '../../dev/fixtures/documents';
import { insertLock } from '../../dev/fixtures/locks';
import { LockSimulator } from '../../dev/lockSimulator';
import { postSyncRequest } from '../../dev/lockSimulator/syncLoop';
import { createLocalLockSite } from '../../dev/lockSite/createLocalLockSite';

/** An empty space, and its manager's phone with the app not yet started. */
export async function createManagedSite({ kind = 'coworking', ...phoneState } = {}) {
  const space = await insertSpace(emulator, { kind });
  const manager = await insertMember(emulator, space, { role: 'manager' });
  const lockSite = createLocalLockSite();
  const phone = createTestPhone({ lockSite, ...phoneState });

  const querySpace = (name) => emulator.collections[name].where('spaceId', '==', space.id);
  const listDocuments = (name) => listSpaceDocuments(emulator, space, name);

  /** Puts the lock in Bluetooth range, with its QR code in front of the camera. */
  function addSimulator(simulator) {
    lockSite.locks.push({ simulator, label: simulator.serial, distance: 'at_door' });
    return phone.setState({ qrText: formatQrPayload(simulator.serial) });
  }

  return {
    space,
    manager,
    lockSite,
    phone,
    querySpace,
    listDocuments,
    addSimulator,
    listActiveLocks: async () => (await listDocuments('locks')).filter((lock) => !lock.removedAt),

    async addLockInPairingMode() {
      const simulator = new LockSimulator();
      simulator.pressButton();
      await addSimulator(simulator);
      return simulator;
    },

    async addInstalledLock(options) {
      const door = await insertDoor(emulator, space, { name: 'Garden gate' });
      const { lock, simulator } = await insertLock(emulator, door, options);
      await addSimulator(simulator);
      return { door, lock, simulator };
    },

    /** Starts or restarts the app, and opens the row of the manager area that matches `rowName`. */
    async openManagerScreen(rowName) {
      await phone.startAppAs(manager);
      await navigateToManagerArea(rowName);
    },
  };
}

export function pollServer(simulator) {
  return act(() => simulator.pollOnce((body) => postSyncRequest(getSyncUrl(), body)));
}

export async function pairScannedLock() {
  await press('Add lock');
  await press('Pair');
}

export async function submitDoorName(name) {
  await enterText('Door name', name);
  await press('Continue');
}

export async function submitWifiNetwork({ ssid, password }) {
  await press(ssid, 'radio');
  await enterText('Wi-Fi password', password);
  await press('Connect');
}

export async function selectPulse(pulseMs) {
  const slider = await screen.findByLabelText('Unlock pulse');
  await act(async () => fireEvent(slider, 'valueChange', pulseMs));
}

/** From the calibration step to the saved lock's settings screen. */
export async function saveNewLock() {
  await press('Continue');
  await press('Save');
  await screen.findByText('Lock settings');
}

/** From the door step to the end, without Wi-Fi and with the default settings. */
export async function finishPairedLockSetup() {
  await submitDoorName('Garden gate');
  await press('Skip');
  await saveNewLock();
}

export async function openLocksBesideNewLock(options) {
  const site = await createManagedSite(options);
  const simulator = await site.addLockInPairingMode();
  await site.openManagerScreen(/^Locks/);
  return { ...site, simulator };
}
