import {
  assertCoworkingSpace,
  assertRoomNotArchived,
  DomainError,
  type AuditAction,
  type AuditEntry,
  type Door,
  type Membership,
} from '@soleira/domain';

import { findDocument, requireDocument } from '../firestore/documents';
import { addAuditEntry } from '../logs/addAuditEntry';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

/** Returns a door, archived or not, of a space that the caller manages. */
export async function requireManagedDoor(
  context: CallerContext,
  doorId: string
): Promise<{ door: Door; manager: Membership }> {
  const door = await requireDocument(context, context.collections.doors.doc(doorId));
  return { door, manager: await requireManager(context, door.spaceId) };
}

/** Refuses a room that a door in the space of `manager` cannot belong to. */
export async function assertAssignableRoom(
  scope: TransactionScope,
  manager: Membership,
  roomId: string
): Promise<void> {
  assertCoworkingSpace(manager);
  const room = await findDocument(scope, scope.collections.rooms.doc(roomId));
  if (room?.spaceId !== manager.spaceId) {
    throw new DomainError('not_found', `Room ${roomId} is not a room of space ${manager.spaceId}`);
  }
  assertRoomNotArchived(room);
}

export function addDoorAuditEntry(
  scope: TransactionScope<CallerContext>,
  door: Door,
  action: AuditAction,
  changes: AuditEntry['changes'] = {}
): void {
  addAuditEntry(scope, {
    spaceId: door.spaceId,
    action,
    targetId: door.id,
    targetName: door.name,
    changes,
  });
}
