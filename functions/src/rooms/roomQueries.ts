import type { Door, Membership, Room } from '@soleira/domain';

import { queryDocuments, requireDocument } from '../firestore/documents';
import { requireManager } from '../members/authorization';
import type { CallerContext, ServerContext } from '../runtime/context';

/** Returns a room, archived or not, of a space that the caller manages. */
export async function requireManagedRoom(
  context: CallerContext,
  roomId: string
): Promise<{ room: Room; manager: Membership }> {
  const room = await requireDocument(context, context.collections.rooms.doc(roomId));
  return { room, manager: await requireManager(context, room.spaceId) };
}

export function listRoomDoors(context: ServerContext, roomId: string): Promise<Door[]> {
  const query = context.collections.doors
    .where('roomId', '==', roomId)
    .where('archivedAt', '==', null);
  return queryDocuments(context, query);
}
