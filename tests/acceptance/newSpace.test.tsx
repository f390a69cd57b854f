import { formatQrPayload } from '@soleira/lock-protocol';
import { screen } from '@testing-library/react-native';

import { generatePhone, insertDevice } from '../../dev/fixtures/documents';
import { LockSimulator } from '../../dev/lockSimulator';
import { createLocalLockSite } from '../../dev/lockSite/createLocalLockSite';
import { createSpace } from '../../functions/src/spaces/createSpace';
import { listSpaceDocuments } from '../support/listSpaceDocuments';
import { finishPairedLockSetup, pairScannedLock } from '../support/lockScreens';
import { navigateToManagerArea } from '../support/managerArea';
import { createTestPhone, enterText, press } from '../support/testPhone';
import { emulator } from '../support/testProject';

/** The first manager stands beside a new lock, on the manager home. */
async function openNewSpace() {
  const fields = { name: 'Vila Hub', kind: 'coworking', timezone: 'America/Sao_Paulo' };
  const { space, manager } = await createSpace(
    emulator.firestore,
    { ...fields, managerName: 'Marina Costa', managerPhone: generatePhone() },
    emulator.getTime()
  );
  const simulator = new LockSimulator();
  simulator.pressButton();
  const lockSite = createLocalLockSite();
  lockSite.locks.push({ simulator, label: simulator.serial, distance: 'at_door' });
  const phone = createTestPhone({ lockSite, qrText: formatQrPayload(simulator.serial) });

  await phone.startAppAs(await insertDevice(emulator, manager.userId));
  await navigateToManagerArea();
  return { space, phone, lockSite };
}

describe('a space made by create-space', () => {
  it('lets its first member open its first door after a set-up on the phone', async () => {
    const { space, phone, lockSite } = await openNewSpace();
    await press(/Add your first lock/);
    await pairScannedLock();
    await finishPairedLockSetup();
    await press('Back');
    await press('Back');
    await press(/Invite the first person/);
    await press('Invite');
    await enterText('Name', 'Rita Alves');
    await enterText('Mobile number', generatePhone());
    await press('Garden gate', 'checkbox');
    await press('Send invitation');
    await screen.findByText('Invitation sent');
    phone.stopApp();

    const [member] = await listSpaceDocuments(emulator, space, 'memberships', { role: 'member' });
    await createTestPhone({ lockSite }).startAppAs(await insertDevice(emulator, member.userId));
    await press('Open Garden gate');

    expect(await screen.findByText('Door opened')).toBeVisible();
  });

  it('says that its first room gives no key until it has a door', async () => {
    await openNewSpace();
    await press(/Add your first room/);
    await press('Add room');
    await enterText('Room name', 'Studio');
    await press('Save');

    await press(/No door$/);

    expect(await screen.findByText(/^This room has no door/)).toBeVisible();
  });
});
