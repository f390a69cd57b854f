import type { Preview } from '../preview';

const TITLE = 'Lift maintenance and new reception hours during the Carnival week';
const BODY =
  'The lift is out of service on Friday from 08:00 to 11:00. Please use the stairs by the café.\n\nFrom Monday to Wednesday, reception opens at 10:00. Your keys work as usual. ';

export async function runScenario(preview: Preview) {
  const { i18n, context, seed, tap, fillInput, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['announcements', 'common']);
  const seeded = await context.collections.announcements
    .where('spaceId', '==', seed.spaces.coworking.id)
    .get();
  await Promise.all(seeded.docs.map(({ ref }) => ref.delete()));

  await preview.openManagerArea();
  await tap(t('title'));
  await waitForText(t('empty.title'));
  await captureScreen('empty');

  await tap(t('compose.title'));
  await captureScreen('compose-blank');
  await fillInput(t('compose.bodyLabel'), BODY.repeat(7));
  await tap(t('compose.review'));
  await captureScreen('compose-invalid');
  await fillInput(t('compose.titleLabel'), TITLE);
  await fillInput(t('compose.bodyLabel'), BODY);
  await captureScreen('compose');
  await tap(t('common:back'));
  await captureScreen('discard');
  await tap(t('common:discard.dismiss'));

  await tap(t('compose.review'));
  await waitForText(t('confirm.send'));
  await captureScreen('confirm');
  await tap(t('confirm.send'));
  await waitForText(t('title'));
  await captureScreen('sent');
  await tap(TITLE);
  await captureScreen('detail');
  await tap(t('common:close'));
  await preview.setPhoneState({ isAirplaneMode: true });
  await captureScreen('offline');
}
