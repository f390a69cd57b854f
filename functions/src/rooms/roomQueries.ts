import type { Membership, Room } from '@soleira/domain';

import { requireDocument } from '../firestore/documents';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';

/** Returns a room, archived or not, of a space that the caller manages. */
export async function requireManagedRoom(
  context: CallerContext,
  roomId: string
): Promise<{ room: Room; manager: Membership }> {
  const room = await requireDocument(context, context.collections.rooms.doc(roomId));
  return { room, manager: await requireManager(context, room.spaceId) };
}
