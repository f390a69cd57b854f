import { object, type InferType } from 'yup';

import type { Person } from './person';
import type { ErrorCode } from '../common/DomainError';
import { createEnumField, createListField, idField, timeField } from '../common/fields';
import { LOCALES } from '../common/locale';

export const MAX_PEOPLE_PER_REQUEST = 100;

/** The time and id of the last exported document. */
const exportCursorSchema = object({ time: timeField, id: idField });
export type ExportCursor = InferType<typeof exportCursorSchema>;

const exportRequestSchema = object({
  /** The same for every page of one export. */
  requestId: idField,
  spaceId: idField,
  startsAt: timeField,
  endsAt: timeField,
  locale: createEnumField(LOCALES),
  /** The previous page's `nextCursor`; omitted for the first page. */
  cursor: exportCursorSchema.optional().default(undefined),
});
export type ExportRequest = InferType<typeof exportRequestSchema>;

/** The `csv` values of all pages, concatenated, are the file. */
export interface ExportPage {
  csv: string;
  rowCount: number;
  /** The row count of the whole range; null after the first page. */
  totalRowCount: number | null;
  nextCursor: ExportCursor | null;
}

export const logRequestSchemas = {
  exportAccessLog: exportRequestSchema,
  exportCreditLedger: exportRequestSchema,
  getPeople: object({
    spaceId: idField,
    userIds: createListField(idField).max(MAX_PEOPLE_PER_REQUEST),
  }),
};

export interface LogResponses {
  exportAccessLog: ExportPage;
  exportCreditLedger: ExportPage;
  getPeople: { people: Person[] };
}

export const logErrorCodes = {
  invalid_export_range: 'invalid-argument',
  export_too_large: 'invalid-argument',
  export_empty: 'failed-precondition',
} as const satisfies Record<string, ErrorCode>;
