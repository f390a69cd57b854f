import { type AccessEvent, type ExportPage, type ExportRequest } from '@soleira/domain';

import { exportPage, type ExportColumn } from './exportPage';
import { loadPersonCells } from './loadPersonCells';
import { EXPORT_TEXTS } from './texts';
import { findDocumentsByIds } from '../firestore/documents';
import { requireManager } from '../members/authorization';
import type { CallerContext, ServerContext } from '../runtime/context';

export async function exportAccessLog(
  context: CallerContext,
  request: ExportRequest
): Promise<ExportPage> {
  const { timezone } = await requireManager(context, request.spaceId);
  return exportPage(context, request, {
    action: 'access_log_exported',
    collection: context.collections.accessEvents,
    timeField: 'at',
    timezone,
    loadColumns: (events) => loadColumns(context, request, events),
  });
}

async function loadColumns(
  context: ServerContext,
  request: ExportRequest,
  events: AccessEvent[]
): Promise<ExportColumn<AccessEvent>[]> {
  const userIds = events.flatMap(({ userId, sharedBy }) =>
    sharedBy ? [userId, sharedBy] : userId
  );
  const doorIds = events.map(({ doorId }) => doorId);
  const [getPerson, doors] = await Promise.all([
    loadPersonCells(context, request, userIds),
    findDocumentsByIds(context, context.collections.doors, doorIds),
  ]);
  const doorNames = new Map(doors.map(({ id, name }) => [id, name]));
  const texts = EXPORT_TEXTS[request.locale];
  const formatBoolean = (value: boolean) => (value ? texts.yes : texts.no);

  return [
    ['door', ({ doorId }) => doorNames.get(doorId) ?? null],
    ['person', ({ userId }) => getPerson(userId).name],
    ['phone', ({ userId }) => getPerson(userId).phone],
    ['invitedBy', ({ sharedBy }) => sharedBy && getPerson(sharedBy).name],
    ['channel', ({ channel }) => texts.channels[channel]],
    ['result', ({ result }) => texts.results[result]],
    ['confirmed', ({ confirmed }) => formatBoolean(confirmed)],
    ['afterRevocation', ({ isAfterRevocation }) => formatBoolean(isAfterRevocation)],
    ['test', ({ grantId }) => formatBoolean(grantId === null)],
  ];
}
