import { addLocalDays, formatTime, HOUR_MS, setLocalMinute } from '@soleira/domain';

import { selectLocale } from '../../../src/config/i18n';
import { insertBooking } from '../../fixtures/bookings';
import { insertMembership, insertRoom, insertSpace } from '../../fixtures/documents';
import type { Preview } from '../preview';

const OFFICE_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  startMinute: 9 * 60,
  endMinute: 19 * 60,
}));

const LONG_ROOM_FIELDS = {
  name: 'Auditório Professora Maria Aparecida de Albuquerque, 2º andar (ala norte)',
  capacity: 100,
  resources: [
    'Videoconferência com tradução simultânea',
    'Projetor',
    'Microfones',
    'Palco',
    'Café',
    'Ar-condicionado',
    'Lousa',
  ],
};

export async function runScenario(preview: Preview) {
  const { i18n, context, seed, tap, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['rooms', 'common', 'errors', 'bookings']);
  const { member, manager } = seed.people;
  const { ipe } = seed.rooms;
  const { id: spaceId, timezone } = seed.spaces.coworking;
  const getDay = (dayOffset: number) => addLocalDays(context.getTime(), dayOffset, timezone);
  const locale = selectLocale([i18n.language]);
  const tomorrowLabel = formatTime(getDay(1), 'longDate', { locale, timezone });

  function insertOtherBooking(dayOffset: number, hour: number) {
    const startsAt = setLocalMinute(getDay(dayOffset), hour * 60, timezone);
    return insertBooking(context, manager, ipe, { startsAt, endsAt: startsAt + HOUR_MS });
  }

  async function tapEach(...labels: string[]) {
    for (const label of labels) await tap(label);
  }

  async function switchSpace(name: string) {
    await tap(t('common:switchSpace'));
    await preview.page.getByRole('radio', { name }).click();
  }

  await preview.signIn(member);
  await tap(t('common:tabs.rooms'));
  await preview.page.waitForResponse(/getPhoto/);
  await captureScreen('list');
  await tap(t('filters.people'));
  await captureScreen('filter-people');
  await tapEach(t('filters.minCapacity', { capacity: 20 }), t('filters.resources'), 'TV');
  await captureScreen('filter-resources');
  await tap(t('common:close'));
  await captureScreen('no-match');

  await tapEach(t('noMatch.action'), ipe.name);
  await captureScreen('detail');
  await tapEach(tomorrowLabel, '14:00', '15:00');
  await captureScreen('selection');
  await tap(t('common:continue'));
  await captureScreen('confirm');
  await insertOtherBooking(15, 14);
  await tap(t('repeat.title'));
  await waitForText(t('repeat.status.taken'));
  await captureScreen('repeat');
  await tapEach(t('common:back'), t('common:continue'));
  await insertOtherBooking(1, 14);
  await waitForText(t('errors:slot_taken'));
  await captureScreen('slot-taken');
  await tapEach(t('confirm.chooseAnother'), '13:00', '15:00');
  await captureScreen('selection-restarted');
  await tapEach(t('selection.clear'), '23:30', '00:30');
  await captureScreen('past-midnight');

  await tap(t('selection.clear'));
  await context.collections.spaces.doc(spaceId).update({ bookableHours: OFFICE_HOURS });
  await context.collections.rooms.doc(ipe.id).update({ creditsPerHour: 8 });
  await tapEach('17:00', '18:00');
  await captureScreen('bookable-hours');
  await tap(t('common:continue'));
  await waitForText(t('errors:insufficient_credits'));
  await captureScreen('not-enough-credits');
  await tapEach(t('common:close'), '18:00', t('common:continue'), t('common:confirm'));
  await waitForText(t('bookings:lists.upcoming'));
  await captureScreen('booked');

  const otherSpace = await insertSpace(context, { name: 'Vila Madalena Hub' });
  await insertMembership(context, otherSpace, member);
  await preview.findElement(t('confirm.booked', { count: 1 })).waitFor({ state: 'hidden' });
  await tap(t('common:tabs.rooms'));
  await switchSpace(otherSpace.name);
  await waitForText(t('empty.title'));
  await captureScreen('empty');
  await insertRoom(context, otherSpace, LONG_ROOM_FIELDS);
  await waitForText(LONG_ROOM_FIELDS.name);
  await captureScreen('long-name');
  await tap(LONG_ROOM_FIELDS.name);
  await captureScreen('long-name-detail');
  await tapEach(tomorrowLabel, '09:00', t('common:continue'));
  await captureScreen('confirm-without-credits');
  await tapEach(t('common:close'), t('common:back'));
  await switchSpace(seed.spaces.coworking.name);
  await preview.setPhoneState({ isAirplaneMode: true });
  await captureScreen('offline');
  await tapEach(ipe.name, formatTime(getDay(3), 'longDate', { locale, timezone }));
  await captureScreen('offline-detail');
  await tap(t('common:back'));
  await preview.setPhoneState({ isAirplaneMode: false });
  await context.collections.memberships.doc(member.membership.id).update({ status: 'suspended' });
  await waitForText(t('suspended.title'));
  await captureScreen('suspended');
}
