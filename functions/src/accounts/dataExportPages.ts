import {
  convertTimeFields,
  DATA_EXPORT_PAGE_SIZE,
  type ClientDocuments,
  type DataExportPage,
  type DataExportRecord,
  type DataExportSection,
} from '@soleira/domain';
import { FieldPath } from 'firebase-admin/firestore';

import { getCollection } from '../firestore/collections';
import { queryDocuments } from '../firestore/documents';
import type { CallerContext } from '../runtime/context';

type SectionSource = {
  [Name in keyof ClientDocuments]: {
    collectionName: Name;
    userField: keyof ClientDocuments[Name];
    /** An allowlist, which keeps out push tokens and other people's ids, names and numbers. */
    fields: readonly (keyof ClientDocuments[Name])[];
  };
}[keyof ClientDocuments];

const GRANT_FIELDS = [
  'id',
  'doorId',
  'doorName',
  'spaceName',
  'type',
  'status',
  'startsAt',
  'endsAt',
  'schedule',
  'createdAt',
  'endedAt',
] as const;

const AUDIT_FIELDS = ['spaceId', 'action', 'targetName', 'createdAt'] as const;

const SOURCES: Record<DataExportSection, SectionSource> = {
  memberships: {
    collectionName: 'memberships',
    userField: 'userId',
    fields: [
      'spaceId',
      'spaceName',
      'displayName',
      'phone',
      'role',
      'status',
      'usesCredits',
      'creditMinutes',
      'monthlyAllowanceMinutes',
      'createdAt',
    ],
  },
  devices: {
    collectionName: 'devices',
    userField: 'userId',
    fields: ['name', 'createdAt', 'revokedAt'],
  },
  keys: { collectionName: 'grants', userField: 'userId', fields: GRANT_FIELDS },
  sharedKeys: { collectionName: 'grants', userField: 'sharedBy', fields: GRANT_FIELDS },
  bookings: {
    collectionName: 'bookings',
    userField: 'userId',
    fields: [
      'spaceName',
      'roomName',
      'startsAt',
      'endsAt',
      'status',
      'creditMinutesCharged',
      'creditMinutesRefunded',
      'createdAt',
      'cancelledAt',
      'cancellationReason',
    ],
  },
  creditEntries: {
    collectionName: 'creditEntries',
    userField: 'userId',
    fields: ['spaceId', 'kind', 'deltaMinutes', 'balanceMinutes', 'roomName', 'note', 'createdAt'],
  },
  openings: {
    collectionName: 'accessEvents',
    userField: 'userId',
    fields: ['spaceId', 'doorId', 'grantId', 'channel', 'result', 'confirmed', 'at'],
  },
  notifications: {
    collectionName: 'notifications',
    userField: 'userId',
    fields: ['spaceId', 'title', 'body', 'read', 'createdAt'],
  },
  changesByManagers: {
    collectionName: 'auditEntries',
    userField: 'targetUserId',
    fields: [...AUDIT_FIELDS, 'changes'],
  },
  actionsAsManager: { collectionName: 'auditEntries', userField: 'actorId', fields: AUDIT_FIELDS },
  sentAnnouncements: {
    collectionName: 'announcements',
    userField: 'createdBy',
    fields: ['spaceId', 'title', 'body', 'createdAt'],
  },
};

export function buildExportRecord<Document>(
  document: Document,
  fields: readonly (keyof Document)[]
): DataExportRecord {
  return convertTimeFields(
    Object.fromEntries(fields.map((field) => [field, document[field]])),
    (value) => (typeof value === 'number' ? new Date(value).toISOString() : value)
  );
}

export async function readExportPage(
  context: CallerContext,
  section: DataExportSection,
  lastDocumentId?: string
): Promise<DataExportPage> {
  const { collectionName, userField, fields } = SOURCES[section];
  const query = getCollection<DataExportRecord & { id: string }>(context.firestore, collectionName)
    .where(userField, '==', context.caller.userId)
    .orderBy(FieldPath.documentId())
    .limit(DATA_EXPORT_PAGE_SIZE);
  const documents = await queryDocuments(
    context,
    lastDocumentId ? query.startAfter(lastDocumentId) : query
  );

  const lastOfFullPage = documents[DATA_EXPORT_PAGE_SIZE - 1];
  return {
    section,
    records: documents.map((document) => buildExportRecord(document, fields)),
    nextCursor: lastOfFullPage ? { section, lastDocumentId: lastOfFullPage.id } : null,
  };
}
