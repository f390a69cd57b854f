import { insertDoor, insertGrant } from '../../fixtures/documents';
import type { Preview } from '../preview';

async function captureOpenings({
  i18n,
  seed,
  tap,
  waitForText,
  captureScreen,
  setPhoneState,
}: Preview) {
  const t = i18n.getFixedT(null, ['keys', 'common']);
  const { faults } = seed.lockSite.getLock(seed.locks.entrance.serial).simulator;
  const nearestDoorButton = t('open.actionForDoor', { door: seed.doors.entrance.name });

  await waitForText(nearestDoorButton);
  await captureScreen('list');
  faults.isJammed = true;
  await tap(nearestDoorButton);
  await waitForText(t('failure.jammed.title'));
  await captureScreen('list-jammed');
  faults.isJammed = false;
  await tap(nearestDoorButton);
  await waitForText(t('open.opened'));
  await captureScreen('list-opened');

  await tap(seed.doors.entrance.name);
  await waitForText(t('history.result.opened'));
  await captureScreen('detail');
  await setPhoneState({ isAirplaneMode: true });
  faults.dropsAcknowledgement = true;
  await tap(t('open.action'));
  await captureScreen('detail-opening');
  await waitForText(t('failure.no_acknowledgement.title'));
  await captureScreen('detail-no-answer');
  faults.dropsAcknowledgement = false;
  await tap(t('open.action'));
  await waitForText(t('open.opened'));
  await captureScreen('detail-opened-offline');
  await tap(t('common:back'));
  await setPhoneState({ isAirplaneMode: false });

  await tap(seed.doors.apartment.name);
  await tap(t('open.action'));
  await waitForText(t('failure.out_of_range.title'));
  await captureScreen('detail-out-of-range');
  await tap(t('common:back'));
}

async function capturePermissions({
  i18n,
  seed,
  tap,
  waitForText,
  captureScreen,
  setPhoneState,
}: Preview) {
  const t = i18n.getFixedT(null, ['keys', 'common']);

  await setPhoneState({ isBluetoothOn: false });
  await tap(seed.doors.secondFloor.name);
  await captureScreen('detail-bluetooth-off');
  await tap(t('common:back'));

  await setPhoneState({
    isInForeground: false,
    isBluetoothOn: true,
    permissions: { bluetooth: 'undetermined', location: 'undetermined' },
  });
  await setPhoneState({ isInForeground: true });
  await captureScreen('bluetooth-request');
  await tap(t('permission.setUpBluetooth'));
  await captureScreen('location-request');
  await setPhoneState({ permissionResponse: 'denied' });
  await tap(t('proximity.action'));
  await waitForText(t('manualScan.action'));
}

async function captureKeyStates({
  i18n,
  context,
  seed,
  tap,
  fillInput,
  waitForText,
  captureScreen,
}: Preview) {
  const t = i18n.getFixedT(null, ['keys', 'common']);
  const now = context.getTime();
  const laterWeekday = (new Date(now).getUTCDay() + 3) % 7;
  const grantFieldsByDoorName = {
    'Bicycle parking and changing rooms, north wing': { type: 'permanent' as const },
    Depot: { type: 'single_use' as const, status: 'used' as const, usesLeft: 0, endedAt: now },
    Kitchen: { schedule: { weekdays: [laterWeekday], startMinute: 7 * 60, endMinute: 11 * 60 } },
    Garage: { suspendedUserIds: [seed.people.manager.userId] },
  };
  for (const [name, fields] of Object.entries(grantFieldsByDoorName)) {
    await insertGrant(
      context,
      seed.people.member,
      await insertDoor(context, seed.spaces.coworking, { name }),
      fields
    );
  }

  await waitForText('Garage');
  await captureScreen('list-location-denied');
  await tap('Kitchen');
  await waitForText(t('history.empty'));
  await captureScreen('detail-scheduled');
  await tap(t('common:back'));
  await tap(t('search.label'));
  await fillInput(t('search.label'), 'attic');
  await captureScreen('search-empty');
  await fillInput(t('search.label'), 'dep');
  await captureScreen('search');
  await tap('Depot');
  await tap(t('open.action'));
  await waitForText(t('failure.grant_used.title'));
  await captureScreen('detail-used');
}

export async function runScenario(preview: Preview) {
  await preview.signIn(preview.seed.people.member);
  await captureOpenings(preview);
  await capturePermissions(preview);
  await captureKeyStates(preview);
}
