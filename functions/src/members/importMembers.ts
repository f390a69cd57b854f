import { randomUUID } from 'node:crypto';

import {
  splitIntoChunks,
  type CallableRequest,
  type CallableResponse,
  type ImportRow,
} from '@soleira/domain';

import { requireEnrollmentPlan } from './enrollment';
import { importBatch } from './importBatch';
import { markExistingMembers } from './markExistingMembers';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

const PREVIEW_BATCH_SIZE = 500;
/** Keeps a commit, index entries included, under Firestore's 10 MiB. */
const MAX_WRITES_PER_BATCH = 500;
/** The user, their number, the membership and the allowance's ledger entry; grants are extra. */
const WRITES_PER_MEMBER = 4;

/** Each batch commits by itself and skips existing members, so running again finishes an import. */
export async function importMembers(
  context: CallerContext,
  request: CallableRequest<'importMembers'>
): Promise<CallableResponse<'importMembers'>> {
  const {
    fileName,
    contentBase64,
    sheetName,
    dryRun,
    importId = randomUUID(),
    ...planRequest
  } = request;
  const { doors } = await requireEnrollmentPlan(context, planRequest);

  // Loaded on demand, so that the parsers do not slow the start of the other functions.
  const { readMemberFile } = await import('./memberFile/readMemberFile');
  const fileRows = await readMemberFile(fileName, Buffer.from(contentBase64, 'base64'), sheetName);

  const writeBatchSize = Math.floor(MAX_WRITES_PER_BATCH / (WRITES_PER_MEMBER + doors.length));
  const rows: ImportRow[] = [];
  for (const batch of splitIntoChunks(fileRows, dryRun ? PREVIEW_BATCH_SIZE : writeBatchSize)) {
    const result = dryRun
      ? await markExistingMembers(context, request.spaceId, batch)
      : await runTransaction(context, (scope) => importBatch(scope, importId, planRequest, batch));
    rows.push(...result.rows);
  }
  return { rows };
}
