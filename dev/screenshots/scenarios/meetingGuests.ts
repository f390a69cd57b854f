import { randomUUID } from 'node:crypto';

import { addLocalDays, HOUR_MS, setLocalMinute } from '@soleira/domain';

import { inviteBookingGuest } from '../../../functions/src/grants/inviteBookingGuest';
import { respondInvitation } from '../../../functions/src/grants/respondInvitation';
import { insertBooking } from '../../fixtures/bookings';
import { generatePhone } from '../../fixtures/documents';
import type { Preview } from '../preview';

export async function runScenario({
  i18n,
  context,
  seed,
  signIn,
  tap,
  fillInput,
  waitForText,
  captureScreen,
}: Preview) {
  const t = i18n.getFixedT(null, ['sharing', 'common', 'bookings', 'errors']);
  const { manager, guest } = seed.people;
  const { timezone } = seed.spaces.coworking;
  const room = seed.rooms.studio;
  const startsAt = setLocalMinute(addLocalDays(context.getTime(), 1, timezone), 8 * 60, timezone);
  const { booking } = await insertBooking(context, manager, room, {
    startsAt,
    endsAt: startsAt + HOUR_MS,
  });
  await context.collections.rooms.doc(room.id).update({ capacity: 3 });

  await signIn(manager);
  await tap(t('common:tabs.bookings'));
  await tap(room.name);
  await tap(t('bookings:detail.guests'));
  await waitForText(t('meeting.emptyTitle'));
  await captureScreen('empty');

  const { grantId } = await inviteBookingGuest(
    { ...context, caller: manager },
    { requestId: randomUUID(), bookingId: booking.id, inviteePhone: guest.phone }
  );
  await respondInvitation({ ...context, caller: guest }, { grantId, response: 'accept' });
  await fillInput(t('guest.phone'), guest.phone);
  await tap(t('guest.invite'));
  await waitForText(t('errors:guest_already_invited'));
  await captureScreen('already-invited');

  await fillInput(t('guest.phone'), generatePhone());
  await tap(t('guest.invite'));
  await waitForText(t('status.pending'));
  await captureScreen('full');

  await tap(t('revoke.actionForHolder', { name: guest.displayName }));
  await tap(t('revoke.action'));
  await waitForText(t('revoke.meeting.result.title'));
  await captureScreen('removed');
  await tap(t('common:done'));
  await captureScreen('list');
}
