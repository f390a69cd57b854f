import {
  MAX_NAME_LENGTH,
  normalizeName,
  type ImportRow,
  type ImportRowReason,
} from '@soleira/domain';

import type { MemberColumns, MemberTable } from './findTable';
import { parsePhoneCell, type PhoneCellResult } from './parsePhoneCell';
import { hasContent, unwrapCell, type SheetRow } from './sheet';

/** `11987700000` is what `1,19877E+10` becomes when its cell is formatted as a number again. */
const ZERO_PADDED_PATTERN = /^\d{6}0{5,}$/;

/** Every usable row is `new`. Rows with neither a name nor a number are left out. */
export function parseMemberRows({ headings, columns, rows }: MemberTable): ImportRow[] {
  const phoneCells = rows.flatMap((row) => readCells(row, columns.phoneIndexes).slice(0, 1));
  // One such number can be real; several in a file are not a coincidence.
  const isFileRounded = phoneCells.filter((cell) => ZERO_PADDED_PATTERN.test(cell)).length > 1;

  const parsedRows = rows.flatMap((row): ImportRow | [] => {
    const name = readName(row, columns);
    const phoneResult = readPhone(row, columns, isFileRounded);
    if (name === '' && !phoneResult) return [];

    const hasExtraCells = hasContent(row.cells.slice(headings.length));
    const reason = hasExtraCells ? 'extra_cells' : findInvalidReason(name, phoneResult);
    return {
      rowNumber: row.rowNumber,
      status: reason ? 'invalid' : 'new',
      ...(name !== '' && { displayName: name.slice(0, MAX_NAME_LENGTH) }),
      ...(phoneResult?.isValid && { phone: phoneResult.phone }),
      ...(reason && { reason }),
    };
  });
  return markDuplicates(parsedRows);
}

/** The non-empty cells at `columnIndexes`. */
function readCells({ cells }: SheetRow, columnIndexes: number[]): string[] {
  return columnIndexes.map((index) => unwrapCell(cells[index])).filter((cell) => cell !== '');
}

/** Beside `Sobrenome`, `Nome` holds the first name in some files and the whole name in others. */
function readName(row: SheetRow, { nameIndexes, surnameIndexes }: MemberColumns): string {
  const [name = ''] = readCells(row, nameIndexes);
  const surnames = readCells(row, surnameIndexes).filter(
    (surname) => !`${name} `.includes(` ${surname} `)
  );
  return normalizeName([name, ...surnames].join(' '));
}

/** Passes over empty cells and landlines, but reports a mistyped number in a preferred column. */
function readPhone(
  row: SheetRow,
  columns: MemberColumns,
  isFileRounded: boolean
): PhoneCellResult | undefined {
  const [countryCode] = readCells(row, columns.countryCodeIndexes);
  const [areaCode] = readCells(row, columns.areaCodeIndexes);
  const results = readCells(row, columns.phoneIndexes)
    .filter((cell) => /\p{N}/u.test(cell))
    .map((cell): PhoneCellResult =>
      isFileRounded && ZERO_PADDED_PATTERN.test(cell)
        ? { isValid: false, reason: 'rounded_phone' }
        : parsePhoneCell(cell, { countryCode, areaCode })
    );
  return (
    results.find((result) => result.isValid || result.reason !== 'landline_phone') ?? results[0]
  );
}

function findInvalidReason(
  name: string,
  phoneResult: PhoneCellResult | undefined
): ImportRowReason | undefined {
  if (!phoneResult) return 'missing_phone';
  if (!phoneResult.isValid) return phoneResult.reason;
  if (name === '') return 'missing_name';
  return name.length > MAX_NAME_LENGTH ? 'name_too_long' : undefined;
}

function markDuplicates(rows: ImportRow[]): ImportRow[] {
  const rowNumbersByPhone = new Map<ImportRow['phone'], number>();
  return rows.map((row) => {
    if (row.status === 'invalid') return row;
    const firstRowNumber = rowNumbersByPhone.get(row.phone);
    if (firstRowNumber)
      return { ...row, status: 'invalid', reason: 'duplicate_phone', firstRowNumber };
    rowNumbersByPhone.set(row.phone, row.rowNumber);
    return row;
  });
}
