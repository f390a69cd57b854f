import { HOUR_MS } from '@soleira/domain';

import { insertMembership, insertSpace } from '../../fixtures/documents';
import type { Preview } from '../preview';

const FIGURE_PATTERN = /^\d+$/;

export async function runScenario(preview: Preview) {
  const { i18n, context, seed, tap, fillInput, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, [
    'manager',
    'common',
    'managedRooms',
    'agenda',
    'logs',
    'members',
    'doors',
  ]);
  const { manager } = seed.people;
  const newSpace = await insertSpace(context, {
    name: 'Vila Madalena Hub',
    timezone: 'America/Manaus',
  });
  await insertMembership(context, newSpace, manager, { role: 'manager' });
  await context.collections.locks
    .doc(seed.locks.ipe.id)
    .update({ jammedAt: context.getTime() - HOUR_MS });

  async function switchSpace(name: string) {
    await tap(t('common:switchSpace'));
    await tap(name);
    await waitForText(FIGURE_PATTERN);
    await preview.findElement('…').waitFor({ state: 'hidden' });
  }

  async function captureSubpage(rowTitle: string, expectedText: string, screenshotName: string) {
    await tap(rowTitle);
    await waitForText(expectedText);
    await captureScreen(screenshotName);
    await tap(t('common:back'));
  }

  await preview.openManagerArea();
  await waitForText(FIGURE_PATTERN);
  await captureScreen('home');
  await tap(t('rows.rules.coworking'));
  await waitForText(t('rules.hours'));
  await captureScreen('rules');
  await tap(t('rules.limitHours'));
  await fillInput(t('rules.phone.coworking'), '3333');
  await tap(t('common:save'));
  await captureScreen('rules-hours');
  await fillInput(t('rules.phone.coworking'), '11 3333-4444');
  await tap(t('common:save'));

  await switchSpace(seed.spaces.residential.name);
  await captureScreen('home-residential');
  await captureSubpage(t('rows.rules.residential'), t('rules.phoneHint'), 'rules-residential');

  await switchSpace(newSpace.name);
  await captureScreen('home-empty');
  await captureSubpage(t('firstStep.rooms'), t('managedRooms:empty.title'), 'rooms-empty');
  await captureSubpage(t('subtitle.bookings'), t('agenda:empty.title'), 'agenda-empty');
  await captureSubpage(t('rows.accessLog'), t('logs:access.empty.title'), 'access-log-empty');
  await captureSubpage(t('rows.changeLog'), t('logs:changes.empty.title'), 'change-log-empty');
  await tap(t('firstStep.members'));
  await captureSubpage(t('members:list.invite'), t('members:doors.noneInSpace'), 'invite-empty');
  await tap(t('common:back'));
  await tap(t('firstStep.doors'));
  await captureSubpage(t('doors:add'), t('doors:form.noRoomsYet'), 'door-empty');
}
