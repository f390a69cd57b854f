import {
  addBookingCharge,
  buildCharge,
  calculateChargeMinutes,
  findExtensionViolation,
  isBookerGrant,
  type CallableRequest,
  type CallableResponse,
  type Grant,
} from '@soleira/domain';

import { buildExtensionContent, notifyGuests } from './bookingNotifications';
import { requireOwnBooking } from './bookingQueries';
import { createSlots, runSlotTransaction } from './bookingSlots';
import { getBookingEntryFields, openCreditLedger } from '../credits/creditLedger';
import { findDocumentsByIds, requireDocument, updateDocument } from '../firestore/documents';
import { listBookingGrants } from '../grants/grantQueries';
import { requireActiveMember } from '../members/authorization';
import { notifyUser } from '../messaging/notifyUser';
import type { CallerContext, ServerContext } from '../runtime/context';

/** Charges the added time at the room's current rate. */
export function extendBooking(
  context: CallerContext,
  { bookingId, endsAt }: CallableRequest<'extendBooking'>
): Promise<CallableResponse<'extendBooking'>> {
  return runSlotTransaction(context, async (scope) => {
    const { transaction, collections, now } = scope;
    const booking = await requireOwnBooking(scope, bookingId);
    const [membership, space, room] = await Promise.all([
      requireActiveMember(scope, booking.spaceId),
      requireDocument(scope, collections.spaces.doc(booking.spaceId)),
      requireDocument(scope, collections.rooms.doc(booking.roomId)),
    ]);
    const isRepeatedRequest = booking.status === 'confirmed' && booking.endsAt === endsAt;
    if (isRepeatedRequest) return {};

    const violation = findExtensionViolation(space, booking, endsAt, now);
    if (violation) throw violation;
    const addedInterval = { startsAt: booking.endsAt, endsAt };
    const chargeMinutes = calculateChargeMinutes(membership, room, addedInterval);
    const charge = buildCharge('extension_charge', membership, chargeMinutes, now);
    const extendedBooking = addBookingCharge({ ...booking, endsAt }, charge, now);
    const extendedGrants = await listExtendedGrants(scope, bookingId, endsAt);

    createSlots(scope, { ...booking, ...addedInterval });
    transaction.set(collections.bookings.doc(bookingId), extendedBooking);
    for (const grant of extendedGrants) {
      updateDocument(transaction, collections.grants.doc(grant.id), { endsAt: grant.endsAt });
    }
    const ledger = openCreditLedger(scope, membership);
    ledger.addEntry(charge, getBookingEntryFields(booking, addedInterval));
    ledger.saveBalance();
    await Promise.all([
      notifyUser(scope, booking.userId, buildExtensionContent(extendedBooking)),
      notifyGuests(scope, extendedBooking, extendedGrants, 'extended'),
    ]);
    return {};
  });
}

/**
 * Returns the booker's and the meeting guests' grants that get a later end, with that end. An
 * ordinary share keeps the end that its sharer chose.
 */
async function listExtendedGrants(
  context: ServerContext,
  bookingId: string,
  bookingEndsAt: number
): Promise<Grant[]> {
  const bookingGrants = await listBookingGrants(context, bookingId);
  const grants = bookingGrants.filter((grant) => isBookerGrant(grant) || grant.isMeetingGuest);
  const parentIds = grants.flatMap((grant) => grant.parentGrantId ?? []);
  const parents = await findDocumentsByIds(context, context.collections.grants, parentIds);
  // The booker's grants are extended too, so only the other parents set a limit.
  const limitingParents = parents.filter((parent) => parent.bookingId !== bookingId);

  return grants.flatMap((grant) => {
    const parent = limitingParents.find(({ id }) => id === grant.parentGrantId);
    const endsAt = Math.min(bookingEndsAt, parent?.endsAt ?? Infinity);
    return endsAt === grant.endsAt ? [] : { ...grant, endsAt };
  });
}
