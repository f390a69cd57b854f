import { isDeepStrictEqual } from 'node:util';

import { DomainError, type CallableRequest, type CallableResponse } from '@soleira/domain';

import { requireManagedRoom } from './roomQueries';
import { saveRoomChanges } from './roomWrites';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function reorderRoomPhotos(
  context: CallerContext,
  { roomId, photoUrls }: CallableRequest<'reorderRoomPhotos'>
): Promise<CallableResponse<'reorderRoomPhotos'>> {
  return runTransaction(context, async (scope) => {
    const { room } = await requireManagedRoom(scope, roomId);
    if (isDeepStrictEqual(photoUrls, room.photoUrls)) return {};

    if (!isDeepStrictEqual([...photoUrls].sort(), [...room.photoUrls].sort())) {
      throw new DomainError(
        'room_photos_changed',
        `photoUrls must be a permutation of the ${room.photoUrls.length} photos of room ${roomId}`
      );
    }

    saveRoomChanges(scope, room, { photoUrls });
    return {};
  });
}
