import {
  assertCoworkingSpace,
  findBookableHoursViolation,
  MAX_DOORS_PER_SPACE,
  parseReceptionPhone,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { queryDocuments, requireDocument, updateDocument } from '../firestore/documents';
import { selectChangedFields } from '../firestore/selectChangedFields';
import { advanceLockStates } from '../locks/lockStates';
import { addAuditEntry } from '../logs/addAuditEntry';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

/** New hours apply to new bookings and extensions; existing bookings stay. */
export function updateSpace(
  context: CallerContext,
  { spaceId, bookableHours, receptionPhone: typedPhone }: CallableRequest<'updateSpace'>
): Promise<CallableResponse<'updateSpace'>> {
  const spaceReference = context.collections.spaces.doc(spaceId);

  return runTransaction(context, async (scope) => {
    const manager = await requireManager(scope, spaceId);
    if (bookableHours) {
      assertCoworkingSpace(manager);
      const violation = findBookableHoursViolation(bookableHours);
      if (violation) throw violation;
    }

    const changes = selectChangedFields(await requireDocument(scope, spaceReference), {
      bookableHours,
      receptionPhone: typedPhone === undefined ? undefined : parseReceptionPhone(typedPhone),
    });
    if (Object.keys(changes).length === 0) return {};

    // The number may be a person's own, so the audit entry records only whether one is set.
    const { receptionPhone, ...loggedChanges } = changes;
    const isPhoneChanged = receptionPhone !== undefined;
    if (isPhoneChanged) await triggerTokenRefresh(scope, spaceId);
    updateDocument(scope.transaction, spaceReference, changes);
    addAuditEntry(scope, {
      spaceId,
      action: 'space_updated',
      targetId: spaceId,
      changes: isPhoneChanged
        ? { ...loggedChanges, hasReceptionPhone: receptionPhone !== null }
        : loggedChanges,
    });
    return {};
  });
}

/** Phones receive the reception number with their open tokens, and cache it for offline use. */
async function triggerTokenRefresh(scope: TransactionScope, spaceId: string): Promise<void> {
  const query = scope.collections.doors
    .where('spaceId', '==', spaceId)
    .where('archivedAt', '==', null)
    .limit(MAX_DOORS_PER_SPACE);
  const doors = await queryDocuments(scope, query);
  await advanceLockStates(
    scope,
    doors.filter(({ lockId }) => lockId !== null).map(({ id }) => ({ doorId: id, spaceId }))
  );
}
