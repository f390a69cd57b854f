import type { Preview } from '../preview';

export async function runScenario({
  i18n,
  seed,
  signIn,
  tap,
  waitForText,
  captureScreen,
}: Preview) {
  const t = i18n.getFixedT(null, ['sharing', 'common', 'keys', 'members']);
  const { manager, member, lowCreditMember } = seed.people;
  const door = seed.doors.secondFloor.name;

  await signIn(manager);
  await tap(door);
  await tap(t('keys:detail.access'));
  await waitForText(t('access.sharedBy', { name: member.displayName }));
  await captureScreen('manager-list');
  await tap(t('revoke.actionForHolder', { name: lowCreditMember.displayName }));
  await tap(t('revoke.action'));
  await waitForText(t('revoke.key.result.title'));
  await waitForText(t('revoke.delivered', { door }));
  await captureScreen('revoke-delivered');
  await tap(t('common:done'));

  await tap(t('access.addMember'));
  await tap(member.displayName);
  await tap(t('members:doors.schedule', { doorName: door }));
  await waitForText(t('schedule.toggleHint'));
  await captureScreen('schedule-off');
  await tap(t('schedule.toggle'));
  await captureScreen('schedule-on');
}
