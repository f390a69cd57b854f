import { formatQrPayload } from '@soleira/lock-protocol';

import { SAMPLE_WIFI_NETWORK } from '../../lockSimulator';
import type { Preview } from '../preview';

async function captureSearch(preview: Preview) {
  const { i18n, seed, tap, fillInput, waitForText, captureScreen, setPhoneState } = preview;
  const t = i18n.getFixedT(null, ['locks', 'common']);
  const { serial } = seed.unclaimedLock;

  await setPhoneState({ permissions: { camera: 'undetermined' }, qrText: 'https://example.com' });
  await tap(t('add'));
  await waitForText(t('find.allowCamera'));
  await captureScreen('camera-request');
  await tap(t('find.allowCamera'));
  await waitForText(t('find.foreignQr'));
  await captureScreen('foreign-qr');
  await tap(t('find.method.bluetooth'));
  await waitForText(t('serialSuffixLabel', { serialSuffix: serial.slice(-4) }));
  await captureScreen('bluetooth-scan');
  await tap(t('find.method.serial'));
  await fillInput(t('serial'), 'SL12');
  await tap(t('common:continue'));
  await captureScreen('invalid-serial');
  await setPhoneState({ qrText: formatQrPayload(serial) });
  await tap(t('find.method.qr'));
}

async function capturePairing({ i18n, seed, tap, waitForText, captureScreen }: Preview) {
  const t = i18n.getFixedT(null, ['locks', 'common', 'errors']);

  await tap(t('pair.action'));
  await waitForText(t('errors:lock_not_in_pairing_mode'));
  await captureScreen('not-in-pairing-mode');
  await tap(t('pair.transport.accessPoint'));
  await tap(t('pair.action'));
  await waitForText(t('common:cancel'));
  await captureScreen('pair-over-wifi');
  seed.unclaimedLock.pressButton();
}

async function captureConfiguration(preview: Preview) {
  const { i18n, tap, findElement, fillInput, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['locks', 'common', 'doors']);

  await fillInput(t('doors:form.name'), 'Roof terrace');
  await captureScreen('door');
  await tap(t('door.new'));
  await captureScreen('door-choice');
  await tap(t('door.new'));
  await tap(t('common:back'));
  await captureScreen('leave');
  await tap(t('leave.dismiss'));
  await tap(t('discard.action'));
  await captureScreen('discard');
  await tap(t('common:cancel'));
  await tap(t('common:continue'));

  await waitForText(t('wifi.scanAgain'));
  await tap(SAMPLE_WIFI_NETWORK.ssid);
  await findElement(t('wifi.password')).fill('wrong password');
  await tap(t('wifi.connect'));
  await waitForText(t('error.wrong_password'));
  await captureScreen('wrong-password');
  await findElement(t('wifi.password')).fill(SAMPLE_WIFI_NETWORK.password);
  await tap(t('wifi.connect'));

  await tap(t('setting.shorterPulse'));
  await tap(t('setting.shorterPulse'));
  await captureScreen('calibrate');
  await tap(t('standbyLight.dim'));
  await tap(t('test.action'));
  await waitForText(t('test.passed'));
  await captureScreen('calibrate-tested');
  await tap(t('common:continue'));
  await captureScreen('review');
  await tap(t('common:save'));
  await waitForText(t('settings.title'));
  await captureScreen('saved');
}

export async function runScenario(preview: Preview) {
  const { i18n, tap } = preview;
  await preview.openManagerArea();
  await tap(i18n.t('manager:rows.locks'));

  await captureSearch(preview);
  await capturePairing(preview);
  await captureConfiguration(preview);
}
