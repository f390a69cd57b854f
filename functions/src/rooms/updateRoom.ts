import {
  assertRoomNotArchived,
  removeDuplicateResources,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { requireManagedRoom } from './roomQueries';
import { saveRoomChanges } from './roomWrites';
import { createUpcomingBookingQuery } from '../bookings/bookingQueries';
import { queryDocuments, updateDocument } from '../firestore/documents';
import { selectChangedFields } from '../firestore/selectChangedFields';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

/** Existing bookings keep what they were charged, and past ones keep the room's earlier name. */
export function updateRoom(
  context: CallerContext,
  { roomId, resources, ...fields }: CallableRequest<'updateRoom'>
): Promise<CallableResponse<'updateRoom'>> {
  return runTransaction(context, async (scope) => {
    const { room } = await requireManagedRoom(scope, roomId);
    assertRoomNotArchived(room);

    const changes = selectChangedFields(room, {
      ...fields,
      resources: resources && removeDuplicateResources(resources),
    });
    if (Object.keys(changes).length === 0) return {};

    if (changes.name) await renameUpcomingBookings(scope, roomId, changes.name);
    saveRoomChanges(scope, room, changes);
    return {};
  });
}

async function renameUpcomingBookings(
  scope: TransactionScope,
  roomId: string,
  roomName: string
): Promise<void> {
  const query = createUpcomingBookingQuery(scope).where('roomId', '==', roomId);
  for (const { id } of await queryDocuments(scope, query)) {
    updateDocument(scope.transaction, scope.collections.bookings.doc(id), { roomName });
  }
}
