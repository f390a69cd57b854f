import { screen, waitFor } from '@testing-library/react-native';

import {
  insertDevice,
  insertDoor,
  insertGrant,
  insertMember,
  insertSpace,
  insertUser,
} from '../../dev/fixtures/documents';
import { signOutDevice } from '../../functions/src/accounts/signOutDevice';
import { createTestPhone, press } from '../support/testPhone';
import { emulator } from '../support/testProject';

async function openSettings(membershipFields = {}) {
  const space = await insertSpace(emulator);
  const member = await insertMember(emulator, space, membershipFields);
  await insertGrant(emulator, member, await insertDoor(emulator, space, { name: 'Garden gate' }));
  const phone = createTestPhone();
  await phone.startAppAs(member);
  await screen.findByText('Garden gate');
  await press('Settings', 'tab');
  return { phone, member };
}

async function readDocument(collectionName, id) {
  return (await emulator.collections[collectionName].doc(id).get()).data();
}

const findSignInScreen = () => screen.findByText('Welcome to Soleira');

describe('signed-in devices', () => {
  it('revokes a lost phone', async () => {
    const { member } = await openSettings();
    const lostDevice = await insertDevice(emulator, member.userId);
    await press(/Signed-in devices/);

    await press('Sign out this device: Pixel 9');
    await press('Sign out this device');

    await screen.findByText('You’re signed in on this phone only.');
    expect((await readDocument('devices', lostDevice.deviceId)).revokedAt).not.toBeNull();
  });

  it('signs this phone out when another one revokes it', async () => {
    const { member } = await openSettings();
    const caller = await insertDevice(emulator, member.userId);

    await signOutDevice({ ...emulator, caller }, { deviceId: member.deviceId });

    expect(await findSignInScreen()).toBeVisible();
  });

  it('signs this phone out at its next start when it was revoked while closed', async () => {
    const { phone, member } = await openSettings();
    const caller = await insertDevice(emulator, member.userId);
    phone.stopApp();
    await signOutDevice({ ...emulator, caller }, { deviceId: member.deviceId });

    phone.startApp();

    expect(await findSignInScreen()).toBeVisible();
  });
});

describe('sign-out', () => {
  it('revokes this device', async () => {
    const { member } = await openSettings();

    await press('Sign out');
    await press('Sign out');

    await findSignInScreen();
    expect((await readDocument('devices', member.deviceId)).revokedAt).not.toBeNull();
  });

  it('works offline, after a warning', async () => {
    const { phone } = await openSettings();
    await phone.setState({ isAirplaneMode: true });

    await press('Sign out');
    await screen.findByText(/You won’t be able to open doors/);
    await press('Sign out');

    expect(await findSignInScreen()).toBeVisible();
  });
});

describe('data export', () => {
  it('hands one file to the share sheet', async () => {
    const { phone, member } = await openSettings();

    await press(/Export my data/);

    await waitFor(() => expect(phone.getState().sharedFiles).toHaveLength(1));
    expect(JSON.parse(phone.getState().sharedFiles[0].text)).toMatchObject({
      profile: { phone: member.phone },
      keys: [{ doorName: 'Garden gate' }],
    });
  });
});

describe('account deletion', () => {
  async function deleteAccount() {
    await press('Delete my account');
    await screen.findByText('Your keys stop working');
    await press('Delete my account');
    await press('Delete permanently');
  }

  it('erases a member and returns to sign-in', async () => {
    const { member } = await openSettings();

    await deleteAccount();

    await findSignInScreen();
    expect(await readDocument('users', member.userId)).toBeUndefined();
  });

  it('erases a user from "No access yet"', async () => {
    const user = await insertUser(emulator);
    await createTestPhone().startAppAs(user);

    await deleteAccount();

    await findSignInScreen();
    expect(await readDocument('users', user.userId)).toBeUndefined();
  });

  it('tells the last manager to hand over first', async () => {
    await openSettings({ role: 'manager' });

    await deleteAccount();

    expect(
      await screen.findByText(/Casa Paulista needs at least one active manager/)
    ).toBeVisible();
  });
});
