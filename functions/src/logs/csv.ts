import { formatPhone, toWallClock } from '@soleira/domain';
import Papa from 'papaparse';

/** A `number` is written as it is; a `string` is escaped if a spreadsheet would evaluate it. */
export type CsvCell = string | number | null;

/** Without it Excel reads a UTF-8 file as Windows-1252. */
export const BYTE_ORDER_MARK = '\uFEFF';
/** Excel's list separator in locales with a decimal comma, such as Brazil's. */
const DELIMITER = ';';
const NEWLINE = '\r\n';
/** Matches a formula (`=1+1`), and a name that Excel would alter: `007`, `1/2`, `3-4`, `1E5`. */
const EVALUATED_TEXT_PATTERN = /^\s*[=+\-@]|^0\d+$|^\d+[-/.,:eE]\d+$/;

/** Every row ends with a newline, so results can be concatenated. */
export function formatCsvRows(rows: CsvCell[][]): string {
  if (rows.length === 0) return '';
  const csv = Papa.unparse(rows, {
    delimiter: DELIMITER,
    newline: NEWLINE,
    escapeFormulae: EVALUATED_TEXT_PATTERN,
  });
  return csv + NEWLINE;
}

/** `2027-03-01 09:00:00` in `timezone`: the one form that Excel reads as a date in every locale. */
export function formatCsvTime(time: number, timezone: string): string {
  const wallClock = toWallClock(time, timezone);
  return wallClock.toISOString().slice(0, 'yyyy-mm-ddThh:mm:ss'.length).replace('T', ' ');
}

/** `(+55) 11 98765-4321`. Excel would evaluate a leading `+` as a formula. */
export function formatCsvPhone(phone: string): string {
  return formatPhone(phone).replace(/^\+\d+/, '($&)');
}
