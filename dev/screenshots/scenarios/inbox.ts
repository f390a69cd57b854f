import { randomUUID } from 'node:crypto';

import { addLocalDays, HOUR_MS, setLocalMinute } from '@soleira/domain';

import { createShare } from '../../../functions/src/grants/createShare';
import { inviteBookingGuest } from '../../../functions/src/grants/inviteBookingGuest';
import { insertBooking } from '../../fixtures/bookings';
import type { Preview } from '../preview';

async function sendInvitations({ context, seed }: Preview) {
  const { manager, member } = seed.people;
  const { timezone } = seed.spaces.coworking;
  const managerContext = { ...context, caller: manager };
  const inviteePhone = member.phone;
  const startsAt = setLocalMinute(addLocalDays(context.getTime(), 1, timezone), 14 * 60, timezone);
  const { booking } = await insertBooking(context, manager, seed.rooms.ipe, {
    startsAt,
    endsAt: startsAt + HOUR_MS,
  });

  await inviteBookingGuest(managerContext, {
    requestId: randomUUID(),
    bookingId: booking.id,
    inviteePhone,
  });
  await createShare(managerContext, {
    requestId: randomUUID(),
    doorId: seed.doors.studio.id,
    inviteePhone,
    type: 'single_use',
  });
}

async function deleteNotifications({ context, seed }: Preview) {
  const { docs } = await context.collections.notifications
    .where('userId', '==', seed.people.member.userId)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}

export async function runScenario(preview: Preview) {
  const { i18n, seed, signIn, tap, waitForText, captureScreen, setPhoneState } = preview;
  const t = i18n.getFixedT(null, ['inbox', 'common']);

  await setPhoneState({ permissions: { push: 'undetermined' } });
  await signIn(seed.people.member);
  await tap(t('common:tabs.inbox'));
  await waitForText('Lift maintenance on Friday');
  await captureScreen('list');
  await tap(t('pushOffer'));
  await tap('Lift maintenance on Friday');
  await captureScreen('announcement');
  await tap(t('common:back'));

  await sendInvitations(preview);
  await waitForText(t('invitation.keyTitle', { door: seed.doors.studio.name }));
  await captureScreen('invitations');
  await setPhoneState({ isAirplaneMode: true });
  await captureScreen('offline');
  await setPhoneState({ isAirplaneMode: false });
  await tap(t('invitation.accept.action'));
  await waitForText(t('invitation.accept.result'));
  await captureScreen('accepted');
  await tap(t('invitation.decline.action'));
  await waitForText(t('invitation.decline.result'));

  await deleteNotifications(preview);
  await waitForText(t('empty.title'));
  await captureScreen('empty');
}
