import type { CallableRequest, CallableResponse } from '@soleira/domain';

import { requireManagedRoom } from './roomQueries';
import { addRoomAuditEntry } from './roomWrites';
import { deleteSlots } from '../bookings/bookingSlots';
import { findDocument } from '../firestore/documents';
import type { CallerContext } from '../runtime/context';
import { runTransaction } from '../runtime/transaction';

/** Frees the block's slots. The bookings that it cancelled stay cancelled. */
export function unblockRoom(
  context: CallerContext,
  { blockId }: CallableRequest<'unblockRoom'>
): Promise<CallableResponse<'unblockRoom'>> {
  const blockReference = context.collections.roomBlocks.doc(blockId);

  return runTransaction(context, async (scope) => {
    const block = await findDocument(scope, blockReference);
    if (!block) return {};
    const { room } = await requireManagedRoom(scope, block.roomId);

    scope.transaction.delete(blockReference);
    deleteSlots(scope, block);
    const { startsAt, endsAt } = block;
    addRoomAuditEntry(scope, room, 'room_unblocked', { startsAt, endsAt });
    return {};
  });
}
