import {
  IMPORT_TIMEOUT_MS,
  MINUTE_MS,
  requireImportFormat,
  type AuditEntry,
  type CallableRequest,
  type ImportRow,
} from '@soleira/domain';
import { limit, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from './backend/collections';
import type { ListQuery } from './backend/liveSources';
import type { Runtime } from './runtime';

const PREVIEW_TIMEOUT_MS = 2 * MINUTE_MS;
/** Android's file providers give a CSV file many types, and the picker disables unlisted ones. */
const PICKER_MIME_TYPES = ['*/*'];

type ImportRequest = CallableRequest<'importMembers'>;
export type MemberFile = Pick<ImportRequest, 'fileName' | 'contentBase64' | 'sheetName'>;

/** Returns null if the user cancels. Refuses a wrong format or size without reading the file. */
export async function pickMemberFile({ gateways }: Runtime): Promise<MemberFile | null> {
  const file = await gateways.files.pickFile(PICKER_MIME_TYPES);
  if (!file) return null;
  requireImportFormat(file.name, file.byteCount);
  return { fileName: file.name, contentBase64: await file.readBase64() };
}

export async function importMembers(
  { api }: Runtime,
  request: ImportRequest
): Promise<ImportRow[]> {
  const timeoutMs = request.dryRun ? PREVIEW_TIMEOUT_MS : IMPORT_TIMEOUT_MS;
  const { rows } = await api.callFunction('importMembers', request, { timeoutMs });
  return rows;
}

/** The import's audit entry, whose `changes.memberCount` grows with each committed batch. */
export function buildImportProgressQuery(
  firestore: Firestore,
  spaceId: string,
  importId: string
): ListQuery<AuditEntry> {
  return {
    key: `importProgress.${importId}`,
    query: query(
      getCollection(firestore, 'auditEntries'),
      where('spaceId', '==', spaceId),
      where('targetId', '==', importId),
      limit(1)
    ),
  };
}
