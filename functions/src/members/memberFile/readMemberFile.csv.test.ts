import { MAX_IMPORT_BYTES } from '@soleira/domain';

import { readMemberFile } from './readMemberFile';

const CLEAN_CSV = 'Name,Phone\nJoão Conceição,11987654321\nAna Souza,21998765432\n';
const EXPECTED_ROWS = [
  { status: 'new', displayName: 'João Conceição', phone: '+5511987654321' },
  { status: 'new', displayName: 'Ana Souza', phone: '+5521998765432' },
];

function readCsv(content) {
  return readMemberFile('members.csv', Buffer.from(content));
}

function replaceHeader(header) {
  return CLEAN_CSV.replace('Name,Phone', header);
}

function buildCsv(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => `Ana,${11987650001 + index}`);
  return ['Name,Phone', ...lines].join('\n');
}

describe('a CSV file as people save it', () => {
  it.each([
    ['no irregularity', CLEAN_CSV],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF line endings', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['a separator hint', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
    [
      'a title with commas above semicolons',
      `Membros, março, 2027\n\n${CLEAN_CSV.replaceAll(',', ';')}`,
    ],
    ['blank rows', CLEAN_CSV.replaceAll('\n', '\n,\n \n')],
    ['a repeated header', CLEAN_CSV.replace('Ana', 'Name,Phone\nAna')],
    ['padded cells', CLEAN_CSV.replaceAll(',', ' ,\u00A0')],
    ['quoted cells', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
    ['numbers written as text formulas', CLEAN_CSV.replace(/\d+/g, '="$&"')],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['swapped columns', CLEAN_CSV.replace(/(.+),(.+)/g, '$2,$1')],
    [
      'columns about someone else',
      'Nome da empresa,Telefone de emergência,Nome,Telefone\nAcme,11911112222,João Conceição,11987654321\n,,Ana Souza,21998765432',
    ],
    [
      'a surname column',
      'Nome,Sobrenome,Celular\nJoão,Conceição,11987654321\nAna Souza,Souza,21998765432',
    ],
    [
      'an area code column',
      'Nome,DDD,Celular\nJoão Conceição,11,98765-4321\nAna Souza,21,21998765432',
    ],
    [
      'a phone column before the mobile column',
      'Nome,Telefone,Celular\nJoão Conceição,11911112222,11987654321\nAna Souza,21998765432,',
    ],
    [
      'the same number in two mobile columns',
      'Nome,Celular,WhatsApp\nJoão Conceição,11987654321,(11) 98765-4321\nAna Souza,,21998765432',
    ],
  ])('gives the clean result with %s', async (_, content) => {
    expect(await readCsv(content)).toMatchObject(EXPECTED_ROWS);
  });

  it.each([
    'NOME,CELULAR',
    'nome completo,telefone',
    'Full Name,Mobile Number',
    'full_name,phoneNumber',
    'Nome do membro,Nº de celular (com DDD)',
    'Morador,Telefone/WhatsApp',
    'Qual é o seu nome?,Número de telefone',
    'Nome*,Contato',
  ])('recognizes the header %s', async (header) => {
    expect(await readCsv(replaceHeader(header))).toMatchObject(EXPECTED_ROWS);
  });

  it('numbers rows as a spreadsheet program does', async () => {
    const rows = await readCsv(
      'Title\n\nName,Phone,Note\nAna,11987654321,"two\nlines"\n\nRui,11987654322'
    );

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('keeps a name that looks like a formula as text', async () => {
    expect(await readCsv('Name,Phone\n=1+1,11987654321')).toMatchObject([
      { status: 'new', displayName: '=1+1' },
    ]);
  });
});

describe('an unusable row', () => {
  it.each([
    ['Ana;', 'missing_phone'],
    ['Ana;98765-4321', 'invalid_phone'],
    ['Ana;(11) 3333-4444', 'landline_phone'],
    ['Ana;1,19877E+10', 'rounded_phone'],
    ['Ana;11987700000', 'rounded_phone'],
    [';11987654321', 'missing_name'],
    ['#N/D;11987654321', 'missing_name'],
    ['#REF!;11987654321', 'missing_name'],
    ['-;11987654321', 'missing_name'],
    [`${'a'.repeat(81)};11987654321`, 'name_too_long'],
    ['Souza; Ana;11987654321', 'extra_cells'],
  ])('reports %s as %s', async (line, reason) => {
    expect(await readCsv(`Nome;Celular\n${line}`)).toMatchObject([
      { rowNumber: 2, status: 'invalid', reason },
    ]);
  });

  it('names the earlier row that has the same number', async () => {
    const rows = await readCsv(`${CLEAN_CSV}Rui,+55 (11) 98765-4321`);

    expect(rows[2]).toMatchObject({
      status: 'invalid',
      reason: 'duplicate_phone',
      firstRowNumber: 2,
    });
  });

  it('reports different numbers in two mobile columns', async () => {
    const rows = await readCsv('Nome,Celular,WhatsApp\nAna,11987654321,11987654322');

    expect(rows).toMatchObject([{ status: 'invalid', reason: 'multiple_phones' }]);
  });

  it('reports several numbers that end in five zeros as rounded', async () => {
    const rows = await readCsv(`${CLEAN_CSV}Rui,11987700000\nEva,5521990000000`);

    expect(rows.map(({ reason }) => reason)).toEqual([
      undefined,
      undefined,
      'rounded_phone',
      'rounded_phone',
    ]);
  });

  it('accepts a single number that ends in five zeros among intact ones', async () => {
    const rows = await readCsv(`${CLEAN_CSV}Rui,11987700000`);

    expect(rows[2]).toMatchObject({ status: 'new', phone: '+5511987700000' });
  });
});

describe('an unusable CSV file', () => {
  it.each([
    ['Windows-1252 text', Buffer.from(CLEAN_CSV, 'latin1'), 'import_encoding_invalid'],
    ['UTF-16 text', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'), 'import_encoding_invalid'],
    ['no header', replaceHeader(''), 'import_columns_missing'],
    ['no phone column', replaceHeader('Nome,CPF'), 'import_columns_missing'],
    ['two name columns', 'Nome,Name,Celular\nAna,Rui,11987654321', 'import_columns_ambiguous'],
    ['only a header', 'Name,Phone\n', 'import_empty'],
    ['no bytes', '', 'import_empty'],
    ['5,001 rows', buildCsv(5_001), 'import_row_limit'],
    ['100,000 rows', buildCsv(100_000), 'import_row_limit'],
    ['one byte over 2 MB', Buffer.alloc(MAX_IMPORT_BYTES + 1), 'import_file_too_large'],
  ])('is refused with %s', async (_, content, reason) => {
    await expect(readCsv(content)).rejects.toMatchObject({ reason });
  });

  it('is refused with the row of an unclosed quotation mark', async () => {
    await expect(readCsv(CLEAN_CSV.replace('João', '"João'))).rejects.toMatchObject({
      reason: 'import_quotes_invalid',
      details: { rowNumber: 2 },
    });
  });
});

it('reads 5,000 rows under a title', async () => {
  expect(await readCsv(`Members\n${buildCsv(5_000)}`)).toHaveLength(5_000);
});

it('refuses a file whose rows have values only in other columns', async () => {
  await expect(readCsv('Id,Name,Phone\n1,,\n2,,')).rejects.toMatchObject({
    reason: 'import_empty',
  });
});
