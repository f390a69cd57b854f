import { DAY_MS } from '@soleira/domain';

import { generatePhone, insertDoor, insertGrant, insertShare } from '../../fixtures/documents';
import type { Preview } from '../preview';

async function captureShareForm({
  i18n,
  seed,
  tap,
  waitForText,
  captureScreen,
  setPhoneState,
}: Preview) {
  const t = i18n.getFixedT(null, ['sharing', 'common', 'keys']);

  await tap(seed.doors.secondFloor.name);
  await tap(t('keys:detail.share'));
  await tap(t('guest.invite'));
  await captureScreen('share-invalid-number');
  await setPhoneState({ contactPhones: ['(21) 3333-4444', '(31) 8765-4321', generatePhone()] });
  await tap(t('guest.pickContact'));
  await captureScreen('share-contact-numbers');
  await tap(/^\+55 1\d /);
  await tap(t('common:grant.type.period'));
  await captureScreen('share-period');
  await tap(t('schedule.toggle'));
  await tap(t('schedule.hours'));
  await captureScreen('share-schedule');
  await tap(t('guest.invite'));
  await waitForText(t('access.sections.member'));
  await captureScreen('access-list');
  await tap(t('access.lists.ended'));
  await captureScreen('access-past');
  await tap(t('common:back'));
  await tap(t('common:back'));
}

async function captureRevocation({
  i18n,
  context,
  seed,
  tap,
  waitForText,
  captureScreen,
  setPhoneState,
  page,
  findElement,
}: Preview) {
  const t = i18n.getFixedT(null, ['sharing', 'common', 'keys']);
  const { guest, member } = seed.people;
  const door = await insertDoor(context, seed.spaces.coworking, { name: 'Bicycle parking' });
  const grant = await insertGrant(context, member, door, {
    type: 'period',
    endsAt: context.getTime() + 9 * DAY_MS,
    schedule: { weekdays: [2, 4], startMinute: 22 * 60, endMinute: 2 * 60 },
  });

  await tap(door.name);
  await tap(t('keys:detail.access'));
  await waitForText(t('access.empty.member.title'));
  await captureScreen('access-empty');
  await tap(t('share.title'));
  await captureScreen('share-limited');
  await tap(t('common:back'));

  await insertShare(context, grant, guest, { type: 'period' });
  await findElement(t('status.active')).hover();
  await page.mouse.down();
  await page.mouse.move(10, (await findElement(t('status.active')).boundingBox())?.y ?? 0, {
    steps: 10,
  });
  await captureScreen('access-swipe');
  await page.mouse.up();
  await waitForText(t('revoke.key.question.title'));
  await captureScreen('revoke-question');
  await tap(t('revoke.action'));
  await waitForText(t('revoke.key.result.title'));
  await captureScreen('revoke-result');
  await tap(t('common:done'));
  await setPhoneState({ isAirplaneMode: true });
  await captureScreen('access-revoked-offline');
  await setPhoneState({ isAirplaneMode: false });

  await tap(t('share.title'));
  await context.collections.doors.doc(door.id).update({ allowsSharing: false });
  await waitForText(t('share.unavailable'));
  await captureScreen('share-not-allowed');
}

export async function runScenario(preview: Preview) {
  await preview.signIn(preview.seed.people.member);
  await captureShareForm(preview);
  await captureRevocation(preview);
}
