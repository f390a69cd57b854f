import { formatClockRange, formatDuration, getSlotStart, SLOT_MS } from '@soleira/domain';

import { insertBooking } from '../../fixtures/bookings';
import type { Preview } from '../preview';

export async function runScenario(preview: Preview) {
  const { i18n, context, seed, tap, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['bookings', 'common', 'credits']);
  const { member, manager } = seed.people;
  const { timezone } = member.membership;
  const { jatoba, studio } = seed.rooms;
  const slotStart = getSlotStart(context.getTime(), timezone);
  await insertBooking(context, member, studio, {
    startsAt: slotStart - SLOT_MS,
    endsAt: slotStart + 2 * SLOT_MS,
  });

  await waitForText(i18n.t('signIn:phone.submit'));
  await preview.setPhoneState({ permissions: { push: 'undetermined' } });
  await preview.signIn(member);
  await tap(t('common:tabs.bookings'));
  await waitForText(t('door.open'));
  await captureScreen('upcoming');

  await tap(studio.name);
  await captureScreen('detail-current');
  await tap(t('extend.action'));
  await waitForText('+1 h');
  await captureScreen('extend');
  const { booking: nextBooking } = await insertBooking(context, member, studio, {
    startsAt: slotStart + 2 * SLOT_MS,
    endsAt: slotStart + 3 * SLOT_MS,
  });
  await waitForText(t('extend.taken'));
  await captureScreen('extend-taken');
  await tap(t('common:close'));
  await tap(t('end.action'));
  await captureScreen('end-early');
  await tap(t('common:close'));
  await preview.setPhoneState({ isAirplaneMode: true });
  await captureScreen('detail-offline');
  await preview.setPhoneState({ isAirplaneMode: false });
  await tap(t('common:back'));

  await tap(formatClockRange(nextBooking, { locale: 'en', timezone }));
  await tap(t('cancel.action'));
  await captureScreen('cancel-without-refund');
  await tap(t('common:close'));
  await context.collections.bookings.doc(nextBooking.id).update({
    status: 'cancelled',
    cancelledBy: manager.userId,
    cancellationReason: 'The air conditioning is being repaired.',
    creditMinutesRefunded: nextBooking.creditMinutesCharged,
  });
  await waitForText(t('detail.bookAgain'));
  await captureScreen('cancelled-by-space');
  await tap(t('common:back'));

  await tap(jatoba.name);
  await captureScreen('detail');
  await tap(t('cancel.action'));
  await captureScreen('cancel');
  await tap(t('cancel.action'));
  await waitForText(t('cancel.done'));
  await captureScreen('detail-cancelled');
  await preview.findElement(t('cancel.done')).waitFor({ state: 'hidden' });
  await tap(t('common:back'));
  await tap(t('lists.past'));
  await captureScreen('past');

  const membership = await context.collections.memberships.doc(member.membership.id).get();
  await tap(t('common:tabs.rooms'));
  await tap(
    t('credits:balanceBadge', { duration: formatDuration(membership.get('creditMinutes')) })
  );
  await waitForText(t('credits:allowance.permanent'));
  await captureScreen('statement');

  await tap(t('common:back'));
  await tap(t('common:tabs.bookings'));
  await tap(t('lists.upcoming'));
  const { docs } = await context.collections.bookings.where('userId', '==', member.userId).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  await waitForText(t('empty.upcoming.title'));
  await captureScreen('empty');
}
