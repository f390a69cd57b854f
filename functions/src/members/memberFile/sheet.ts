import { DomainError, MAX_IMPORT_ROW_COUNT } from '@soleira/domain';

/** The header must be among this many rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** Without the blank rows. */
  rows: SheetRow[];
}

export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** The non-empty cells at `columnIndexes`. */
export function readCells({ cells }: SheetRow, columnIndexes: number[]): string[] {
  return columnIndexes.map((index) => unwrapCell(cells[index])).filter((cell) => cell !== '');
}

/** Removes the `="…"` with which exports keep a value as text, and quotes that follow a space. */
function unwrapCell(cell = ''): string {
  return cell.trim().replace(/^=?"([^"]*)"$/, '$1');
}

export function createRowLimitError(): DomainError {
  return new DomainError(
    'import_row_limit',
    `The file must have at most ${MAX_IMPORT_ROW_COUNT} rows under its header`
  );
}
