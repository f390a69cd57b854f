import { DomainError } from '@soleira/domain';
import readExcelFile from 'read-excel-file/universal';

import { inflateWorkbook } from './inflateWorkbook';
import { hasContent, type Sheet } from './sheet';

export async function readWorkbookSheets(content: Uint8Array): Promise<Sheet[]> {
  const sheets = await parseWorkbook(content);
  return sheets.map(({ sheet: name, data }) => ({
    name,
    rows: data.flatMap((values, index) => {
      const cells = values.map((value) => String(value ?? ''));
      return hasContent(cells) ? { rowNumber: index + 1, cells } : [];
    }),
  }));
}

async function parseWorkbook(content: Uint8Array) {
  try {
    return await readExcelFile(inflateWorkbook(content));
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError(
      'import_workbook_unreadable',
      `The file is not a readable .xlsx workbook: ${String(error)}`
    );
  }
}
