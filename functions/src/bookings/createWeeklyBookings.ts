import {
  assertRoomNotArchived,
  calculateChargeMinutes,
  findBookingViolation,
  getWeeklyInterval,
  removeDuplicates,
  type CallableRequest,
  type CallableResponse,
} from '@soleira/domain';

import { addBooking } from './addBooking';
import { buildConfirmationContent } from './bookingNotifications';
import { assertSlotsFree, runSlotTransaction } from './bookingSlots';
import { loadBookingDocuments } from './loadBookingDocuments';
import { openCreditLedger } from '../credits/creditLedger';
import { deriveId } from '../firestore/ids';
import { addNotification } from '../messaging/notifyUser';
import type { CallerContext } from '../runtime/context';

export function deriveBookingId(userId: string, requestId: string, bookingIndex: number): string {
  return deriveId('booking', userId, requestId, bookingIndex);
}

export function createWeeklyBookings(
  context: CallerContext,
  { requestId, roomId, weekOffsets, ...firstInterval }: CallableRequest<'createWeeklyBookings'>
): Promise<CallableResponse<'createWeeklyBookings'>> {
  const occurrences = removeDuplicates(weekOffsets)
    .sort((first, second) => first - second)
    .map((weekOffset, index) => ({
      weekOffset,
      id: deriveBookingId(context.caller.userId, requestId, index),
    }));
  const bookingIds = occurrences.map(({ id }) => id);
  let attemptCount = 0;

  return runSlotTransaction(context, async (scope) => {
    attemptCount += 1;
    const { room, space, membership, user, doors, storedBookings } = await loadBookingDocuments(
      scope,
      roomId,
      bookingIds
    );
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
    return { bookingIds };
  });
}
