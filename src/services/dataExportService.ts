import type { DataExportPage, DataExportRecord } from '@soleira/domain';

import type { CallableClient } from './backend/callableClient';
import type { TextFile } from '../gateways/files';

/** Downloads all of the user's data into one JSON file, with each list from oldest to newest. */
export async function buildDataExport(api: CallableClient, now: number): Promise<TextFile> {
  const { profile, firstPages } = await api.callFunction('startDataExport', {});
  const sections = await Promise.all(
    firstPages.map(async (page) => [page.section, await listSectionRecords(api, page)] as const)
  );

  const exportedAt = new Date(now).toISOString();
  return {
    name: `soleira-${exportedAt.slice(0, 'YYYY-MM-DD'.length)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify({ exportedAt, profile, ...Object.fromEntries(sections) }, null, 2),
  };
}

async function listSectionRecords(
  api: CallableClient,
  firstPage: DataExportPage
): Promise<DataExportRecord[]> {
  const records = [...firstPage.records];
  let page = firstPage;
  while (page.nextCursor) {
    page = await api.callFunction('continueDataExport', page.nextCursor);
    records.push(...page.records);
  }
  return records.sort((first, second) => getRecordTime(first) - getRecordTime(second));
}

/** An opening has `at`; every other record has `createdAt`. */
function getRecordTime({ at, createdAt }: DataExportRecord): number {
  return Date.parse(String(at ?? createdAt));
}
