import type { ImportRow } from '@soleira/domain';

import { enrollMember, requireEnrollmentPlan, type EnrollmentRequest } from './enrollment';
import { markExistingMembers } from './markExistingMembers';
import { findDocument, findDocumentsByIds, updateDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { addAuditEntry } from '../logs/addAuditEntry';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

/** Enrolls the new people among `fileRows`, and counts them in the import's one audit entry. */
export async function importBatch(
  scope: TransactionScope<CallerContext>,
  importId: string,
  planRequest: EnrollmentRequest,
  fileRows: ImportRow[]
): Promise<{ rows: ImportRow[] }> {
  const { transaction, collections, caller } = scope;
  const { spaceId, ...planFields } = planRequest;
  const auditReference = collections.auditEntries.doc(deriveId(caller.userId, spaceId, importId));
  const plan = await requireEnrollmentPlan(scope, planRequest);
  const [{ rows, nonMemberUserIds }, auditEntry] = await Promise.all([
    markExistingMembers(scope, spaceId, fileRows),
    findDocument(scope, auditReference),
  ]);
  const users = await findDocumentsByIds(scope, collections.users, nonMemberUserIds);

  const invitees = rows.flatMap(({ status, phone, displayName }) =>
    status === 'new' && phone && displayName
      ? { phone, displayName, user: users.find((user) => user.phone === phone) }
      : []
  );
  if (invitees.length === 0) return { rows };

  for (const invitee of invitees) enrollMember(scope, plan, invitee);
  const memberCount = Number(auditEntry?.changes.memberCount ?? 0) + invitees.length;
  const changes = { ...planFields, memberCount };
  if (auditEntry) {
    updateDocument(transaction, auditReference, { changes });
  } else {
    addAuditEntry(scope, {
      id: auditReference.id,
      spaceId,
      action: 'members_imported',
      targetId: importId,
      changes,
    });
  }
  return { rows };
}
