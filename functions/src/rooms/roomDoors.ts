import type { Door, Room } from '@soleira/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { findDocumentsByIds } from '../firestore/documents';
import type { ServerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

export function listRoomDoors(context: ServerContext, room: Room): Promise<Door[]> {
  return findDocumentsByIds(context, context.collections.doors, room.doorIds);
}

/** Does nothing for a door without a room. */
export function addDoorToRoom(scope: TransactionScope, door: Door): void {
  updateDoorIds(scope, door, FieldValue.arrayUnion(door.id));
}

/** Does nothing for a door without a room. */
export function removeDoorFromRoom(scope: TransactionScope, door: Door): void {
  updateDoorIds(scope, door, FieldValue.arrayRemove(door.id));
}

function updateDoorIds(scope: TransactionScope, { roomId }: Door, doorIds: FieldValue): void {
  if (roomId !== null) scope.transaction.update(scope.collections.rooms.doc(roomId), { doorIds });
}
