import { execFileSync } from 'node:child_process';

import { screen } from '@testing-library/react-native';

import {
  generatePhone,
  insertMembership,
  insertSpace,
  insertUser,
} from '../../dev/fixtures/documents';
import { requestCode, signIn } from '../support/signInScreens';
import { createTestPhone, enterText, press } from '../support/testPhone';
import { emulator } from '../support/testProject';

describe('sign-in', () => {
  it('admits the manager of a space made with create-space', async () => {
    const phone = generatePhone();
    const options = `--project ${emulator.projectId} --name Hub --timezone America/Manaus --manager-phone ${phone} --manager-name Rita`;
    execFileSync('npm', ['run', 'create-space', '--', ...options.split(' ')]);

    await signIn(phone);

    expect(await screen.findByRole('tab', { name: 'Keys', selected: true })).toBeVisible();
  });

  it('tells a user without access to ask their space', async () => {
    await signIn((await insertUser(emulator)).phone);

    expect(await screen.findByText('No access yet – ask your space')).toBeVisible();
  });

  it('opens the tabs as soon as the space adds the user', async () => {
    const user = await insertUser(emulator);
    await createTestPhone().startAppAs(user);
    await screen.findByText('No access yet – ask your space');

    await insertMembership(emulator, await insertSpace(emulator), user);

    expect(await screen.findByRole('tab', { name: 'Keys' })).toBeVisible();
  });

  it('says how long the number is locked after five wrong codes', async () => {
    const code = await requestCode((await insertUser(emulator)).phone);

    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
      await enterText('6-digit code', code === '000000' ? '111111' : '000000');
      await screen.findByText(/isn’t right|Too many/);
    }

    expect(screen.getByText('Too many wrong codes. Try again in 15 min.')).toBeVisible();
  });

  it('disables resending at first', async () => {
    await requestCode((await insertUser(emulator)).phone);

    expect(screen.getByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();
  });

  it('shows a mobile saved without the ninth digit as it will be used', async () => {
    createTestPhone().startApp();

    await enterText('Phone number', '(31) 8765-4321');

    expect(screen.getByText('We’ll text +55 31 98765-4321')).toBeVisible();
  });

  it('asks to retry when the server is unreachable', async () => {
    createTestPhone({ isAirplaneMode: true }).startApp();

    await enterText('Phone number', '11987654321');
    await press('Send code');

    expect(await screen.findByText(/Check your connection and try again/)).toBeVisible();
  });

  it("follows the phone's language", async () => {
    createTestPhone({ languageTag: 'pt-BR' }).startApp();

    expect(await screen.findByText('Boas-vindas ao Soleira')).toBeVisible();
  });
});
