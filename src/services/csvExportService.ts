import { MINUTE_MS, type ExportRequest } from '@soleira/domain';

import type { CallableClient } from './backend/callableClient';

const PAGE_OPTIONS = { timeoutMs: MINUTE_MS };

export type ExportName = 'exportAccessLog' | 'exportCreditLedger';

interface DownloadOptions {
  /** Receives the downloaded fraction, from 0 to 1, before each further page. */
  onProgress: (fraction: number) => void;
  isCancelled: () => boolean;
}

/** Returns the text of the whole file, or null if the download was cancelled. */
export async function downloadCsv(
  api: CallableClient,
  name: ExportName,
  request: ExportRequest,
  { onProgress, isCancelled }: DownloadOptions
): Promise<string | null> {
  let page = await api.callFunction(name, request, PAGE_OPTIONS);
  const totalRowCount = page.totalRowCount ?? page.rowCount;
  const csvParts = [page.csv];
  let rowCount = page.rowCount;

  while (page.nextCursor && !isCancelled()) {
    onProgress(rowCount / totalRowCount);
    page = await api.callFunction(name, { ...request, cursor: page.nextCursor }, PAGE_OPTIONS);
    csvParts.push(page.csv);
    rowCount += page.rowCount;
  }
  return isCancelled() ? null : csvParts.join('');
}
