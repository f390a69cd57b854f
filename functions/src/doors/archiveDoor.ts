import { DomainError, type CallableRequest, type CallableResponse } from '@soleira/domain';

import { createDoorGrantPageQuery, GRANT_PAGE_SIZE } from './doorGrantPages';
import { addDoorAuditEntry, requireManagedDoor } from './managedDoors';
import { queryDocuments, updateDocument } from '../firestore/documents';
import { revokeGrants } from '../grants/reduceGrants';
import { removeDoorFromRoom } from '../rooms/roomDoors';
import type { CallerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';

/**
 * Archives the door in the transaction that revokes its last grant, so after an interruption the
 * door is still listed and a second call finishes the work.
 */
export async function archiveDoor(
  context: CallerContext,
  { doorId }: CallableRequest<'archiveDoor'>
): Promise<CallableResponse<'archiveDoor'>> {
  const revokedGrantCount = await runPagedTransactions(context, GRANT_PAGE_SIZE, async (scope) => {
    const { door } = await requireManagedDoor(scope, doorId);
    if (door.archivedAt !== null) return 0;
    if (door.lockId !== null) {
      throw new DomainError('door_has_lock', `Door ${doorId} still has lock ${door.lockId}`);
    }

    const grants = await queryDocuments(scope, createDoorGrantPageQuery(scope, doorId));
    await revokeGrants(scope, grants);
    if (grants.length < GRANT_PAGE_SIZE) {
      const doorReference = scope.collections.doors.doc(doorId);
      updateDocument(scope.transaction, doorReference, { archivedAt: scope.now });
      removeDoorFromRoom(scope, door);
      addDoorAuditEntry(scope, door, 'door_archived');
    }
    return grants.length;
  });
  return { revokedGrantCount };
}
