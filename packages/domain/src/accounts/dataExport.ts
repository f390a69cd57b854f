import { object, type InferType } from 'yup';

import { createEnumField, idField } from '../common/fields';

export const DATA_EXPORT_PAGE_SIZE = 500;

/** The lists of a user's exported file, in order. */
export const DATA_EXPORT_SECTIONS = [
  'memberships',
  'devices',
  'keys',
  'sharedKeys',
  'bookings',
  'creditEntries',
  'openings',
  'notifications',
  'changesByManagers',
  'actionsAsManager',
  'sentAnnouncements',
] as const;
export type DataExportSection = (typeof DATA_EXPORT_SECTIONS)[number];

export const dataExportCursorSchema = object({
  section: createEnumField(DATA_EXPORT_SECTIONS),
  lastDocumentId: idField,
});
type DataExportCursor = InferType<typeof dataExportCursorSchema>;

/** Selected fields of one document, with times as ISO 8601 text. */
export type DataExportRecord = Record<string, unknown>;

export interface DataExportPage {
  section: DataExportSection;
  /** In order of document id, which needs no composite index. */
  records: DataExportRecord[];
  nextCursor: DataExportCursor | null;
}
