import {
  assertRoomNotArchived,
  calculateChargeMinutes,
  DomainError,
  findBookingViolation,
  getWeeklyInterval,
  removeDuplicates,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { addBooking } from './addBooking';
import { buildConfirmationContent } from './bookingNotifications';
import { assertSlotsFree, runSlotTransaction } from './bookingSlots';
import { openCreditLedger } from '../credits/creditLedger';
import { findDocumentTuple, requireDocument } from '../firestore/documents';
import { deriveId } from '../firestore/ids';
import { assertActiveMember, getMembershipReference } from '../members/authorization';
import { addNotification } from '../messaging/notifyUser';
import { listRoomDoors } from '../rooms/roomDoors';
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
  let attemptCount = 0;

  return runSlotTransaction(context, async (scope) => {
    attemptCount += 1;
    const room = await requireDocument(scope, collections.rooms.doc(roomId));
    const [[membership, space, user, ...bookings], doors] = await Promise.all([
      findDocumentTuple(scope, [
        getMembershipReference(scope, room.spaceId, caller.userId),
        collections.spaces.doc(room.spaceId),
        collections.users.doc(caller.userId),
        ...bookingReferences,
      ]),
      listRoomDoors(scope, room),
    ]);
    assertActiveMember(membership, room.spaceId, caller.userId);
    if (!space) throw new DomainError('not_found', `Space ${room.spaceId} does not exist`);
    const storedBookings = bookings.filter((booking) => booking !== undefined);
    if (storedBookings.length > 0) return { bookingIds: storedBookings.map(({ id }) => id) };
    assertRoomNotArchived(room);

    const intervals = occurrences.map(({ id, weekOffset }) => {
      const interval = getWeeklyInterval(firstInterval, weekOffset, space.timezone);
      const violation = findBookingViolation(space, interval, scope.now);
      if (violation) throw violation;
      return { id, roomId, spaceId: space.id, ...interval };
    });
    // One member's simultaneous requests abort each other on the membership document, and would do
    // so on every retry. A taken slot also precedes a balance that its booking may have spent.
    const chargeMinutes =
      intervals.length * calculateChargeMinutes(membership, room, firstInterval);
    if (attemptCount > 1 || chargeMinutes > membership.creditMinutes) {
      await assertSlotsFree(context, intervals);
    }

    const ledger = openCreditLedger(scope, membership);
    const [firstBooking, ...repeats] = intervals.map(
      (interval) => addBooking(scope, ledger, { ...interval, room, doors }).booking
    );
    ledger.saveBalance();
    if (user && firstBooking) {
      // The booker sees the result on screen, so no device gets a push.
      const recipient = { userId: user.id, locale: user.locale, devices: [] };
      addNotification(scope, recipient, buildConfirmationContent(firstBooking, repeats));
    }
    return { bookingIds: occurrences.map(({ id }) => id) };
  });
}
