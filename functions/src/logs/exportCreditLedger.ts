import {
  assertCoworkingSpace,
  type CreditEntry,
  type ExportPage,
  type ExportRequest,
} from '@soleira/domain';

import { formatCsvTime } from './csv';
import { exportPage, type ExportColumn } from './exportPage';
import { loadPersonCells } from './loadPersonCells';
import { EXPORT_TEXTS } from './texts';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';

export async function exportCreditLedger(
  context: CallerContext,
  request: ExportRequest
): Promise<ExportPage> {
  const manager = await requireManager(context, request.spaceId);
  assertCoworkingSpace(manager);
  const { timezone } = manager;
  const formatOptionalTime = (time: number | null) =>
    time === null ? null : formatCsvTime(time, timezone);

  async function loadColumns(entries: CreditEntry[]): Promise<ExportColumn<CreditEntry>[]> {
    const userIds = entries.map(({ userId }) => userId);
    const getPerson = await loadPersonCells(context, request, userIds);
    return [
      ['member', ({ userId }) => getPerson(userId).name],
      ['phone', ({ userId }) => getPerson(userId).phone],
      ['kind', ({ kind }) => EXPORT_TEXTS[request.locale].kinds[kind]],
      ['deltaMinutes', ({ deltaMinutes }) => deltaMinutes],
      ['balanceMinutes', ({ balanceMinutes }) => balanceMinutes],
      ['room', ({ roomName }) => roomName],
      ['bookingStart', ({ bookingStartsAt }) => formatOptionalTime(bookingStartsAt)],
      ['bookingEnd', ({ bookingEndsAt }) => formatOptionalTime(bookingEndsAt)],
      ['note', ({ note }) => note],
    ];
  }

  return exportPage(context, request, {
    action: 'credit_ledger_exported',
    collection: context.collections.creditEntries,
    timeField: 'createdAt',
    timezone,
    loadColumns,
  });
}
