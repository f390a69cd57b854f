import {
  containsTime,
  DomainError,
  findExportRangeViolation,
  MAX_EXPORT_ROWS,
  type AuditAction,
  type ExportPage,
  type ExportRequest,
} from '@soleira/domain';
import type { CollectionReference, Query } from 'firebase-admin/firestore';

import { addAuditEntry } from './addAuditEntry';
import { BYTE_ORDER_MARK, formatCsvRows, formatCsvTime, type CsvCell } from './csv';
import { EXPORT_TEXTS, type ExportTexts } from './texts';
import { toTimestamp } from '../firestore/collections';
import { countDocuments, findDocument, queryDocuments } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { selectTimeRange } from '../firestore/selectTimeRange';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export const EXPORT_PAGE_SIZE = 1000;

export type ExportColumn<Document> = [
  header: keyof ExportTexts['headers'],
  getCell: (document: Document) => CsvCell,
];

interface ExportTable<Document, TimeField> {
  action: AuditAction;
  collection: CollectionReference<Document>;
  /** Selects and orders the rows, and is the first column. */
  timeField: TimeField;
  timezone: string;
  /** Reads the names that one page needs, and returns the remaining columns. */
  loadColumns: (documents: Document[]) => Promise<ExportColumn<Document>[]>;
}

/** Returns one page of `table` as CSV, latest row first. The caller has authorized the request. */
export async function exportPage<
  TimeField extends string,
  Document extends { id: string } & Record<TimeField, number>,
>(
  context: CallerContext,
  request: ExportRequest,
  { action, collection, timeField, timezone, loadColumns }: ExportTable<Document, TimeField>
): Promise<ExportPage> {
  const { spaceId, cursor, locale } = request;
  const violation = findExportRangeViolation(request, timezone);
  if (violation) throw violation;
  if (cursor && !containsTime(request, cursor.time)) {
    const message = `cursor.time must be between startsAt and endsAt, received ${cursor.time}`;
    throw new DomainError('invalid_request', message, { field: 'cursor' });
  }

  const rangeQuery = selectTimeRange(
    collection.where('spaceId', '==', spaceId),
    timeField,
    request
  );
  const totalRowCount = cursor ? null : await requireExportableRowCount(context, rangeQuery);
  await auditExport(context, request, action);

  const pageQuery = cursor
    ? rangeQuery.startAfter(toTimestamp(cursor.time), cursor.id)
    : rangeQuery;
  const documents = await queryDocuments(context, pageQuery.limit(EXPORT_PAGE_SIZE));
  const columns = await loadColumns(documents);

  const { headers } = EXPORT_TEXTS[locale];
  const headerRow = [headers.time, ...columns.map(([header]) => headers[header])];
  const rows = documents.map((document) => [
    formatCsvTime(document[timeField], timezone),
    ...columns.map(([, getCell]) => getCell(document)),
  ]);
  const lastOfFullPage = documents[EXPORT_PAGE_SIZE - 1];
  return {
    csv: cursor ? formatCsvRows(rows) : BYTE_ORDER_MARK + formatCsvRows([headerRow, ...rows]),
    rowCount: rows.length,
    totalRowCount,
    nextCursor: lastOfFullPage ? { time: lastOfFullPage[timeField], id: lastOfFullPage.id } : null,
  };
}

async function requireExportableRowCount<Document>(
  context: CallerContext,
  query: Query<Document>
): Promise<number> {
  const rowCount = await countDocuments(context, query.limit(MAX_EXPORT_ROWS + 1));
  if (rowCount === 0) {
    throw new DomainError('export_empty', 'The range from startsAt to endsAt has no rows');
  }
  if (rowCount > MAX_EXPORT_ROWS) {
    const message = `The range from startsAt to endsAt has more than ${MAX_EXPORT_ROWS} rows`;
    throw new DomainError('export_too_large', message, { maxRows: MAX_EXPORT_ROWS });
  }
  return rowCount;
}

/** Runs for every page, so that a request with a cursor cannot read rows without an entry. */
function auditExport(
  context: CallerContext,
  { requestId, spaceId, startsAt, endsAt }: ExportRequest,
  action: AuditAction
): Promise<void> {
  const id = deriveId(action, context.caller.userId, requestId, spaceId, startsAt, endsAt);
  return runTransaction(context, async (scope) => {
    if (await findDocument(scope, scope.collections.auditEntries.doc(id))) return;
    addAuditEntry(scope, { id, spaceId, action, targetId: spaceId, changes: { startsAt, endsAt } });
  });
}
