import {
  DomainError,
  MAX_IMPORT_ROW_COUNT,
  requireImportFormat,
  SHEET_NAME_SEPARATOR,
  type ImportRow,
} from '@soleira/domain';

import { findTable, type MemberTable } from './findTable';
import { parseMemberRows } from './parseMemberRows';
import { readCsvSheet } from './readCsvSheet';
import { readWorkbookSheets } from './readWorkbookSheets';
import { createRowLimitError, type Sheet } from './sheet';

/** Throws when the file as a whole is unusable; a bad row is returned as `invalid`. */
export async function readMemberFile(
  fileName: string,
  content: Uint8Array,
  sheetName?: string
): Promise<ImportRow[]> {
  const format = requireImportFormat(fileName, content.length);
  const sheets = format === 'xlsx' ? await readWorkbookSheets(content) : [readCsvSheet(content)];

  const table = selectTable(sheets.filter(({ name }) => !sheetName || name === sheetName));
  assertOneNameColumn(table);
  if (table.rows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  return parseMemberRows(table);
}

/** A second sheet of people may list former members, so the caller has to choose. */
function selectTable(sheets: Sheet[]): MemberTable {
  const tables = sheets.flatMap(({ name, rows }) => {
    const table = findTable(rows);
    return table ? { ...table, sheetName: name } : [];
  });
  if (tables.length === 0) {
    throw new DomainError(
      'import_columns_missing',
      'The file must have a header row with a name column (Name, Nome) and a phone column (Phone, Celular)'
    );
  }

  const filledTables = tables.filter(({ rows }) => rows.length > 0);
  const [table, otherTable] = filledTables;
  if (!table) throw new DomainError('import_empty', 'The file has no rows under its header');
  if (otherTable) {
    const sheetNames = filledTables.map(({ sheetName }) => sheetName).join(SHEET_NAME_SEPARATOR);
    throw new DomainError(
      'import_sheet_ambiguous',
      `Several sheets list people; sheetName must be one of ${sheetNames}`,
      { sheetNames }
    );
  }
  return table;
}

function assertOneNameColumn({ headings, columns }: MemberTable): void {
  if (columns.nameIndexes.length === 1) return;
  const nameHeadings = columns.nameIndexes.map((index) => headings[index]).join(', ');
  throw new DomainError(
    'import_columns_ambiguous',
    `The header must have one name column, received ${nameHeadings}`,
    { nameHeadings }
  );
}
