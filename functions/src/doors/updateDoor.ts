import {
  assertDoorNotArchived,
  type CallableRequest,
  type CallableResponse,
  type Door,
} from '@soleira/domain';

import { createDoorGrantPageQuery, GRANT_PAGE_SIZE } from './doorGrantPages';
import { addDoorAuditEntry, assertAssignableRoom, requireManagedDoor } from './managedDoors';
import { buildDoorBookingGrants, listDoorBookingGrants } from '../bookings/doorBookingGrants';
import { queryDocuments, requireDocument, updateDocument } from '../firestore/documents';
import { selectChangedFields } from '../firestore/selectChangedFields';
import { revokeGrants } from '../grants/reduceGrants';
import { advanceDoorLockState } from '../locks/lockStates';
import { addDoorToRoom, removeDoorFromRoom } from '../rooms/roomDoors';
import type { CallerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

export async function updateDoor(
  context: CallerContext,
  { doorId, ...fields }: CallableRequest<'updateDoor'>
): Promise<CallableResponse<'updateDoor'>> {
  await runTransaction(context, async (scope) => {
    const { door, manager } = await requireManagedDoor(scope, doorId);
    assertDoorNotArchived(door);
    const changes = selectChangedFields(door, fields);
    if (changes.roomId) await assertAssignableRoom(scope, manager, changes.roomId);
    if (Object.keys(changes).length > 0) await saveDoorChanges(scope, door, changes);
  });

  // Also runs for an unchanged name, so that repeating an interrupted request finishes it.
  if (fields.name !== undefined) {
    await runPagedTransactions(context, GRANT_PAGE_SIZE, (scope) => renameGrantPage(scope, doorId));
  }
  return {};
}

async function saveDoorChanges(
  scope: TransactionScope<CallerContext>,
  door: Door,
  changes: Partial<Door>
): Promise<void> {
  const { transaction, collections } = scope;
  const [previousBookingGrants, nextBookingGrants] =
    changes.roomId === undefined
      ? [[], []]
      : await Promise.all([
          listDoorBookingGrants(scope, door.id),
          buildDoorBookingGrants(scope, { ...door, ...changes }),
        ]);

  // Either branch advances the LockState, which makes phones refresh their tokens.
  if (previousBookingGrants.length > 0) {
    await revokeGrants(scope, previousBookingGrants);
  } else if (changes.allowsGuestInternetOpening !== undefined) {
    await advanceDoorLockState(scope, door.id, door.spaceId);
  }

  for (const grant of nextBookingGrants)
    transaction.create(collections.grants.doc(grant.id), grant);
  updateDocument(transaction, collections.doors.doc(door.id), changes);
  if (changes.roomId !== undefined) {
    removeDoorFromRoom(scope, door);
    addDoorToRoom(scope, { ...door, ...changes });
  }
  addDoorAuditEntry(scope, door, 'door_updated', changes);
}

/** Reads the name on every page, so that two concurrent renames converge on the later one. */
async function renameGrantPage(scope: TransactionScope, doorId: string): Promise<number> {
  const { transaction, collections } = scope;
  const { name: doorName } = await requireDocument(scope, collections.doors.doc(doorId));
  const query = createDoorGrantPageQuery(scope, doorId).where('doorName', '!=', doorName);
  const grants = await queryDocuments(scope, query);
  for (const { id } of grants)
    updateDocument(transaction, collections.grants.doc(id), { doorName });
  return grants.length;
}
