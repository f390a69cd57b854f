import {
  assertRoomNotArchived,
  buildPhotoUrl,
  DomainError,
  MAX_ROOM_PHOTOS,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { requireManagedRoom } from './roomQueries';
import { saveRoomChanges } from './roomWrites';
import { deriveId } from '../firestore/ids';
import { addPhoto } from '../photos/photoStore';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function addRoomPhoto(
  context: CallerContext,
  { requestId, roomId, photo }: CallableRequest<'addRoomPhoto'>
): Promise<CallableResponse<'addRoomPhoto'>> {
  const photoId = deriveId('roomPhoto', context.caller.userId, requestId, roomId);
  const photoUrl = buildPhotoUrl(photoId);

  return runTransaction(context, async (scope) => {
    const { room } = await requireManagedRoom(scope, roomId);
    if (room.photoUrls.includes(photoUrl)) return { photoUrl };

    assertRoomNotArchived(room);
    if (room.photoUrls.length >= MAX_ROOM_PHOTOS) {
      const message = `Room ${roomId} already has the maximum of ${MAX_ROOM_PHOTOS} photos`;
      throw new DomainError('room_photo_limit', message, { maxPhotos: MAX_ROOM_PHOTOS });
    }

    addPhoto(scope, photo, photoId);
    saveRoomChanges(scope, room, { photoUrls: [...room.photoUrls, photoUrl] });
    return { photoUrl };
  });
}
