import { DomainError, MAX_IMPORT_ROW_COUNT } from '@soleira/domain';
import Papa from 'papaparse';

import { findTable } from './findTable';
import {
  createRowLimitError,
  hasContent,
  HEADER_SEARCH_ROW_COUNT,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel reads this first line as an instruction and gives it no row number. */
const SEPARATOR_HINT_PATTERN = /^"?sep=.?"?\n/i;

export function readCsvSheet(content: Uint8Array): Sheet {
  const text = decodeUtf8(content).replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT_PATTERN, '');
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    // Papa Parse's own guess counts fields, which a title above the header misleads.
    delimiter: DELIMITERS.find((delimiter) => hasHeader(text, delimiter)) ?? ',',
    step({ data: cells, errors: [error] }) {
      rowNumber += 1;
      if (error) {
        throw new DomainError('import_quotes_invalid', `Row ${rowNumber}: ${error.message}`, {
          rowNumber,
        });
      }
      if (hasContent(cells)) rows.push({ rowNumber, cells });
      if (rows.length > MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) throw createRowLimitError();
    },
  });
  return { name: '', rows };
}

function decodeUtf8(content: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new DomainError(
      'import_encoding_invalid',
      'The text encoding of the file is not UTF-8; save it as "CSV UTF-8" or .xlsx'
    );
  }
}

function hasHeader(text: string, delimiter: string): boolean {
  const { data } = Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
  return findTable(data.map((cells, index) => ({ rowNumber: index + 1, cells }))) !== undefined;
}
