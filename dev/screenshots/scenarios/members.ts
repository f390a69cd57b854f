import { ERASED_MEMBER_IDENTITY } from '@soleira/domain';

import type { Preview } from '../preview';

const LONG_NAME_PATTERN = /^Maria Eduarda/;

async function captureList({ i18n, seed, tap, fillInput, waitForText, captureScreen }: Preview) {
  const t = i18n.getFixedT(null, 'members');
  await waitForText(seed.people.member.displayName);
  await captureScreen('list');
  await fillInput(t('list.search'), 'zzz');
  await waitForText(t('list.empty.search.title'));
  await captureScreen('no-match');
  await fillInput(t('list.search'), 'erica');
  await waitForText('Érica Tanaka');
  await captureScreen('search');
  await fillInput(t('list.search'), '');
  await tap(t('list.filter.suspended'));
  await waitForText(t('list.empty.suspended.title'));
  await captureScreen('empty-filter');
  await tap(t('list.filter.current'));
}

async function captureInvitation(preview: Preview) {
  const { i18n, seed, tap, fillInput, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['members', 'errors']);
  const { phone, displayName } = seed.people.member;
  await tap(t('list.invite'));
  await captureScreen('invite');
  await tap(t('invite.submit'));
  await captureScreen('invite-invalid');
  await fillInput(t('name.label'), 'Rita Alves');
  await fillInput(t('invite.phone'), phone);
  await tap(t('credits.usesCredits'));
  await fillInput(t('allowance.label'), '7,5');
  await tap(t('invite.submit'));
  await waitForText(t('errors:already_member', { displayName }));
  await captureScreen('invite-refused');
  await fillInput(t('invite.phone'), seed.people.userWithoutAccess.phone);
  await tap(t('invite.submit'));
  await waitForText(t('invite.sent'));
  await captureScreen('invited');
}

async function captureCredits({ i18n, seed, tap, fillInput, waitForText, captureScreen }: Preview) {
  const t = i18n.getFixedT(null, ['members', 'common']);
  await tap(seed.people.member.displayName);
  await waitForText(t('doors.add'));
  await captureScreen('detail');
  await tap(t('credits.title'));
  await captureScreen('credits');
  await tap(t('allowance.title'));
  await captureScreen('allowance');
  await tap(t('common:close'));
  await tap(t('adjustment.title'));
  await fillInput(t('adjustment.hours'), '1,5');
  await tap(t('adjustment.submitAddition'));
  await captureScreen('adjustment');
  await tap(t('common:close'));
  await tap(t('common:back'));
  await tap(t('common:back'));
}

async function captureEditing({ i18n, seed, tap, waitForText, captureScreen }: Preview) {
  const t = i18n.getFixedT(null, ['members', 'common']);
  const sheetLabels = {
    rename: t('name.edit'),
    role: t('role.title'),
    'add-doors': t('doors.add'),
    'revoke-door': t('doors.revoke', { doorName: seed.doors.entrance.name }),
  };
  await tap(LONG_NAME_PATTERN);
  for (const [screenshotName, label] of Object.entries(sheetLabels)) {
    await tap(label);
    await captureScreen(screenshotName);
    await tap(t('common:close'));
  }

  await tap(t('statusChange.suspended.action'));
  await captureScreen('suspend');
  await tap(t('statusChange.suspended.confirm'));
  await waitForText(t('statusChange.suspended.done'));
  await captureScreen('suspended');
  await tap(t('coworking.remove'));
  await captureScreen('remove');
  await tap(t('statusChange.removed.confirm'));
  await waitForText(t('statusChange.removed.done'));
  await captureScreen('removed');
  await tap(t('invite.again'));
  await captureScreen('invite-again');
  await tap(t('common:back'));
  await tap(t('common:back'));
}

async function captureDeletedAccount({ i18n, context, seed, tap, captureScreen }: Preview) {
  const t = i18n.getFixedT(null, ['members', 'common']);
  await context.collections.memberships
    .doc(seed.people.lowCreditMember.membership.id)
    .update({ ...ERASED_MEMBER_IDENTITY, status: 'removed' });
  await tap(t('list.filter.removed'));
  await tap(t('deletedAccount'));
  await captureScreen('deleted-account');
  await tap(t('common:back'));
  await captureScreen('removed-list');
}

export async function runScenario(preview: Preview) {
  const { i18n, seed, tap, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['members', 'common', 'errors']);
  const { residential } = seed.spaces;

  await preview.openManagerArea();
  await tap(t('coworking.title'));
  await captureList(preview);
  await captureInvitation(preview);
  await captureCredits(preview);
  await captureEditing(preview);
  await captureDeletedAccount(preview);

  await tap(t('common:back'));
  await tap(t('common:switchSpace'));
  await tap(residential.name);
  await tap(t('residential.title'));
  await tap(seed.people.manager.displayName);
  await waitForText(seed.doors.apartment.name);
  await captureScreen('residential-detail');
  await tap(t('residential.remove'));
  await tap(t('statusChange.removed.confirm'));
  await waitForText(t('errors:last_manager', { spaceName: residential.name }));
  await captureScreen('last-manager');
  await tap(t('common:close'));
  await tap(t('common:back'));
  await preview.setPhoneState({ isAirplaneMode: true });
  await captureScreen('residential-offline');
}
