import {
  MAX_NAME_LENGTH,
  normalizeName,
  type ImportRow,
  type ImportRowReason,
} from '@soleira/domain';

import type { MemberColumns, MemberTable } from './findTable';
import type { PhoneCellResult } from './parsePhoneCell';
import { hasRoundedPhones, readRowPhone } from './readRowPhone';
import { hasContent, readCells, type SheetRow } from './sheet';

/** A formula's error, such as `#N/D` or `#REF!`, or what people and exports write for no value. */
const NO_VALUE_PATTERN = /^(#N\/[AD]|#[\p{L}/0]+[!?]|[Nn]\/[AaDd]|NULL|null|[-–—?.]+)$/u;

/** Every usable row is `new`. */
export function parseMemberRows({ headings, columns, rows }: MemberTable): ImportRow[] {
  const isFileRounded = hasRoundedPhones(rows, columns);

  const parsedRows = rows.map((row): ImportRow => {
    const name = readName(row, columns);
    const phoneResult = readRowPhone(row, columns, isFileRounded);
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

function readNameCells(row: SheetRow, columnIndexes: number[]): string[] {
  return readCells(row, columnIndexes).filter((cell) => !NO_VALUE_PATTERN.test(cell));
}

/** Beside `Sobrenome`, `Nome` holds the first name in some files and the whole name in others. */
function readName(row: SheetRow, { nameIndexes, surnameIndexes }: MemberColumns): string {
  const [name = ''] = readNameCells(row, nameIndexes);
  const surnames = readNameCells(row, surnameIndexes).filter(
    (surname) => !`${name} `.includes(` ${surname} `)
  );
  return normalizeName([name, ...surnames].join(' '));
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
