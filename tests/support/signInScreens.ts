import { screen } from '@testing-library/react-native';

import { createTestPhone, enterText, press } from './testPhone';
import { emulator } from './testProject';
import { readLastSignInCode } from '../../dev/fixtures/signInCodes';

export async function requestCode(phone) {
  createTestPhone().startApp();
  await enterText('Phone number', phone.replace('+55', ''));
  await press('Send code');
  await screen.findByText('Enter your code');
  return readLastSignInCode(emulator.firestore, phone);
}

export async function signIn(phone) {
  await enterText('6-digit code', await requestCode(phone));
}
