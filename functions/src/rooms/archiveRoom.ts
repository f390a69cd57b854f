import type { CallableRequest, CallableResponse, Door, Room } from '@soleira/domain';

import { listRoomDoors } from './roomDoors';
import { requireManagedRoom } from './roomQueries';
import { addRoomAuditEntry } from './roomWrites';
import { createUpcomingBookingQuery } from '../bookings/bookingQueries';
import { cancelBookingPage, CANCELLATION_PAGE_SIZE } from '../bookings/cancellation';
import { updateDocument } from '../firestore/documents';
import { deletePhoto } from '../photos/photoStore';
import type { CallerContext } from '../runtime/context';
import { runPagedTransactions } from '../runtime/runPagedTransactions';
import type { TransactionScope } from '../runtime/transaction';

/**
 * Archives the room in the transaction that cancels its last upcoming booking. After an
 * interruption the room is therefore still listed, and a second call finishes the work.
 */
export async function archiveRoom(
  context: CallerContext,
  { roomId, reason = '' }: CallableRequest<'archiveRoom'>
): Promise<CallableResponse<'archiveRoom'>> {
  async function processPage(scope: TransactionScope<CallerContext>): Promise<number> {
    const { room } = await requireManagedRoom(scope, roomId);
    if (room.archivedAt !== null) return 0;
    const doors = await listRoomDoors(scope, room);

    const query = createUpcomingBookingQuery(scope).where('roomId', '==', roomId);
    const bookingCount = await cancelBookingPage(scope, query, { initiator: 'manager', reason });
    if (bookingCount < CANCELLATION_PAGE_SIZE) {
      writeArchivedRoom(scope, room, doors);
      addRoomAuditEntry(scope, room, 'room_archived', { reason });
    }
    return bookingCount;
  }

  return {
    cancelledBookingCount: await runPagedTransactions(context, CANCELLATION_PAGE_SIZE, processPage),
  };
}

function writeArchivedRoom(scope: TransactionScope, room: Room, doors: Door[]): void {
  const { transaction, collections, now } = scope;
  updateDocument(transaction, collections.rooms.doc(room.id), {
    archivedAt: now,
    photoUrls: [],
    doorIds: [],
  });
  for (const photoUrl of room.photoUrls) deletePhoto(scope, photoUrl);
  for (const door of doors) {
    updateDocument(transaction, collections.doors.doc(door.id), { roomId: null });
  }
}
