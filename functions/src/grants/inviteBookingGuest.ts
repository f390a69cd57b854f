import {
  countMeetingGuests,
  DomainError,
  findGuestLimitViolation,
  formatInterval,
  formatTime,
  planMeetingShares,
  requireMobilePhone,
  type Booking,
  type CallableRequest,
  type CallableResponse,
  type Grant,
  type Locale,
  type Membership,
  type Room,
  type SharePlan,
} from '@soleira/domain';

import { addInvitation, loadInvitationState, type InvitationText } from './addInvitation';
import { createActiveGrantQuery, listBookingGrants } from './grantQueries';
import { grantTexts } from './texts';
import { requireOwnBooking } from '../bookings/bookingQueries';
import { findDocumentsByIds, queryDocuments, requireDocument } from '../firestore/documents';
import { requireActiveMember } from '../members/authorization';
import { formatSmsName } from '../messaging/formatSmsName';
import type { CallerContext } from '../runtime/context';
import { runTransaction, type TransactionScope } from '../runtime/transaction';

/** Returns the grant for the room's door or, if the booker cannot share that, for an entrance. */
export function inviteBookingGuest(
  context: CallerContext,
  { requestId, bookingId, inviteePhone }: CallableRequest<'inviteBookingGuest'>
): Promise<CallableResponse<'inviteBookingGuest'>> {
  const phone = requireMobilePhone('inviteePhone', inviteePhone);

  return runTransaction(context, async (scope) => {
    const booking = await requireOwnBooking(scope, bookingId);
    const [state, booker, room, bookingGrants] = await Promise.all([
      loadInvitationState(scope, requestId, phone),
      requireActiveMember(scope, booking.spaceId),
      requireDocument(scope, scope.collections.rooms.doc(booking.roomId)),
      listBookingGrants(scope, bookingId),
    ]);
    if (state.isRepeatedRequest) return { grantId: state.grantId };

    const violation = findGuestViolation({ booking, room, bookingGrants }, phone, scope.now);
    if (violation) throw violation;

    addInvitation(scope, state, {
      spaceId: booking.spaceId,
      plans: await requireSharePlans(scope, booking, bookingGrants),
      grantFields: { bookingId, isMeetingGuest: true },
      getText: (locale) => buildInvitationText(booker, booking, locale),
    });
    return { grantId: state.grantId };
  });
}

function findGuestViolation(
  { booking, room, bookingGrants }: { booking: Booking; room: Room; bookingGrants: Grant[] },
  phone: string,
  now: number
): DomainError | null {
  if (bookingGrants.some((grant) => grant.isMeetingGuest && grant.inviteePhone === phone)) {
    const message = `inviteePhone ${phone} is already a guest of booking ${booking.id}`;
    return new DomainError('guest_already_invited', message, { field: 'inviteePhone' });
  }
  return findGuestLimitViolation(booking, room, countMeetingGuests(bookingGrants, now), now);
}

async function requireSharePlans(
  scope: TransactionScope,
  booking: Booking,
  bookingGrants: Grant[]
): Promise<SharePlan[]> {
  const nonBookingGrantQuery = createActiveGrantQuery(scope, booking.userId)
    .where('spaceId', '==', booking.spaceId)
    .where('bookingId', '==', null);
  const bookerGrants = [
    ...bookingGrants.filter((grant) => grant.userId === booking.userId),
    ...(await queryDocuments(scope, nonBookingGrantQuery)),
  ];
  const doorIds = bookerGrants.map((grant) => grant.doorId);
  const doors = await findDocumentsByIds(scope, scope.collections.doors, doorIds);

  const plans = planMeetingShares(booking, doors, bookerGrants, scope.now);
  if (plans.length === 0) {
    const message = `The booker can share no door of room ${booking.roomId} and no entrance`;
    throw new DomainError('no_meeting_doors', message);
  }
  return plans;
}

function buildInvitationText(booker: Membership, booking: Booking, locale: Locale): InvitationText {
  const texts = grantTexts[locale];
  const format = { locale, timezone: booking.timezone };
  const date = formatTime(booking.startsAt, 'dateWithWeekday', format);
  const names = {
    sharerName: formatSmsName(booker.displayName),
    subjectName: formatSmsName(booking.roomName),
    spaceName: formatSmsName(booking.spaceName),
  };
  return {
    title: texts.meetingInvitationTitle,
    body: `${booking.roomName} · ${formatInterval(booking, format)}`,
    smsText: texts.formatMeetingSms(
      names,
      `${date}, ${formatTime(booking.startsAt, 'clock', format)}`
    ),
  };
}
