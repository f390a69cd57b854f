import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readMemberFile } from './readMemberFile';
import { buildWorkbook } from '../../../../dev/fixtures/workbook';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['Nome', 'Celular'];
const CURRENT_MEMBERS = [HEADER, ['João Conceição', '(11) 98765-4321']];
const FORMER_MEMBERS = [HEADER, ['Ana Souza', '(21) 99876-5432']];
const EXPECTED_ROW = { status: 'new', displayName: 'João Conceição', phone: '+5511987654321' };

async function readWorkbook(rowsBySheetName, sheetName = undefined) {
  return readMemberFile('Members.XLSX', await buildWorkbook(rowsBySheetName), sheetName);
}

async function readEditedWorkbook(editSheetXml) {
  const entries = unzipSync(await buildWorkbook({ Membros: CURRENT_MEMBERS }));
  const sheet = strToU8(editSheetXml(strFromU8(entries[SHEET_PATH])));
  return readMemberFile('members.xlsx', zipSync({ ...entries, [SHEET_PATH]: sheet }));
}

describe('a workbook', () => {
  it.each([
    ['text', '(11) 98765-4321'],
    ['a number', 11987654321],
    ['a number with the country code', 5511987654321],
    ['a number with a phone format', { value: 11987654321, format: '\\(00\\)\\ 00000\\-0000' }],
    ['a number shown in scientific notation', { value: 11987654321, format: '0.00E+00' }],
  ])('reads a phone stored as %s', async (_, phoneCell) => {
    const rows = await readWorkbook({ Membros: [HEADER, ['João Conceição', phoneCell]] });

    expect(rows).toMatchObject([EXPECTED_ROW]);
  });

  it('keeps the row numbers of a table that starts at B3', async () => {
    const table = CURRENT_MEMBERS.map((row) => [null, ...row]);

    const rows = await readWorkbook({ Membros: [['Membros de março'], [], ...table] });

    expect(rows).toEqual([{ ...EXPECTED_ROW, rowNumber: 4 }]);
  });

  it('finds the one sheet that lists people', async () => {
    const rows = await readWorkbook({
      Capa: [['Resumo']],
      Modelo: [HEADER],
      Membros: CURRENT_MEMBERS,
    });

    expect(rows).toMatchObject([EXPECTED_ROW]);
  });

  it('names the sheets when several list people', async () => {
    await expect(
      readWorkbook({ Antigos: FORMER_MEMBERS, Atuais: CURRENT_MEMBERS })
    ).rejects.toMatchObject({
      reason: 'import_sheet_ambiguous',
      details: { sheetNames: 'Antigos / Atuais' },
    });
  });

  it('reads only the sheet that sheetName selects', async () => {
    const rows = await readWorkbook({ Antigos: FORMER_MEMBERS, Atuais: CURRENT_MEMBERS }, 'Atuais');

    expect(rows).toMatchObject([EXPECTED_ROW]);
  });

  it.each([
    ['inflates past the size limit', (xml) => xml + ' '.repeat(17 * 1024 * 1024)],
    ['has a value in a distant cell', (xml) => xml.replace('r="B2"', 'r="XFD1000"')],
    ['has a row number that Excel cannot have', (xml) => xml.replace('r="2"', 'r="2000000000"')],
  ])('is refused if it %s', async (_, editSheetXml) => {
    await expect(readEditedWorkbook(editSheetXml)).rejects.toMatchObject({
      reason: 'import_workbook_too_large',
    });
  });

  it('is refused if it is truncated', async () => {
    const content = (await buildWorkbook({ Membros: CURRENT_MEMBERS })).subarray(0, 500);

    await expect(readMemberFile('members.xlsx', content)).rejects.toMatchObject({
      reason: 'import_workbook_unreadable',
    });
  });

  it.each(['members.xls', 'members.ods', 'members.numbers'])(
    'is refused as %s',
    async (fileName) => {
      await expect(readMemberFile(fileName, Buffer.from('content'))).rejects.toMatchObject({
        reason: 'import_format_unsupported',
      });
    }
  );
});
