import { screen, waitFor } from '@testing-library/react-native';

import { insertDoor, insertGrant, insertMember } from '../../dev/fixtures/documents';
import { createManagedSite } from '../support/lockScreens';
import { enterText, press, setSwitch } from '../support/testPhone';
import { emulator } from '../support/testProject';

async function openNewDoorForm(options) {
  const site = await createManagedSite(options);
  await site.openManagerScreen(/^Doors/);
  await press('Add door');
  return site;
}

async function openExistingDoor() {
  const site = await createManagedSite();
  const door = await insertDoor(emulator, site.space, { name: 'Garden gate' });
  await insertGrant(emulator, site.manager, door);
  await site.openManagerScreen(/^Doors/);
  await press(/^Garden gate/);
  return { ...site, door };
}

async function saveDoor() {
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Door name')).not.toBeOnTheScreen());
}

describe('doors', () => {
  it('creates an entrance that guests can open over the internet by default', async () => {
    const { listDocuments } = await openNewDoorForm();

    await enterText('Door name', ' Garden gate ');
    await setSwitch('Entrance', true);
    await saveDoor();

    expect(await listDocuments('doors')).toMatchObject([
      {
        name: 'Garden gate',
        isEntrance: true,
        allowsSharing: true,
        allowsGuestInternetOpening: true,
      },
    ]);
  });

  it("saves an edit without undoing another manager's", async () => {
    const { door, listDocuments } = await openExistingDoor();
    await setSwitch('Guests can open it over the internet', false);
    await emulator.collections.doors.doc(door.id).update({ allowsSharing: false });

    await saveDoor();

    expect(await listDocuments('doors')).toMatchObject([
      { allowsSharing: false, allowsGuestInternetOpening: false },
    ]);
  });

  it('gives its key to every member who lacks it', async () => {
    const { space } = await openExistingDoor();
    await Promise.all([insertMember(emulator, space), insertMember(emulator, space)]);

    await press('Give everyone a key');
    await press('Give keys');

    expect(await screen.findByText('2 keys given')).toBeOnTheScreen();
  });

  it('revokes the keys of an archived door', async () => {
    const { listDocuments } = await openExistingDoor();

    await press('Archive door');
    await screen.findByText('Archive Garden gate?');
    await press('Archive door');

    expect(await screen.findByText('No doors yet')).toBeVisible();
    expect(await listDocuments('grants')).toMatchObject([{ status: 'revoked' }]);
  });

  it('speaks of residents and offers no room in a home', async () => {
    await openNewDoorForm({ kind: 'residential' });

    expect(await screen.findByText('Residents can share it')).toBeVisible();
    expect(screen.queryByText('Room')).toBeNull();
  });
});
