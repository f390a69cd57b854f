import {
  assertCoworkingSpace,
  removeDuplicateResources,
  type CallableRequest,
  type CallableResponse,
  type Room,
} from '@soleira/domain';

import { addRoomAuditEntry } from './roomWrites';
import { findDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function createRoom(
  context: CallerContext,
  { requestId, spaceId, ...request }: CallableRequest<'createRoom'>
): Promise<CallableResponse<'createRoom'>> {
  const roomId = deriveId('room', context.caller.userId, requestId);
  const roomReference = context.collections.rooms.doc(roomId);
  const fields = { ...request, resources: removeDuplicateResources(request.resources) };

  return runTransaction(context, async (scope) => {
    assertCoworkingSpace(await requireManager(scope, spaceId));
    if (await findDocument(scope, roomReference)) return { roomId };

    const room: Room = {
      id: roomId,
      spaceId,
      ...fields,
      photoUrls: [],
      createdAt: scope.now,
      archivedAt: null,
    };
    scope.transaction.create(roomReference, room);
    addRoomAuditEntry(scope, room, 'room_created', fields);
    return { roomId };
  });
}
