import { generatePhone } from '../../fixtures/documents';
import { buildWorkbook } from '../../fixtures/workbook';
import type { Preview } from '../preview';

const HEADER = ['Nome', 'Celular'];
const NEW_MEMBER_NAMES = [
  'Clara Menezes',
  'Luís Otávio de Albuquerque Maranhão Vasconcelos',
  'Paula Ribeiro',
  'Sérgio Ito',
];
const INVALID_ROWS = [
  ['Davi Nunes', '1,19877E+10'],
  ['Helena Prado', '(11) 3333-4444'],
  [null, '(21) 98765-4321'],
];
const IMPORT_URL_PATTERN = /\/importMembers$/;

export async function runScenario(preview: Preview) {
  const { page, i18n, seed, tap, waitForText, captureScreen } = preview;
  const t = i18n.getFixedT(null, ['memberImport', 'members', 'common', 'errors']);
  const { member } = seed.people;
  const memberRow = [member.displayName, member.phone];
  const workbook = await buildWorkbook({
    Ativos: [
      HEADER,
      memberRow,
      ...NEW_MEMBER_NAMES.map((name) => [name, generatePhone()]),
      ...INVALID_ROWS,
    ],
    Antigos: [HEADER, memberRow],
  });

  async function chooseFile(name: string, buffer: Buffer) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tap(t('file.choose')),
    ]);
    await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  await preview.openManagerArea();
  await tap(t('members:coworking.title'));
  await tap(t('members:list.import'));
  await waitForText(t('file.heading'));
  await captureScreen('file');
  await chooseFile('membros.csv', Buffer.from('Nome;Celular\nJoão;11987654321', 'latin1'));
  await waitForText(t('errors:import_encoding_invalid'));
  await captureScreen('file-refused');

  await chooseFile('membros.csv', Buffer.from([HEADER, memberRow].join('\n')));
  await waitForText(t('preview.nobodyNew'));
  await captureScreen('nobody-new');
  await tap(t('preview.chooseAnother'));
  await chooseFile('Membros da Casa Paulista (exportação de março).xlsx', workbook);
  await waitForText(t('file.chooseSheet'));
  await captureScreen('choose-sheet');
  await tap('Ativos');
  await waitForText(t('preview.title'));
  await captureScreen('preview-invalid');
  const count = NEW_MEMBER_NAMES.length;
  await tap(t('preview.filter.new', { rowCount: count }));
  await captureScreen('preview-new');
  await tap(t('common:continue'));
  await captureScreen('access');

  await page.route(IMPORT_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await tap(t('access.submit', { count }));
  await waitForText(t('errors:server_unreachable'));
  await captureScreen('interrupted');

  await page.route(IMPORT_URL_PATTERN, async (route) => {
    await captureScreen('progress');
    await route.continue();
  });
  await tap(t('access.submit', { count }));
  await waitForText(t('summary.title'));
  await captureScreen('summary');
}
