import { addRoomPhoto } from './addRoomPhoto';
import { archiveRoom } from './archiveRoom';
import { blockRoom } from './blockRoom';
import { createRoom } from './createRoom';
import { removeRoomPhoto } from './removeRoomPhoto';
import { reorderRoomPhotos } from './reorderRoomPhotos';
import { unblockRoom } from './unblockRoom';
import { updateRoom } from './updateRoom';
import type { FunctionBuilder } from '../runtime/functionBuilder';

const BULK_CANCELLATION_OPTIONS = { timeoutSeconds: 300 };

export function createRoomFunctions(builder: FunctionBuilder) {
  return {
    addRoomPhoto: builder.buildCallable('addRoomPhoto', addRoomPhoto),
    archiveRoom: builder.buildCallable('archiveRoom', archiveRoom, BULK_CANCELLATION_OPTIONS),
    blockRoom: builder.buildCallable('blockRoom', blockRoom, BULK_CANCELLATION_OPTIONS),
    createRoom: builder.buildCallable('createRoom', createRoom),
    removeRoomPhoto: builder.buildCallable('removeRoomPhoto', removeRoomPhoto),
    reorderRoomPhotos: builder.buildCallable('reorderRoomPhotos', reorderRoomPhotos),
    unblockRoom: builder.buildCallable('unblockRoom', unblockRoom),
    updateRoom: builder.buildCallable('updateRoom', updateRoom),
  };
}
