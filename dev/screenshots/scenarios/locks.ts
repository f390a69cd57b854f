import { HOUR_MS, type Lock } from '@soleira/domain';

import { insertDoor } from '../../fixtures/documents';
import { insertLock } from '../../fixtures/locks';
import type { Preview } from '../preview';

const LONG_DOOR_NAME = 'Bicycle parking and changing rooms, north wing';

async function insertLocksWithIssues({ context, seed }: Preview) {
  const hourAgo = context.getTime() - HOUR_MS;
  const fieldsByDoorName: Record<string, Partial<Lock>> = {
    [LONG_DOOR_NAME]: { wifiSsid: 'Casa Paulista', lastPolledAt: hourAgo, lastSeenAt: hourAgo },
    Depot: {
      jammedAt: hourAgo,
      lastSeenAt: hourAgo,
      receiptGaps: [{ firstSequence: 2, lastSequence: 4 }],
    },
    Garage: { setupCompletedAt: null },
  };
  for (const [name, fields] of Object.entries(fieldsByDoorName)) {
    const door = await insertDoor(context, seed.spaces.coworking, { name });
    const { lock } = await insertLock(context, door);
    await context.collections.locks.doc(lock.id).set({ ...lock, ...fields });
  }
}

async function captureStatuses(preview: Preview) {
  const { i18n, seed, tap, waitForText, captureScreen, setPhoneState } = preview;
  const t = i18n.getFixedT(null, ['locks', 'common']);

  await waitForText(LONG_DOOR_NAME);
  await captureScreen('list');
  await tap(LONG_DOOR_NAME);
  await captureScreen('lock-offline');
  await tap(t('common:back'));
  await tap('Depot');
  await captureScreen('lock-jammed');
  await tap(t('common:back'));

  await tap(seed.doors.entrance.name);
  await captureScreen('settings');
  await tap(t('settings.changeWifi'));
  await waitForText(t('wifi.scanAgain'));
  await captureScreen('change-wifi');
  await tap(t('common:back'));
  await setPhoneState({ isAirplaneMode: true });
  await captureScreen('phone-offline');
  await setPhoneState({ isAirplaneMode: false });
  await tap(t('common:back'));
}

async function captureUnreachableLock({ i18n, seed, tap, waitForText, captureScreen }: Preview) {
  const t = i18n.getFixedT(null, ['locks', 'common']);

  await tap(seed.doors.studio.name);
  await tap(t('setting.longerPulse'));
  await tap(t('common:save'));
  await waitForText(t('pending.unreachable'));
  await captureScreen('pending');
  await tap(t('remove.action'));
  await captureScreen('remove');
  await tap(t('remove.action'));
  await waitForText(t('removed.undelivered'));
  await captureScreen('removed');
  await tap(t('common:done'));
}

async function captureReplacement(preview: Preview) {
  const { i18n, seed, tap, fillInput, waitForText, captureScreen, setPhoneState } = preview;
  const t = i18n.getFixedT(null, ['locks', 'common']);

  await setPhoneState({ permissions: { camera: 'denied' } });
  await tap(seed.doors.ipe.name);
  await tap(t('replace.action'));
  await fillInput(t('serial'), seed.unclaimedLock.serial);
  await captureScreen('camera-denied');
  await tap(t('common:continue'));
  seed.unclaimedLock.pressButton();
  await tap(t('pair.action'));
  await waitForText(t('replace.warning'));
  await captureScreen('replace');
}

export async function runScenario(preview: Preview) {
  const { i18n, tap } = preview;
  await insertLocksWithIssues(preview);
  await preview.openManagerArea();
  await tap(i18n.t('manager:rows.locks'));

  await captureStatuses(preview);
  await captureUnreachableLock(preview);
  await captureReplacement(preview);
}
