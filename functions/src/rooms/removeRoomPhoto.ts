import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { requireManagedRoom } from './roomQueries';
import { saveRoomChanges } from './roomWrites';
import { deletePhoto } from '../photos/photoStore';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

export function removeRoomPhoto(
  context: CallerContext,
  { roomId, photoUrl }: CallableRequest<'removeRoomPhoto'>
): Promise<CallableResponse<'removeRoomPhoto'>> {
  return runTransaction(context, async (scope) => {
    const { room } = await requireManagedRoom(scope, roomId);
    if (!room.photoUrls.includes(photoUrl)) return {};

    deletePhoto(scope, photoUrl);
    saveRoomChanges(scope, room, { photoUrls: room.photoUrls.filter((url) => url !== photoUrl) });
    return {};
  });
}
