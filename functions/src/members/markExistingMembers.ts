import type { ImportRow, MembershipStatus } from '@soleira/domain';

import { getMembershipReference } from './authorization';
import { getUserPhones } from '../accounts/userRegistry';
import { findDocuments, findDocumentsByIds } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';

/**
 * Marks as `existing` each new row whose number has a membership of the space in any status. Also
 * returns the ids of the other registered users among the new rows.
 */
export async function markExistingMembers(
  context: ServerContext,
  spaceId: string,
  fileRows: ImportRow[]
): Promise<{ rows: ImportRow[]; nonMemberUserIds: string[] }> {
  const phones = fileRows.flatMap(({ status, phone }) => (status === 'new' && phone ? phone : []));
  const userPhones = await findDocumentsByIds(context, getUserPhones(context.firestore), phones);
  const userIds = userPhones.map(({ userId }) => userId);
  const memberships = await findDocuments(
    context,
    userIds.map((userId) => getMembershipReference(context, spaceId, userId))
  );

  const memberUserIds = new Set(memberships.map(({ userId }) => userId));
  const statusesByPhone = new Map(memberships.map(({ phone, status }) => [phone, status]));
  return {
    rows: fileRows.map((row) => {
      const status = row.status === 'new' && row.phone && statusesByPhone.get(row.phone);
      return status ? buildExistingRow(row, status) : row;
    }),
    nonMemberUserIds: userIds.filter((userId) => !memberUserIds.has(userId)),
  };
}

function buildExistingRow(row: ImportRow, status: MembershipStatus): ImportRow {
  if (status === 'active') return { ...row, status: 'existing' };
  return { ...row, status: 'existing', reason: `member_${status}` };
}
