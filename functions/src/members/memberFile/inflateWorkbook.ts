import { DomainError } from '@soleira/domain';
import { strFromU8, unzipSync, zipSync } from 'fflate';

const MAX_INFLATED_BYTES = 16 * 1024 * 1024;
const MAX_CELL_COUNT = 1_000_000;
/** The last row of an Excel sheet. */
const MAX_ROW_NUMBER = 1_048_576;
const ROW_OR_CELL_TAG_PATTERN = /<(?:\w+:)?(?:row|c)\s[^<>]*>/g;
const ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Za-z]*)([^"']*)/;

/**
 * Returns the workbook uncompressed, and refuses a small file that would exhaust memory.
 * read-excel-file starts a worker thread for each large compressed entry, has no size limit, and
 * allocates every cell between A1 and the last value of each sheet.
 */
export function inflateWorkbook(content: Uint8Array): Uint8Array {
  let inflatedByteCount = 0;
  // fflate never inflates an entry past its declared `originalSize`.
  const entries = unzipSync(content, {
    filter({ size, originalSize }) {
      inflatedByteCount += Math.max(size, originalSize);
      assertAtMost('inflatedByteCount', inflatedByteCount, MAX_INFLATED_BYTES);
      return true;
    },
  });

  const cellCount = Object.values(entries).reduce(
    (sum, entry) => sum + countCells(strFromU8(entry)),
    0
  );
  assertAtMost('cellCount', cellCount, MAX_CELL_COUNT);
  return zipSync(entries, { level: 0 });
}

function countCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG_PATTERN)) {
    const [, columnLetters = '', rowDigits = ''] = ADDRESS_PATTERN.exec(tag) ?? [];
    assertAtMost('rowNumber', Number(rowDigits), MAX_ROW_NUMBER);
    const isCellWithValue = columnLetters !== '' && !tag.endsWith('/>');
    if (isCellWithValue) {
      rowCount = Math.max(rowCount, Number(rowDigits));
      columnCount = Math.max(columnCount, getColumnNumber(columnLetters));
    }
  }
  return rowCount * columnCount;
}

/** `A` is 1 and `AA` is 27. */
function getColumnNumber(letters: string): number {
  const offset = 'A'.charCodeAt(0) - 1;
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - offset, 0);
}

function assertAtMost(name: string, value: number, maximum: number): void {
  if (value <= maximum) return;
  throw new DomainError(
    'import_workbook_too_large',
    `The workbook's ${name} must be at most ${maximum}, received ${value}`
  );
}
