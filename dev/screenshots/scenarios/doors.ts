import { insertDoor, insertMembership, insertSpace } from '../../fixtures/documents';
import type { Preview } from '../preview';

const LONG_DOOR_NAME = 'Bicycle parking and changing rooms, north wing';

async function captureCoworkingDoors(preview: Preview) {
  const { i18n, context, seed, tap, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['doors', 'common', 'manager']);
  await insertDoor(context, seed.spaces.coworking, { name: LONG_DOOR_NAME, allowsSharing: false });

  await tap(t('manager:rows.doors'));
  await waitForText(LONG_DOOR_NAME);
  await captureScreen('list');
  await tap(seed.doors.ipe.name);
  await captureScreen('door');
  await tap(t('bulkGrant.action'));
  await captureScreen('give-everyone');
  await tap(t('bulkGrant.confirm'));
  await tap(t('form.room'));
  await captureScreen('room-choice');
  await tap(seed.rooms.ipe.name);
  await tap(t('archive.hasLock'));
  await captureScreen('door-guests');
  await tap(t('common:back'));

  await tap(LONG_DOOR_NAME);
  await captureScreen('door-without-lock');
  await tap(t('archive.action'));
  await captureScreen('archive');
  await tap(t('common:cancel'));
  await tap(t('common:back'));

  await tap(t('add'));
  await tap(t('common:save'));
  await captureScreen('missing-name');
  await tap(t('common:back'));
  await tap(t('common:back'));
}

async function captureHomeDoors({ i18n, context, seed, tap, waitForText, captureScreen }: Preview) {
  const t = i18n.getFixedT(null, ['doors', 'common', 'manager', 'locks']);
  const home = await insertSpace(context, { name: 'Casa da Praia', kind: 'residential' });
  await insertMembership(context, home, seed.people.manager, { role: 'manager' });

  await tap(t('common:switchSpace'));
  await tap(home.name);
  await tap(t('manager:rows.locks'));
  await waitForText(t('locks:list.empty'));
  await captureScreen('home-no-locks');
  await tap(t('common:back'));
  await tap(t('manager:rows.doors'));
  await waitForText(t('list.empty'));
  await captureScreen('home-no-doors');
  await tap(t('add'));
  await captureScreen('home-door');
}

export async function runScenario(preview: Preview) {
  await preview.openManagerArea();

  await captureCoworkingDoors(preview);
  await captureHomeDoors(preview);
}
