import { DomainError } from '../common/DomainError';
import { MINUTE_MS } from '../common/time';

export const MAX_IMPORT_ROW_COUNT = 5_000;
export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const IMPORT_TIMEOUT_MS = 9 * MINUTE_MS;
/** Joins `details.sheetNames` of `import_sheet_ambiguous`. A sheet's name cannot contain `/`. */
export const SHEET_NAME_SEPARATOR = ' / ';

type ImportRowStatus = 'new' | 'existing' | 'invalid';

export type PhoneCellReason =
  'missing_phone' | 'invalid_phone' | 'landline_phone' | 'rounded_phone' | 'multiple_phones';

export type ImportRowReason =
  | PhoneCellReason
  | 'duplicate_phone'
  | 'missing_name'
  | 'name_too_long'
  | 'extra_cells'
  | 'member_suspended'
  | 'member_removed';

export interface ImportRow {
  /** As a spreadsheet program shows it. */
  rowNumber: number;
  status: ImportRowStatus;
  /** E.164; absent when the cell has no usable number. */
  phone?: string;
  displayName?: string;
  /** Why the row is invalid, or why an existing member has no access. */
  reason?: ImportRowReason;
  /** For `duplicate_phone`, the earlier row with the same number. */
  firstRowNumber?: number;
}

/** Returns the format of a file that may be imported, judged by its name and size alone. */
export function requireImportFormat(fileName: string, byteCount: number): 'csv' | 'xlsx' {
  if (!/\.(csv|tsv|txt|xlsx)$/i.test(fileName)) {
    throw new DomainError(
      'import_format_unsupported',
      `fileName must end in .csv, .tsv, .txt or .xlsx, received "${fileName}"`
    );
  }
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new DomainError(
      'import_file_too_large',
      `The file must have at most ${MAX_IMPORT_BYTES} bytes, received ${byteCount}`
    );
  }
  if (byteCount === 0) throw new DomainError('import_empty', `File "${fileName}" has 0 bytes`);
  return /\.xlsx$/i.test(fileName) ? 'xlsx' : 'csv';
}

export function countImportRows(rows: ImportRow[], status: ImportRowStatus): number {
  return rows.filter((row) => row.status === status).length;
}
