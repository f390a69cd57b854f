import { addLocalDays, formatTime, HOUR_MS, setLocalMinute } from '@soleira/domain';

import { selectLocale } from '../../../src/config/i18n';
import { insertBooking } from '../../fixtures/bookings';
import { insertRoom } from '../../fixtures/documents';
import type { Preview } from '../preview';

const LONG_ROOM_NAME = 'Auditorium and training centre, second floor, north wing';

async function captureRooms(preview: Preview) {
  const { i18n, page, seed, tap, fillInput, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['managedRooms', 'common', 'manager', 'settings']);
  await tap(t('manager:count.rooms', { count: 4 }));
  await captureScreen('rooms');
  await tap(LONG_ROOM_NAME);
  await captureScreen('room-without-door');
  await tap(t('common:back'));
  await tap(seed.rooms.jatoba.name);
  await captureScreen('room');
  await tap(t('archive.action'));
  await waitForText(seed.people.member.displayName);
  await captureScreen('archive');
  await tap(t('archive.dismiss'));
  await captureScreen('room-resources');
  await tap(t('common:back'));

  await tap(t('add'));
  await tap(t('photos.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await tap(t('settings:photoSource.library'));
  await (await fileChooser).setFiles('assets/icon.png');
  await waitForText(t('photos.cover'));
  await fillInput(t('form.capacity'), '101');
  await fillInput(t('form.rate'), '1,5');
  await tap(t('common:save'));
  await captureScreen('new-room-errors');
  await tap(t('common:back'));
  await tap(t('common:discard.confirm'));
  await tap(t('common:back'));
}

async function captureAgenda(preview: Preview, tomorrow: number) {
  const { i18n, seed, tap, fillInput, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['agenda', 'manager']);
  const formatOptions = {
    locale: selectLocale([i18n.language]),
    timezone: seed.spaces.coworking.timezone,
  };

  await tap(t('manager:subtitle.bookings'));
  await tap(formatTime(tomorrow, 'longDate', formatOptions));
  await waitForText('Beatriz Nogueira');
  await captureScreen('agenda');
  await tap('Beatriz Nogueira');
  await tap(t('cancel.action'));
  await captureScreen('cancel');
  await tap(t('cancel.dismiss'));

  await tap(t('block.title'));
  await waitForText(t('block.roomHint'));
  await tap(seed.rooms.jatoba.name);
  await fillInput(t('reason.optionalLabel'), 'Painting');
  await waitForText(t('affected.summary', { count: seed.people.otherMembers.length }));
  await captureScreen('block');
  await tap(t('block.action'));
  await captureScreen('block-confirmation');
  await tap(t('block.confirmAction'));
  await tap(t('allDay'));
  await captureScreen('unblock');
  await tap(t('unblock.dismiss'));
  await preview.setPhoneState({ isAirplaneMode: true });
  await captureScreen('agenda-offline');
}

export async function runScenario(preview: Preview) {
  const { context, seed } = preview;
  const { coworking } = seed.spaces;
  const tomorrow = addLocalDays(context.getTime(), 1, coworking.timezone);
  await insertRoom(context, coworking, { name: LONG_ROOM_NAME, capacity: 100, creditsPerHour: 0 });
  for (const [index, member] of seed.people.otherMembers.entries()) {
    const startsAt = setLocalMinute(tomorrow, (9 + index) * 60, coworking.timezone);
    await insertBooking(context, member, seed.rooms.jatoba, {
      startsAt,
      endsAt: startsAt + HOUR_MS,
    });
  }

  await preview.openManagerArea();
  await captureRooms(preview);
  await captureAgenda(preview, tomorrow);
}
