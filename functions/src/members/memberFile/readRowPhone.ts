import { removeDuplicates } from '@soleira/domain';

import type { MemberColumns } from './findTable';
import { parsePhoneCell, type PhoneCellResult } from './parsePhoneCell';
import { readCells, type SheetRow } from './sheet';

/** A spreadsheet shows a number of this length in scientific notation, and saves it so in CSV. */
const ROUNDABLE_NUMBER_PATTERN = /^\d{11,}$/;
/** `11987700000` is what `1,19877E+10` becomes when its cell is formatted as a number again. */
const ZERO_PADDED_PATTERN = /^\d{6}0{5,}$/;

/** A number that ends in zeros is trusted only as the single one among numbers that are intact. */
export function hasRoundedPhones(rows: SheetRow[], columns: MemberColumns): boolean {
  const numbers = rows
    .flatMap((row) => readCells(row, [...columns.mobileIndexes, ...columns.phoneIndexes]))
    .filter((cell) => ROUNDABLE_NUMBER_PATTERN.test(cell));
  const zeroPaddedCount = numbers.filter((cell) => ZERO_PADDED_PATTERN.test(cell)).length;
  return zeroPaddedCount > 1 || (zeroPaddedCount === 1 && numbers.length === 1);
}

/** Returns undefined if none of the row's phone cells has a digit. */
export function readRowPhone(
  row: SheetRow,
  columns: MemberColumns,
  isFileRounded: boolean
): PhoneCellResult | undefined {
  const [countryCode] = readCells(row, columns.countryCodeIndexes);
  const [areaCode] = readCells(row, columns.areaCodeIndexes);

  function parseCell(cell: string): PhoneCellResult {
    return isFileRounded && ZERO_PADDED_PATTERN.test(cell)
      ? { isValid: false, reason: 'rounded_phone' }
      : parsePhoneCell(cell, { countryCode, areaCode });
  }

  /** Columns of the same kind have no order of preference, so they must agree. */
  function parseColumns(columnIndexes: number[]): PhoneCellResult[] {
    const results = readCells(row, columnIndexes)
      .filter((cell) => /\p{N}/u.test(cell))
      .map(parseCell);
    const phones = removeDuplicates(
      results.flatMap((result) => (result.isValid ? result.phone : []))
    );
    return phones.length > 1 ? [{ isValid: false, reason: 'multiple_phones' }] : results;
  }

  // A landline is skipped, but a mistyped number in a preferred column is reported.
  const results = [...parseColumns(columns.mobileIndexes), ...parseColumns(columns.phoneIndexes)];
  return (
    results.find((result) => result.isValid || result.reason !== 'landline_phone') ?? results[0]
  );
}
