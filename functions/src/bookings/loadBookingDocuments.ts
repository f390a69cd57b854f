import { DomainError } from '@soleira/domain';

import { findDocumentTuple } from '../firestore/documents';
import { assertActiveMember, getMembershipReference } from '../members/authorization';
import type { CallerContext } from '../runtime/context';
import type { TransactionScope } from '../runtime/transaction';

/** Reads what booking a room needs in two requests. The caller must be an active member. */
export async function loadBookingDocuments(
  scope: TransactionScope<CallerContext>,
  roomId: string,
  bookingIds: string[]
) {
  const { caller, collections } = scope;
  const [room, user, ...bookings] = await findDocumentTuple(scope, [
    collections.rooms.doc(roomId),
    collections.users.doc(caller.userId),
    ...bookingIds.map((id) => collections.bookings.doc(id)),
  ]);
  if (!room) throw new DomainError('not_found', `Room ${roomId} does not exist`);

  const [membership, space, ...doors] = await findDocumentTuple(scope, [
    getMembershipReference(scope, room.spaceId, caller.userId),
    collections.spaces.doc(room.spaceId),
    ...room.doorIds.map((id) => collections.doors.doc(id)),
  ]);
  assertActiveMember(membership, room.spaceId, caller.userId);
  if (!space) throw new DomainError('not_found', `Space ${room.spaceId} does not exist`);

  return {
    room,
    space,
    membership,
    user,
    doors: doors.filter((door) => door !== undefined),
    storedBookings: bookings.filter((booking) => booking !== undefined),
  };
}
