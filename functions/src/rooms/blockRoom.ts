import {
  assertRoomNotArchived,
  DomainError,
  findBlockViolation,
  type CallableRequest,
  type CallableResponse,
  type TimeInterval,
} from '@soleira/domain';

import { requireManagedRoom } from './roomQueries';
import { addRoomAuditEntry } from './roomWrites';
import { createUpcomingBookingQuery } from '../bookings/bookingQueries';
import { overwriteSlots } from '../bookings/bookingSlots';
import { cancelBookingPage, CANCELLATION_PAGE_SIZE } from '../bookings/cancellation';
import { toTimestamp } from '../firestore/collections';
import { findDocument, queryDocuments } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import type { CallerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';
import type { TransactionScope } from '../runtime/transaction';

/** Creates the block in the transaction that cancels the last booking that overlaps it. */
export async function blockRoom(
  context: CallerContext,
  { requestId, roomId, reason = '', ...interval }: CallableRequest<'blockRoom'>
): Promise<CallableResponse<'blockRoom'>> {
  const blockId = deriveId('roomBlock', context.caller.userId, requestId);
  const blockReference = context.collections.roomBlocks.doc(blockId);
  const requestedAt = context.getTime();

  async function processPage(scope: TransactionScope<CallerContext>): Promise<number> {
    const { room, manager } = await requireManagedRoom(scope, roomId);
    if (await findDocument(scope, blockReference)) return 0;

    assertRoomNotArchived(room);
    const violation = findBlockViolation(interval, manager.timezone, requestedAt);
    if (violation) throw violation;
    await assertNoBlockOverlap(scope, roomId, interval);

    const query = createUpcomingBookingQuery(scope, interval.startsAt)
      .where('roomId', '==', roomId)
      .where('startsAt', '<', toTimestamp(interval.endsAt));
    const bookingCount = await cancelBookingPage(scope, query, { initiator: 'manager', reason });
    if (bookingCount < CANCELLATION_PAGE_SIZE) {
      const { spaceId } = room;
      const block = { id: blockId, roomId, spaceId, ...interval, reason, createdAt: scope.now };
      scope.transaction.create(blockReference, block);
      overwriteSlots(scope, block);
      addRoomAuditEntry(scope, room, 'room_blocked', { ...interval, reason });
    }
    return bookingCount;
  }

  return {
    blockId,
    cancelledBookingCount: await runPagedTransactions(context, CANCELLATION_PAGE_SIZE, processPage),
  };
}

async function assertNoBlockOverlap(
  scope: TransactionScope,
  roomId: string,
  { startsAt, endsAt }: TimeInterval
): Promise<void> {
  const query = scope.collections.roomBlocks
    .where('roomId', '==', roomId)
    .where('endsAt', '>', toTimestamp(startsAt))
    .where('startsAt', '<', toTimestamp(endsAt))
    .limit(1);
  const [block] = await queryDocuments(scope, query);
  if (block) {
    const message = `The interval from ${startsAt} to ${endsAt} overlaps block ${block.id}`;
    throw new DomainError('block_overlap', message);
  }
}
