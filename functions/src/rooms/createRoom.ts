import {
  assertCoworkingSpace,
  DomainError,
  MAX_ROOMS_PER_SPACE,
  removeDuplicateResources,
  type CallableRequest,
  type CallableResponse,
  type Room,
} from '@soleira/domain';

import { addRoomAuditEntry } from './roomWrites';
import { countDocuments, findDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { requireManager } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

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
    await assertBelowRoomLimit(scope, spaceId);

    const room: Room = {
      id: roomId,
      spaceId,
      ...fields,
      photoUrls: [],
      doorIds: [],
      createdAt: scope.now,
      archivedAt: null,
    };
    scope.transaction.create(roomReference, room);
    addRoomAuditEntry(scope, room, 'room_created', fields);
    return { roomId };
  });
}

async function assertBelowRoomLimit(scope: TransactionScope, spaceId: string): Promise<void> {
  const query = scope.collections.rooms
    .where('spaceId', '==', spaceId)
    .where('archivedAt', '==', null);
  if ((await countDocuments(scope, query)) >= MAX_ROOMS_PER_SPACE) {
    const message = `Space ${spaceId} already has the maximum of ${MAX_ROOMS_PER_SPACE} rooms`;
    throw new DomainError('room_limit', message, { maxRooms: MAX_ROOMS_PER_SPACE });
  }
}
