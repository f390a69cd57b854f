import { classifyHeading, type ColumnKind } from './classifyHeading';
import { HEADER_SEARCH_ROW_COUNT, readCells, type SheetRow } from './sheet';

const HEADER_SEARCH_COLUMN_COUNT = 500;
/** In order of preference. */
const NAME_KINDS = ['fullName', 'name', 'firstName', 'person'] as const;

export interface MemberColumns {
  /** More than one means that the header is ambiguous. */
  nameIndexes: number[];
  surnameIndexes: number[];
  /** Preferred to `phoneIndexes`. */
  mobileIndexes: number[];
  phoneIndexes: number[];
  areaCodeIndexes: number[];
  countryCodeIndexes: number[];
}

export interface MemberTable {
  headings: string[];
  columns: MemberColumns;
  rows: SheetRow[];
}

/** The rows under the first row that has both a name heading and a phone heading. */
export function findTable(rows: SheetRow[]): MemberTable | undefined {
  for (const [index, { cells: headings }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const columns = findColumns(headings);
    if (!columns) continue;

    // Paged reports and concatenated files repeat the header.
    const headerText = headings.join();
    const dataRows = rows
      .slice(index + 1)
      .filter((row) => hasMemberCells(row, columns) && row.cells.join() !== headerText);
    return { headings, columns, rows: dataRows };
  }
  return undefined;
}

/** False for a row that has only a prefilled id or formula in another column. */
function hasMemberCells(row: SheetRow, columns: MemberColumns): boolean {
  const { nameIndexes, surnameIndexes, mobileIndexes, phoneIndexes } = columns;
  const columnIndexes = [...nameIndexes, ...surnameIndexes, ...mobileIndexes, ...phoneIndexes];
  return readCells(row, columnIndexes).length > 0;
}

function findColumns(headings: string[]): MemberColumns | undefined {
  const kinds = headings.slice(0, HEADER_SEARCH_COLUMN_COUNT).map(classifyHeading);
  const listIndexes = (kind: ColumnKind) =>
    [...kinds.keys()].filter((index) => kinds[index] === kind);

  const nameKind = NAME_KINDS.find((kind) => kinds.includes(kind));
  const mobileIndexes = listIndexes('mobile');
  // `Contato` holds the number only in a file that has no clearer column for it.
  const hasPhoneHeading = kinds.includes('mobile') || kinds.includes('phone');
  const phoneIndexes = listIndexes(hasPhoneHeading ? 'phone' : 'contact');
  if (!nameKind || mobileIndexes.length + phoneIndexes.length === 0) return undefined;

  return {
    nameIndexes: listIndexes(nameKind),
    surnameIndexes:
      nameKind === 'fullName' ? [] : [...listIndexes('middleName'), ...listIndexes('lastName')],
    mobileIndexes,
    phoneIndexes,
    areaCodeIndexes: listIndexes('areaCode'),
    countryCodeIndexes: listIndexes('countryCode'),
  };
}
