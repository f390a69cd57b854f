import {
  assertRoomNotArchived,
  findBookingViolation,
  getWeeklyInterval,
  removeDuplicates,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { addBooking } from './addBooking';
import { buildConfirmationContent } from './bookingNotifications';
import { runSlotTransaction } from './bookingSlots';
import { openCreditLedger } from '../credits/creditLedger';
import { findDocuments, requireDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { requireActiveMember } from '../members/authorization';
import { addNotification, findRecipient } from '../messaging/notifyUser';
import { listRoomDoors } from '../rooms/roomQueries';
import type { CallerContext } from '../runtime/context';

export function deriveBookingId(userId: string, requestId: string, bookingIndex: number): string {
  return deriveId('booking', userId, requestId, bookingIndex);
}

export function createWeeklyBookings(
  context: CallerContext,
  { requestId, roomId, weekOffsets, ...firstInterval }: CallableRequest<'createWeeklyBookings'>
): Promise<CallableResponse<'createWeeklyBookings'>> {
  const { caller, collections } = context;
  const occurrences = removeDuplicates(weekOffsets)
    .sort((first, second) => first - second)
    .map((weekOffset, index) => ({
      weekOffset,
      id: deriveBookingId(caller.userId, requestId, index),
    }));
  const bookingReferences = occurrences.map(({ id }) => collections.bookings.doc(id));

  return runSlotTransaction(context, async (scope) => {
    const room = await requireDocument(scope, collections.rooms.doc(roomId));
    const [membership, storedBookings, space, doors, recipient] = await Promise.all([
      requireActiveMember(scope, room.spaceId),
      findDocuments(scope, bookingReferences),
      requireDocument(scope, collections.spaces.doc(room.spaceId)),
      listRoomDoors(scope, roomId),
      findRecipient(scope, caller.userId),
    ]);
    if (storedBookings.length > 0) return { bookingIds: storedBookings.map(({ id }) => id) };
    assertRoomNotArchived(room);

    const ledger = openCreditLedger(scope, membership);
    const [firstBooking, ...repeats] = occurrences.map(({ id, weekOffset }) => {
      const interval = getWeeklyInterval(firstInterval, weekOffset, space.timezone);
      const violation = findBookingViolation(space, interval, scope.now);
      if (violation) throw violation;
      return addBooking(scope, ledger, { id, ...interval, room, doors }).booking;
    });
    ledger.saveBalance();
    if (recipient && firstBooking) {
      addNotification(scope, recipient, buildConfirmationContent(firstBooking, repeats));
    }
    return { bookingIds: occurrences.map(({ id }) => id) };
  });
}
