import { screen, waitFor } from '@testing-library/react-native';

import { SETTINGS_URL } from '../../dev/fakes/fakeSystem';
import { insertMember, insertSpace } from '../../dev/fixtures/documents';
import { createPhotoUpload } from '../../dev/fixtures/photos';
import { createTestPhone, enterText, press, setSwitch } from '../support/testPhone';
import { emulator } from '../support/testProject';

async function openSettings(phoneState = {}) {
  const member = await insertMember(emulator, await insertSpace(emulator));
  const phone = createTestPhone(phoneState);
  await phone.startAppAs(member);
  await press('Settings', 'tab');
  const readUser = async () => (await emulator.collections.users.doc(member.userId).get()).data();
  return { phone, readUser };
}

describe('profile', () => {
  it('shows the new name in Settings after saving', async () => {
    const { readUser } = await openSettings();
    await press(/Ana Souza/);

    await enterText('Your name', '  Ana  Lúcia ');
    await press('Save');

    expect(await screen.findByRole('button', { name: /Ana Lúcia/ })).toBeVisible();
    expect(await readUser()).toMatchObject({ displayName: 'Ana Lúcia' });
  });

  it('stores a photo from the library', async () => {
    const { fullBase64 } = await createPhotoUpload();
    const { readUser } = await openSettings({ pickedJpegBase64: fullBase64 });
    await press(/Ana Souza/);

    await press('Add photo');
    await press(/Choose from library/);

    await screen.findByRole('button', { name: 'Change photo' });
    expect((await readUser()).photoUrl).toMatch(/^getPhoto\?id=/);
  });

  it('offers the system settings when the camera is denied', async () => {
    const { phone } = await openSettings({ permissions: { camera: 'denied' } });
    await press(/Ana Souza/);
    await press('Add photo');

    await press(/Take a photo/);
    await press('Open settings');

    expect(phone.getState().openedUrls).toEqual([SETTINGS_URL]);
  });
});

describe('language', () => {
  async function selectPortuguese() {
    await press(/Language/);
    await press('Português', 'radio');
    await screen.findByRole('tab', { name: 'Ajustes' });
  }

  it('keeps the chosen language after a restart', async () => {
    const { phone } = await openSettings();
    await selectPortuguese();

    phone.startApp();

    expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeVisible();
  });

  it('tells the server which language to use for messages', async () => {
    const { readUser } = await openSettings();

    await selectPortuguese();

    await waitFor(async () => expect(await readUser()).toMatchObject({ locale: 'pt-BR' }));
  });
});

describe('"Confirm each opening"', () => {
  /** `toBeChecked` does not support Android's native switch, whose prop is named `on`. */
  async function readSwitchValue() {
    const { props } = await screen.findByLabelText('Confirm each opening');
    return props.value ?? props.on;
  }

  it('stays on after a restart', async () => {
    const { phone } = await openSettings();
    await setSwitch('Confirm each opening', true);

    phone.startApp();
    await press('Settings', 'tab');

    expect(await readSwitchValue()).toBe(true);
  });

  it('turns off after the check succeeds', async () => {
    await openSettings();
    await setSwitch('Confirm each opening', true);

    await setSwitch('Confirm each opening', false);

    expect(await readSwitchValue()).toBe(false);
  });

  it.each(['cancelled', 'failed'])('stays on when the check is %s', async (biometricResult) => {
    const { phone } = await openSettings();
    await setSwitch('Confirm each opening', true);
    await phone.setState({ biometricResult });

    await setSwitch('Confirm each opening', false);

    expect(await readSwitchValue()).toBe(true);
  });

  it('asks for a screen lock on a phone that has none', async () => {
    await openSettings({ biometricResult: 'unavailable' });

    await setSwitch('Confirm each opening', true);

    expect(screen.getByText(/This phone has no screen lock/)).toBeVisible();
    expect(await readSwitchValue()).toBe(false);
  });
});

describe('permissions', () => {
  it('shows a change made in the system settings on return', async () => {
    const { phone } = await openSettings({ permissions: { contacts: 'denied' } });
    await press(/Permissions/);
    await press(/Not allowed/);

    await phone.setState({ isInForeground: false, permissions: {} });
    await phone.setState({ isInForeground: true });

    expect(phone.getState().openedUrls).toEqual([SETTINGS_URL]);
    expect(screen.getAllByText('Allowed')).toHaveLength(5);
  });
});
