import { DAY_MS } from '@soleira/domain';

import { toTimestamp } from '../../../functions/src/firestore/collections';
import { insertDevice } from '../../fixtures/documents';
import type { Preview } from '../preview';

const LONG_NAME = 'Maria Eduarda de Vasconcelos Cavalcanti Albuquerque';
const PHOTO_PATH = 'assets/icon.png';

async function captureProfile({
  i18n,
  page,
  seed,
  tap,
  fillInput,
  waitForText,
  setPhoneState,
  captureScreen,
}: Preview) {
  const t = i18n.getFixedT(null, ['settings', 'common']);
  await tap(seed.people.member.displayName);
  await captureScreen('profile');

  await setPhoneState({ permissions: { camera: 'denied', contacts: 'undetermined' } });
  await tap(t('profile.addPhoto'));
  await tap(t('photoSource.camera'));
  await captureScreen('photo-camera-denied');
  const fileChooser = page.waitForEvent('filechooser');
  await tap(t('photoSource.library'));
  await (await fileChooser).setFiles(PHOTO_PATH);
  await tap(t('profile.removePhoto'));
  await captureScreen('photo-removal');
  await tap(t('common:cancel'));

  await fillInput(t('profile.name'), ' ');
  await tap(t('common:save'));
  await captureScreen('profile-invalid');
  await fillInput(t('profile.name'), LONG_NAME);
  await tap(t('common:save'));
  await waitForText(t('sections.phone'));
  await captureScreen('long-name');
}

async function captureDevices({ i18n, context, seed, tap, waitForText, captureScreen }: Preview) {
  const t = i18n.getFixedT(null, ['settings', 'common']);
  const { devices } = context.collections;
  const { userId, deviceId } = seed.people.member;
  await devices
    .doc(deviceId)
    .update({ name: 'Galaxy S24 Ultra', createdAt: toTimestamp(context.getTime() - 40 * DAY_MS) });
  await insertDevice(context, userId);

  await tap(t('devices.title'));
  await waitForText(t('devices.others'));
  await captureScreen('devices');
  await tap(t('devices.signOut'));
  await captureScreen('device-sign-out');
  await tap(t('common:cancel'));
  await tap(t('common:back'));
}

export async function runScenario(preview: Preview) {
  const { i18n, seed, tap, waitForText, setPhoneState, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['settings', 'common']);

  await preview.signIn(seed.people.member);
  await tap(t('common:tabs.settings'));
  await captureScreen('settings');
  await captureProfile(preview);

  await tap(t('language.title'));
  await captureScreen('language');
  await tap(t('common:close'));
  await setPhoneState({ biometricResult: 'unavailable' });
  await tap(t('confirmation.title'));
  await captureScreen('no-screen-lock');
  await setPhoneState({ biometricResult: 'authenticated' });
  await tap(t('confirmation.title'));
  await tap(t('permissions.title'));
  await captureScreen('permissions');
  await tap(t('common:back'));
  await captureDevices(preview);

  await setPhoneState({ isAirplaneMode: true });
  await tap(t('common:signOut'));
  await captureScreen('sign-out-offline');
  await tap(t('common:cancel'));
  await captureScreen('offline');
  await setPhoneState({ isAirplaneMode: false });

  await tap(t('deletion.title'));
  await captureScreen('deletion');
  await tap(t('deletion.title'));
  await captureScreen('deletion-confirm');
  await tap(t('deletion.confirm'));
  await waitForText(t('deletion.deleted'));
  await captureScreen('deleted');

  await preview.signIn(seed.people.manager);
  await tap(t('common:tabs.settings'));
  await captureScreen('manager');
  await tap(t('deletion.title'));
  await waitForText(t('deletion.intro'));
  await tap(t('deletion.title'));
  await tap(t('deletion.confirm'));
  await preview.page.getByText(i18n.t('errors:last_manager', { spaceName: '' })).waitFor();
  await captureScreen('deletion-last-manager');
}
