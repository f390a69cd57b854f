import type { AuditAction, AuditEntry, Room } from '@soleira/domain';

import { updateDocument } from '../firestore/documents';
import { addAuditEntry } from '../logs/addAuditEntry';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

export function addRoomAuditEntry(
  scope: TransactionScope<CallerContext>,
  room: Room,
  action: AuditAction,
  changes: AuditEntry['changes']
): void {
  const { spaceId, id: targetId, name: targetName } = room;
  addAuditEntry(scope, { spaceId, action, targetId, targetName, changes });
}

/** Updates the room and logs the change. */
export function saveRoomChanges(
  scope: TransactionScope<CallerContext>,
  room: Room,
  changes: Partial<Room>
): void {
  updateDocument(scope.transaction, scope.collections.rooms.doc(room.id), changes);
  addRoomAuditEntry(scope, room, 'room_updated', changes);
}
