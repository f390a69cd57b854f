import { randomUUID } from 'node:crypto';

import { formatPhone, getLocalDay, HOUR_MS, type AuditEntry } from '@soleira/domain';

import { insertAccessEvents } from '../../fixtures/accessEvents';
import type { Preview } from '../preview';

async function insertHistory({ context, seed: { spaces, people, doors, grants, locks } }: Preview) {
  const now = context.getTime();
  await context.collections.locks
    .doc(locks.studio.id)
    .update({ receiptGaps: [{ firstSequence: 1, lastSequence: 3 }] });
  await insertAccessEvents(context, grants.guestEntrance, [
    { doorId: doors.studio.id, lockId: locks.studio.id, sequence: 4, isAfterRevocation: true },
  ]);

  const targetUserId = people.member.userId;
  const entries: (Pick<AuditEntry, 'action'> & Partial<AuditEntry>)[] = [
    { action: 'grant_revoked', targetName: doors.studio.name, targetUserId: people.guest.userId },
    { action: 'credits_adjusted', targetUserId, changes: { deltaMinutes: 300, note: 'Pix' } },
    {
      action: 'lock_updated',
      targetName: doors.entrance.name,
      changes: { pulseMs: 800, standbyLight: 'dim' },
    },
    { action: 'access_log_exported', changes: getLocalDay(now, spaces.coworking.timezone) },
    {
      action: 'member_added',
      targetUserId,
      changes: { usesCredits: true, monthlyAllowanceMinutes: 600 },
    },
  ];
  for (const [index, fields] of entries.entries()) {
    const id = randomUUID();
    await context.collections.auditEntries.doc(id).create({
      id,
      spaceId: spaces.coworking.id,
      actorId: people.manager.userId,
      targetId: id,
      targetName: '',
      targetUserId: null,
      changes: {},
      createdAt: now - index * 5 * HOUR_MS,
      ...fields,
    });
  }
}

export async function runScenario(preview: Preview) {
  const { i18n, seed, tap, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['logs', 'common', 'errors']);
  const { member } = seed.people;
  await insertHistory(preview);
  await preview.openManagerArea();

  await tap(t('access.title'));
  await waitForText(t('access.invitedBy', { name: member.displayName }));
  await captureScreen('access-log');
  await tap(t('access.afterRevocation'));
  await captureScreen('event');
  await tap(t('access.filterByPerson'));
  await tap(t('filters.dates'));
  await tap(t('dates.last7Days'));
  await waitForText(t('access.afterRevocation'));
  await captureScreen('filtered');
  await tap(t('filters.door'));
  await captureScreen('door-filter');
  await tap(seed.doors.secondFloor.name);
  await waitForText(t('access.noMatch.title'));
  await captureScreen('no-match');
  await tap(t('access.noMatch.action'));
  await tap(t('filters.person'));
  await waitForText(formatPhone(member.phone));
  await captureScreen('person-filter');
  await tap(t('filters.everyone'));
  await preview.setPhoneState({ isAirplaneMode: true });
  await captureScreen('access-log-offline');
  await preview.setPhoneState({ isAirplaneMode: false });
  await tap(t('common:back'));

  await tap(t('changes.title'));
  await waitForText(t('actions.credits_adjusted', { person: member.displayName }));
  await captureScreen('change-log');
  await tap(t('common:back'));

  await tap(t('exports.title'));
  await captureScreen('exports');
  await tap(t('exports.exportCreditLedger.title'));
  await tap(t('dates.lastMonth'));
  await tap(t('exports.action'));
  await waitForText(t('errors:export_empty'));
  await captureScreen('export-empty');
}
